import { mean } from '../lists';
import { metrics } from '../metrics/catalogue';
import { roundTo } from '../metrics/rounding';
import type { Sample } from './finding';
import { type DayValue, onSameDays, valuesOf } from './history';
import type { InsightMetric } from './insightInputs';

/** Our own bar for what is worth a mention, in stored units. It is no medical threshold. */
export const smallestDifference: Record<InsightMetric, number> = {
  systolic: 3,
  diastolic: 2,
  weight: 0.5,
  steps: 1000,
  activeMin: 10,
  asleepMin: 20,
  efficiencyPct: 2,
  restingHr: 2,
  intakeKcal: 150,
  sodiumMg: 300,
};

export function sampleOf(
  metric: InsightMetric,
  days: DayValue[],
  diastolic: readonly DayValue[] = [],
): Sample {
  const shownMean = (some: readonly DayValue[]): number =>
    roundTo(mean(valuesOf(some)), metrics[metric].decimals);
  const partner = metric === 'systolic' ? onSameDays(diastolic, days) : [];
  return {
    days,
    mean: { [metric]: shownMean(days), ...(partner.length > 0 && { diastolic: shownMean(partner) }) },
  };
}
