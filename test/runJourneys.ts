import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { chromiumLaunchOptions } from '@health/dev/launch/chromium';
import { buildDevRoot } from '@health/dev/launch/expo';
import { serveFolder } from '@health/dev/launch/serveFolder';
import { startDevServer } from '@health/dev/sync/devServer';
import { createTestDatabase } from './support/testDatabase';
import { sharedAddressLimits } from './support/testServerLimits';

/** Serves the app and the real server on a database of their own, then hands this command's arguments to Playwright. */
async function main() {
  const database = await createTestDatabase();
  const cleanUps = [database.drop];
  // Ctrl-C reaches the build or Playwright too, and the database must still be dropped.
  process.on('SIGINT', () => undefined);
  try {
    // A missing Chromium is reported before the build, not after it.
    chromiumLaunchOptions();
    const site = await serveFolder(await buildDevRoot());
    cleanUps.push(async () => site.close());
    const server = await startDevServer({
      databaseUrl: database.url,
      port: 0,
      appOrigins: [site.url],
      limits: sharedAddressLimits,
    });
    cleanUps.push(server.close);

    const playwright = spawn(
      process.execPath,
      [require.resolve('@playwright/test/cli'), 'test', ...process.argv.slice(2)],
      {
        stdio: 'inherit',
        env: { ...process.env, APP_URL: site.url, SERVER_URL: server.url },
      },
    );
    const [exitCode] = await once(playwright, 'exit');
    process.exitCode = exitCode ?? 1;
  } finally {
    for (const cleanUp of cleanUps.reverse()) await cleanUp();
  }
}

main().catch((error) => {
  console.error(error.message);
  process.exit(1);
});
