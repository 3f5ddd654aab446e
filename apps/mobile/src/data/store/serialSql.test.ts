import { expect, onTestFinished, test } from 'vitest';
import { testPorts } from '../../../../../test/support/testPhone';
import { createSerialSql } from './serialSql';

async function openTestSql() {
  const sql = createSerialSql(await testPorts().databases.open('test.db'));
  onTestFinished(() => sql.close());
  await sql.transaction(['create table items (id)']);
  const countRows = async () => (await sql.all(['select id from items', []])).length;
  return { sql, countRows };
}

const INSERT_ROW = 'insert into items values (1)';

test('a read started during a transaction sees all of its rows', async () => {
  const { sql, countRows } = await openTestSql();
  const rowCounts = [];
  void sql.transaction(Array(10).fill(INSERT_ROW));
  for (let microtaskIndex = 0; microtaskIndex < 50; microtaskIndex++) {
    rowCounts.push(countRows());
    await Promise.resolve();
  }
  expect(new Set(await Promise.all(rowCounts))).toEqual(new Set([10]));
});

test('a read started before a transaction sees none of its rows', async () => {
  const { sql, countRows } = await openTestSql();
  const rowCount = countRows();
  await sql.transaction([INSERT_ROW]);
  expect(await rowCount).toBe(0);
});

test('a failed transaction rolls back and releases the lock', async () => {
  const { sql, countRows } = await openTestSql();
  await expect(sql.transaction([INSERT_ROW, 'invalid sql'])).rejects.toThrow('syntax error');
  expect(await countRows()).toBe(0);
});
