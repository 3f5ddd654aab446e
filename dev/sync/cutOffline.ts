import { fail } from '@health/domain/result';
import { authMessages } from '@health/sync/auth/authService';
import type { Backend } from '@health/sync/backend';

const UNREACHABLE = fail({ reason: 'unreachable', message: authMessages.unreachable });

/** Fails every call that needs the network while the phone is offline. */
export function cutOffline({ auth, remoteStoreOf }: Backend, isOnline: () => boolean): Backend {
  const cut =
    <Args extends unknown[], Reply>(call: (...args: Args) => Promise<Reply>) =>
    (...args: Args): Promise<Reply | typeof UNREACHABLE> =>
      isOnline() ? call(...args) : Promise.resolve(UNREACHABLE);
  return {
    auth: {
      ...auth,
      signIn: cut(auth.signIn),
      signUp: cut(auth.signUp),
      requestReset: cut(auth.requestReset),
      resetPassword: cut(auth.resetPassword),
      changePassword: cut(auth.changePassword),
      listPhones: cut(auth.listPhones),
      signOutPhone: cut(auth.signOutPhone),
      deleteAccount: cut(auth.deleteAccount),
    },
    remoteStoreOf(uid) {
      const { push, pull } = remoteStoreOf(uid);
      return { push: cut(push), pull: cut(pull) };
    },
  };
}
