import { stableId } from '@health/domain/entities/stableId';
import { fail, type Result, succeed } from '@health/domain/result';
import { MINUTE_MS } from '@health/domain/time/durations';
import {
  type AuthFailure,
  authMessages,
  type AuthResult,
  type AuthService,
  type User,
} from '@health/sync/auth/authService';
import {
  emailField,
  newPasswordField,
  normalEmail,
  RESET_CODE_DIGITS,
} from '@health/sync/auth/credentialFields';
import { createKeyring, type SecureStorage } from '@health/sync/auth/keyring';
import { RESET_CODE_MINUTES, RESET_CODE_TRIES, resetMail } from '@health/sync/auth/resetMail';
import type { Backend } from '@health/sync/backend';
import type { SessionEnd } from '@health/sync/remote/remoteStore';
import type { LocalAccount, LocalServer } from './localServer';

type Accounts = Record<string, LocalAccount>;

const refuse = (reason: AuthFailure['reason']): Result<never, AuthFailure> =>
  fail({ reason, message: authMessages[reason] });

const withEmail = (accounts: Accounts, email: string): LocalAccount | undefined =>
  Object.values(accounts).find((account) => account.email === normalEmail(email));

const hasPassword = ({ uid, passwordHash }: LocalAccount, password: string): boolean =>
  stableId(uid, password) === passwordHash;

function setPassword(
  account: LocalAccount,
  password: string,
  keptPhone?: string,
): Result<LocalAccount, AuthFailure> {
  if (!newPasswordField.isValidSync(password)) return refuse('invalid');
  const phones = account.phones.filter(({ id }) => id === keptPhone);
  return succeed(
    Object.assign(account, { passwordHash: stableId(account.uid, password), phones, resets: [] }),
  );
}

/** One phone's view of the local server. */
export function localBackend(server: LocalServer, storage: SecureStorage, phoneName: string): Backend {
  const { clock, randomId, withAccounts } = server;
  const keyring = createKeyring(storage);

  async function enter(admit: (accounts: Accounts) => Result<LocalAccount, AuthFailure>): AuthResult<User> {
    const phone = { id: randomId(), name: phoneName, signedInAt: clock.now(), lastUsedAt: clock.now() };
    const admitted = await withAccounts((accounts) => {
      const account = admit(accounts);
      if (!account.ok) return account;
      const { uid, email, phones } = account.value;
      accounts[uid] = { ...account.value, phones: [phone, ...phones] };
      return succeed({ uid, email });
    });
    if (admitted.ok) await keyring.enter({ ...admitted.value, token: phone.id });
    return admitted;
  }

  async function inSession<Value>(
    work: (account: LocalAccount, phoneId: string, all: Accounts) => Value,
  ): Promise<Result<Value, SessionEnd>> {
    const { current } = await keyring.get();
    if (!current) return fail('signedOut');
    return withAccounts((accounts) => {
      const account = accounts[current.uid];
      if (!account) return fail('accountErased');
      return account.phones.some(({ id }) => id === current.token)
        ? succeed(work(account, current.token, accounts))
        : fail('signedOut');
    });
  }

  const asUser = <Value>(
    work: (account: LocalAccount, phoneId: string, all: Accounts) => Result<Value, AuthFailure>,
  ): AuthResult<Value> =>
    inSession(work).then((outcome) => (outcome.ok ? outcome.value : refuse('signedOut')));

  const signOutPhone: AuthService['signOutPhone'] = (phoneId) =>
    asUser((account) => succeed(void (account.phones = account.phones.filter(({ id }) => id !== phoneId))));

  const auth: AuthService = {
    currentUser: keyring.currentUser,
    forget: keyring.forget,
    signOutPhone,
    signUp: ({ email, password }) =>
      enter((accounts) => {
        if (!emailField.isValidSync(email)) return refuse('invalid');
        if (withEmail(accounts, email)) return refuse('emailTaken');
        return setPassword(
          { uid: randomId(), email: normalEmail(email), passwordHash: '', phones: [], resets: [] },
          password,
        );
      }),
    signIn: ({ email, password }) =>
      enter((accounts) => {
        const account = withEmail(accounts, email);
        return account && hasPassword(account, password) ? succeed(account) : refuse('wrongCredentials');
      }),
    async signOut() {
      await signOutPhone((await keyring.get()).current?.token ?? '');
      await keyring.leave();
    },
    requestReset: (email) =>
      withAccounts((accounts) => {
        const account = withEmail(accounts, email);
        const code = Math.random().toFixed(RESET_CODE_DIGITS).slice(2);
        const ticket = randomId();
        account?.resets.push({
          ticket,
          code,
          tries: 0,
          expiresAt: clock.now() + RESET_CODE_MINUTES * MINUTE_MS,
        });
        if (account) void server.mailbox.send(resetMail(account.email, code));
        return succeed({ ticket });
      }),
    resetPassword: ({ email, ticket, code, password }) =>
      enter((accounts) => {
        const account = withEmail(accounts, email);
        const reset = account?.resets.find((sent) => sent.ticket === ticket && sent.expiresAt > clock.now());
        const right = reset && ++reset.tries <= RESET_CODE_TRIES && reset.code === code;
        return account && right ? setPassword(account, password) : refuse('wrongCode');
      }),
    changePassword: ({ password, newPassword }) =>
      asUser((account, phoneId) => {
        if (!hasPassword(account, password)) return refuse('wrongPassword');
        const changed = setPassword(account, newPassword, phoneId);
        return changed.ok ? succeed(undefined) : changed;
      }),
    listPhones: () =>
      asUser(({ phones }, phoneId) => {
        const items = phones.map((phone) => ({ ...phone, current: phone.id === phoneId }));
        return succeed(items.sort((first, second) => Number(second.current) - Number(first.current)));
      }),
    deleteAccount: (password) =>
      asUser((account, _phoneId, accounts) => {
        if (!hasPassword(account, password)) return refuse('wrongPassword');
        delete accounts[account.uid];
        return succeed(void server.eraseRecordsOf(account.uid));
      }),
    async listErasedAccounts() {
      const { former } = await keyring.get();
      return withAccounts((accounts) => former.map(({ uid }) => uid).filter((uid) => !accounts[uid]));
    },
  };

  async function reach<Reply>(
    uid: string,
    call: () => Promise<Reply>,
  ): Promise<Reply | Result<never, { reason: SessionEnd }>> {
    const own = await inSession((account) => account.uid === uid);
    if (!own.ok) return fail({ reason: own.failure });
    return own.value ? call() : fail({ reason: 'signedOut' });
  }

  return {
    auth,
    remoteStoreOf: (uid) => ({
      push: (push) => reach(uid, () => server.recordsOf(uid).push(push)),
      pull: (cursor) => reach(uid, () => server.recordsOf(uid).pull(cursor)),
    }),
  };
}
