import { MINUTE_MS } from '@health/domain/time/durations';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { object, string } from 'yup';
import { type Caller, identify } from '../accounts/sessions';
import type { Dependencies } from '../dependencies';
import { ApiError } from './errors';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route behind `requireOwner`. */
    caller: Caller;
  }
}

export const userParams = object({ uid: string().required() });

/** Counts in this instance's memory, so that a flood is turned away without work for the database. */
export function limitRate(
  app: FastifyInstance,
  perMinute: number,
  keyOf: (request: FastifyRequest) => string,
): void {
  const count = app.createRateLimit({ max: perMinute, timeWindow: MINUTE_MS, keyGenerator: keyOf });
  app.addHook('onRequest', async (request) => {
    const rate = await count(request);
    if (!rate.isAllowed && rate.isExceeded)
      throw new ApiError('tooFast', { retryAfterMs: Math.max(1, rate.ttl) });
  });
}

/** The one ownership check. It runs before a body is read, for every route of the scope. */
export function requireOwner(scope: FastifyInstance, dependencies: Dependencies): void {
  scope.decorateRequest('caller');
  scope.addHook('onRoute', (options) => {
    options.schema = { ...options.schema, security: [{ token: [] }] };
  });
  scope.addHook<{ Params: { uid?: string } }>('onRequest', async (request) => {
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const caller = await identify(dependencies, token ?? '');
    if (!caller.ok) throw new ApiError(caller.failure);
    if ((request.params.uid ?? caller.value.uid) !== caller.value.uid) throw new ApiError('forbidden');
    request.caller = caller.value;
  });
  limitRate(scope, dependencies.limits.requestsPerMinute.perSession, ({ caller }) => caller.sessionId);
}
