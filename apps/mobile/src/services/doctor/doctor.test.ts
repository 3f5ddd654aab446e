import { benchNotifier } from '@health/dev/notifications/benchNotifier';
import { devices } from '@health/domain/devices/device';
import { initialReportChoices } from '@health/domain/doctor/reportForm';
import { measurements } from '@health/domain/readings/measurement';
import { toMeasurements } from '@health/domain/readings/reading';
import { addDays, ALL_DAYS, currentDay, daysEnding, daysIn } from '@health/domain/time/localDay';
import { momentOfWallTime } from '@health/domain/time/moment';
import { expect, test } from 'vitest';
import { adultAnswers, openTestContext, testPorts } from '../../../../../test/support/testPhone';
import { getCurrentWeek, getWeekProgress } from '../../data/doctor/homeWeekQueries';
import { listChartMarkers, listMarkerEffects } from '../../data/doctor/markerQueries';
import { listReadings } from '../../data/readings/readingQueries';
import { startNotifications } from '../notifications/startNotifications';
import { startProfile } from '../profile/startProfile';
import { MOST_REPORT_READINGS } from './offerReport';
import { startDoctor } from './startDoctor';

const wordsOf = (html) =>
  html
    .replace(/<style>[^]*<\/style>|<[^>]+>/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();

async function openPhone(time = '2026-06-10T09:00:00Z', answers = {}) {
  const core = testPorts(time);
  const copies = [];
  const reportPrinter = {
    offer: async (document) => void copies.push(document),
    discardCopies: () => void copies.splice(0),
  };
  const notifier = benchNotifier(core.clock);
  notifier.setPermission('granted');
  const context = await openTestContext({ ...core, notifier, reportPrinter });
  await startProfile(context).create({ ...adultAnswers, ...answers });
  const notifications = startNotifications(context);
  const doctor = startDoctor(context, notifications);

  function record(wallTime, values, details = {}) {
    const { at, utcOffsetMin } = momentOfWallTime(Date.parse(`${wallTime}Z`), core.clock);
    const parts = toMeasurements(core.randomId(), values, {
      takenAt: at,
      utcOffsetMin,
      source: 'manual',
      ...details,
    });
    return context.store.write((transaction) => transaction.save(measurements, parts));
  }
  const choicesFor = (firstDay, lastDay, choices) => ({
    ...initialReportChoices(undefined, currentDay(core.clock), 'en-GB'),
    firstDay,
    lastDay,
    ...choices,
  });
  const offer = (...period) => doctor.offerReport(choicesFor(...period), () => undefined);
  return {
    ...context,
    doctor,
    copies,
    record,
    offer,
    measure: (wallTime, systolic, diastolic, details) => record(wallTime, { systolic, diastolic }, details),
    async reminders() {
      await notifications.refresh();
      return notifier.centre.scheduled.map(({ at }) => new Date(at).toISOString().slice(0, 16));
    },
    async report(...period) {
      expect(await offer(...period)).toMatchObject({ ok: true });
      const { html } = copies.at(-1);
      return { html, words: wordsOf(html) };
    },
  };
}

test('a morning measured early gets no reminder, and the next comes at seven wherever the phone is', async () => {
  const { doctor, measure, reminders, ports } = await openPhone('2026-06-10T05:50:00Z');
  await doctor.saveWeek({ startDay: '2026-06-10', morningMinute: 7 * 60 });
  await measure('2026-06-10T06:48', 130, 80);
  expect((await reminders())[0]).toBe('2026-06-10T06:00');

  await measure('2026-06-10T06:49', 128, 80);
  expect(await reminders()).toHaveLength(6);
  expect((await reminders())[0]).toBe('2026-06-11T06:00');

  ports.clock.moveTo('America/Los_Angeles');
  expect((await reminders())[0]).toBe('2026-06-11T14:00');
});

test('removing a week stops its reminders and keeps its readings, and undo brings it back', async () => {
  const { doctor, measure, reminders, store } = await openPhone();
  const id = await doctor.saveWeek({ startDay: '2026-06-10', morningMinute: 420, eveningMinute: 1140 });
  await measure('2026-06-10T07:00', 130, 80);
  const undo = await doctor.removeWeek(id);
  expect(await reminders()).toEqual([]);
  expect(await getWeekProgress(store, id)).toBeUndefined();
  expect(await listReadings(store, 'systolic', ALL_DAYS)).toHaveLength(1);

  await undo();
  expect(await reminders()).toHaveLength(13);
});

test('a week takes in its last evening after midnight, and leaves the dashboard three days later', async () => {
  const { doctor, measure, store } = await openPhone();
  await doctor.saveWeek({ startDay: '2026-06-01' });
  await measure('2026-06-08T00:20', 130, 80);
  expect(await getCurrentWeek(store, '2026-06-10')).toMatchObject({ counted: 1 });
  expect(await getCurrentWeek(store, '2026-06-11')).toBeUndefined();
});

test('a dose change is marked on the chart and in the report, with both averages and their counts', async () => {
  const { doctor, measure, store, report } = await openPhone();
  for (const day of daysIn(daysEnding('2026-05-09', 7))) await measure(`${day}T07:00`, 146, 92);
  for (const day of daysIn(daysEnding('2026-05-16', 7))) await measure(`${day}T07:00`, 134, 84);
  await doctor.saveMarker({ day: '2026-05-10', label: 'Changed dose' });

  const { words } = await report('2026-05-01', '2026-05-31');
  expect(words).toContain('Changed dose 10 May 2026 146/92 (7 readings) 134/84 (7 readings)');
  expect(words.match(/dose|medic/gi)).toEqual(['dose']);
  expect(await listChartMarkers(store, 'systolic', ALL_DAYS)).toEqual([
    { day: '2026-05-10', label: 'Changed dose' },
  ]);
  expect((await report('2026-05-01', '2026-05-31', { markers: false })).html).not.toContain('Changed dose');
});

test('the averages around a marker stop at the next one, even one outside the chart', async () => {
  const { doctor, measure, store, derivations } = await openPhone();
  for (const [day, systolic] of [
    ['09', 150],
    ['12', 140],
    ['15', 120],
  ])
    await measure(`2026-05-${day}T07:00`, systolic, 80);
  await doctor.saveMarker({ day: '2026-05-10', label: 'First' });
  await doctor.saveMarker({ day: '2026-05-14', label: 'Second' });
  await derivations.settle();
  expect(await listMarkerEffects(store, 'systolic', daysEnding('2026-05-11', 7), 10)).toMatchObject([
    { before: { values: { systolic: 150 } }, after: { count: 1, values: { systolic: 140 } } },
  ]);
});

test('a report has readable local dates, takes in 23:50 on its last day, and puts averages first', async () => {
  const { measure, report, ports } = await openPhone();
  ports.clock.moveTo('America/New_York');
  await measure('2026-02-28T23:59', 171, 101);
  await measure('2026-03-01T00:05', 120, 70);
  await measure('2026-03-07T23:50', 140, 90);
  await measure('2026-03-08T00:01', 172, 102);
  ports.clock.moveTo('Asia/Tokyo');

  const { words } = await report('2026-03-01', '2026-03-07');
  expect(words).toMatch(
    /1 Mar – 7 Mar 2026.*All readings 130\/80 – 2 2 120–140 70–90 50%.*Sat 7 Mar 2026 23:50 140\/90/,
  );
  expect(words).not.toMatch(/171|172|\d{9}/);
});

test('three readings a minute apart are reported as one sitting, with all three kept', async () => {
  const { measure, report } = await openPhone();
  await measure('2026-06-09T07:00', 142, 90);
  await measure('2026-06-09T07:01', 136, 86);
  await measure('2026-06-09T07:02', 133, 85);
  expect((await report('2026-06-09', '2026-06-09')).words).toContain(
    '7:00 137/87 142/90, 136/86 133/85 Typed',
  );
});

test('with notes off, the readings are there and no note is anywhere in the file', async () => {
  const { measure, record, report } = await openPhone();
  await measure('2026-06-09T07:00', 131, 79, { note: 'private row' });
  await record('2026-06-09T08:00', { weight: 80.4 }, { note: 'private cake' });
  await record('2026-06-09T09:00', { tempC: 38.2 }, { note: 'private cough' });
  const period = ['2026-06-01', '2026-06-10'];

  const without = await report(...period, { weight: true, temperature: true });
  expect(without.words).toMatch(/131\/79.*80\.4 kg.*38\.2 °C/);
  expect(without.html).not.toContain('private');
  expect((await report(...period, { weight: true, temperature: true, notes: true })).words).toMatch(
    /private row.*private cake.*private cough/,
  );
  expect((await report(...period, { notes: true })).words).not.toMatch(/kg|°C|cake|cough/);
});

test('a name, marker or note that looks like markup stays text', async () => {
  const { doctor, measure, report } = await openPhone();
  const text = '</td><script>=1+1</script> & "<b>"';
  await measure('2026-06-09T07:00', 131, 79, { note: text });
  await doctor.saveMarker({ day: '2026-06-09', label: text });
  const { html } = await report('2026-06-01', '2026-06-10', { notes: true, name: text });
  expect(html).not.toContain('<script');
  expect(html.split('&lt;/td&gt;&lt;script&gt;=1+1&lt;/script&gt; &amp; &quot;&lt;b&gt;&quot;')).toHaveLength(
    5,
  );
});

test('the report gives cuff flags and the kind of cuff, with no diagnosis', async () => {
  const { measure, report, store } = await openPhone();
  const cuff = { id: 'cuff', type: 'bpWrist', name: 'Cuff', firmware: '', pairedAt: 0, state: 'removed' };
  await store.write((transaction) => transaction.save(devices, [cuff]));
  await measure('2026-06-09T07:00', 128, 82, {
    source: 'device',
    deviceId: 'cuff',
    flags: ['irregularPulse', 'bodyMovement'],
  });

  const { words } = await report('2026-06-01', '2026-06-10');
  expect(words).toContain('Cuff flags: irregular pulse (1 reading), movement (1 reading)');
  expect(words).toContain('128/82 Wrist cuff Irregular pulse, Movement');
  expect(words).not.toMatch(/fibrillation|arrhythmia|hypertensi(?!on Canada)/i);
});

test('a home week is reported only when the period holds it, and without thresholds in pregnancy', async () => {
  const { doctor, measure, report } = await openPhone(undefined, { sex: 'female', pregnant: true });
  await doctor.saveWeek({ startDay: '2026-06-01' });
  for (const day of daysIn(daysEnding('2026-06-04', 4)))
    for (const time of ['07:00', '07:02', '20:00', '20:02']) await measure(`${day}T${time}`, 138, 88);

  const { words } = await report('2026-06-01', '2026-06-07');
  expect(words).toMatch(/pregnant.*Overall 138\/88 12 readings/);
  expect(words).not.toMatch(/threshold|135\/85/i);
  expect((await report('2026-06-01', '2026-06-03')).words).not.toContain('Home week');
  expect((await report('2026-06-02', '2026-06-10')).words).not.toContain('Home week');
});

test('a chart of several years still reaches its highest reading', async () => {
  const { measure, report } = await openPhone();
  for (let i = 0; i < 40; i++) await measure(`${addDays('2023-01-01', 30 * i)}T07:00`, 120, 80);
  await measure('2024-01-26T19:00', 190, 115);
  const { html, words } = await report('2023-01-01', '2026-06-10');
  expect(html).toContain('>180</text>');
  expect(words).toContain('41 40 120–190');
});

test('an empty or huge period is refused, and closing the account discards reports', async () => {
  const { measure, offer, report, copies, store, derivations, close } = await openPhone();
  expect(await offer('2026-06-01', '2026-06-10')).toEqual({ ok: false, failure: 'noReadings' });
  await measure('2026-06-09T07:00', 120, 80);
  await report('2026-06-01', '2026-06-10');

  await derivations.stop();
  const [{ parts }] = await listReadings(store, 'systolic', ALL_DAYS);
  const systolic = parts.find(({ type }) => type === 'systolic');
  const many = Array.from({ length: MOST_REPORT_READINGS }, (_, i) => ({ ...systolic, id: `copy-${i}` }));
  await store.write((transaction) => transaction.save(measurements, many));
  expect(await offer('2026-06-01', '2026-06-10')).toEqual({ ok: false, failure: 'tooManyReadings' });

  expect(copies).toHaveLength(1);
  await close();
  expect(copies).toEqual([]);
});
