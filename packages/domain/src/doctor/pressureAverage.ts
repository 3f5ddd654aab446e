import type { MetricValues } from '../metrics/judge';
import { roundTo } from '../metrics/rounding';
import { isAdult, type Person } from '../profile/person';
import type { Reading } from '../readings/reading';
import { toSitting } from '../readings/sitting';

export interface Average {
  values: MetricValues;
  count: number;
}

/** An import may hold a pulse alone, or half a pressure. */
export const hasBothPressures = ({ values }: Reading): boolean =>
  values.systolic !== undefined && values.diastolic !== undefined;

export const averageOf = ([first, ...rest]: readonly Reading[]): Average | undefined =>
  first && { values: toSitting([first, ...rest]).values, count: rest.length + 1 };

export interface HomeThreshold {
  systolic: number;
  diastolic: number;
  usedIn: string;
  source: string;
}

export const HOME_METHOD_SOURCE = 'J Clin Hypertens 2018;20:1116; Hypertension Canada';

const homeThresholds: readonly HomeThreshold[] = [
  { systolic: 135, diastolic: 85, usedIn: 'Europe and Canada', source: HOME_METHOD_SOURCE },
  { systolic: 130, diastolic: 80, usedIn: 'the United States', source: 'AHA/ACC guideline, 2025' },
];

/** The sources speak of adults, and pregnancy has limits of its own. */
export const homeThresholdsFor = (person: Person): readonly HomeThreshold[] =>
  isAdult(person) && !person.pregnant ? homeThresholds : [];

/** Either number is enough. They are judged as shown, in whole mmHg. */
export const reaches = ({ systolic = 0, diastolic = 0 }: MetricValues, threshold: HomeThreshold): boolean =>
  roundTo(systolic, 0) >= threshold.systolic || roundTo(diastolic, 0) >= threshold.diastolic;
