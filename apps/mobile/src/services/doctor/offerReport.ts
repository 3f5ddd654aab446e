import type { ReportChoices } from '@health/domain/doctor/reportForm';
import { createFormats } from '@health/domain/format/formats';
import { personOn } from '@health/domain/profile/person';
import { fail, type Result, succeed } from '@health/domain/result';
import { currentDay } from '@health/domain/time/localDay';
import type { ProgressCallback, Report } from '@health/files/report/report';
import { renderReportDocument } from '@health/files/report/reportDocument';
import { countReportReadings, getReportRecords } from '../../data/doctor/reportQueries';
import { getProfile } from '../../data/profile/profileQueries';
import type { AccountContext } from '../account/context';
import type { DoctorPorts } from './ports';

/** Bounds memory use. Ten years of four pressures and a weigh-in a day is 18,250 readings. */
export const MAX_REPORT_READINGS = 25_000;

const YIELD_INTERVAL_MS = 50;
/** The share of the progress bar for each stage. The remainder stands for the printer, which reports none. */
const progressShares = { query: 0.5, render: 0.3 };

export type ReportFailure = 'noReadings' | 'tooManyReadings';

/** The returned callback passes progress on and yields to the event loop, at most once per `YIELD_INTERVAL_MS`. */
function createYieldingCallback(onProgress: (fraction: number) => void): ProgressCallback {
  let lastYieldAt = performance.now();
  return async (fraction) => {
    if (performance.now() - lastYieldAt < YIELD_INTERVAL_MS) return;
    onProgress(fraction);
    await new Promise((resolve) => setTimeout(resolve, 0));
    lastYieldAt = performance.now();
  };
}

export async function offerReport(
  { store, derivations, ports }: AccountContext<Pick<DoctorPorts, 'reportPrinter'>>,
  choices: ReportChoices,
  onProgress: (fraction: number) => void,
): Promise<Result<void, ReportFailure>> {
  const profile = await getProfile(store);
  if (!profile) throw new Error('offerReport requires a saved profile');
  const readingCount = await countReportReadings(store, choices);
  if (readingCount === 0) return fail('noReadings');
  if (readingCount > MAX_REPORT_READINGS) return fail('tooManyReadings');

  // The averages around markers are read from rollups, which must be up to date.
  await derivations.settle();
  const today = currentDay(ports.clock);
  const updateProgress = createYieldingCallback(onProgress);
  const records = await getReportRecords(store, choices, today, (fraction) =>
    updateProgress(progressShares.query * fraction),
  );
  const report: Report = {
    ...records,
    choices,
    today,
    birthDate: profile.birthDate,
    person: personOn(profile, today),
    formats: createFormats(ports.locale, profile, ports.unitConverter),
  };
  const document = await renderReportDocument(report, (fraction) =>
    updateProgress(progressShares.query + progressShares.render * fraction),
  );
  return succeed(await ports.reportPrinter.offer(document));
}
