import type { AuthService, User } from '@health/sync/auth/authService';
import type { SessionEnd } from '@health/sync/remote/remoteStore';
import type { OpenFailure } from '../../data/store/migrate';

export type SessionState<Account> =
  | { status: 'starting' }
  /** `ended` says why, unless the user signed out by choice. */
  | { status: 'signedOut'; ended?: SessionEnd; email?: string }
  | { status: 'signedIn'; user: User; account: Account }
  | { status: 'failed'; reason: OpenFailure | 'unknown' };

/** Who is signed in. It needs no view, so background tasks run the same services as the app. */
export interface SessionOf<Account> extends Pick<
  AuthService,
  'signIn' | 'signUp' | 'signOut' | 'requestReset' | 'resetPassword' | 'deleteAccount'
> {
  /** Observable. */
  readonly state: SessionState<Account>;
  /** After a failure to open. */
  retry(): Promise<void>;
}
