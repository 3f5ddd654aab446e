import { MAX_MARKER_LENGTH } from '@health/domain/doctor/marker';
import { GRAMS_BOUNDS, MAX_FOOD_NAME_LENGTH } from '@health/domain/food/foodFields';
import { sum } from '@health/domain/lists';
import { metrics } from '@health/domain/metrics/catalogue';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@health/domain/time/durations';
import type { Moment } from '@health/domain/time/moment';
import { parseQuantity } from '../cells/quantity';
import { type ValueReader, quoteText } from '../cells/valueReader';
import type { ParsedRecord, ParsedTime, Nutrient } from '../parsedRecord';
import { sleepStageRoles } from '../vocabulary/roles';
import { foldText } from '../vocabulary/spelling';
import { parseActivityKind, exerciseWords, parseMeal } from '../vocabulary/words';
import { parseReadings } from './parseReadings';
import { readTextCell } from './readTextCell';

export interface RowContext {
  start: ParsedTime & { by?: string };
  end?: Moment;
  row: number;
  /** The time for daily values. Date-only if the row's time is midnight, otherwise equal to `start`. */
  day: ParsedTime;
  /** True if the file has one value per row. */
  partial: boolean;
  /** True if step counts are intervals rather than daily totals. */
  stepIntervals: boolean;
}

export const nutrients: readonly Nutrient[] = [
  'proteinG',
  'carbsG',
  'fatG',
  'saturatedFatG',
  'fibreG',
  'sugarG',
  'sodiumMg',
  'potassiumMg',
];

export const getNutrientUnit = (nutrient: Nutrient): 'g' | 'mg' => (nutrient.endsWith('Mg') ? 'mg' : 'g');

const SESSION_SECONDS = { min: 1, max: DAY_MS / SECOND_MS };
const SESSION_METRES = { min: 1, max: 1_000_000 };

function readHeartRatesAndSteps(
  valueReader: ValueReader,
  { start, end, day, stepIntervals }: RowContext,
): ParsedRecord[] {
  const records: ParsedRecord[] = [];
  const bpm = valueReader.read('heartRate', 'bpm', metrics.hr.bounds);
  if (bpm && start.dateOnly) records.push({ is: 'figure', ...start, type: 'hr', value: bpm });
  else if (bpm) records.push({ is: 'heartRate', ...start, value: bpm });

  const steps = Math.round(valueReader.read('steps', 'count', metrics.steps.bounds) ?? 0);
  const endAt = end?.at ?? start.at;
  if (steps && !stepIntervals) records.push({ is: 'figure', ...day, type: 'steps', value: steps });
  else if (steps && endAt - start.at > 2 * DAY_MS) valueReader.problems.push('The steps cover over two days');
  else if (steps) records.push({ is: 'steps', ...start, endAt, value: steps });

  for (const type of ['restingHr', 'hrRecovery'] as const) {
    const value = valueReader.read(type, 'bpm', metrics[type].bounds);
    if (value) records.push({ is: 'figure', ...day, type, value });
  }
  return records;
}

function readSleep(valueReader: ValueReader, { start, end, day }: RowContext): ParsedRecord[] {
  const { bounds } = metrics.asleepMin;
  // Fitbit's sleep scores list only the deep sleep, which is not the night's total.
  if (!valueReader.cells.asleep && !valueReader.cells.lightSleep) return [];
  const asleepMin =
    valueReader.read('asleep', 'min', bounds) ??
    sum(sleepStageRoles.map((role) => valueReader.read(role, 'min', bounds) ?? 0));
  if (asleepMin === 0) return [];
  const spanMin = end && (end.at - start.at) / MINUTE_MS;
  if (Math.max(asleepMin, spanMin ?? 0) > bounds.max || (spanMin ?? 1) <= 0) {
    valueReader.problems.push('The sleep ends before it starts, or lasts over a day');
    return [];
  }
  const inBedMin = valueReader.read('inBed', 'min', bounds) ?? spanMin;
  const awakenings = valueReader.read('awakenings', 'count', metrics.awakenings.bounds);
  return [{ is: 'sleep', ...(end ? start : day), end, asleepMin, inBedMin, awakenings }];
}

