import { fail, succeed } from '@health/domain/result';
import { MINUTE_MS, SECOND_MS } from '@health/domain/time/durations';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import {
  type AuthFailure,
  authMessages,
  type AuthResult,
  type AuthService,
  type SignedInPhone,
  type User,
} from '../auth/authService';
import { MAX_PHONE_NAME_LENGTH, normalEmail } from '../auth/credentialFields';
import type { Keyring } from '../auth/keyring';
import { sessionEnds } from '../remote/remoteStore';
import { type ApiCall, type ApiFailure, callApi } from './callApi';

const TIMEOUT_MS = 15 * SECOND_MS;

function authFailureOf({ code, retryAfterMs }: ApiFailure): AuthFailure {
  if (code === 'tooFast' && retryAfterMs) {
    const wait = formatDistanceStrict(0, Math.max(retryAfterMs, MINUTE_MS), { roundingMethod: 'ceil' });
    return { reason: code, message: `There have been too many attempts. Try again in ${wait}.` };
  }
  const otherwise = sessionEnds.some((end) => end === code) ? 'signedOut' : 'unreachable';
  const reason = code in authMessages ? (code as AuthFailure['reason']) : otherwise;
  return { reason, message: authMessages[reason] };
}

export function httpAuthService(serverUrl: string, keyring: Keyring, phoneName: string): AuthService {
  async function call<Value>(
    method: ApiCall['method'],
    path: string,
    body?: object,
    token?: string,
  ): AuthResult<Value> {
    const reply = await callApi<Value>({ method, url: serverUrl + path, body, token, timeoutMs: TIMEOUT_MS });
    return reply.ok ? reply : fail(authFailureOf(reply.failure));
  }

  async function callAsUser<Value>(
    method: ApiCall['method'],
    path: string,
    body?: object,
  ): AuthResult<Value> {
    const { current } = await keyring.get();
    if (!current) return fail(authFailureOf({ code: 'signedOut' }));
    return call(method, `/users/${current.uid}${path}`, body, current.token);
  }

  const formerTokens = async (): Promise<string[]> => (await keyring.get()).former.map(({ token }) => token);

  async function enter(path: string, body: { email: string }): AuthResult<User> {
    const phone = {
      phoneName: phoneName.slice(0, MAX_PHONE_NAME_LENGTH),
      formerTokens: await formerTokens(),
    };
    const reply = await call<{ uid: string; token: string }>('POST', path, { ...body, ...phone });
    if (!reply.ok) return reply;
    const user = { uid: reply.value.uid, email: normalEmail(body.email) };
    await keyring.enter({ ...user, token: reply.value.token });
    return succeed(user);
  }

  /** Repeating this is how a sign-out made offline reaches the server. */
  async function revoke(token: string): Promise<{ erased: boolean }> {
    const reply = await callApi({
      method: 'POST',
      url: `${serverUrl}/auth/sign-out`,
      token,
      timeoutMs: TIMEOUT_MS,
    });
    return { erased: !reply.ok && reply.failure.code === 'accountErased' };
  }

  return {
    currentUser: keyring.currentUser,
    signIn: (credentials) => enter('/auth/sign-in', credentials),
    signUp: (credentials) => enter('/auth/sign-up', credentials),
    async signOut() {
      const { current } = await keyring.get();
      await keyring.leave();
      if (current) void revoke(current.token);
    },
    requestReset: async (email) =>
      call('POST', '/auth/request-reset', { email, formerTokens: await formerTokens() }),
    resetPassword: (reset) => enter('/auth/reset-password', reset),
    changePassword: (change) => callAsUser('PUT', '/password', change),
    async listPhones() {
      const reply = await callAsUser<{ items: SignedInPhone[] }>('GET', '/phones');
      return reply.ok ? succeed(reply.value.items) : reply;
    },
    signOutPhone: (id) => callAsUser('DELETE', `/phones/${id}`),
    deleteAccount: (password) => callAsUser('DELETE', '', { password }),
    async listErasedAccounts() {
      const { former } = await keyring.get();
      const answers = await Promise.all(former.map(({ token }) => revoke(token)));
      return former.filter((_, i) => answers[i]?.erased).map(({ uid }) => uid);
    },
    forget: keyring.forget,
  };
}
