import type { SecureStorage } from '@health/sync/auth/keyring';

export function createMemoryStorage(): SecureStorage {
  let storedText: string | null = null;
  return {
    read: () => Promise.resolve(storedText),
    write(text) {
      storedText = text;
      return Promise.resolve();
    },
  };
}
