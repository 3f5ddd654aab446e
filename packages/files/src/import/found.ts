import type { FoodEntry } from '@health/domain/food/foodEntry';
import type { Measurement } from '@health/domain/readings/measurement';
import type { MeasuredValues } from '@health/domain/readings/reading';
import type { Moment } from '@health/domain/time/moment';

/** A day with no time is placed at its noon. */
export interface FoundTime extends Moment {
  dateOnly?: true;
}

interface Base extends FoundTime {
  /** The device or app that the file credits. */
  by?: string;
  /** Set on what may yet be left out when the parts of a file are joined. */
  row?: number;
}

export interface FoundReading extends Base, Pick<Measurement, 'basis' | 'flags' | 'note'> {
  is: 'reading';
  values: MeasuredValues;
  /** The file lists one value at a time, so the rest of this reading may be elsewhere in it. */
  partial?: boolean;
}

/** A figure that stands alone, such as a day's steps. */
export interface FoundFigure extends Base {
  is: 'figure';
  type: 'steps' | 'restingHr' | 'hrRecovery' | 'hr';
  value: number;
}

export interface FoundHeartRate extends Base {
  is: 'heartRate';
  value: number;
}

export interface FoundSteps extends Base {
  is: 'steps';
  endAt: number;
  value: number;
}

export interface FoundSleep extends Base {
  is: 'sleep';
  end?: Moment;
  asleepMin: number;
  inBedMin?: number;
  awakenings?: number;
}

export interface FoundSleepStage extends Base {
  is: 'sleepStage';
  end: Moment;
  stage: 'inBed' | 'awake' | 'asleep';
}

export type Nutrient = Extract<keyof FoodEntry, `${string}G` | `${string}Mg`>;

export interface FoundFood extends Base, Partial<Pick<FoodEntry, 'name' | 'meal' | 'grams' | Nutrient>> {
  is: 'food';
  kcal: number;
}

export interface FoundSession extends Base {
  is: 'session';
  kind: 'walk' | 'run' | 'cycle';
  endAt: number;
  durationS: number;
  kcal?: number;
  distanceM?: number;
  avgHr?: number;
}

export interface FoundMarker extends Base {
  is: 'marker';
  label: string;
}

/** What a file says, in metric units, before it is compared with the account. */
export type Found =
  | FoundReading
  | FoundFigure
  | FoundHeartRate
  | FoundSteps
  | FoundSleep
  | FoundSleepStage
  | FoundFood
  | FoundSession
  | FoundMarker;

export const only = <Is extends Found['is']>(is: Is, found: readonly Found[]): Extract<Found, { is: Is }>[] =>
  found.filter((item): item is Extract<Found, { is: Is }> => item.is === is);
