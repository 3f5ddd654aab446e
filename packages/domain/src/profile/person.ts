import { ageOn } from '../time/calendar';
import type { LocalDay } from '../time/localDay';

const ADULT_AGE = 18;

/** What health rules need to know about the user on one day. */
export interface Person {
  ageYears: number;
  sex: 'female' | 'male';
  heightCm: number;
  pregnant: boolean;
  type1Diabetes: boolean;
  sleepDisorder: boolean;
  ownMaxHr?: number;
}

export function personOn(profile: Omit<Person, 'ageYears'> & { birthDate: LocalDay }, day: LocalDay): Person {
  const { birthDate, sex, heightCm, pregnant, type1Diabetes, sleepDisorder, ownMaxHr } = profile;
  return { ageYears: ageOn(birthDate, day), sex, heightCm, pregnant, type1Diabetes, sleepDisorder, ownMaxHr };
}

export const isAdult = ({ ageYears }: Pick<Person, 'ageYears'>): boolean => ageYears >= ADULT_AGE;
