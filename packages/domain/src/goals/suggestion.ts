import type { Formats } from '../format/formats';
import { guidanceSources } from '../guidance/sources';
import type { MetricValues } from '../metrics/judge';
import { roundTo } from '../metrics/rounding';
import { sources } from '../metrics/sources';
import { isAdult, type Person } from '../profile/person';
import type { Target } from './goal';
import type { Direction, GoalMetricId } from './goalMetrics';
import { intakeFloorKcal, normalBandOf } from './safety';

/** The user's own numbers. */
export interface Baseline {
  person: Person;
  /** Each metric's recent level. Weight is always known. */
  usual: MetricValues & { weight: number };
  formats: Formats;
}

/** For a total, the target is one day's. */
export interface Suggestion extends Target {
  reason: string;
  source?: string;
}

type Suggest = (baseline: Baseline, direction: Direction) => Suggestion | undefined;

export const WHO_WEEKLY_MINUTES = 150;

const nearest = (step: number, value: number): number => step * Math.round(value / step);

/** For a metric with no cited target. */
const aLittleBeyond = (usual: number | undefined, next: (usual: number) => number): Suggestion | undefined =>
  usual ? { target: next(usual), reason: 'A small step on from where you are now.' } : undefined;

const steps: Suggest = ({ person, usual, formats }) => {
  const enough = normalBandOf('steps', person)?.from ?? 0;
  const { steps: own = enough } = usual;
  const evidence = `In studies, the benefit at your age starts to level off at ${formats.metric('steps', enough)} a day.`;
  return {
    target: own < enough ? Math.min(enough, nearest(500, own + 1000)) : 500 * Math.ceil(own / 500),
    reason: own < enough ? `A step up from your average. ${evidence}` : evidence,
    source: guidanceSources.steps,
  };
};

const activeMin: Suggest = ({ usual }) => {
  const weekly = usual.activeMin === undefined ? WHO_WEEKLY_MINUTES : 7 * usual.activeMin;
  const next = weekly < WHO_WEEKLY_MINUTES ? Math.min(WHO_WEEKLY_MINUTES, weekly + 30) : weekly;
  return {
    target: (10 * Math.ceil(next / 10)) / 7,
    reason: 'Adults are advised to work up to 150 to 300 minutes of moderate activity a week.',
    source: guidanceSources.activity,
  };
};

/** Rounds in the display unit, so that a target in pounds is a whole number too. */
const suggestWeight: Suggest = ({ person, usual, formats }, direction) => {
  const normal = normalBandOf('weight', person);
  if (!normal) return undefined;
  const unit = formats.units.of('weight');
  const suggestBound = (displayValue: number, end: string): Suggestion => ({
    target: unit.toStored(displayValue),
    reason: `The ${end} of the normal BMI range at your height.`,
    source: guidanceSources.bmi,
  });
  if (direction === 'atLeast' || (direction === 'reach' && usual.weight < normal.from))
    return suggestBound(Math.ceil(unit.fromStored(normal.from)), 'bottom');
  if (usual.weight < normal.until)
    return direction === 'atMost'
      ? suggestBound(Math.floor(unit.fromStored(normal.until)), 'top')
      : undefined;
  const roundingStep = unit.symbol === 'kg' ? 0.5 : 1;
  return {
    target: unit.toStored(nearest(roundingStep, unit.fromStored(0.95 * usual.weight))),
    reason: 'Above the normal BMI range, a first aim is to lose about 5%.',
    source: guidanceSources.pressure,
  };
};

const systolic: Suggest = ({ person, usual: { systolic: top = 130, diastolic: bottom = 80 } }) => {
  if (!isAdult(person) || person.pregnant) return undefined;
  const under = (cut: number, partnerCut: number, meaning: string, source: string): Suggestion => ({
    target: cut - 1,
    partnerTarget: partnerCut - 1,
    reason: `Just under ${cut}/${partnerCut}, ${meaning}. If your doctor has given you a target, use that.`,
    source,
  });
  if (top >= 135 || bottom >= 85)
    return under(
      135,
      85,
      'where a home average counts as high in Europe and Canada',
      guidanceSources.homePressure,
    );
  return top >= 130 || bottom >= 80
    ? under(130, 80, 'where the high range begins', sources.bloodPressure)
    : under(120, 80, 'the top of the normal range', sources.bloodPressure);
};

