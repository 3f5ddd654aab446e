import type { MetricId } from '@health/domain/metrics/catalogue';
import type { Reading } from '@health/domain/readings/reading';
import type { ReadingKind } from '@health/domain/readings/readingKind';
import type { LocalDay } from '@health/domain/time/localDay';

export type MetricRoutes = {
  /** `day` opens a period that holds that day. */
  MetricDetail: { metric: MetricId; day?: LocalDay };
  /** Saving returns to the screen that opened it, or with `thenShow` goes to that metric's detail. */
  ReadingForm: { kind: ReadingKind; reading?: Reading; thenShow?: MetricId };
};
