import { groupBy } from '../lists';
import { combineSummaries, type Summary, summaryOfValue } from '../metrics/rollup';
import { dayTaken } from '../readings/measurement';
import type { Reading } from '../readings/reading';
import type { Sitting } from '../readings/sitting';
import { type PartOfDay, slotOf } from './partOfDay';
import { type Average, averageOf } from './pressureAverage';

export type PressureGroup = 'all' | PartOfDay | 'other';

export interface PressureSummary extends Average {
  group: PressureGroup;
  readings: Reading[];
  dayCount: number;
  systolic?: Summary;
  diastolic?: Summary;
}

function summarise(group: PressureGroup, sittings: readonly Sitting[] = []): PressureSummary[] {
  const readings = sittings.flatMap((sitting) => sitting.readings);
  const average = averageOf(readings);
  const [systolic, diastolic] = (['systolic', 'diastolic'] as const).map((metric) =>
    combineSummaries(readings.flatMap(({ values }) => values[metric] ?? []).map(summaryOfValue)),
  );
  const dayCount = new Set(sittings.map(dayTaken)).size;
  return average ? [{ ...average, group, readings, dayCount, systolic, diastolic }] : [];
}

/** All readings, then each part of the day that has any. */
export function summarisePressures(sittings: readonly Sitting[]): PressureSummary[] {
  const byPart = groupBy(sittings, (sitting) => slotOf(sitting)?.part ?? 'other');
  return [
    ...summarise('all', sittings),
    ...(['morning', 'evening', 'other'] as const).flatMap((part) => summarise(part, byPart.get(part))),
  ];
}
