import { createMemoryStorage } from '@health/dev/sync/memoryStorage';
import { MINUTE_MS } from '@health/domain/time/durations';
import { RESET_CODE_MINUTES, RESET_CODE_TRIES } from '@health/sync/auth/resetMail';
import { beforeEach, describe, expect, test } from 'vitest';
import { readResetCode } from '../../support/testServer';
import { createCredentials, PASSWORD } from '../../support/testServerClient';
import { createFailure, listBackends } from './backends';

const NEW_PASSWORD = 'a different long phrase';

describe.each(await listBackends())('AuthService: $name', ({ connect }) => {
  let server, storage, auth, credentials, user;

  beforeEach(async () => {
    server = connect();
    storage = createMemoryStorage();
    ({ auth } = server.createBackend('First', storage));
    credentials = createCredentials();
    user = (await auth.signUp(credentials)).value;
  });

  const createOtherAuth = () => server.createBackend('Second').auth;

  async function signInOtherPhone() {
    const otherAuth = createOtherAuth();
    await otherAuth.signIn(credentials);
    return otherAuth;
  }

  async function requestReset() {
    const { email } = credentials;
    const { ticket } = (await createOtherAuth().requestReset(email)).value;
    return { email, ticket, code: await readResetCode(server.mailbox, email), password: NEW_PASSWORD };
  }

  test('currentUser survives an app restart', async () => {
    const restartedAuth = server.createBackend('First', storage).auth;
    expect(await restartedAuth.currentUser()).toEqual({ uid: user.uid, email: credentials.email });
  });

  test('signOut clears currentUser', async () => {
    await auth.signOut();
    expect(await auth.currentUser()).toBeUndefined();
  });

  test('signIn ignores email case and surrounding spaces', async () => {
    const email = ` ${credentials.email.toUpperCase()} `;
    expect((await createOtherAuth().signIn({ email, password: PASSWORD })).value).toEqual(user);
  });

  test('signIn fails identically for a wrong password and an unknown email', async () => {
    const wrongPasswordResult = await createOtherAuth().signIn({ ...credentials, password: 'wrong' });
    expect(wrongPasswordResult).toMatchObject(createFailure('wrongCredentials'));
    expect(await createOtherAuth().signIn(createCredentials())).toEqual(wrongPasswordResult);
  });

  test('signUp rejects an email that differs from an existing one only in case', async () => {
    const email = credentials.email.toUpperCase();
    expect(await createOtherAuth().signUp({ email, password: PASSWORD })).toMatchObject(
      createFailure('emailTaken'),
    );
  });

  test.each([{ email: 'not an email' }, { password: 'short' }])('signUp rejects %o', async (override) => {
    expect(await createOtherAuth().signUp({ ...createCredentials(), ...override })).toMatchObject(
      createFailure('invalid'),
    );
  });

  test('changePassword requires the current password', async () => {
    const result = await auth.changePassword({ password: 'wrong', newPassword: NEW_PASSWORD });
    expect(result).toMatchObject(createFailure('wrongPassword'));
  });

  test('changePassword replaces the password', async () => {
    await auth.changePassword({ password: PASSWORD, newPassword: NEW_PASSWORD });
    expect(await createOtherAuth().signIn(credentials)).toMatchObject(createFailure('wrongCredentials'));
    expect((await createOtherAuth().signIn({ ...credentials, password: NEW_PASSWORD })).value).toEqual(user);
  });

  test('changePassword signs out every other phone', async () => {
    const otherAuth = await signInOtherPhone();
    await auth.changePassword({ password: PASSWORD, newPassword: NEW_PASSWORD });
    expect(await otherAuth.listPhones()).toMatchObject(createFailure('signedOut'));
    expect((await auth.listPhones()).value).toMatchObject([{ name: 'First' }]);
  });

  test('listPhones lists the current phone first', async () => {
    await signInOtherPhone();
    expect((await auth.listPhones()).value).toMatchObject([
      { name: 'First', current: true, signedInAt: server.clock.now() },
      { name: 'Second', current: false },
    ]);
  });

  test('signOutPhone ends that session', async () => {
    const otherAuth = await signInOtherPhone();
    await auth.signOutPhone((await auth.listPhones()).value.find(({ current }) => !current).id);
    expect(await otherAuth.listPhones()).toMatchObject(createFailure('signedOut'));
  });

  test('requestReset returns a ticket for an unknown email and sends no mail', async () => {
    const { email } = createCredentials();
    expect((await createOtherAuth().requestReset(email)).value).toEqual({ ticket: expect.any(String) });
    await requestReset();
    expect(server.mailbox.read(email)).toEqual([]);
  });

  test('resetPassword replaces the password', async () => {
    expect((await createOtherAuth().resetPassword(await requestReset())).value).toEqual(user);
    expect((await createOtherAuth().signIn({ ...credentials, password: NEW_PASSWORD })).value).toEqual(user);
  });

  test('resetPassword signs out every other phone', async () => {
    await createOtherAuth().resetPassword(await requestReset());
    expect(await auth.listPhones()).toMatchObject(createFailure('signedOut'));
  });

  test('a reset code works once, even for concurrent requests', async () => {
    const reset = await requestReset();
    const results = await Promise.all([1, 2, 3].map(() => createOtherAuth().resetPassword(reset)));
    expect(results.filter(({ ok }) => ok)).toHaveLength(1);
  });

  test('a reset code expires', async () => {
    const reset = await requestReset();
    server.clock.advance(RESET_CODE_MINUTES * MINUTE_MS);
    expect(await createOtherAuth().resetPassword(reset)).toMatchObject(createFailure('wrongCode'));
  });

  test.each([
    { wrongTryCount: RESET_CODE_TRIES - 1, expectedOk: true },
    { wrongTryCount: RESET_CODE_TRIES, expectedOk: false },
  ])(
    'after $wrongTryCount wrong tries the right code returns ok: $expectedOk',
    async ({ wrongTryCount, expectedOk }) => {
      const reset = await requestReset();
      const code = reset.code.replace(/^\d/, (digit) => String((Number(digit) + 1) % 10));
      for (let i = 0; i < wrongTryCount; i++) await createOtherAuth().resetPassword({ ...reset, code });
      expect((await createOtherAuth().resetPassword(reset)).ok).toBe(expectedOk);
    },
  );

  test('a reset code does not work for another account', async () => {
    const otherCredentials = createCredentials();
    await createOtherAuth().signUp(otherCredentials);
    const reset = { ...(await requestReset()), email: otherCredentials.email };
    expect(await createOtherAuth().resetPassword(reset)).toMatchObject(createFailure('wrongCode'));
  });

  test('deleteAccount requires the password', async () => {
    expect(await auth.deleteAccount('wrong')).toMatchObject(createFailure('wrongPassword'));
  });

  test('the email of a deleted account can sign up again, with a new uid', async () => {
    await auth.deleteAccount(PASSWORD);
    expect((await createOtherAuth().signUp(credentials)).value.uid).not.toBe(user.uid);
  });

  test('a signed-out phone learns that the account was deleted', async () => {
    const otherAuth = await signInOtherPhone();
    await otherAuth.signOut();
    expect(await otherAuth.listErasedAccounts()).toEqual([]);
    await auth.deleteAccount(PASSWORD);
    expect(await otherAuth.listErasedAccounts()).toEqual([user.uid]);
  });
});
