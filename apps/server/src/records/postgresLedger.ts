import { DAY_MS } from '@health/domain/time/durations';
import type { Entry, Head, Ledger } from '@health/sync/ledger/ledger';
import type { Query } from '../db/database';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/errors';

// Longer than a session can idle. A phone with an older cursor merely syncs everything again.
const WRITES_KEPT_MS = 120 * DAY_MS;
const PAGE_BYTES = 500_000;

/** Cuts a page short once it is large, though never before its first record. */
export const pageOf = (condition: string, order: string): string =>
  `select entity, id, stamp, data, seq, recency from (
      select *, sum(size) over (order by ${order} rows unbounded preceding) - size as before
      from records where user_id = $1 and ${condition} order by ${order} limit $2
    ) as page where before < ${PAGE_BYTES} order by ${order}`;

const ledgerOf = (query: Query, uid: string, head: Head, now: number): Ledger => ({
  head,
  hasWrite: async ({ seq, mark }) =>
    (await query('select true from writes where user_id = $1 and seq = $2 and mark = $3', [uid, seq, mark]))
      .length > 0,
  count: async () =>
    (await query<{ count: number }>('select count(*) from records where user_id = $1', [uid]))[0]?.count ?? 0,
  // The limit keeps this to one index lookup a key, whatever the planner believes about the account's size.
  find: (keys) =>
    query(
      `select stored.* from unnest($2::text[], $3::text[]) as requested (entity, id), lateral (
          select entity, id, stamp, data, seq, recency from records
          where user_id = $1 and entity = requested.entity and id = requested.id limit 1
        ) as stored`,
      [uid, keys.map(({ entity }) => entity), keys.map(({ id }) => id)],
    ),
  listAfter: (seq, limit) => query<Entry>(pageOf('seq > $3', 'seq'), [uid, limit, seq]),
  listHistoryBefore: ({ recency, seq }, limit) =>
    query<Entry>(pageOf('(recency, seq) < ($3, $4)', 'recency desc, seq desc'), [uid, limit, recency, seq]),
  async append(entries, { seq, mark }, replacedEntries) {
    // Most rows are new, and a plain insert is a third faster than an upsert.
    if (replacedEntries.length > 0) {
      const replacedSeqs = replacedEntries.map((entry) => entry.seq);
      await query('delete from records where user_id = $1 and seq = any($2)', [uid, replacedSeqs]);
    }
    const columns = (['entity', 'id', 'stamp', 'seq', 'recency'] as const).map((name) =>
      entries.map((entry) => entry[name]),
    );
    // JSON holds no raw line break, and one text is far cheaper to send than an array of escaped ones.
    const lines = entries.map(({ data }) => JSON.stringify(data)).join('\n');
    await query(
      `insert into records (user_id, entity, id, stamp, seq, recency, data)
        select $1, * from unnest(
          $2::text[], $3::text[], $4::text[], $5::bigint[], $6::integer[], string_to_array($7, chr(10), 'null')::json[]
        )`,
      [uid, ...columns, lines],
    );
    await query(
      `with counted as (update users set seq = $2, mark = $3 where user_id = $1)
        insert into writes (user_id, seq, mark, expires_at) values ($1, $4, $5, $6)`,
      [uid, seq, mark, head.seq, head.mark, new Date(now + WRITES_KEPT_MS)],
    );
  },
});

/** Writing locks the user's counter, so changes commit in its order and a reader can skip none. */
export function withLedger<Value>(
  { database, now }: Pick<Dependencies, 'database' | 'now'>,
  uid: string,
  purpose: 'read' | 'write',
  work: (ledger: Ledger) => Promise<Value>,
): Promise<Value> {
  const writing = purpose === 'write';
  return database[writing ? 'transaction' : 'snapshot'](async (query) => {
    const [head] = await query<Head>(
      `select seq, mark from users where user_id = $1 ${writing ? 'for update' : ''}`,
      [uid],
    );
    if (!head) throw new ApiError('accountErased');
    return work(ledgerOf(query, uid, head, now()));
  });
}
