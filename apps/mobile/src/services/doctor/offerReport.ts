import type { ReportChoices } from '@health/domain/doctor/reportForm';
import { createFormats } from '@health/domain/format/formats';
import { personOn } from '@health/domain/profile/person';
import { fail, type Result, succeed } from '@health/domain/result';
import { currentDay } from '@health/domain/time/localDay';
import { reportDocument } from '@health/files/report/reportDocument';
import { countReportReadings, getReportRecords } from '../../data/doctor/reportQueries';
import { getProfile } from '../../data/profile/profileQueries';
import type { AccountContext } from '../account/context';
import type { DoctorPorts } from './ports';

/** Above ten years of four pressures and a weigh-in a day. */
export const MOST_REPORT_READINGS = 25_000;

export type ReportFailure = 'noReadings' | 'tooManyReadings';

export async function offerReport(
  { store, derivations, ports }: AccountContext<DoctorPorts>,
  choices: ReportChoices,
  onProgress: (fraction: number) => void,
): Promise<Result<void, ReportFailure>> {
  const profile = await getProfile(store);
  if (!profile) throw new Error('A report needs a profile');
  const count = await countReportReadings(store, choices);
  if (count === 0) return fail('noReadings');
  if (count > MOST_REPORT_READINGS) return fail('tooManyReadings');

  // The averages around markers come from rollups.
  await derivations.settle();
  const today = currentDay(ports.clock);
  const document = reportDocument({
    ...(await getReportRecords(store, choices, today, onProgress)),
    choices,
    today,
    birthDate: profile.birthDate,
    person: personOn(profile, today),
    formats: createFormats(ports.locale, profile, ports.unitConverter),
  });
  return succeed(await ports.reportPrinter.offer(document));
}
