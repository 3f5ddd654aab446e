import { devices } from '@health/domain/devices/device';
import { measurements } from '@health/domain/readings/measurement';
import { addDays, ALL_DAYS, daysEnding, daysIn } from '@health/domain/time/localDay';
import { describe, expect, test } from 'vitest';
import { openDoctorPhone } from '../../../../../test/support/doctorPhone';
import { listReadings } from '../../data/readings/readingQueries';
import { MAX_REPORT_READINGS } from './offerReport';

describe('a report for 1–7 March, measured in New York and created in Tokyo', () => {
  async function createMarchReport() {
    const phone = await openDoctorPhone();
    phone.ports.clock.moveTo('America/New_York');
    await phone.addPressure('2026-02-28T23:59', 171, 101);
    await phone.addPressure('2026-03-01T00:05', 120, 70);
    await phone.addPressure('2026-03-07T23:50', 140, 90);
    await phone.addPressure('2026-03-08T00:01', 172, 102);
    phone.ports.clock.moveTo('Asia/Tokyo');
    return phone.createReport({ firstDay: '2026-03-01', lastDay: '2026-03-07' });
  }

  test('lists the reading at 23:50 on the last day with its local date and time', async () => {
    const { text } = await createMarchReport();
    expect(text).toMatch(/March 2026.*Sat,? 7 Mar 23:50 140\/90/);
  });

  test('excludes the readings just outside the period', async () => {
    const { text } = await createMarchReport();
    expect(text).not.toMatch(/171|172/);
  });

  test('puts the averages before the readings', async () => {
    const { text } = await createMarchReport();
    expect(text).toMatch(/All readings 130\/80 – 2 2 120–140 70–90 50%.*120\/70.*140\/90/);
  });
});

test('three readings a minute apart share one row that shows their average and all three', async () => {
  const phone = await openDoctorPhone();
  await phone.addPressure('2026-06-09T07:00', 142, 90);
  await phone.addPressure('2026-06-09T07:01', 136, 86);
  await phone.addPressure('2026-06-09T07:02', 133, 85);
  const { text } = await phone.createReport();
  expect(text).toContain('7:00 137/87 142/90, 136/86, 133/85 Typed');
});

describe('optional content', () => {
  async function createReportWith(choices) {
    const phone = await openDoctorPhone();
    await phone.addPressure('2026-06-09T07:00', 131, 79, { note: 'private pressure note' });
    await phone.addReading('2026-06-09T08:00', { weight: 80.4 }, { note: 'private weight note' });
    await phone.addReading('2026-06-09T09:00', { tempC: 38.2 }, { note: 'private temperature note' });
    return phone.createReport(choices);
  }

  test('weight and temperature are omitted by default', async () => {
    const { text } = await createReportWith({ notes: true });
    expect(text).not.toMatch(/kg|°C|weight|temperature/i);
  });

  test('weight and temperature follow the pressures when chosen', async () => {
    const { text } = await createReportWith({ weight: true, temperature: true });
    expect(text).toMatch(/131\/79.*80\.4 kg.*38\.2 °C/);
  });

  test('with notes off, the reading is listed and no note is in the file', async () => {
    const { html, text } = await createReportWith({ weight: true, temperature: true, notes: false });
    expect(text).toContain('7:00 131/79');
    expect(html).not.toContain('private');
  });

  test('with notes on, every note is listed', async () => {
    const { text } = await createReportWith({ weight: true, temperature: true, notes: true });
    expect(text).toMatch(/private pressure note.*private weight note.*private temperature note/);
  });

  test('with the reading list off, no individual reading or note is in the file', async () => {
    const { text } = await createReportWith({
      weight: true,
      temperature: true,
      notes: true,
      readings: false,
    });
    expect(text).not.toMatch(/9 Jun|private/);
  });
});

describe('user text is HTML-escaped', () => {
  const userText = '</td><b>=1+1</b> & "x"';
  const expectedHtml = '&lt;/td&gt;&lt;b&gt;=1+1&lt;/b&gt; &amp; &quot;x&quot;';

  test.each(['pressureNote', 'weightNote', 'markerLabel', 'name'])('in %s', async (field) => {
    const texts = { markerLabel: 'Marker', name: 'Name', [field]: userText };
    const phone = await openDoctorPhone();
    await phone.addPressure('2026-06-09T07:00', 131, 79, { note: texts.pressureNote });
    await phone.addReading('2026-06-09T08:00', { weight: 80 }, { note: texts.weightNote });
    await phone.doctor.saveMarker({ day: '2026-06-09', label: texts.markerLabel });

    const { html } = await phone.createReport({ notes: true, weight: true, name: texts.name });
    expect(html).toContain(expectedHtml);
    expect(html).not.toContain(userText);
  });
});

