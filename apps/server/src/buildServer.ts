import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import { entities } from '@health/domain/entities/registry';
import { MINUTE_MS } from '@health/domain/time/durations';
import { fastify, type FastifyInstance, LogController } from 'fastify';
import { object, string } from 'yup';
import { accountRoutes } from './accounts/accountRoutes';
import { resetRoutes } from './accounts/resetRoutes';
import { signInRoutes } from './accounts/signInRoutes';
import type { Dependencies } from './dependencies';
import { registerDerivedRoutes } from './derived/derivedRoutes';
import { addressOf } from './http/address';
import { ApiError, sendClientError, sendError } from './http/errors';
import { limitRate, requireOwner } from './http/guards';
import { loggerOptions, type LogOptions, logRequests } from './http/logging';
import { describeApi } from './http/openApi';
import { route } from './http/route';
import { validateRequests } from './http/validation';
import { changeRoutes } from './records/changeRoutes';
import { entityRoutes } from './records/entityRoutes';

export interface ServerOptions extends Dependencies {
  log: LogOptions;
  /** Addresses or ranges whose X-Forwarded-For is believed. */
  trustedProxies?: string[];
  /** Browser origins that may call the server. Phones need none. */
  appOrigins?: string[];
}

export async function buildServer(options: ServerOptions): Promise<FastifyInstance> {
  const { database, limits, trustedProxies, appOrigins } = options;
  const app: FastifyInstance = fastify({
    logger: loggerOptions(options.log),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: trustedProxies ?? false,
    bodyLimit: limits.bodyBytes,
    requestTimeout: 2 * MINUTE_MS,
    // Requests that arrive while it closes are served, rather than refused in another shape.
    return503OnClosing: false,
    routerOptions: { maxParamLength: 512, ignoreTrailingSlash: true },
    frameworkErrors: sendError,
    clientErrorHandler: sendClientError,
  });
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(new ApiError('notFound'), request, reply));
  logRequests(app);
  validateRequests(app, limits.nesting);

  await app.register(helmet);
  if (appOrigins) {
    const methods = ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'];
    await app.register(cors, { origin: appOrigins, methods, exposedHeaders: ['retry-after'], maxAge: 3600 });
  }
  await app.register(compress, { encodings: ['gzip'], requestEncodings: ['gzip', 'identity'] });
  await app.register(rateLimit, { global: false });
  limitRate(app, limits.requestsPerMinute.perAddress, addressOf);
  app.addHook('onRequest', (_request, reply, done) => {
    // A phone's HTTP cache would otherwise keep health data after the account had been erased.
    reply.header('cache-control', 'no-store');
    done();
  });
  await describeApi(app);

  route(app, 'GET', '/health', {
    summary: 'Whether the server and its database are ready',
    reply: object({ status: string().required() }),
    handle: () => database.query('select true').then(() => ({ status: 'ready' })),
  });
  signInRoutes(app, options);
  resetRoutes(app, options);
  await app.register((owned, _options, done) => {
    requireOwner(owned, options);
    accountRoutes(owned, options);
    changeRoutes(owned, options);
    registerDerivedRoutes(owned, options);
    for (const entity of entities) entityRoutes(owned, options, entity);
    done();
  });
  return app;
}
