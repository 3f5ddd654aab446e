import { foodEntries, type FoodEntry } from '@health/domain/food/foodEntry';
import { KCAL_PER_KG } from '@health/domain/insights/burn';
import { roundTo } from '@health/domain/metrics/rounding';
import { type Measurement, measurements } from '@health/domain/readings/measurement';
import { type MeasuredValues, toMeasurements } from '@health/domain/readings/reading';
import type { Zone } from '@health/domain/time/clock';
import {
  addDays,
  currentDay,
  daysEnding,
  daysIn,
  type LocalDay,
  momentOnDay,
} from '@health/domain/time/localDay';
import type { AccountContext } from '@health/mobile/src/services/account/context';
import { type Dice, diceFor } from '../sample/samplePlan';

/** What is built into the invented history, and so what the app should find. */
export const planted = { dayCount: 84, mmHgPerGramSodium: 5, burnKcal: 2400, intakeKcal: 2100 };

const USUAL_SODIUM_MG = 2600;

const dice = (subject: string, day: LocalDay): Dice => diceFor({ seed: 1 }, `linked ${subject}`, day);

const sodiumMgOn = (day: LocalDay): number =>
  Math.round(USUAL_SODIUM_MG + 2600 * (dice('sodium', day).next() - 0.5));

function mealsOn(day: LocalDay, zone: Zone): FoodEntry[] {
  const kcal = dice('food', day).normal(planted.intakeKcal, 120);
  return (['breakfast', 'lunch', 'dinner'] as const).map((meal, i) => {
    const { at, utcOffsetMin } = momentOnDay(day, (8 + 5 * i) * 60, zone);
    const third = { kcal: Math.round(kcal / 3), sodiumMg: Math.round(sodiumMgOn(day) / 3) };
    return {
      id: `linked-${day}-${meal}`,
      name: 'Sample meal',
      meal,
      source: 'app',
      loggedAt: at,
      utcOffsetMin,
      ...third,
    };
  });
}

function readingsOn(day: LocalDay, dayIndex: number, zone: Zone): Measurement[] {
  const { normal } = dice('readings', day);
  const lift = (planted.mmHgPerGramSodium * (sodiumMgOn(addDays(day, -1)) - USUAL_SODIUM_MG)) / 1000;
  const pressure = (usual: number): MeasuredValues => {
    const systolic = Math.round(normal(usual + lift, 4));
    return { systolic, diastolic: Math.round(normal(0.5 * systolic + 16, 2)) };
  };
  const lostKg = (dayIndex * (planted.burnKcal - planted.intakeKcal)) / KCAL_PER_KG;
  const byHour: [number, MeasuredValues][] = [
    [6, { weight: roundTo(normal(76 - lostKg, 0.25), 1) }],
    [7, pressure(133)],
    [20, pressure(124)],
  ];
  return byHour.flatMap(([hour, values]) => {
    const { at, utcOffsetMin } = momentOnDay(day, hour * 60, zone);
    return toMeasurements(`linked-${day}-${hour}`, values, { takenAt: at, utcOffsetMin, source: 'device' });
  });
}

/** Meals, pressures and weigh-ins up to yesterday, through the app's own write path. */
export async function addLinkedHistory({
  store,
  derivations,
  ports: { clock },
}: AccountContext): Promise<void> {
  const days = daysIn(daysEnding(addDays(currentDay(clock), -1), planted.dayCount));
  await store.write((transaction) => {
    transaction.saveIfNew(
      foodEntries,
      days.flatMap((day) => mealsOn(day, clock)),
    );
    transaction.saveIfNew(
      measurements,
      days.flatMap((day, i) => readingsOn(day, i, clock)),
    );
  });
  await derivations.settle();
}
