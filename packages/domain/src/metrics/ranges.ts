import { dietActivityEnabled, sleepAdviceEnabled } from '../profile/eligibility';
import { isAdult, type Person } from '../profile/person';
import { sources } from './sources';

export type Tone = 'neutral' | 'low' | 'normal' | 'elevated' | 'high';

/** Half-open: `from` is inside the band and `until` is not. */
export interface Band {
  from: number;
  until: number;
  label: string;
  tone: Tone;
}

export interface Ranges {
  bands: Band[];
  source: string;
}

/** Gives nothing where no cited range applies to the person. */
export type RangesFor = (person: Person) => Ranges | undefined;

function ranges(source: string, cuts: readonly number[], names: readonly [string, Tone][]): Ranges {
  const bands = names.map(([label, tone], i) => ({
    from: cuts[i - 1] ?? -Infinity,
    until: cuts[i] ?? Infinity,
    label,
    tone,
  }));
  return { bands, source };
}

export const systolicRanges = ranges(
  sources.bloodPressure,
  [120, 130],
  [
    ['Normal', 'normal'],
    ['Elevated', 'elevated'],
    ['High', 'high'],
  ],
);

export const diastolicRanges = ranges(
  sources.bloodPressure,
  [80],
  [
    ['Normal', 'normal'],
    ['High', 'high'],
  ],
);

export const bmiRanges: RangesFor = (person) =>
  isAdult(person) && !person.pregnant
    ? ranges(
        sources.bmi,
        [18.5, 25, 30],
        [
          ['Underweight', 'low'],
          ['Normal', 'normal'],
          ['Overweight', 'elevated'],
          ['Obese range', 'high'],
        ],
      )
    : undefined;

const bodyFatCuts = [
  { fromAge: 20, untilAge: 40, female: [21, 33, 39], male: [8, 20, 25] },
  { fromAge: 40, untilAge: 60, female: [23, 34, 40], male: [11, 22, 28] },
  { fromAge: 60, untilAge: 80, female: [24, 36, 42], male: [13, 25, 30] },
];

export const bodyFatRanges: RangesFor = ({ ageYears, sex, pregnant }) => {
  const cuts = bodyFatCuts.find(({ fromAge, untilAge }) => fromAge <= ageYears && ageYears < untilAge);
  if (!cuts || pregnant) return undefined;
  return ranges(sources.bodyFat, cuts[sex], [
    ['Low', 'low'],
    ['Healthy', 'normal'],
    ['High', 'elevated'],
    ['Very high', 'high'],
  ]);
};

export const temperatureRanges = ranges(
  sources.temperature,
  [36.1, 37.3, 38],
  [
    ['Low', 'low'],
    ['Normal', 'normal'],
    ['Raised', 'elevated'],
    ['Fever range', 'high'],
  ],
);

/** The resting rate is the day's lowest five minutes, often in sleep, so a rate under 60 is not flagged. */
export const restingHrRanges: RangesFor = (person) =>
  isAdult(person)
    ? ranges(
        sources.restingHr,
        [40, 101],
        [
          ['Below typical', 'low'],
          ['Typical', 'normal'],
          ['Above typical', 'elevated'],
        ],
      )
    : undefined;

export const sleepDurationRanges: RangesFor = (person) =>
  isAdult(person) && sleepAdviceEnabled(person)
    ? ranges(
        sources.sleepDuration,
        [7 * 60],
        [
          ['Under 7 hours', 'elevated'],
          ['7 hours or more', 'normal'],
        ],
      )
    : undefined;

export const sleepEfficiencyRanges: RangesFor = (person) =>
  isAdult(person) && sleepAdviceEnabled(person)
    ? ranges(
        sources.sleepEfficiency,
        [85],
        [
          ['Under 85%', 'elevated'],
          ['Good', 'normal'],
        ],
      )
    : undefined;

/** The cut is where the benefit seen in cohort studies starts to level off. */
export const stepRanges: RangesFor = (person) =>
  dietActivityEnabled(person)
    ? ranges(
        sources.steps,
        [person.ageYears < 60 ? 8000 : 6000],
        [
          ['Below range', 'neutral'],
          ['In range', 'normal'],
        ],
      )
    : undefined;
