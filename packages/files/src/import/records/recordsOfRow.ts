import { MAX_MARKER_LENGTH } from '@health/domain/doctor/marker';
import { GRAMS_BOUNDS, MAX_FOOD_NAME_LENGTH } from '@health/domain/food/foodFields';
import { sum } from '@health/domain/lists';
import { metrics } from '@health/domain/metrics/catalogue';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@health/domain/time/durations';
import type { Moment } from '@health/domain/time/moment';
import { type FigureReader, quoted } from '../cells/figureReader';
import { parseQuantity } from '../cells/quantity';
import type { Found, FoundTime, Nutrient } from '../found';
import { sleepStageRoles } from '../vocabulary/roles';
import { fold } from '../vocabulary/spelling';
import { activityNamed, exerciseWords, mealNamed } from '../vocabulary/words';
import { readingsOfRow } from './readingsOfRow';
import { textIn } from './textIn';

export interface RowSetting {
  start: FoundTime & { by?: string };
  end?: Moment;
  row: number;
  /** The time for a figure that covers a day. It differs from `start` where midnight stands for the whole day. */
  day: FoundTime;
  /** The file has one value to a row. */
  partial: boolean;
  /** Steps are counted over minutes, not over the day. */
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

export const unitOfNutrient = (nutrient: Nutrient): 'g' | 'mg' => (nutrient.endsWith('Mg') ? 'mg' : 'g');

const SESSION_SECONDS = { min: 1, max: DAY_MS / SECOND_MS };
const SESSION_METRES = { min: 1, max: 1_000_000 };

function figuresOf(figures: FigureReader, { start, end, day, stepIntervals }: RowSetting): Found[] {
  const found: Found[] = [];
  const bpm = figures.read('heartRate', 'bpm', metrics.hr.bounds);
  if (bpm && start.dateOnly) found.push({ is: 'figure', ...start, type: 'hr', value: bpm });
  else if (bpm) found.push({ is: 'heartRate', ...start, value: bpm });

  const steps = Math.round(figures.read('steps', 'count', metrics.steps.bounds) ?? 0);
  const endAt = end?.at ?? start.at;
  if (steps && !stepIntervals) found.push({ is: 'figure', ...day, type: 'steps', value: steps });
  else if (steps && endAt - start.at > 2 * DAY_MS) figures.problems.push('The steps cover over two days');
  else if (steps) found.push({ is: 'steps', ...start, endAt, value: steps });

  for (const type of ['restingHr', 'hrRecovery'] as const) {
    const value = figures.read(type, 'bpm', metrics[type].bounds);
    if (value) found.push({ is: 'figure', ...day, type, value });
  }
  return found;
}

function readSleep(figures: FigureReader, { start, end, day }: RowSetting): Found[] {
  const { bounds } = metrics.asleepMin;
  // Fitbit's sleep scores list only the deep sleep, which is not the night's total.
  if (!figures.cells.asleep && !figures.cells.lightSleep) return [];
  const asleepMin =
    figures.read('asleep', 'min', bounds) ??
    sum(sleepStageRoles.map((role) => figures.read(role, 'min', bounds) ?? 0));
  if (asleepMin === 0) return [];
  const spanMin = end && (end.at - start.at) / MINUTE_MS;
  if (Math.max(asleepMin, spanMin ?? 0) > bounds.max || (spanMin ?? 1) <= 0) {
    figures.problems.push('The sleep ends before it starts, or lasts over a day');
    return [];
  }
  const inBedMin = figures.read('inBed', 'min', bounds) ?? spanMin;
  const awakenings = figures.read('awakenings', 'count', metrics.awakenings.bounds);
  return [{ is: 'sleep', ...(end ? start : day), end, asleepMin, inBedMin, awakenings }];
}

function readFood(figures: FigureReader, { start }: RowSetting): Found[] {
  const { cells, problems } = figures;
  if (cells.meal && exerciseWords.has(fold(cells.meal.text))) {
    problems.push('Exercise, not food');
    return [];
  }
  const kcal = figures.read('eaten', 'kcal', metrics.intakeKcal.bounds);
  if (kcal === undefined || (kcal === 0 && !cells.food)) return [];
  const amounts = nutrients.map((nutrient) => {
    const unit = unitOfNutrient(nutrient);
    const max = GRAMS_BOUNDS.max * (unit === 'mg' ? 1000 : 1);
    return [nutrient, figures.read(nutrient, unit, { min: 0, max })] as const;
  });
  // "1 cup" is an amount but no weight.
  const weighed = cells.grams && (parseQuantity(cells.grams.text)?.unit ?? cells.grams.unit) === 'g';
  return [
    {
      is: 'food',
      ...start,
      ...Object.fromEntries(amounts),
      kcal,
      name: textIn(figures, 'food', MAX_FOOD_NAME_LENGTH),
      meal: cells.meal && mealNamed(cells.meal.text),
      grams: weighed ? figures.read('grams', 'g', { ...GRAMS_BOUNDS, min: 0 }) : undefined,
    },
  ];
}

function readSession(figures: FigureReader, { start, end }: RowSetting, activity: string): Found[] {
  const { cells, problems } = figures;
  if (start.dateOnly) {
    problems.push('The activity has no start time');
    return [];
  }
  // A duration with no unit is ambiguous, so the span from `start` to `end` is used instead.
  if (cells.duration && !cells.duration.unit && !parseQuantity(cells.duration.text)?.unit)
    delete cells.duration;
  const kind = activityNamed(activity.replace(/[,(].*/, ''));
  const spanS = end && (end.at - start.at) / SECOND_MS;
  const durationS = Math.round(figures.read('duration', 's', SESSION_SECONDS) ?? spanS ?? 0);
  const lengthS = spanS ?? durationS;
  if (!kind || lengthS < SESSION_SECONDS.min || lengthS > SESSION_SECONDS.max) {
    problems.push(
      kind ? 'The activity has no usable duration' : `${quoted(activity)} is not a walk, run or ride`,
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
      kcal: figures.read('burned', 'kcal', metrics.activeKcal.bounds),
      distanceM: figures.read('distance', 'm', SESSION_METRES),
      avgHr: figures.read('avgHr', 'bpm', metrics.hr.bounds),
    },
  ];
}

/** Everything that one row of cells records, whichever kind of file it is from. */
export function recordsOfRow(figures: FigureReader, setting: RowSetting): Found[] {
  const { activity, weight, systolic, pressure } = figures.cells;
  const sessions = activity ? readSession(figures, setting, activity.text) : [];
  const isDiaryRow = Boolean(weight ?? systolic ?? pressure);
  // A workout's steps, heart rate and temperature are not the day's.
  if (activity && !isDiaryRow) return sessions;
  const { start, partial, row } = setting;
  const label = textIn(figures, 'marker', MAX_MARKER_LENGTH);
  return [
    ...readingsOfRow(figures, partial).map((reading): Found => ({
      is: 'reading',
      ...start,
      ...reading,
      partial,
      row,
    })),
    ...sessions,
    ...figuresOf(figures, setting),
    ...readSleep(figures, setting),
    ...readFood(figures, setting),
    ...(label ? [{ is: 'marker', ...start, label } as const] : []),
  ];
}
