import type { AuthService } from '@health/sync/auth/authService';

export interface SyncPorts {
  auth: AuthService;
}
