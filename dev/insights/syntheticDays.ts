import type { InsightInputs } from '@health/domain/insights/insightInputs';
import type { MetricId } from '@health/domain/metrics/catalogue';
import { dayRollup } from '@health/domain/metrics/rollup';
import { addDays, type LocalDay } from '@health/domain/time/localDay';
import { randomLcg, randomNormal } from 'd3-random';
import { eligibleAdult } from './replayedDays';

type SeriesByMetric = Partial<Record<MetricId, readonly (number | undefined)[]>>;

type SeriesGenerator = (
  length: number,
  mean: number,
  deviation: number,
  autocorrelation?: number,
) => number[];

/** Each series is oldest first and ends the day before `today`, which defaults to a Monday. */
export const createInsightInputs = (
  series: SeriesByMetric,
  today: LocalDay = '2026-06-08',
): InsightInputs => ({
  today,
  person: eligibleAdult,
  pressures: [],
  rollups: Object.entries(series).flatMap(([metric, values]) =>
    values.flatMap((value, index) =>
      value === undefined
        ? []
        : dayRollup(metric as MetricId, addDays(today, index - values.length), [value]),
    ),
  ),
});

/** Generates AR(1) series with normal innovations. An `autocorrelation` of 1 gives a random walk. */
export function createSeriesGenerator(seed: number): SeriesGenerator {
  const sampleStandardNormal = randomNormal.source(randomLcg(seed))();
  return (length, mean, deviation, autocorrelation = 0) => {
    let offset = 0;
    return Array.from({ length }, () => {
      offset = autocorrelation * offset + deviation * sampleStandardNormal();
      return mean + offset;
    });
  };
}

/** Every insight metric, with sodium linked to pressure and steps linked to sleep. */
export function createFullInputs(dayCount: number): InsightInputs {
  const generate = createSeriesGenerator(1);
  const steps = generate(dayCount, 12_000, 1500);
  const sodiumMg = generate(dayCount, 2600, 700);
  return createInsightInputs({
    steps,
    sodiumMg,
    systolic: generate(dayCount, 118, 2).map((value, index) => value + (sodiumMg[index - 1] ?? 2600) / 250),
    asleepMin: generate(dayCount, 300, 15).map((value, index) => value + (steps[index - 1] ?? 12_000) / 60),
    diastolic: generate(dayCount, 80, 3),
    weight: generate(dayCount, 80, 0.3),
    activeMin: generate(dayCount, 40, 10),
    efficiencyPct: generate(dayCount, 88, 3),
    restingHr: generate(dayCount, 58, 2),
    intakeKcal: generate(dayCount, 2300, 150),
  });
}
