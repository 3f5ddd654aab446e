import { quantile } from 'simple-statistics';

/** Less is for medical supervision only (AHA/ACC/TOS, 2013), so it most likely means missing meals. */
const LEAST_KCAL = 800;
const LEAST_SHARE_OF_FULL_DAY = 0.55;

/** Leaves out days with meals missing. The upper quartile stands for a full day even if half the diary is partial. */
export function fullyLoggedDays<Day extends { value: number }>(intakeKcal: readonly Day[]): Day[] {
  if (intakeKcal.length === 0) return [];
  const fullDayKcal = quantile(
    intakeKcal.map(({ value }) => value),
    0.75,
  );
  const leastKcal = Math.max(LEAST_KCAL, LEAST_SHARE_OF_FULL_DAY * fullDayKcal);
  return intakeKcal.filter(({ value }) => value >= leastKcal);
}
