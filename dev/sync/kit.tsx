import { succeed } from '@health/domain/result';
import type { CorePorts } from '@health/mobile/src/services/account/corePorts';
import type { SyncPorts } from '@health/mobile/src/services/sync/ports';
import type { AuthService, User } from '@health/sync/auth/authService';
import type { Kit } from '../root/kit';

export function syncKit(_core: CorePorts, _serverUrl: string | undefined): Kit<SyncPorts> {
  const signIn: AuthService['signIn'] = ({ email }) => {
    const user = { uid: 'local', email };
    localStorage.setItem('user', JSON.stringify(user));
    return Promise.resolve(succeed(user));
  };
  const auth: AuthService = {
    signIn,
    signUp: signIn,
    currentUser: () =>
      Promise.resolve((JSON.parse(localStorage.getItem('user') ?? 'null') as User | null) ?? undefined),
    signOut: () => Promise.resolve(localStorage.removeItem('user')),
    deleteAccount: () => Promise.resolve(succeed(localStorage.removeItem('user'))),
  };
  return { ports: { auth }, Panel: () => null };
}
