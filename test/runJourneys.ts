import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { buildDevRoot } from '@health/dev/launch/expo';
import { serveFolder } from '@health/dev/launch/serveFolder';

/** Builds and serves the app, then hands this command's arguments to Playwright. */
async function main() {
  const site = await serveFolder(await buildDevRoot());
  const playwright = spawn(
    process.execPath,
    [require.resolve('@playwright/test/cli'), 'test', ...process.argv.slice(2)],
    {
      stdio: 'inherit',
      env: { ...process.env, APP_URL: site.url },
    },
  );
  [process.exitCode] = await once(playwright, 'exit');
  site.close();
}

main().catch((error) => {
  console.error(error.message);
  process.exit(1);
});
