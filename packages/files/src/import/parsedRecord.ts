import type { FoodEntry } from '@health/domain/food/foodEntry';
import type { Measurement } from '@health/domain/readings/measurement';
import type { MeasuredValues } from '@health/domain/readings/reading';
import type { Moment } from '@health/domain/time/moment';

/** When `dateOnly` is set, `at` is local noon. */
export interface ParsedTime extends Moment {
  dateOnly?: true;
}

interface ParsedBase extends ParsedTime {
  /** The source device or app named in the file. */
  by?: string;
  /** The source row number, for records that `mergePartialRecords` may report as skipped. */
  row?: number;
}

export interface ParsedReading extends ParsedBase, Pick<Measurement, 'basis' | 'flags' | 'note'> {
  is: 'reading';
  values: MeasuredValues;
  /** True if the file has one value per row, so that other rows may complete this reading. */
  partial?: boolean;
}

/** A single value that is not part of a reading, such as a daily step total. */
export interface ParsedValue extends ParsedBase {
  is: 'figure';
  type: 'steps' | 'restingHr' | 'hrRecovery' | 'hr';
  value: number;
}

export interface ParsedHeartRate extends ParsedBase {
  is: 'heartRate';
  value: number;
}

export interface ParsedSteps extends ParsedBase {
  is: 'steps';
  endAt: number;
  value: number;
}

export interface ParsedSleep extends ParsedBase {
  is: 'sleep';
  end?: Moment;
  asleepMin: number;
  inBedMin?: number;
  awakenings?: number;
}

export interface ParsedSleepStage extends ParsedBase {
  is: 'sleepStage';
  end: Moment;
  stage: 'inBed' | 'awake' | 'asleep';
}

export type Nutrient = Extract<keyof FoodEntry, `${string}G` | `${string}Mg`>;

export interface ParsedFood
  extends ParsedBase, Partial<Pick<FoodEntry, 'name' | 'meal' | 'grams' | Nutrient>> {
  is: 'food';
  kcal: number;
}

export interface ParsedSession extends ParsedBase {
  is: 'session';
  kind: 'walk' | 'run' | 'cycle';
  endAt: number;
  durationS: number;
  kcal?: number;
  distanceM?: number;
  avgHr?: number;
}

export interface ParsedMarker extends ParsedBase {
  is: 'marker';
  label: string;
}

/** A record parsed from a file, in metric units, before duplicate detection. */
export type ParsedRecord =
  | ParsedReading
  | ParsedValue
  | ParsedHeartRate
  | ParsedSteps
  | ParsedSleep
  | ParsedSleepStage
  | ParsedFood
  | ParsedSession
  | ParsedMarker;

export const filterByKind = <Kind extends ParsedRecord['is']>(
  kind: Kind,
  records: readonly ParsedRecord[],
): Extract<ParsedRecord, { is: Kind }>[] =>
  records.filter((item): item is Extract<ParsedRecord, { is: Kind }> => item.is === kind);
