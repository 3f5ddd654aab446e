import type { Database } from './database';

const shardKeys = { attempts: 'subject', tokens: 'user_id', resets: 'user_id', writes: 'user_id' };
const OWNERS_AT_ONCE = 10_000;

/** Deletes what has expired. It makes the only reads that span users, and still writes to one at a time. */
export async function sweep({ query }: Database, now: number): Promise<void> {
  const at = new Date(now);
  for (const [table, key] of Object.entries(shardKeys)) {
    let owners: { owner: unknown }[];
    do {
      owners = await query(`select distinct ${key} as owner from ${table} where expires_at <= $1 limit $2`, [
        at,
        OWNERS_AT_ONCE,
      ]);
      for (const { owner } of owners)
        await query(`delete from ${table} where ${key} = $1 and expires_at <= $2`, [owner, at]);
    } while (owners.length === OWNERS_AT_ONCE);
  }
}
