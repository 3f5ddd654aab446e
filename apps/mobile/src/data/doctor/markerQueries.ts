import type { MetricId } from '@health/domain/metrics/catalogue';
import type { DayRange, LocalDay } from '@health/domain/time/localDay';
import type { Reader } from '../store/store';

export const listChartMarkers = (
  _reader: Reader,
  _metric: MetricId,
  _range: DayRange,
): Promise<{ day: LocalDay; label: string }[]> => Promise.resolve([]);
