import { chromiumLaunchOptions } from '@health/dev/launch/chromium';
import { createTestDatabase } from './support/testDatabase';

/** Fails in one line, before a missing browser or database can fail a hundred tests. */
async function main() {
  chromiumLaunchOptions();
  await (await createTestDatabase()).drop();
}

main().catch((error) => {
  console.error(error.message);
  process.exit(1);
});
