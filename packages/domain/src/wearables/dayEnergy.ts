import type { Body } from '../energy/burnRates';
import { restingKcalPerDay } from '../energy/restingBurn';
import { personOn } from '../profile/person';
import type { UserProfile } from '../profile/profile';
import { type Measurement, momentTaken } from '../readings/measurement';
import { DAY_MS } from '../time/durations';
import { type LocalDay, midnightOf } from '../time/localDay';
import { type Moment, wallTimeOf } from '../time/moment';

/** The last weigh-in up to that day applies, and the onboarding weight before the first. */
export function bodyOn(day: LocalDay, profile: UserProfile, measurements: readonly Measurement[]): Body {
  const endOfDay = midnightOf(day) + DAY_MS;
  const [latest] = measurements
    .filter((measurement) => measurement.type === 'weight' && wallTimeOf(momentTaken(measurement)) < endOfDay)
    .sort((a, b) => wallTimeOf(momentTaken(b)) - wallTimeOf(momentTaken(a)) || (a.id < b.id ? 1 : -1));
  return { person: personOn(profile, day), weightKg: latest?.value ?? profile.weightKg };
}

export const wholeDayRestingKcal = ({ person, weightKg }: Body): number =>
  Math.round(restingKcalPerDay(person, weightKg));

/** How much of the day has passed, from 0 to 1. */
export const shareElapsed = (day: LocalDay, now: Moment): number =>
  Math.min(1, Math.max(0, (wallTimeOf(now) - midnightOf(day)) / DAY_MS));