describe('a wrist cuff reading with irregular-pulse and movement flags', () => {
  async function createFlaggedReport() {
    const phone = await openDoctorPhone();
    const cuff = { id: 'cuff', type: 'bpWrist', name: 'Cuff', firmware: '', pairedAt: 0, state: 'removed' };
    await phone.store.write((transaction) => transaction.save(devices, [cuff]));
    await phone.addPressure('2026-06-09T07:00', 128, 82, {
      source: 'device',
      deviceId: 'cuff',
      flags: ['irregularPulse', 'bodyMovement'],
    });
    return phone.createReport();
  }

  test('has its flags counted in the summary', async () => {
    const { text } = await createFlaggedReport();
    expect(text).toContain('Cuff flags: irregular pulse (1 reading), movement (1 reading)');
  });

  test('is listed with the cuff type and both flags', async () => {
    const { text } = await createFlaggedReport();
    expect(text).toContain('128/82 Wrist cuff Irregular pulse, Movement');
  });

  test('produces no diagnosis', async () => {
    const { text } = await createFlaggedReport();
    expect(text).not.toMatch(/fibrillation|arrhythmia|hypertensi(?!on Canada)/i);
  });
});

describe('a home week of 1–7 June', () => {
  const wholeWeek = { firstDay: '2026-06-01', lastDay: '2026-06-07' };

  async function createWeekReport(period, profile) {
    const phone = await openDoctorPhone({ profile });
    await phone.doctor.saveWeek({ startDay: '2026-06-01' });
    for (const day of daysIn(daysEnding('2026-06-04', 4)))
      for (const time of ['07:00', '07:02', '20:00', '20:02'])
        await phone.addPressure(`${day}T${time}`, 132, 83);
    return phone.createReport(period);
  }

  test('is reported with its result against both thresholds', async () => {
    const { text } = await createWeekReport(wholeWeek);
    expect(text).toMatch(/Overall 132\/83 12 readings.*Below 135\/85.*At or above 130\/80/);
  });

  test('is reported without thresholds in pregnancy', async () => {
    const { text } = await createWeekReport(wholeWeek, { sex: 'female', pregnant: true });
    expect(text).toMatch(/pregnant.*Overall 132\/83/);
    expect(text).not.toMatch(/threshold|135\/85/i);
  });

  test.each([
    { firstDay: '2026-06-01', lastDay: '2026-06-03' },
    { firstDay: '2026-06-02', lastDay: '2026-06-10' },
  ])('is omitted from a report for $firstDay to $lastDay', async (period) => {
    const { text } = await createWeekReport(period);
    expect(text).not.toContain('Home week');
  });
});

describe('a report of several years with one peak', () => {
  async function createLongReport() {
    const phone = await openDoctorPhone();
    for (let index = 0; index < 14; index++)
      await phone.addPressure(`${addDays('2023-01-01', 90 * index)}T07:00`, 120, 80);
    await phone.addPressure('2023-01-26T19:00', 190, 116, { flags: ['bodyMovement'] });
    return phone.createReport({ firstDay: '2023-01-01' });
  }

  test('extends the chart axis to the peak', async () => {
    const { html } = await createLongReport();
    expect(html).toContain('>180</text>');
  });

  test('summarises each month in one row', async () => {
    const { text } = await createLongReport();
    expect(text).toContain('January 2023 155/98 (2) 120/80 (1) 190/116 (1) – 120–190 1 April 2023');
  });
});

test('a period without readings fails with noReadings', async () => {
  const phone = await openDoctorPhone();
  expect(await phone.offerReport()).toEqual({ ok: false, failure: 'noReadings' });
});

test('a period above MAX_REPORT_READINGS fails with tooManyReadings', async () => {
  const phone = await openDoctorPhone();
  await phone.addPressure('2026-06-09T07:00', 120, 80);
  await phone.derivations.stop();
  const [{ parts }] = await listReadings(phone.store, 'systolic', ALL_DAYS);
  const systolic = parts.find(({ type }) => type === 'systolic');
  const copies = Array.from({ length: MAX_REPORT_READINGS }, (_, index) => ({
    ...systolic,
    id: `copy-${index}`,
  }));
  await phone.store.write((transaction) => transaction.save(measurements, copies));

  expect(await phone.offerReport()).toEqual({ ok: false, failure: 'tooManyReadings' });
});

test('closing the account discards the stored reports', async () => {
  const phone = await openDoctorPhone();
  await phone.addPressure('2026-06-09T07:00', 120, 80);
  await phone.createReport();
  await phone.close();
  expect(phone.documents).toEqual([]);
});
