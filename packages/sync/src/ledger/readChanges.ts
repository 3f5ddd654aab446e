import { type Result, succeed } from '@health/domain/result';
import type { Cursor, Page } from '../remote/remoteStore';
import { type Position, positionOf, progressAt } from './cursor';
import type { Entry, Ledger } from './ledger';

/** New changes go ahead of history, so a phone that is still filling in stays current. */
async function advance(
  ledger: Ledger,
  { seq, history }: Position,
  limit: number,
): Promise<[Entry[], Position]> {
  if (seq < ledger.head.seq) {
    const entries = await ledger.listAfter(seq, limit);
    return [entries, { seq: entries.at(-1)?.seq ?? ledger.head.seq, history }];
  }
  if (!history) return [[], { seq }];

  const entries = await ledger.listHistoryBefore(history, limit);
  const last = entries.at(-1);
  if (!last) return [[], { seq }];
  // Records written meanwhile are met twice, so the count alone cannot say that history has ended.
  const counted = history.left - entries.length;
  const left = counted > 0 ? counted : (await ledger.listHistoryBefore(last, 1)).length;
  return [entries, { seq, history: left > 0 ? { recency: last.recency, seq: last.seq, left } : undefined }];
}

export async function readChanges(
  ledger: Ledger,
  { cursor, limit, now }: { cursor: Cursor | undefined; limit: number; now: number },
): Promise<Result<Page, 'historyChanged'>> {
  const position = await positionOf(ledger, cursor);
  if (!position.ok) return position;
  const [entries, next] = await advance(ledger, position.value, limit);
  return succeed({
    records: entries.map(({ entity, id, stamp, data }) => ({ entity, id, stamp, data })),
    ...progressAt(ledger.head, next, now),
  });
}
