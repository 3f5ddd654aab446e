import type { DateStyle } from '@health/domain/format/dateFormats';
import type { Formats } from '@health/domain/format/formats';
import { periodAround, shiftDay } from '@health/domain/time/calendar';
import { DAY_MS, HOUR_MS } from '@health/domain/time/durations';
import { type DayRange, daysBetween, midnightOf } from '@health/domain/time/localDay';
import type { ChartModel } from '../../ui/charts/chartModel';

const scales = [
  { upToDays: 7, unit: 'day', style: 'weekday', most: 7 },
  { upToDays: 120, unit: 'week', style: 'dayMonth', most: 4 },
  { upToDays: 800, unit: 'month', style: 'month', most: 6 },
] as const;
const yearScale = { unit: 'year', style: 'year', most: 5 } as const;

// A label this close to either end would be cut off.
const EDGE_SHARE = 0.06;

/** An x axis in wall time, with ticks on calendar boundaries. */
export function timeAxisOf(
  { from, until }: DayRange,
  formats: Formats,
): Pick<ChartModel, 'xRange' | 'xTicks' | 'formatX'> {
  const [start, end] = [midnightOf(from), midnightOf(until)];
  const axis = (xTicks: number[], style: DateStyle): ReturnType<typeof timeAxisOf> => ({
    xRange: [start, end],
    xTicks,
    formatX: (x) => formats.wallTime(x, style),
  });
  const dayCount = daysBetween(from, until);
  if (dayCount === 1)
    return axis(
      [6, 12, 18].map((hour) => start + hour * HOUR_MS),
      'time',
    );

  const { unit, style, most } = scales.find(({ upToDays }) => dayCount <= upToDays) ?? yearScale;
  const edge = EDGE_SHARE * (end - start);
  const ticks: number[] = [];
  for (let day = periodAround(from, unit).from; day < until; day = shiftDay(day, unit, 1)) {
    const noon = midnightOf(day) + DAY_MS / 2;
    if (start + edge < noon && noon < end - edge) ticks.push(noon);
  }
  return axis(
    ticks.filter((_, i) => i % Math.ceil(ticks.length / most) === 0),
    style,
  );
}
