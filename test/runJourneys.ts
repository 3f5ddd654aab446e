import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { chromiumLaunchOptions } from '@health/dev/launch/chromium';
import { type TestSite, withTestSite } from './support/testSite';

/** Forwards this process's arguments to Playwright and returns its exit code. */
async function runPlaywright({ appUrl, serverUrl }: TestSite) {
  const playwright = spawn(
    process.execPath,
    [require.resolve('@playwright/test/cli'), 'test', ...process.argv.slice(2)],
    { stdio: 'inherit', env: { ...process.env, APP_URL: appUrl, SERVER_URL: serverUrl } },
  );
  const [exitCode] = await once(playwright, 'exit');
  return exitCode ?? 1;
}

async function main() {
  // Throws before the slow build if Chromium is missing.
  chromiumLaunchOptions();
  process.exitCode = await withTestSite(runPlaywright);
}

main().catch((error) => {
  console.error(error.message);
  process.exit(1);
});
