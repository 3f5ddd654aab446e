import type { Socket } from 'node:net';
import { SECOND_MS } from '@health/domain/time/durations';
import { authMessages } from '@health/sync/auth/authService';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { DatabaseUnavailable } from '../db/database';

export const errors = {
  invalid: [400, 'The request is not valid.'],
  malformedHttp: [400, 'The request is not valid HTTP, or its headers are too large.'],
  // Not 401 or 403, which would sign the phone out.
  wrongPassword: [400, authMessages.wrongPassword],
  wrongCode: [400, authMessages.wrongCode],
  wrongCredentials: [401, authMessages.wrongCredentials],
  signedOut: [401, 'Sign in, and send the token as "Authorization: Bearer TOKEN".'],
  forbidden: [403, 'That token belongs to another user.'],
  notFound: [404, 'There is nothing at this address.'],
  emailTaken: [409, authMessages.emailTaken],
  deleted: [409, 'That record was deleted, and its id cannot be used again.'],
  historyChanged: [
    409,
    'The server has lost changes that this cursor had seen. Pull and push everything again.',
  ],
  accountErased: [410, 'This account has been deleted.'],
  tooLarge: [413, 'The request is too large.'],
  unsupported: [415, 'Send JSON, plain or compressed with gzip.'],
  tooFast: [429, 'Too many requests. Wait for as many seconds as Retry-After says.'],
  internal: [500, 'The server failed.'],
  resetUnavailable: [501, authMessages.resetUnavailable],
  unavailable: [503, 'The database is unavailable. Try again shortly.'],
} as const;

type ErrorCode = keyof typeof errors;

export class ApiError extends Error {
  readonly retryAfterMs?: number;

  constructor(
    readonly reason: ErrorCode,
    { message, retryAfterMs }: { message?: string; retryAfterMs?: number } = {},
  ) {
    super(message ?? errors[reason][1]);
    this.retryAfterMs = retryAfterMs;
  }
}

const codeOfStatus: Record<number, ErrorCode> = { 404: 'notFound', 413: 'tooLarge', 415: 'unsupported' };

function asApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = 500, message } = error;
  if (statusCode < 500) return new ApiError(codeOfStatus[statusCode] ?? 'invalid', { message });
  return error instanceof DatabaseUnavailable
    ? new ApiError('unavailable', { retryAfterMs: 2 * SECOND_MS })
    : new ApiError('internal');
}

/** Answers a request that Node's HTTP parser rejected, which never reaches a route. */
export function sendClientError({ code }: { code: string }, socket: Socket): void {
  // A timed-out request gets no answer, so that the client retries it as a network failure.
  if (socket.writable && code.startsWith('HPE_')) {
    const body = JSON.stringify({ error: { code: 'malformedHttp', message: errors.malformedHttp[1] } });
    const headers = `Connection: close\r\nContent-Type: application/json\r\nContent-Length: ${body.length}`;
    socket.write(`HTTP/1.1 400 Bad Request\r\n${headers}\r\n\r\n${body}`);
  }
  socket.destroy();
}

/** Every failure leaves in one shape, and the server's own stay private. */
export function sendError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { reason, message, retryAfterMs } = asApiError(error);
  const [status] = errors[reason];
  if (reason === 'internal' || reason === 'unavailable')
    request.log.error({ failure: error }, 'request failed');
  if (retryAfterMs) reply.header('retry-after', Math.ceil(retryAfterMs / SECOND_MS));
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  reply.status(status).send({ error: { code: reason, message } });
}
