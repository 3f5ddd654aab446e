import { randomUUID } from 'node:crypto';
import { createMemoryStorage } from '@health/dev/sync/memoryStorage';
import { httpBackend } from '@health/sync/http/httpBackend';

export const PASSWORD = 'correct horse battery';

export const createCredentials = () => ({ email: `${randomUUID()}@example.com`, password: PASSWORD });

export function createApiClient(serverUrl: string) {
  /** A string or Buffer body is sent unchanged, and any other as JSON. */
  async function sendRequest(method: string, path: string, body?: unknown, headers = {}) {
    const payload = typeof body === 'string' || body instanceof Buffer ? body : JSON.stringify(body);
    const response = await fetch(serverUrl + path, { method, headers, body: payload as string });
    const text = await response.text();
    return { status: response.status, headers: response.headers, body: text && JSON.parse(text) };
  }

  const createBackend = (phoneName = 'Phone', storage = createMemoryStorage()) =>
    httpBackend({ serverUrl, storage, phoneName });

  /** A client for one session. Its paths are relative to /users/{uid}. */
  function createUserClient({ uid, token }: { uid: string; token: string }) {
    const keys = JSON.stringify({ current: { uid, token }, former: [] });
    const storage = { read: async () => keys, write: async () => undefined };
    return {
      uid,
      token,
      remote: createBackend('Phone', storage).remoteStoreOf(uid),
      sendRequest: (method: string, path: string, body?: unknown, headers = {}) =>
        sendRequest(method, `/users/${uid}${path}`, body, { authorization: `Bearer ${token}`, ...headers }),
    };
  }

  async function openSession(path: string, credentials: { email: string; password: string }) {
    const { status, body } = await sendRequest('POST', path, credentials);
    if (status !== 200) throw new Error(`POST ${path} returned ${status}`);
    return { ...createUserClient(body), credentials };
  }

  return {
    url: serverUrl,
    sendRequest,
    createBackend,
    createUserClient,
    signUp: () => openSession('/auth/sign-up', createCredentials()),
    signIn: (credentials: { email: string; password: string }) => openSession('/auth/sign-in', credentials),
  };
}
