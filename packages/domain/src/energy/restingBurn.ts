import type { Person } from '../profile/person';

/** Mifflin-St Jeor: Mifflin and others, Am J Clin Nutr 1990;51:241. */
export const restingKcalPerDay = (
  { ageYears, heightCm, sex }: Pick<Person, 'ageYears' | 'heightCm' | 'sex'>,
  weightKg: number,
): number => 10 * weightKg + 6.25 * heightCm - 5 * ageYears + (sex === 'male' ? 5 : -161);
