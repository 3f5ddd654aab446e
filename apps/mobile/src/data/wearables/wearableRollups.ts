import { activitySessions } from '@health/domain/activities/activitySession';
import { maxHrOf } from '@health/domain/heart/zones';
import { measurements } from '@health/domain/readings/measurement';
import type { Clock } from '@health/domain/time/clock';
import { addDays, type DayRange, daysBetween, isInRange, type LocalDay } from '@health/domain/time/localDay';
import { bodyOn, wholeDayRestingKcal } from '@health/domain/wearables/dayEnergy';
import { rollUpWearables, wearableMetrics } from '@health/domain/wearables/rollUpWearables';
import { sampleChunks } from '@health/domain/wearables/sampleChunk';
import { Q } from '@nozbe/watermelondb';
import type { Derivation } from '../derived/derivations';
import { getProfile } from '../profile/profileQueries';
import { replaceDayRollups } from '../rollups/rollupTable';
import type { Transaction } from '../store/store';
import { type RestingBurn, restingBurns } from './tables';
import { getWearableRecords, listWeightsBefore } from './wearableRecords';

/** Bounds the synchronous work between two reads, so that a large backlog does not block the UI thread. */
const MAX_DAYS_PER_READ = 10;
const OUTDATED_DAYS_PER_TURN = 31;

/** Covers the sorted `days` with ranges of at most MAX_DAYS_PER_READ days. */
function groupIntoRanges(days: readonly LocalDay[]): DayRange[] {
  const ranges: DayRange[] = [];
  for (const day of days) {
    const last = ranges.at(-1);
    if (last && daysBetween(last.from, day) < MAX_DAYS_PER_READ) last.until = addDays(day, 1);
    else ranges.push({ from: day, until: addDays(day, 1) });
  }
  return ranges;
}

/**
 * Marks a batch of days stale if the first day at or after `from` was computed with an outdated resting burn or
 * maximum heart rate. Recomputing that batch checks the day after it, so the invalidation propagates.
 */
export async function markOutdatedBurns(transaction: Transaction, from: LocalDay): Promise<void> {
  const following = (count: number): Promise<RestingBurn[]> =>
    transaction.list(restingBurns, Q.where('id', Q.gte(from)), Q.sortBy('id'), Q.take(count));
  const [next] = await following(1);
  const profile = next && (await getProfile(transaction));
  if (!profile) return;
  const body = bodyOn(next.id, profile, await listWeightsBefore(transaction, addDays(next.id, 1)));
  if (wholeDayRestingKcal(body) === next.wholeDayKcal && maxHrOf(body.person) === next.maxHr) return;
  transaction.markStale(
    restingBurns,
    (await following(OUTDATED_DAYS_PER_TURN)).map(({ id }) => id),
  );
}

/** Brings the resting burn of any day that was still in progress up to the present. */
export async function markPartialBurns(transaction: Transaction): Promise<void> {
  const partial = await transaction.list(restingBurns, Q.where('partial', 1));
  transaction.markStale(
    restingBurns,
    partial.map(({ id }) => id),
  );
}

export const wearableRollups = (clock: Clock): Derivation => ({
  sources: [sampleChunks, activitySessions, measurements, restingBurns],
  async recompute(transaction, staleDays) {
    for (const range of groupIntoRanges(staleDays)) {
      const days = staleDays.filter((day) => isInRange(day, range));
      const rolled = rollUpWearables(days, await getWearableRecords(transaction, range), clock.now());
      replaceDayRollups(
        transaction,
        wearableMetrics,
        days,
        rolled.flatMap(({ rollups }) => rollups),
      );
      transaction.drop(restingBurns, days);
      transaction.put(
        restingBurns,
        rolled.flatMap(({ day, restingBurn }) => (restingBurn ? { id: day, ...restingBurn } : [])),
      );
    }
    const daysAfter = staleDays.map((day) => addDays(day, 1)).filter((day) => !staleDays.includes(day));
    for (const day of daysAfter) await markOutdatedBurns(transaction, day);
  },
});
