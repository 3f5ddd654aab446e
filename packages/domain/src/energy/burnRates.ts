import type { Person } from '../profile/person';
import { DAY_MS, MINUTE_MS } from '../time/durations';
import { metAtCadence, MODERATE } from './mets';
import { restingKcalPerDay } from './restingBurn';

export interface Body {
  person: Pick<Person, 'ageYears' | 'sex' | 'heightCm' | 'ownMaxHr'>;
  weightKg: number;
}

const KJ_PER_KCAL = 4.184;

// Every rate here is in kcal a minute and includes the resting burn.

export const restingRate = ({ person, weightKg }: Body): number =>
  (restingKcalPerDay(person, weightKg) * MINUTE_MS) / DAY_MS;

export const rateAtMet = (met: number, { weightKg }: Body): number => (met * weightKg) / 60;

/** A minute with fewer steps than a moderate walk is taken as that much walking, and rest otherwise. */
export function rateAtCadence(steps: number, body: Body): number {
  const walked = Math.min(1, steps / MODERATE.stepsPerMin);
  return walked * rateAtMet(metAtCadence(steps), body) + (1 - walked) * restingRate(body);
}

/** Keytel and others, J Sports Sci 2005;23:289. It holds only during exercise. */
export function rateAtHeartRate(bpm: number, { person, weightKg }: Body): number {
  const kj =
    person.sex === 'male'
      ? -55.0969 + 0.6309 * bpm + 0.1988 * weightKg + 0.2017 * person.ageYears
      : -20.4022 + 0.4472 * bpm - 0.1263 * weightKg + 0.074 * person.ageYears;
  return kj / KJ_PER_KCAL;
}
