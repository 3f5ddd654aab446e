import { roundTo } from '@health/domain/metrics/rounding';
import { type Measurement, measurements } from '@health/domain/readings/measurement';
import { type MeasuredValues, toMeasurements } from '@health/domain/readings/reading';
import { type LocalDay, momentOnDay } from '@health/domain/time/localDay';
import type { Transaction } from '@health/mobile/src/data/store/store';
import { dayNumberOf, diceFor, type SamplePlan } from './samplePlan';

function readingsOn(day: LocalDay, plan: SamplePlan): Measurement[] {
  const { next, normal } = diceFor(plan, 'readings', day);
  const happens = (chance: number): boolean => next() < chance || plan.heavy;
  const wave = (periodDays: number): number =>
    Math.sin((2 * Math.PI * dayNumberOf(day)) / periodDays + plan.seed);
  const excessKg = 3.5 * wave(900) + 1.2 * wave(170);
  const taken: [minute: number, values: MeasuredValues][] = [];

  for (const [minute, lift] of [
    [7 * 60, 4],
    [20 * 60, -2],
  ] as const) {
    const start = minute + Math.floor(45 * next());
    const level = normal(123 + lift + excessKg, 5);
    if (!happens(0.8)) continue;
    for (const repeat of [0, 2]) {
      const systolic = Math.round(normal(level - repeat, 3));
      taken.push([
        start + repeat,
        {
          systolic,
          diastolic: Math.round(normal(0.5 * systolic + 14, 2.5)),
          pulse: Math.round(normal(66, 4)),
        },
      ]);
    }
  }
  if (happens(0.85)) {
    const bodyFatPct = roundTo(normal(21 + 0.6 * excessKg, 0.4), 1);
    const weight = roundTo(normal(75 + excessKg, 0.35), 1);
    taken.push([
      6 * 60 + 50,
      {
        weight,
        bodyFatPct,
        waterPct: roundTo(0.72 * (100 - bodyFatPct), 1),
        musclePct: roundTo(0.5 * (100 - bodyFatPct), 1),
        boneKg: 3.1,
      },
    ]);
  }
  if (next() < 0.15) taken.push([18 * 60, { tempC: roundTo(normal(36.7, 0.25), 1) }]);

  return taken.flatMap(([minute, values]) => {
    const { at, utcOffsetMin } = momentOnDay(day, minute, plan.clock);
    return at > plan.clock.now()
      ? []
      : toMeasurements(`sample-${day}-${minute}`, values, { takenAt: at, utcOffsetMin, source: 'device' });
  });
}

export function addSampleReadings(
  transaction: Transaction,
  days: readonly LocalDay[],
  plan: SamplePlan,
): void {
  transaction.saveIfNew(
    measurements,
    days.flatMap((day) => readingsOn(day, plan)),
  );
}
