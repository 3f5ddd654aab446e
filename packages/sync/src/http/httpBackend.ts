import { createKeyring, type SecureStorage } from '../auth/keyring';
import type { Backend } from '../backend';
import { httpAuthService } from './httpAuthService';
import { httpRemoteStore } from './httpRemoteStore';

export interface HttpOptions {
  serverUrl: string;
  storage: SecureStorage;
  /** How the account's other phones list this one. */
  phoneName: string;
}

export function httpBackend({ serverUrl, storage, phoneName }: HttpOptions): Backend {
  const baseUrl = serverUrl.replace(/\/$/, '');
  const keyring = createKeyring(storage);
  return {
    auth: httpAuthService(baseUrl, keyring, phoneName),
    remoteStoreOf: (uid) => httpRemoteStore(baseUrl, keyring, uid),
  };
}
