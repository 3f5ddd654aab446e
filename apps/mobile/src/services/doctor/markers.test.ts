import { ALL_DAYS, daysEnding, daysIn } from '@health/domain/time/localDay';
import { describe, expect, test } from 'vitest';
import { openDoctorPhone } from '../../../../../test/support/doctorPhone';
import { listChartMarkers, listMarkerEffects } from '../../data/doctor/markerQueries';

describe('a dose change between weeks averaging 146/92 and 134/84', () => {
  const may = { firstDay: '2026-05-01', lastDay: '2026-05-31' };

  async function openPhoneWithMarker() {
    const phone = await openDoctorPhone();
    for (const day of daysIn(daysEnding('2026-05-09', 7))) await phone.addPressure(`${day}T07:00`, 146, 92);
    for (const day of daysIn(daysEnding('2026-05-16', 7))) await phone.addPressure(`${day}T07:00`, 134, 84);
    await phone.doctor.saveMarker({ day: '2026-05-10', label: 'Changed dose' });
    return phone;
  }

  test('is listed for the pressure chart', async () => {
    const phone = await openPhoneWithMarker();
    expect(await listChartMarkers(phone.store, 'systolic', ALL_DAYS)).toEqual([
      { day: '2026-05-10', label: 'Changed dose' },
    ]);
  });

  test('is reported with both averages and their counts', async () => {
    const phone = await openPhoneWithMarker();
    const { text } = await phone.createReport(may);
    expect(text).toContain('Changed dose 10 May 2026 146/92 (7 readings) 134/84 (7 readings)');
  });

  test('is the only mention of doses or medicines in the report', async () => {
    const phone = await openPhoneWithMarker();
    const { text } = await phone.createReport(may);
    expect(text.match(/dose|medic/gi)).toEqual(['dose']);
  });

  test('is omitted from a report with markers off', async () => {
    const phone = await openPhoneWithMarker();
    const { html } = await phone.createReport({ ...may, markers: false });
    expect(html).not.toContain('Changed dose');
  });

  test('shares its label on the report chart with a marker too close to label separately', async () => {
    const phone = await openPhoneWithMarker();
    await phone.doctor.saveMarker({ day: '2026-05-11', label: 'New cuff' });
    const { html } = await phone.createReport(may);
    expect(html).toContain('>[1–2]</text>');
  });
});

test('the average after a marker stops at the next marker, even one outside the queried range', async () => {
  const phone = await openDoctorPhone();
  await phone.addPressure('2026-05-12T07:00', 140, 80);
  await phone.addPressure('2026-05-15T07:00', 120, 80);
  await phone.doctor.saveMarker({ day: '2026-05-10', label: 'First' });
  await phone.doctor.saveMarker({ day: '2026-05-14', label: 'Second' });
  await phone.derivations.settle();

  expect(await listMarkerEffects(phone.store, 'systolic', daysEnding('2026-05-11', 7), 10)).toMatchObject([
    { after: { count: 1, values: { systolic: 140 } } },
  ]);
});
