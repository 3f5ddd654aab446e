import { fail, type Result, succeed } from '@health/domain/result';
import { SECOND_MS } from '@health/domain/time/durations';
import { gzipSync, strToU8 } from 'fflate';

export interface ApiCall {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  url: string;
  timeoutMs: number;
  token?: string;
  body?: object;
  signal?: AbortSignal;
}

export interface ApiFailure {
  /** The server's error code, or `unreachable`. */
  code: string;
  retryAfterMs?: number;
}

const COMPRESS_FROM_LENGTH = 2048;

// For answers from a proxy. A bare 410 is not among them: only our server may make a phone wipe itself.
const codeOfStatus: Record<number, string> = {
  401: 'signedOut',
  403: 'forbidden',
  413: 'tooLarge',
  429: 'tooFast',
};

function requestOf({ method, token, body }: ApiCall): RequestInit {
  const headers: Record<string, string> = token ? { authorization: `Bearer ${token}` } : {};
  if (!body) return { method, headers };
  const json = JSON.stringify(body);
  headers['content-type'] = 'application/json';
  if (json.length < COMPRESS_FROM_LENGTH) return { method, headers, body: json };
  headers['content-encoding'] = 'gzip';
  return { method, headers, body: gzipSync(strToU8(json), { level: 4, mtime: 0 }) };
}

async function failureOf(response: Response): Promise<ApiFailure> {
  const body = (await response.json().catch(() => undefined)) as { error?: { code?: string } } | undefined;
  return {
    code: body?.error?.code ?? codeOfStatus[response.status] ?? 'unreachable',
    retryAfterMs: Number(response.headers.get('retry-after')) * SECOND_MS || undefined,
  };
}

export async function callApi<Value>(call: ApiCall): Promise<Result<Value, ApiFailure>> {
  const request = requestOf(call);
  // Hermes has neither AbortSignal.timeout nor AbortSignal.any.
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  const timer = setTimeout(abort, call.timeoutMs);
  call.signal?.addEventListener('abort', abort);
  if (call.signal?.aborted) abort();
  try {
    const response = await fetch(call.url, { ...request, signal: controller.signal });
    if (!response.ok) return fail(await failureOf(response));
    return succeed((response.status === 204 ? undefined : await response.json()) as Value);
  } catch {
    // No network, no answer in time, or a Wi-Fi portal's page in place of JSON.
    return fail({ code: 'unreachable' });
  } finally {
    clearTimeout(timer);
    call.signal?.removeEventListener('abort', abort);
  }
}
