import type { DeviceType } from '@health/domain/devices/deviceType';
import type { MarkerEffect } from '@health/domain/doctor/markerEffect';
import type { Paper, ReportChoices } from '@health/domain/doctor/reportForm';
import type { WeekProgress } from '@health/domain/doctor/weekProgress';
import type { Formats } from '@health/domain/format/formats';
import type { Person } from '@health/domain/profile/person';
import type { Reading } from '@health/domain/readings/reading';
import type { LocalDay } from '@health/domain/time/localDay';

/** Readings and markers are oldest first; home weeks are newest first. */
export interface ReportRecords {
  pressures: readonly Reading[];
  weights: readonly Reading[];
  temperatures: readonly Reading[];
  markers: readonly MarkerEffect[];
  homeWeeks: readonly WeekProgress[];
  deviceTypes: ReadonlyMap<string, DeviceType>;
}

export interface Report extends ReportRecords {
  choices: ReportChoices;
  today: LocalDay;
  birthDate: LocalDay;
  person: Person;
  formats: Formats;
}

/** Awaited between steps, so that the caller can yield to the event loop. `fraction` runs from 0 to 1. */
export type ProgressCallback = (fraction: number) => Promise<void>;

export interface ReportDocument {
  /** One self-contained page, with no script and nothing to fetch. */
  html: string;
  paper: Paper;
  /** Without an extension. */
  fileName: string;
}
