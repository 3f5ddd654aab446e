import { mean, sum } from '../lists';
import { DAY_MS } from '../time/durations';
import { type LocalDay, midnightOf } from '../time/localDay';

export interface DayValue {
  day: LocalDay;
  value: number;
}

/** The trend on a day depends on no weigh-in older than this, so it never needs the whole history. */
export const TREND_MEMORY_DAYS = 60;

const DAILY_DECAY = 0.9;

const shareByAge = Array.from({ length: TREND_MEMORY_DAYS }, (_, ageDays) => DAILY_DECAY ** ageDays);

const dayNumberOf = ({ day }: DayValue): number => midnightOf(day) / DAY_MS;

function smoothedAt(index: number, days: readonly DayValue[], dayNumbers: readonly number[]): number {
  let total = 0;
  let shares = 0;
  for (let i = Math.max(0, index + 1 - TREND_MEMORY_DAYS); i <= index; i++) {
    const share = shareByAge[(dayNumbers[index] ?? 0) - (dayNumbers[i] ?? 0)] ?? 0;
    total += share * (days[i]?.value ?? 0);
    shares += share;
  }
  return total / shares;
}

/**
 * The smoothed value on each day given, oldest first: a mean in which a weigh-in counts a tenth less
 * for each day of its age. Age is in days and not in readings, so gaps need no filling.
 */
export function weightTrend(days: readonly DayValue[]): DayValue[] {
  const dayNumbers = days.map(dayNumberOf);
  return days.map(({ day }, i) => ({ day, value: smoothedAt(i, days, dayNumbers) }));
}

/** The last value of `weightTrend`, for one or more days. */
export const latestTrend = (days: readonly DayValue[]): number =>
  smoothedAt(days.length - 1, days, days.map(dayNumberOf));

export interface Slope {
  perDay: number;
  /** Treats the days as independent. */
  standardError: number;
}

/** The least-squares line through three or more days. */
export function slopeOf(days: readonly DayValue[]): Slope | undefined {
  if (days.length < 3) return undefined;
  const meanX = mean(days.map(dayNumberOf));
  const meanY = mean(days.map(({ value }) => value));
  const centred = days.map((point) => ({ x: dayNumberOf(point) - meanX, y: point.value - meanY }));
  const spread = sum(centred.map(({ x }) => x * x));
  const perDay = sum(centred.map(({ x, y }) => x * y)) / spread;
  const unexplained = sum(centred.map(({ x, y }) => (y - perDay * x) ** 2));
  return { perDay, standardError: Math.sqrt(unexplained / (days.length - 2) / spread) };
}
