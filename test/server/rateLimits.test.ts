import { defaultLimits } from '@health/server/limits';
import { beforeEach, expect, test } from 'vitest';
import { readResetCode, startTestServer } from '../support/testServer';
import { createCredentials, PASSWORD } from '../support/testServerClient';

const attemptLimit = { windowMs: 60_000, perCaller: 2, perAddress: 5, perAccount: 4 };
const limits = { ...defaultLimits, signIn: attemptLimit, reset: attemptLimit };
const server = await startTestServer({ limits, trustedProxies: ['127.0.0.1'] });

// Documentation addresses (RFC 5737, RFC 3849). They appear only in X-Forwarded-For.
const OWNER_ADDRESS = '192.0.2.1';
const OTHER_ADDRESSES = ['192.0.2.2', '192.0.2.3', '192.0.2.4'];

let user;
beforeEach(async () => {
  server.clock.advance(attemptLimit.windowMs);
  user = await server.signUp();
});

const postFrom = (address: string, path: string, overrides = {}, instance = server) =>
  instance.sendRequest('POST', path, { ...user.credentials, ...overrides }, { 'x-forwarded-for': address });

const signInFrom = (address: string, overrides = {}, instance = server) =>
  postFrom(address, '/auth/sign-in', overrides, instance);

async function failSignIns(address: string, count: number, overrides = {}, instance = server) {
  for (let i = 0; i < count; i++) await signInFrom(address, { password: 'wrong', ...overrides }, instance);
}

test('too many failed sign-ins return 429 with Retry-After, even for the right password', async () => {
  await failSignIns(OWNER_ADDRESS, attemptLimit.perCaller);
  const { status, headers } = await signInFrom(OWNER_ADDRESS);
  expect([status, headers.get('retry-after')]).toEqual([429, '60']);
});

test('the limit resets after its window', async () => {
  await failSignIns(OWNER_ADDRESS, attemptLimit.perCaller + 1);
  server.clock.advance(attemptLimit.windowMs);
  expect((await signInFrom(OWNER_ADDRESS)).status).toBe(200);
});

test('successful sign-ins do not count', async () => {
  for (let i = 0; i < attemptLimit.perCaller; i++) await signInFrom(OWNER_ADDRESS);
  expect((await signInFrom(OWNER_ADDRESS)).status).toBe(200);
});

test('concurrent attempts cannot exceed the limit', async () => {
  const responses = await Promise.all(
    [1, 2, 3, 4, 5].map(() => signInFrom(OWNER_ADDRESS, { password: 'wrong' })),
  );
  expect(responses.filter(({ status }) => status === 401)).toHaveLength(attemptLimit.perCaller);
});

test('attempts are counted across server instances', async () => {
  await failSignIns(OWNER_ADDRESS, attemptLimit.perCaller);
  expect((await signInFrom(OWNER_ADDRESS, {}, await server.startInstance())).status).toBe(429);
});

test('an unknown email is limited like a known one', async () => {
  const { email } = createCredentials();
  await failSignIns(OWNER_ADDRESS, attemptLimit.perCaller, { email });
  expect((await signInFrom(OWNER_ADDRESS, { email })).status).toBe(429);
});

test('one address is limited across accounts', async () => {
  for (let i = 0; i < attemptLimit.perAddress; i++) await signInFrom(OWNER_ADDRESS, createCredentials());
  expect((await signInFrom(OWNER_ADDRESS)).status).toBe(429);
});

test('one account is limited across addresses', async () => {
  for (const address of OTHER_ADDRESSES) await failSignIns(address, attemptLimit.perCaller);
  expect((await signInFrom(OWNER_ADDRESS)).status).toBe(429);
});

test('addresses in one IPv6 /64 share a limit', async () => {
  await failSignIns('2001:db8::1', attemptLimit.perCaller);
  expect((await signInFrom('2001:db8::2')).status).toBe(429);
});

test('failures from one other address do not lock the owner out', async () => {
  await failSignIns(OTHER_ADDRESSES[0], 2 * attemptLimit.perAccount);
  expect((await signInFrom(OWNER_ADDRESS)).status).toBe(200);
});

test('failures from many addresses do not lock out a phone that has signed in before', async () => {
  for (const address of [...OTHER_ADDRESSES, OWNER_ADDRESS])
    await failSignIns(address, attemptLimit.perCaller);
  expect((await signInFrom(OWNER_ADDRESS, { formerTokens: [user.token] })).status).toBe(200);
});

test("another account's token does not lift the limit", async () => {
  const { token } = await server.signUp();
  await failSignIns(OWNER_ADDRESS, attemptLimit.perCaller);
  expect((await signInFrom(OWNER_ADDRESS, { formerTokens: [token] })).status).toBe(429);
});

test('X-Forwarded-For is ignored without trusted proxies', async () => {
  const instance = await server.startInstance({ trustedProxies: undefined });
  await failSignIns(OTHER_ADDRESSES[0], attemptLimit.perCaller, {}, instance);
  expect((await signInFrom(OWNER_ADDRESS, {}, instance)).status).toBe(429);
});

test('password confirmation in a session is limited', async () => {
  for (let i = 0; i < attemptLimit.perCaller; i++)
    await user.sendRequest('DELETE', '', { password: 'wrong' });
  expect((await user.sendRequest('DELETE', '', { password: PASSWORD })).status).toBe(429);
});

test('reset requests are limited', async () => {
  for (let i = 0; i < attemptLimit.perCaller; i++) await postFrom(OWNER_ADDRESS, '/auth/request-reset');
  expect((await postFrom(OWNER_ADDRESS, '/auth/request-reset')).status).toBe(429);
});

test("wrong codes under another ticket do not use up the owner's tries", async () => {
  const { ticket } = (await postFrom(OWNER_ADDRESS, '/auth/request-reset')).body;
  const code = await readResetCode(server.mailbox, user.credentials.email);
  const otherRequest = (await postFrom(OTHER_ADDRESSES[0], '/auth/request-reset')).body;
  for (let i = 0; i < 10; i++) {
    await postFrom(OTHER_ADDRESSES[0], '/auth/reset-password', { ...otherRequest, code: '00000000' });
  }
  expect((await postFrom(OWNER_ADDRESS, '/auth/reset-password', { ticket, code })).status).toBe(200);
});

test.each(['perAddress', 'perSession'])(
  'the client receives the wait when requestsPerMinute.%s is exceeded',
  async (name) => {
    const requestsPerMinute = { ...limits.requestsPerMinute, [name]: 1 };
    const instance = await server.startInstance({ limits: { ...limits, requestsPerMinute } });
    const { remote } = instance.createUserClient(user);
    expect((await remote.pull(undefined)).ok).toBe(true);
    expect((await remote.pull(undefined)).failure).toEqual({
      reason: 'tooFast',
      retryAfterMs: expect.any(Number),
    });
  },
);
