import type { UserProfile } from '@health/domain/profile/profile';
import type { LocalDay } from '@health/domain/time/localDay';
import { getProfile } from '../profile/profileQueries';
import type { Reader } from '../store/store';
import { type DashboardCard, listDashboardCards } from './dashboardCards';

export interface FirstScreenData {
  profile: UserProfile;
  cards: DashboardCard[];
}

/** Returns `undefined` before onboarding, when the dashboard is not the first screen. */
export async function getFirstScreenData(
  reader: Reader,
  today: LocalDay,
): Promise<FirstScreenData | undefined> {
  const [profile, cards] = await Promise.all([getProfile(reader), listDashboardCards(reader, today)]);
  return profile && { profile, cards };
}
