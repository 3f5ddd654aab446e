import type { Formats } from '../format/formats';
import { guidanceSources } from '../guidance/sources';
import { judgeValue, rangesOf } from '../metrics/judge';
import type { Band } from '../metrics/ranges';
import { roundTo } from '../metrics/rounding';
import { sources } from '../metrics/sources';
import type { Person } from '../profile/person';
import { addDays, type LocalDay } from '../time/localDay';
import { aimsHigher, type Goal } from './goal';
import type { GoalMetricId } from './goalMetrics';
import type { Pace } from './pace';
import { daysSharingTarget } from './periods';
import type { GoalEntry } from './revisions';

/** NICE. It is advice on losing weight; with no cited rate for gaining, the same limit applies. */
export const MOST_KG_A_WEEK = 1;

export const isLosingTooFast = ({ perWeek, clear }: Pace): boolean =>
  clear && roundTo(perWeek, 1) < -MOST_KG_A_WEEK;

/** The low ends of the ranges in the 2013 AHA/ACC/TOS obesity guideline. */
export const intakeFloorKcal = ({ sex }: Pick<Person, 'sex'>): number => (sex === 'male' ? 1500 : 1200);

export const normalBandOf = (metric: GoalMetricId, person: Person): Band | undefined =>
  rangesOf(metric, person)?.bands.find(({ tone }) => tone === 'normal');

/** The body-fat ranges cover ages 20 to 79. Other adults' targets are checked against the nearest age band. */
const clampToCitedAges = (person: Person): Person => ({
  ...person,
  ageYears: Math.min(Math.max(person.ageYears, 20), 79),
});

export type Terms = GoalEntry & Pick<Goal, 'startDay'>;

export function getUnsafeTargetReason(terms: Terms, person: Person, formats: Formats): string | undefined {
  const { metric, target, partnerTarget = Infinity } = terms;
  if (metric === 'intakeKcal' && target < intakeFloorKcal(person) * daysSharingTarget(terms)) {
    const floor = intakeFloorKcal(person);
    return `That is under ${formats.metric(metric, floor)} a day, the least that the ${guidanceSources.obesity} gives for ${person.sex === 'male' ? 'men' : 'women'}. Choose ${formats.metric(metric, floor * daysSharingTarget(terms))} or more`;
  }
  if (metric === 'systolic' && (target < 90 || partnerTarget < 60)) {
    return `Under 90/60 is low blood pressure (${sources.lowPressure}). Choose a higher target`;
  }
  const referencePerson = metric === 'bodyFatPct' ? clampToCitedAges(person) : person;
  const normal = normalBandOf(metric, referencePerson);
  if (!normal || judgeValue(metric, target, referencePerson)?.tone !== 'low') return undefined;
  const problem =
    metric === 'weight'
      ? 'At your height that is underweight, a BMI under 18.5'
      : 'That is below the typical range for you';
  return `${problem}. Choose ${formats.metric(metric, normal.from)} or more`;
}

/** `weightKg` is what the user weighs now, so a goal that has fallen behind is judged on what remains. */
export function getUnsafeDateReason(
  terms: Terms,
  weightKg: number,
  today: LocalDay,
  formats: Formats,
): string | undefined {
  if (terms.metric !== 'weight' || terms.dueDate === undefined) return undefined;
  const changeKg = (terms.target - weightKg) * (aimsHigher(terms) ? 1 : -1);
  // The allowance keeps rounding in the trend from costing a day.
  const earliest = addDays(today, Math.ceil((7 * changeKg) / MOST_KG_A_WEEK - 1e-6));
  if (terms.dueDate >= earliest) return undefined;
  return `That date needs a change of more than ${formats.difference('weight', MOST_KG_A_WEEK)} a week, which is faster than is advised. Choose ${formats.day(earliest)} or later`;
}
