import { fail, type Result } from '@health/domain/result';
import { MINUTE_MS } from '@health/domain/time/durations';
import type { Keyring } from '../auth/keyring';
import { type Progress, type RemoteFailure, type RemoteStore, sessionEnds } from '../remote/remoteStore';
import { type ApiCall, callApi } from './callApi';
import { packRecords } from './recordTables';

const reasons = [...sessionEnds, 'tooFast', 'historyChanged', 'tooLarge', 'invalid'] as const;

export function httpRemoteStore(serverUrl: string, keyring: Keyring, uid: string): RemoteStore {
  const url = `${serverUrl}/users/${uid}/changes`;

  async function call<Reply extends Progress>(
    request: Omit<ApiCall, 'timeoutMs'>,
  ): Promise<Result<Reply, RemoteFailure>> {
    const { current } = await keyring.get();
    // On a shared phone, one account's records must never travel under another's token.
    if (current?.uid !== uid) return fail({ reason: 'signedOut' });
    const reply = await callApi<Reply | undefined>({
      ...request,
      token: current.token,
      timeoutMs: MINUTE_MS,
    });
    if (reply.ok) {
      return reply.value?.cursor ? { ok: true, value: reply.value } : fail({ reason: 'unreachable' });
    }
    const { code, retryAfterMs } = reply.failure;
    return fail({ reason: reasons.find((reason) => reason === code) ?? 'unreachable', retryAfterMs });
  }

  return {
    push: ({ records, cursor }, signal) =>
      call({ method: 'POST', url, body: { tables: packRecords(records), cursor }, signal }),
    pull: (cursor, signal) => call({ method: 'GET', url: cursor ? `${url}?cursor=${cursor}` : url, signal }),
  };
}
