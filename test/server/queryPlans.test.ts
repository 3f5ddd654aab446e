import { createWeightRecord } from '@health/dev/sync/sampleRecords';
import { expect, test } from 'vitest';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

test('a lookup by id uses the primary key for an account created after the last ANALYZE', async () => {
  const { remote } = await server.signUp();
  for (let batchIndex = 0; batchIndex < 10; batchIndex++)
    await remote.push({
      records: Array.from({ length: 2000 }, () => createWeightRecord(crypto.randomUUID())),
    });
  await server.runSql('analyze records');

  const plan = await server.runSql(
    `explain select * from records where user_id = $1 and entity = 'measurements' and id = 'a' limit 1`,
    [crypto.randomUUID()],
  );
  expect(JSON.stringify(plan)).toContain('records_pkey');
});
