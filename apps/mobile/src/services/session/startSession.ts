import type { Result } from '@health/domain/result';
import type { AuthFailure, Credentials, User } from '@health/sync/auth/authService';
import { action, observable } from 'mobx';
import { databaseNameOf } from '../account/context';
import { type Account, type AppPorts, openAccount } from '../account/openAccount';

export type SessionState =
  | { status: 'starting' }
  | { status: 'signedOut' }
  | { status: 'signedIn'; user: User; account: Account }
  | { status: 'failed'; message: string };

/** Who is signed in. It needs no view, so background tasks run the same services as the app. */
export interface Session {
  readonly state: SessionState;
  signIn(credentials: Credentials): Promise<Result<unknown, AuthFailure>>;
  signUp(credentials: Credentials): Promise<Result<unknown, AuthFailure>>;
  signOut(): Promise<void>;
  deleteAccount(password: string): Promise<Result<void, AuthFailure>>;
}

export function startSession(ports: AppPorts): Session {
  const state = observable.box<SessionState>({ status: 'starting' }, { deep: false });
  const setState = action((next: SessionState) => state.set(next));

  async function enter(user: User | undefined): Promise<void> {
    if (!user) return setState({ status: 'signedOut' });
    const opened = await openAccount(user.uid, ports);
    setState(
      opened.ok
        ? { status: 'signedIn', user, account: opened.value }
        : {
            status: 'failed',
            message: 'Your data was saved by another version of the app. Update the app to open it.',
          },
    );
  }

  async function leave(): Promise<User | undefined> {
    const current = state.get();
    setState({ status: 'signedOut' });
    if (current.status !== 'signedIn') return undefined;
    await current.account.close();
    return current.user;
  }

  async function enterAfter(attempt: Promise<Result<User, AuthFailure>>): Promise<Result<User, AuthFailure>> {
    const result = await attempt;
    if (result.ok) await enter(result.value);
    return result;
  }

  ports.auth.currentUser().then(enter).catch(ports.reportError);

  return {
    get state() {
      return state.get();
    },
    signIn: (credentials) => enterAfter(ports.auth.signIn(credentials)),
    signUp: (credentials) => enterAfter(ports.auth.signUp(credentials)),
    async signOut() {
      await leave();
      await ports.auth.signOut();
    },
    async deleteAccount(password) {
      const result = await ports.auth.deleteAccount(password);
      const user = result.ok ? await leave() : undefined;
      if (user) await ports.databases.erase(databaseNameOf(user.uid));
      return result;
    },
  };
}
