import type { KnownWeight } from '@health/domain/devices/review';
import { measurements } from '@health/domain/readings/measurement';
import type { LocalDay } from '@health/domain/time/localDay';
import { Q } from '@nozbe/watermelondb';
import { getProfile } from '../profile/profileQueries';
import type { Reader } from '../store/store';

const EACH_SIDE = 5;

/** The user's weigh-ins just before and after a day, and the weight given at onboarding. */
export async function listKnownWeights(reader: Reader, day: LocalDay): Promise<KnownWeight[]> {
  const [ofWeight, limit] = [Q.where('metric', 'weight'), Q.take(EACH_SIDE)];
  const around = [
    ...(await reader.list(
      measurements,
      ofWeight,
      Q.where('day', Q.lte(day)),
      Q.sortBy('day', Q.desc),
      limit,
    )),
    ...(await reader.list(measurements, ofWeight, Q.where('day', Q.gt(day)), Q.sortBy('day', Q.asc), limit)),
  ];
  const profile = await getProfile(reader);
  return [
    ...around.map(({ value, takenAt }) => ({ weightKg: value, at: takenAt })),
    ...(profile ? [{ weightKg: profile.weightKg }] : []),
  ];
}
