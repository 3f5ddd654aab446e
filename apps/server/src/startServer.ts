import { HOUR_MS, SECOND_MS } from '@health/domain/time/durations';
import type { FastifyInstance } from 'fastify';
import { buildServer, type ServerOptions } from './buildServer';
import { openDatabase } from './db/database';
import { migrate } from './db/migrate';
import { sweep } from './db/sweep';
import { createAccountQueue } from './http/accountQueue';
import { defaultLimits } from './limits';

export interface StartOptions extends Partial<Omit<ServerOptions, 'database' | 'accountQueue'>> {
  databaseUrl: string;
  host: string;
  port: number;
  /** For a root that has routes of its own. */
  extend?: (app: FastifyInstance) => void;
}

export interface RunningServer {
  url: string;
  /** Lets requests in flight finish. */
  close(): Promise<void>;
}

const GRACE_MS = 10 * SECOND_MS;

/** Migrates, then listens. Rejects with a message of one line. */
export async function startServer({
  databaseUrl,
  host,
  port,
  extend,
  ...options
}: StartOptions): Promise<RunningServer> {
  const { limits = defaultLimits, now = Date.now, log = { level: 'error' } } = options;
  await migrate(databaseUrl);
  const database = openDatabase(databaseUrl);
  const accountQueue = createAccountQueue(limits.queuedRequestsPerAccount);
  const app = await buildServer({ ...options, database, accountQueue, limits, now, log });
  extend?.(app);
  const url = await app.listen({ host, port }).catch(({ message }: Error) => {
    throw new Error(`Cannot listen on ${host}, port ${port}: ${message}`);
  });

  const sweepNow = (): Promise<void> =>
    sweep(database, now()).catch((failure: unknown) => app.log.warn({ failure }, 'sweep failed'));
  const sweeper = setInterval(() => void sweepNow(), 6 * HOUR_MS);
  void sweepNow();

  return {
    url,
    async close() {
      clearInterval(sweeper);
      const impatience = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
      // A connection whose request ends after closing began would otherwise be kept alive.
      const idleCloser = setInterval(() => app.server.closeIdleConnections(), 100);
      await app.close();
      clearTimeout(impatience);
      clearInterval(idleCloser);
      await database.close();
    },
  };
}
