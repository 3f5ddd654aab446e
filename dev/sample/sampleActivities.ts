import { type ActivityKind, activitySessions } from '@health/domain/activities/activitySession';
import type { Effort } from '@health/domain/activities/detection/detectEfforts';
import { activityRoutes, type Fix, packRoute } from '@health/domain/activities/route/activityRoute';
import { buildTrack, getRouteTotals } from '@health/domain/activities/route/track';
import { withFigures } from '@health/domain/activities/sessionFigures';
import { lengthMs } from '@health/domain/activities/span';
import type { Person } from '@health/domain/profile/person';
import { MINUTE_MS, SECOND_MS } from '@health/domain/time/durations';
import { type LocalDay, momentOnDay } from '@health/domain/time/localDay';
import type { Transaction } from '@health/mobile/src/data/store/store';
import { parkLoop, unevenDistanceM } from '../activities/parkLoop';
import { type Dice, diceFor, type SamplePlan } from './samplePlan';

const usualMps: Record<ActivityKind, number> = { walk: 1.4, run: 2.7, cycle: 5.5 };
const kindsByChance: ActivityKind[] = ['walk', 'walk', 'walk', 'run', 'run', 'cycle'];
const FIX_EVERY_S = 10;

// The app works the figures out again from the real profile once the samples are stored.
const WEIGHT_KG = 75;
const person: Person = {
  ageYears: 50,
  sex: 'male',
  heightCm: 175,
  pregnant: false,
  type1Diabetes: false,
  sleepDisorder: false,
};

/** About 200 a year. */
export function sampleWorkoutsOn(day: LocalDay, plan: SamplePlan): Effort[] {
  const { next } = diceFor(plan, 'workouts', day);
  if (next() >= 0.55) return [];
  const kind = kindsByChance[Math.floor(next() * kindsByChance.length)] ?? 'walk';
  const minute = (next() < 0.4 ? 9 : 16) * 60 + Math.floor(90 * next());
  const { at: startAt, utcOffsetMin } = momentOnDay(day, minute, plan.clock);
  const endAt = startAt + (22 + Math.floor(35 * next())) * MINUTE_MS;
  return endAt > plan.clock.now() ? [] : [{ kind, startAt, endAt, utcOffsetMin }];
}

function fixesAlong(effort: Effort, { next, normal }: Dice): Fix[] {
  const durationS = lengthMs(effort) / SECOND_MS;
  const meanMps = usualMps[effort.kind] * normal(1, 0.06);
  const placeAt = parkLoop(1.02 * unevenDistanceM(durationS, meanMps), 6 * next());
  return Array.from({ length: durationS / FIX_EVERY_S + 1 }, (_, i) => ({
    ...placeAt(unevenDistanceM(i * FIX_EVERY_S, meanMps)),
    t: effort.startAt + i * FIX_EVERY_S * SECOND_MS,
  }));
}

export function addSampleActivities(
  transaction: Transaction,
  days: readonly LocalDay[],
  plan: SamplePlan,
): void {
  for (const day of days) {
    for (const effort of sampleWorkoutsOn(day, plan)) {
      const id = `sample-${day}`;
      const dice = diceFor(plan, 'routes', day);
      const tracked = dice.next() < 0.5 || effort.kind !== 'walk' || plan.heavy;
      const fixes = tracked ? fixesAlong(effort, dice) : [];
      const outline = { id, ...effort, ...getRouteTotals(buildTrack(fixes, effort)), weightKg: WEIGHT_KG };
      const { maxHr, ...session } = withFigures(
        { ...outline, detectedBy: tracked ? 'manual' : 'auto' },
        { steps: [], heartRate: [] },
        person,
      );
      transaction.saveIfNew(activitySessions, [session]);
      if (tracked) transaction.saveIfNew(activityRoutes, [packRoute(id, fixes)]);
    }
  }
}
