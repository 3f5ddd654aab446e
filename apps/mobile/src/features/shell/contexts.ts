import type { Formats } from '@health/domain/format/formats';
import type { Person } from '@health/domain/profile/person';
import type { UserProfile } from '@health/domain/profile/profile';
import type { LocalDay } from '@health/domain/time/localDay';
import { type Context, createContext, use } from 'react';
import type { Account } from '../../services/account/openAccount';
import type { Session } from '../../services/session/startSession';

/** Renewed when the profile changes and at midnight, so that eligibility follows birthdays. */
export interface OnboardedUser {
  profile: UserProfile;
  person: Person;
  today: LocalDay;
  formats: Formats;
}

export const CurrentSession = createContext<Session | undefined>(undefined);
export const CurrentAccount = createContext<Account | undefined>(undefined);
export const CurrentUser = createContext<OnboardedUser | undefined>(undefined);

function useProvided<Value>(context: Context<Value | undefined>): Value {
  const value = use(context);
  if (!value) throw new Error('This screen is outside the provider that it needs');
  return value;
}

export const useSession = (): Session => useProvided(CurrentSession);
export const useAccount = (): Account => useProvided(CurrentAccount);
export const useUser = (): OnboardedUser => useProvided(CurrentUser);
