import { httpBackend } from '@health/sync/http/httpBackend';
import Constants from 'expo-constants';
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { SyncPorts } from '../../services/sync/ports';

const KEY = 'session';
// Background sync runs while the phone is locked.
const options = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function syncPorts(): SyncPorts {
  const serverUrl = String(process.env.EXPO_PUBLIC_SERVER_URL ?? '');
  if (!serverUrl)
    throw new Error('Set EXPO_PUBLIC_SERVER_URL to the address of the server, then build again.');
  return httpBackend({
    serverUrl,
    phoneName: Constants.deviceName ?? 'Phone',
    storage: { read: () => getItemAsync(KEY, options), write: (text) => setItemAsync(KEY, text, options) },
  });
}
