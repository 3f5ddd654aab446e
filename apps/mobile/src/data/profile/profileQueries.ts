import { PROFILE_ID, profiles, type UserProfile } from '@health/domain/profile/profile';
import { addDays, ALL_DAYS, type LocalDay } from '@health/domain/time/localDay';
import { listLatestDays } from '../rollups/rollupQueries';
import type { Reader } from '../store/store';

export const getProfile = (reader: Reader): Promise<UserProfile | undefined> =>
  reader.get(profiles, PROFILE_ID);

/** The last weigh-in up to that day, or the onboarding weight before the first. */
export async function getWeightKgOn(reader: Reader, profile: UserProfile, day: LocalDay): Promise<number> {
  const [latest] = await listLatestDays(reader, 'weight', 1, { ...ALL_DAYS, until: addDays(day, 1) });
  return latest?.last ?? profile.weightKg;
}
