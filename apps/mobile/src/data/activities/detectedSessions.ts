import {
  type ActivitySession,
  activitySessions,
  MAX_SESSION_MS,
} from '@health/domain/activities/activitySession';
import { deletedSessions } from '@health/domain/activities/deletedSession';
import { detectEfforts, type Effort } from '@health/domain/activities/detection/detectEfforts';
import {
  detectedId,
  isMarkedOut,
  type NewEffort,
  reconcile,
} from '@health/domain/activities/detection/reconcile';
import { overlaps, type Span, spansOutside } from '@health/domain/activities/span';
import { maxHrOf } from '@health/domain/heart/zones';
import { personOn } from '@health/domain/profile/person';
import type { UserProfile } from '@health/domain/profile/profile';
import { DAY_MS, HOUR_MS } from '@health/domain/time/durations';
import { localDayOf, midnightOf } from '@health/domain/time/localDay';
import { joinSpans, within } from '@health/domain/wearables/sample';
import { sampleChunks } from '@health/domain/wearables/sampleChunk';
import type { Derivation } from '../derived/derivations';
import { getProfile } from '../profile/profileQueries';
import type { Reader, Transaction } from '../store/store';
import { listMotionEpochs, listSamples } from '../wearables/sampleQueries';
import { getWorkout } from './runningWorkout';
import { listOverlapping } from './sessionQueries';
import { measureSession } from './sessionSamples';

// A local day lies within this much of the UTC day of the same date.
const ZONE_REACH_MS = 14 * HOUR_MS;
// Samples are read this much further out, so that an effort at the edge is seen whole.
const MARGIN_MS = 10 * HOUR_MS;

const widened = ({ startAt, endAt }: Span, ms: number): Span => ({
  startAt: startAt - ms,
  endAt: endAt + ms,
});

async function listEfforts(
  reader: Reader,
  span: Span,
  markedOut: readonly Span[],
  profile: UserProfile,
): Promise<Effort[]> {
  const epochs = await listMotionEpochs(reader, span);
  if (!epochs[0]) return [];
  const heartRate = await listSamples(reader, 'hr', span);
  const maxHr = maxHrOf(personOn(profile, localDayOf(epochs[0])));
  const workout = await getWorkout(reader);
  const running = workout ? [{ startAt: workout.startAt, endAt: workout.startAt + MAX_SESSION_MS }] : [];
  return spansOutside(span, [...markedOut, ...running]).flatMap((free) =>
    detectEfforts(within(epochs, free), within(heartRate, free), maxHr).map((effort) => ({
      ...effort,
      endAt: Math.min(effort.endAt, free.endAt),
    })),
  );
}

/** Nothing where the id was deleted, as it is through the server's REST routes. */
async function freeIdFor(reader: Reader, effort: NewEffort, attempt = 0): Promise<string | undefined> {
  const id = detectedId(effort, attempt);
  if ((await reader.getRecords(activitySessions, [id])).length === 0) return id;
  return effort.splitOff ? freeIdFor(reader, effort, attempt + 1) : undefined;
}

/** An automatic save would lose to the user's edit of `kind`, so an edited session is amended instead. */
function saveSession(transaction: Transaction, session: ActivitySession): void {
  if (session.kindEdited) transaction.amend(activitySessions, [session]);
  else transaction.save(activitySessions, [session], 'automatic');
}

/** On a new phone a session can arrive before its samples, and must keep its figures until they do. */
const improvesOn = (next: ActivitySession, held: ActivitySession): boolean =>
  JSON.stringify(next) !== JSON.stringify(held) &&
  (['avgHr', 'steps'] as const).every((figure) => next[figure] !== undefined || held[figure] === undefined);

async function updateSessions(transaction: Transaction, stale: Span, profile: UserProfile): Promise<void> {
  const seen = widened(stale, MARGIN_MS);
  const isStale = (span: Span): boolean => overlaps(span, stale);
  const stored = await listOverlapping(transaction, activitySessions, seen);
  const deleted = await listOverlapping(transaction, deletedSessions, seen);
  const efforts = await listEfforts(transaction, seen, [...stored, ...deleted].filter(isMarkedOut), profile);
  const { changed, added, removed } = reconcile(efforts.filter(isStale), stored, deleted);

  transaction.remove(
    activitySessions,
    removed.map(({ id }) => id),
  );
  for (const session of changed)
    saveSession(transaction, await measureSession(transaction, session, profile));
  for (const effort of added) {
    const { splitOff, ...outline } = effort;
    const id = await freeIdFor(transaction, effort);
    if (id)
      saveSession(
        transaction,
        await measureSession(transaction, { id, ...outline, detectedBy: 'auto' }, profile),
      );
  }

  const settled = new Set([...changed, ...removed].map(({ id }) => id));
  for (const session of stored) {
    if (settled.has(session.id) || session.weightKg === undefined || !isStale(session)) continue;
    const measured = await measureSession(transaction, session, profile);
    if (improvesOn(measured, session)) saveSession(transaction, measured);
  }
}

/** Finds sessions in the watch's motion, and keeps every session's figures in step with its samples. */
export const detectedSessions: Derivation = {
  sources: [sampleChunks, activitySessions, deletedSessions],
  async recompute(transaction, days) {
    const profile = await getProfile(transaction);
    if (!profile) return;
    const spans = days
      .map(midnightOf)
      .map((startAt) => widened({ startAt, endAt: startAt + DAY_MS }, ZONE_REACH_MS));
    for (const span of joinSpans(spans, 2 * MARGIN_MS)) await updateSessions(transaction, span, profile);
  },
};