const asleepMin: Suggest = ({ person, usual }) => {
  const enough = normalBandOf('asleepMin', person)?.from;
  if (enough === undefined) return undefined;
  return {
    target: Math.min(enough, nearest(15, (usual.asleepMin ?? enough) + 30)),
    reason: 'Adults are advised to work up to 7 hours or more a night.',
    source: guidanceSources.sleepDuration,
  };
};

/** The upper end of the guideline's fixed range, for a user with no recorded burn. */
export function suggestGuidelineIntake(person: Person, formats: Formats): Suggestion {
  const target = person.sex === 'male' ? 1800 : 1500;
  return {
    target,
    reason: `For losing weight, the advice is ${formats.number(intakeFloorKcal(person))} to ${formats.metric('intakeKcal', target)} a day.`,
    source: guidanceSources.obesity,
  };
}

const suggestIntake: Suggest = ({ person, usual, formats }, direction) => {
  const isForWeightLoss =
    direction === 'atMost' && usual.weight >= (normalBandOf('weight', person)?.until ?? Infinity);
  // Logged intake can already include a deficit, so a deficit is subtracted only from `usual.totalKcal`.
  if (isForWeightLoss && usual.totalKcal === undefined) return suggestGuidelineIntake(person, formats);
  const maintenanceKcal = usual.totalKcal ?? usual.intakeKcal;
  if (maintenanceKcal === undefined) return undefined;
  const basis = usual.totalKcal === undefined ? 'what you usually log' : 'your estimated daily burn';
  const target = nearest(50, maintenanceKcal - (isForWeightLoss ? 500 : 0));
  const source = guidanceSources.obesity;
  if (target < intakeFloorKcal(person))
    return {
      target: intakeFloorKcal(person),
      reason: 'The least that is advised, even for losing weight.',
      source,
    };
  return isForWeightLoss
    ? { target, reason: `For losing weight: 500 kcal a day under ${basis}.`, source }
    : { target, reason: `About the same as ${basis}.` };
};

const suggesters: Record<GoalMetricId, Suggest> = {
  steps,
  activeMin,
  weight: suggestWeight,
  systolic,
  asleepMin,
  intakeKcal: suggestIntake,
  sodiumMg: ({ usual: { sodiumMg: own = 2300 } }) => ({
    target: own < 2300 ? 1500 : Math.max(2300, nearest(100, own - 1000)),
    reason: 'The advice is to cut 1,000 mg a day or more, to under 2,300 mg and ideally under 1,500 mg.',
    source: `${guidanceSources.lifestyle}; ${guidanceSources.pressure}`,
  }),
  activeKcal: ({ usual }) => aLittleBeyond(usual.activeKcal, (own) => nearest(10, own + 50)),
  totalKcal: ({ usual }) => aLittleBeyond(usual.totalKcal, (own) => nearest(10, own + 50)),
  musclePct: ({ usual }) => aLittleBeyond(usual.musclePct, (own) => roundTo(own + 1, 1)),
  bodyFatPct: ({ person, usual: { bodyFatPct: own = 0 } }, direction) =>
    direction !== 'atLeast' && own >= (normalBandOf('bodyFatPct', person)?.until ?? Infinity)
      ? aLittleBeyond(own, () => Math.round(own - 2))
      : undefined,
  restingHr: ({ usual: { restingHr: own = 0 } }) =>
    own >= 62 ? aLittleBeyond(own, () => Math.round(own - 2)) : undefined,
  efficiencyPct: ({ person }) => {
    const target = normalBandOf('efficiencyPct', person)?.from;
    return target
      ? { target, reason: 'A sign of good sleep in adults.', source: guidanceSources.sleepQuality }
      : undefined;
  },
};

export const suggestTarget = (
  metric: GoalMetricId,
  direction: Direction,
  baseline: Baseline,
): Suggestion | undefined => suggesters[metric](baseline, direction);
