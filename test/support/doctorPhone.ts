import { benchNotifier } from '@health/dev/notifications/benchNotifier';
import { getInitialReportChoices, type ReportChoices } from '@health/domain/doctor/reportForm';
import type { ProfileAnswers } from '@health/domain/profile/profileForm';
import { type Measurement, measurements } from '@health/domain/readings/measurement';
import { type MeasuredValues, toMeasurements } from '@health/domain/readings/reading';
import { currentDay } from '@health/domain/time/localDay';
import { momentOfWallTime } from '@health/domain/time/moment';
import type { ReportDocument } from '@health/files/report/report';
import type { DoctorPorts } from '@health/mobile/src/services/doctor/ports';
import { startDoctor } from '@health/mobile/src/services/doctor/startDoctor';
import { startNotifications } from '@health/mobile/src/services/notifications/startNotifications';
import { startProfile } from '@health/mobile/src/services/profile/startProfile';
import { adultAnswers, openTestContext, testPorts } from './testPhone';

interface Options {
  time?: string;
  profile?: Partial<ProfileAnswers>;
}

const extractText = (html: string) =>
  html
    .replace(/<style>[^]*<\/style>|<[^>]+>/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();

/** Starts the doctor service on real SQLite. By default it is 10 June 2026 in London. */
export async function openDoctorPhone({ time, profile }: Options = {}) {
  const corePorts = testPorts(time);
  const { clock } = corePorts;
  const documents: ReportDocument[] = [];
  const doctorPorts: DoctorPorts = {
    reportPrinter: {
      async offer(document) {
        documents.push(document);
      },
      discardCopies() {
        documents.length = 0;
      },
    },
    restAids: { keepScreenOn: () => () => undefined, vibrate: () => undefined },
  };
  const notifier = benchNotifier(clock);
  notifier.setPermission('granted');
  const context = await openTestContext({ ...corePorts, ...doctorPorts, notifier });
  await startProfile(context).create({ ...adultAnswers, ...profile });
  const notifications = startNotifications(context);
  const doctor = startDoctor(context, notifications);

  /** `localTime` is `YYYY-MM-DDTHH:mm` in the clock's current time zone. */
  function addReading(localTime: string, values: MeasuredValues, overrides: Partial<Measurement> = {}) {
    const { at, utcOffsetMin } = momentOfWallTime(Date.parse(`${localTime}Z`), clock);
    const details = { takenAt: at, utcOffsetMin, source: 'manual' as const, ...overrides };
    const records = toMeasurements(corePorts.randomId(), values, details);
    return context.store.write((transaction) => transaction.save(measurements, records));
  }

  /** The default period is the 30 days that end today. */
  function offerReport(overrides: Partial<ReportChoices> = {}) {
    const defaults = getInitialReportChoices(undefined, currentDay(clock), 'en-GB');
    return doctor.offerReport({ ...defaults, ...overrides }, () => undefined);
  }

  return {
    ...context,
    doctor,
    documents,
    addReading,
    offerReport,
    addPressure: (localTime: string, systolic: number, diastolic: number, overrides?: Partial<Measurement>) =>
      addReading(localTime, { systolic, diastolic }, overrides),
    /** In UTC, as `YYYY-MM-DDTHH:mm`. */
    async listReminderTimes() {
      await notifications.refresh();
      return notifier.centre.scheduled.map(({ at }) => new Date(at).toISOString().slice(0, 16));
    },
    async createReport(overrides?: Partial<ReportChoices>) {
      const result = await offerReport(overrides);
      if (!result.ok) throw new Error(`offerReport failed with ${result.failure}`);
      const html = documents.at(-1)?.html ?? '';
      return { html, text: extractText(html) };
    },
  };
}
