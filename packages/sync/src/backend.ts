import type { AuthService } from './auth/authService';
import type { RemoteStore } from './remote/remoteStore';

/** All that the app knows of its server. */
export interface Backend {
  auth: AuthService;
  remoteStoreOf(uid: string): RemoteStore;
}
