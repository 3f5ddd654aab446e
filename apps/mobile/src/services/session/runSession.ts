import type { Result } from '@health/domain/result';
import type { AuthResult, User } from '@health/sync/auth/authService';
import { type SessionEnd, sessionEnds } from '@health/sync/remote/remoteStore';
import { takeTurns } from '@health/sync/takeTurns';
import { action, observable, reaction } from 'mobx';
import type { OpenFailure } from '../../data/store/migrate';
import { type AccountContext, databaseNameOf } from '../account/context';
import type { CorePorts } from '../account/corePorts';
import type { SyncPorts } from '../sync/ports';
import type { SyncService } from '../sync/startSync';
import type { SessionOf, SessionState } from './session';

export function runSession<Account extends AccountContext & { sync: SyncService }>(
  { auth, databases, inForeground, online, reportError }: CorePorts & SyncPorts,
  open: (uid: string) => Promise<Result<Account, OpenFailure>>,
): SessionOf<Account> {
  const state = observable.box<SessionState<Account>>({ status: 'starting' }, { deep: false });
  const setState = action((next: SessionState<Account>) => state.set(next));
  // An account must finish closing before the next one opens.
  const inTurn = takeTurns();

  async function enter({ isNew = false } = {}): Promise<void> {
    if (state.get().status === 'signedIn') return;
    try {
      const user = await auth.currentUser();
      if (!user) return setState({ status: 'signedOut' });
      const opened = await open(user.uid);
      if (!opened.ok) return setState({ status: 'failed', reason: opened.failure });
      if (isNew) await opened.value.sync.markAccountNew().catch(reportError);
      setState({ status: 'signedIn', user, account: opened.value });
    } catch (error) {
      setState({ status: 'failed', reason: 'unknown' });
      reportError(error);
    }
  }

  /** The token goes last, so that a wipe cut short is finished at the next start. */
  async function wipe(uid: string): Promise<void> {
    const name = databaseNameOf(uid);
    // Erasing a file that has already gone would fail.
    await (await databases.open(name)).close();
    await databases.erase(name);
    await auth.forget(uid);
  }

  const leave = (ended?: SessionEnd): Promise<void> =>
    inTurn(async () => {
      const current = state.get();
      if (current.status !== 'signedIn') return;
      const { user, account } = current;
      const erased = ended === 'accountErased';
      setState({ status: 'starting' });
      try {
        await account.close();
        await (erased ? wipe(user.uid) : auth.signOut());
      } finally {
        setState({ status: 'signedOut', ended, email: ended && !erased ? user.email : undefined });
      }
    });

  async function enterAfter(attempt: AuthResult<User>, options?: { isNew: boolean }): AuthResult<User> {
    const result = await attempt;
    if (result.ok) await inTurn(() => enter(options));
    return result;
  }

  async function wipeErasedAccounts(): Promise<void> {
    for (const uid of await auth.listErasedAccounts()) await inTurn(() => wipe(uid));
  }

  function endAskedByServer(): SessionEnd | undefined {
    const current = state.get();
    const problem = current.status === 'signedIn' && current.account.sync.status.problem;
    return sessionEnds.find((end) => end === problem);
  }

  void inTurn(enter);
  reaction(endAskedByServer, (ended) => void (ended && leave(ended).catch(reportError)));
  reaction(
    () => online.get() && inForeground.get(),
    (inContact) => void (inContact && wipeErasedAccounts().catch(reportError)),
    { fireImmediately: true },
  );

  return {
    get state() {
      return state.get();
    },
    retry: () => inTurn(enter),
    signIn: (credentials) => enterAfter(auth.signIn(credentials)),
    signUp: (credentials) => enterAfter(auth.signUp(credentials), { isNew: true }),
    requestReset: auth.requestReset,
    resetPassword: (reset) => enterAfter(auth.resetPassword(reset)),
    signOut: () => leave(),
    async deleteAccount(password) {
      const result = await auth.deleteAccount(password);
      if (result.ok) await leave('accountErased');
      return result;
    },
  };
}
