import { fail, type Result, succeed } from '@health/domain/result';
import type { Cursor, Progress } from '../remote/remoteStore';
import { type Head, HISTORY_START, type Ledger, type Place } from './ledger';

/** What a cursor says, besides the head that it was given at. */
export interface Position {
  /** Every later change is still to be sent. */
  seq: number;
  /** Where a new phone has got to in the records that were there before it. */
  history?: Place & { left: number };
}

export const CURSOR_PATTERN = /^\d{1,15}\.\w{1,32}\.\d{1,15}(\.-?\d{1,7}\.\d{1,15}\.\d{1,15})?$/;

export function progressAt(head: Head, { seq, history }: Position, now: number): Progress {
  const historyParts = history ? [history.recency, history.seq, history.left] : [];
  return {
    cursor: [head.seq, head.mark, seq, ...historyParts].join('.'),
    remaining: head.seq - seq + (history?.left ?? 0),
    now,
  };
}

export async function positionOf(
  ledger: Ledger,
  cursor: Cursor | undefined,
): Promise<Result<Position, 'historyChanged'>> {
  const { head } = ledger;
  if (cursor === undefined) {
    const left = await ledger.count();
    return succeed({ seq: head.seq, history: left > 0 ? { ...HISTORY_START, left } : undefined });
  }
  const [seenSeq, mark = '', ...numbers] = cursor.split('.');
  const seen = { seq: Number(seenSeq), mark };
  const [seq = 0, recency = 0, historySeq = 0, left] = numbers.map(Number);
  const known =
    seen.seq === 0 || (seen.seq === head.seq && mark === head.mark) || (await ledger.hasWrite(seen));
  if (!known || seq > seen.seq) return fail('historyChanged');
  return succeed({ seq, history: left ? { recency, seq: historySeq, left } : undefined });
}
