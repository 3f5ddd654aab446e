import type { InsightInputs } from '@health/domain/insights/insightInputs';
import type { MetricId } from '@health/domain/metrics/catalogue';
import { dayRollup } from '@health/domain/metrics/rollup';
import { addDays, type LocalDay } from '@health/domain/time/localDay';
import { randomLcg, randomNormal } from 'd3-random';
import { eligibleAdult } from './replayedDays';

type Series = Partial<Record<MetricId, readonly (number | undefined)[]>>;

/** Each series is oldest first and ends yesterday. By default, today is a Monday. */
export const inputsOf = (series: Series, today: LocalDay = '2026-06-08'): InsightInputs => ({
  today,
  person: eligibleAdult,
  pressures: [],
  rollups: Object.entries(series).flatMap(([metric, values]) =>
    values.flatMap((value, i) =>
      dayRollup(metric as MetricId, addDays(today, i - values.length), [value ?? []].flat()),
    ),
  ),
});

/** Normal noise in which each day keeps `carryOver` of the one before. At 1 it is a random walk. */
export function noise(
  seed: number,
): (count: number, mean: number, deviation: number, carryOver?: number) => number[] {
  const standard = randomNormal.source(randomLcg(seed))();
  return (count, mean, deviation, carryOver = 0) => {
    let level = 0;
    return Array.from({ length: count }, () => mean + (level = carryOver * level + deviation * standard()));
  };
}
