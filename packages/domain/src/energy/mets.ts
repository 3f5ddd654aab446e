import type { ActivityKind } from '../activities/activitySession';

type Curve = readonly (readonly [x: number, met: number])[];

/** Straight lines between the points, and flat beyond the ends. */
function metOn(curve: Curve, x: number): number {
  const index = curve.findIndex(([from]) => from >= x);
  const [below, above] = [curve[index - 1], curve.at(index)];
  if (!below || !above) return above?.[1] ?? 0;
  return below[1] + ((above[1] - below[1]) * (x - below[0])) / (above[0] - below[0]);
}

/** 2024 Adult Compendium of Physical Activities (Herrmann and others), at the middle of each band in km/h. */
// prettier-ignore
const byKmPerHour: Record<ActivityKind, Curve> = {
  walk: [[2.8, 2.3], [3.55, 2.8], [4, 3], [5, 3.8], [5.95, 4.8], [6.75, 5.5], [7.55, 7], [8.45, 8.5]],
  run: [
    [6.6, 6.5], [7.3, 7.8], [8.2, 8.5], [9.1, 9], [9.9, 9.3], [10.8, 10.5], [11.3, 11], [12.1, 11.8],
    [12.9, 12], [13.8, 12.5], [14.5, 13], [15.2, 14.8], [16.1, 14.8], [17.7, 16.8], [19.3, 18.5],
    [20.9, 19.8], [22.5, 23],
  ],
  cycle: [[8.9, 3.5], [15.1, 5.8], [17.65, 6.8], [20.85, 8], [24.05, 10], [28.15, 12], [32.2, 16.8]],
};

export const metAtSpeed = (kind: ActivityKind, kmPerHour: number): number =>
  metOn(byKmPerHour[kind], kmPerHour);

/** The Compendium's codes 17250, 12020 and 01016. */
export const metAtOwnPace: Record<ActivityKind, number> = { walk: 3.5, run: 7.5, cycle: 7 };

/** Tudor-Locke and others, CADENCE-Adults. */
export const MODERATE = { met: 3, stepsPerMin: 100, maxHrPct: 64 };
export const VIGOROUS = { met: 6, stepsPerMin: 130, maxHrPct: 77 };

/** People change from walking to running by this cadence: Hum Mov Sci 2023;90:103117. */
export const RUNNING_STEPS_PER_MIN = 140;

const byCadence: Curve = [
  [MODERATE.stepsPerMin, MODERATE.met],
  [VIGOROUS.stepsPerMin, VIGOROUS.met],
  [RUNNING_STEPS_PER_MIN, metAtOwnPace.run],
];

export const metAtCadence = (stepsPerMin: number): number => metOn(byCadence, stepsPerMin);

/** The lowest effort in the study behind `rateAtHeartRate`. */
export const EXERCISE_MAX_HR_PCT = 57;
