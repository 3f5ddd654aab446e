import { buildWebRoot } from '@health/dev/launch/expo';
import { serveDirectory } from '@health/dev/launch/serveDirectory';
import { startDevServer } from '@health/dev/sync/devServer';
import { createTestDatabase } from './testDatabase';
import { sharedAddressLimits } from './testServerLimits';

export interface TestSite {
  appUrl: string;
  serverUrl: string;
}

/** Runs `task` against a production build of the dev root and the real server on a temporary database. */
export async function withTestSite<Result>(task: (site: TestSite) => Promise<Result>): Promise<Result> {
  const database = await createTestDatabase();
  const cleanups: (() => unknown)[] = [database.drop];
  // SIGINT also ends the child processes, which fails `task`; this process stays alive to drop the database.
  process.on('SIGINT', () => undefined);
  try {
    const app = await serveDirectory(await buildWebRoot());
    cleanups.push(app.close);
    const server = await startDevServer({
      databaseUrl: database.url,
      port: 0,
      appOrigins: [app.url],
      limits: sharedAddressLimits,
    });
    cleanups.push(server.close);
    return await task({ appUrl: app.url, serverUrl: server.url });
  } finally {
    for (const cleanup of cleanups.reverse()) await cleanup();
  }
}