function readFood(valueReader: ValueReader, { start }: RowContext): ParsedRecord[] {
  const { cells, problems } = valueReader;
  if (cells.meal && exerciseWords.has(foldText(cells.meal.text))) {
    problems.push('Exercise, not food');
    return [];
  }
  const kcal = valueReader.read('eaten', 'kcal', metrics.intakeKcal.bounds);
  if (kcal === undefined || (kcal === 0 && !cells.food)) return [];
  const amounts = nutrients.map((nutrient) => {
    const unit = getNutrientUnit(nutrient);
    const max = GRAMS_BOUNDS.max * (unit === 'mg' ? 1000 : 1);
    return [nutrient, valueReader.read(nutrient, unit, { min: 0, max })] as const;
  });
  // An amount such as "1 cup" is not a mass.
  const hasGrams = cells.grams && (parseQuantity(cells.grams.text)?.unit ?? cells.grams.unit) === 'g';
  return [
    {
      is: 'food',
      ...start,
      ...Object.fromEntries(amounts),
      kcal,
      name: readTextCell(valueReader, 'food', MAX_FOOD_NAME_LENGTH),
      meal: cells.meal && parseMeal(cells.meal.text),
      grams: hasGrams ? valueReader.read('grams', 'g', { ...GRAMS_BOUNDS, min: 0 }) : undefined,
    },
  ];
}

function readSession(valueReader: ValueReader, { start, end }: RowContext, activity: string): ParsedRecord[] {
  const { cells, problems } = valueReader;
  if (start.dateOnly) {
    problems.push('The activity has no start time');
    return [];
  }
  // A duration with no unit is ambiguous, so the span from `start` to `end` is used instead.
  if (cells.duration && !cells.duration.unit && !parseQuantity(cells.duration.text)?.unit)
    delete cells.duration;
  const kind = parseActivityKind(activity.replace(/[,(].*/, ''));
  const spanS = end && (end.at - start.at) / SECOND_MS;
  const durationS = Math.round(valueReader.read('duration', 's', SESSION_SECONDS) ?? spanS ?? 0);
  const lengthS = spanS ?? durationS;
  if (!kind || lengthS < SESSION_SECONDS.min || lengthS > SESSION_SECONDS.max) {
    problems.push(
      kind ? 'The activity has no usable duration' : `${quoteText(activity)} is not a walk, run or ride`,
    );
    return [];
  }
  return [
    {
      is: 'session',
      ...start,
      kind,
      durationS,
      endAt: start.at + lengthS * SECOND_MS,
      kcal: valueReader.read('burned', 'kcal', metrics.activeKcal.bounds),
      distanceM: valueReader.read('distance', 'm', SESSION_METRES),
      avgHr: valueReader.read('avgHr', 'bpm', metrics.hr.bounds),
    },
  ];
}

/** Returns every record in one row, for any file format. */
export function parseRow(valueReader: ValueReader, rowContext: RowContext): ParsedRecord[] {
  const { activity, weight, systolic, pressure } = valueReader.cells;
  const sessions = activity ? readSession(valueReader, rowContext, activity.text) : [];
  const isDiaryRow = Boolean(weight ?? systolic ?? pressure);
  // A workout's steps, heart rate and temperature must not be imported as daily values.
  if (activity && !isDiaryRow) return sessions;
  const { start, partial, row } = rowContext;
  const label = readTextCell(valueReader, 'marker', MAX_MARKER_LENGTH);
  return [
    ...parseReadings(valueReader, partial).map((reading): ParsedRecord => ({
      is: 'reading',
      ...start,
      ...reading,
      partial,
      row,
    })),
    ...sessions,
    ...readHeartRatesAndSteps(valueReader, rowContext),
    ...readSleep(valueReader, rowContext),
    ...readFood(valueReader, rowContext),
    ...(label ? [{ is: 'marker', ...start, label } as const] : []),
  ];
}
