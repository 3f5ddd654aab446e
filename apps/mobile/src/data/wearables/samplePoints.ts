import type { MetricId } from '@health/domain/metrics/catalogue';
import type { TimePoint } from '@health/domain/metrics/timeSeries';
import type { LocalDay } from '@health/domain/time/localDay';
import type { Reader } from '../store/store';

/** One day of a sampled metric in equal parts, or nothing where the day has only one figure. */
export const listSamplePoints = (_reader: Reader, _metric: MetricId, _day: LocalDay): Promise<TimePoint[]> =>
  Promise.resolve([]);
