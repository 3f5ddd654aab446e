import type { HomeWeek } from '@health/domain/doctor/homeWeek';
import type { Marker } from '@health/domain/doctor/marker';
import type { Slot } from '@health/domain/doctor/partOfDay';
import type { MetricId } from '@health/domain/metrics/catalogue';
import type { DayRange } from '@health/domain/time/localDay';

export type DoctorRoutes = {
  /** With no id, the latest week. */
  HomeWeek: { weekId?: string } | undefined;
  HomeWeekForm: { week?: HomeWeek };
  HomeSitting: { weekId: string; slot: Slot };
  /** Saving returns to the chart of `metric`, at the marker's day. */
  MarkerForm: { metric: MetricId; marker?: Marker };
  Report: { range: DayRange } | undefined;
};
