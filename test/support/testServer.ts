import { Writable } from 'node:stream';
import { createManualClock } from '@health/dev/node/manualClock';
import { createMailbox } from '@health/dev/sync/mailbox';
import { startServer, type StartOptions } from '@health/server/startServer';
import { afterAll, expect } from 'vitest';
import { createTestDatabase, runSql } from './testDatabase';
import { createApiClient } from './testServerClient';
import { sharedAddressLimits } from './testServerLimits';

export const POLL_OPTIONS = { timeout: 30_000, interval: 10 };

/** Waits until `email` has `mailCount` mails, and returns the reset code in the latest. */
export async function readResetCode(mailbox, email: string, mailCount = 1) {
  await expect.poll(() => mailbox.read(email), POLL_OPTIONS).toHaveLength(mailCount);
  return /code is (\d+)/.exec(mailbox.read(email)[0].text)[1];
}

/** Starts the real server on a new database until the test file ends. Call it at module level. */
export async function startTestServer(options: Partial<StartOptions> = {}) {
  const database = await createTestDatabase();
  const clock = createManualClock('2026-06-10T09:00:00Z');
  const mailbox = createMailbox();
  const logLines: string[] = [];
  const logStream = new Writable({
    write(line, _encoding, callback) {
      logLines.push(String(line));
      callback();
    },
  });
  const instances = [];

  /** Starts another instance on the same database. */
  async function startInstance(instanceOptions: Partial<StartOptions> = {}) {
    const instance = await startServer({
      databaseUrl: database.url,
      host: '127.0.0.1',
      port: 0,
      now: clock.now,
      mailer: mailbox,
      limits: sharedAddressLimits,
      log: { level: 'info', stream: logStream },
      ...options,
      ...instanceOptions,
    });
    instances.push(instance);
    return createApiClient(instance.url);
  }

  afterAll(async () => {
    await Promise.all(instances.map((instance) => instance.close()));
    await database.drop();
  });

  return {
    ...(await startInstance()),
    startInstance,
    database,
    clock,
    mailbox,
    logLines,
    runSql: (sql: string, values?: unknown[]) => runSql(database.url, sql, values),
  };
}
