import type { Writable } from 'node:stream';
import type { FastifyInstance, FastifyServerOptions } from 'fastify';

export interface LogOptions {
  level: string;
  stream?: Writable;
}

/** An error's message can quote a value or an email, so only its kind and stack frames are logged. */
function withoutValues(error: unknown): object | undefined {
  if (!(error instanceof Error)) return undefined;
  const { name, code, message, stack = '', cause } = error as NodeJS.ErrnoException;
  return {
    name,
    code,
    frames: stack.replace(message, '').match(/(?<=^\s+at ).*$/gm),
    cause: withoutValues(cause),
  };
}

export const loggerOptions = (log: LogOptions): FastifyServerOptions['logger'] =>
  ({ ...log, serializers: { failure: withoutValues, err: withoutValues } }) as FastifyServerOptions['logger'];

/** Names the route's pattern, because a real path holds the user's id and what they measured. */
export function logRequests(app: FastifyInstance): void {
  app.addHook('onResponse', ({ log, method, routeOptions }, reply, done) => {
    log.info(
      { method, route: routeOptions.url, status: reply.statusCode, ms: Math.round(reply.elapsedTime) },
      'request',
    );
    done();
  });
}
