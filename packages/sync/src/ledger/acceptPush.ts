import type { Entity, Identified } from '@health/domain/entities/definition';
import { fail, type Result, succeed } from '@health/domain/result';
import { type mergeRecords, sameData } from '../records/merge';
import { recordKey, type SyncRecord } from '../records/record';
import { correctedStamp } from '../records/stamp';
import type { Push, PushReply } from '../remote/remoteStore';
import { positionOf, progressAt } from './cursor';
import { type Entry, type Head, type Ledger, recencyOf } from './ledger';

export interface WriteRules {
  entities: ReadonlyMap<string, Entity>;
  merge: typeof mergeRecords;
  /** Says how a value breaks its entity's schema, if it does. */
  problemOf(entity: Entity, value: Identified): string | undefined;
  /** Runs before any merge. Throws if merging `records` into `storedRecords` would be too much work. */
  assertMergeLimits?(records: readonly SyncRecord[], storedRecords: readonly SyncRecord[]): void;
  now(): number;
  randomMark(): string;
  yieldToEventLoop(): Promise<void>;
}

interface Written extends Pick<PushReply, 'refused' | 'early'> {
  head: Head;
  /** The sender already holds everything that was stored. */
  storedAsSent: boolean;
}

const DAMAGED = 'Its packed data cannot be read';

function validateAndMerge(
  entity: Entity,
  stored: SyncRecord | undefined,
  record: SyncRecord,
  rules: WriteRules,
): Result<SyncRecord, string> {
  if (record.data) {
    const problem = rules.problemOf(entity, record.data);
    if (problem) return fail(problem);
    if (record.data.id !== record.id) return fail('id must be the id of the record');
  }
  try {
    const merged = rules.merge(stored, record, entity);
    if (merged === stored || !merged.data) return succeed(merged);
    // Phones call these to index the value, so one that makes them throw must not be stored.
    entity.columnsOf?.(merged.data);
    entity.daysOf?.(merged.data);
    const problem = merged !== record && rules.problemOf(entity, merged.data);
    return problem ? fail(problem) : succeed(merged);
  } catch {
    return fail(DAMAGED);
  }
}

/** The server's one write path. The ledger must be locked, so that its counter rises in the order of commits. */
export async function writeRecords(
  ledger: Ledger,
  records: readonly SyncRecord[],
  rules: WriteRules,
): Promise<Written> {
  const storedEntries = await ledger.find(records);
  rules.assertMergeLimits?.(records, storedEntries);
  const storedByKey = new Map(storedEntries.map((stored) => [recordKey(stored.entity, stored.id), stored]));
  const changed = new Map<string, Entry>();
  const written: Written = { refused: [], early: [], head: ledger.head, storedAsSent: true };
  const now = rules.now();
  let { seq } = ledger.head;

  function applyRecord(record: SyncRecord, index: number): void {
    const entity = rules.entities.get(record.entity);
    if (!entity) {
      const message = 'This server does not know that kind of record';
      return void written.refused.push({ index, reason: 'unknownEntity', message });
    }
    const key = recordKey(record.entity, record.id);
    const stored = changed.get(key) ?? storedByKey.get(key);
    const merged = validateAndMerge(entity, stored, record, rules);
    if (!merged.ok) return void written.refused.push({ index, reason: 'invalid', message: merged.failure });
    if (merged.value === stored) return;

    const { id, stamp, data } = merged.value;
    const corrected = data && correctedStamp(record.stamp, stored?.stamp, now);
    if (corrected) return void written.early.push({ index, stamp: corrected });
    written.storedAsSent &&= sameData(merged.value, record);
    changed.set(key, { entity: entity.name, id, stamp, data, seq: ++seq, recency: recencyOf(entity, data) });
  }

  for (const [index, record] of records.entries()) {
    applyRecord(record, index);
    // Merging a chunk decodes up to a day of samples, so a batch of them could block other requests for seconds.
    if (rules.entities.get(record.entity)?.merge) await rules.yieldToEventLoop();
  }

  if (changed.size === 0) return written;
  const head = { seq, mark: rules.randomMark() };
  const replacedEntries = storedEntries.filter(({ entity, id }) => changed.has(recordKey(entity, id)));
  await ledger.append([...changed.values()], head, replacedEntries);
  return { ...written, head };
}

export async function acceptPush(
  ledger: Ledger,
  { records, cursor }: Push,
  rules: WriteRules,
): Promise<Result<PushReply, 'historyChanged'>> {
  const position = await positionOf(ledger, cursor);
  if (!position.ok) return position;
  const wasCurrent = position.value.seq === ledger.head.seq;
  const { head, storedAsSent, refused, early } = await writeRecords(ledger, records, rules);
  // A phone that had seen everything need not download what it has just sent.
  const seq = wasCurrent && storedAsSent ? head.seq : position.value.seq;
  return succeed({ refused, early, ...progressAt(head, { ...position.value, seq }, rules.now()) });
}
