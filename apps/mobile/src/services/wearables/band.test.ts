import { HOUR_MS, MINUTE_MS } from '@health/domain/time/durations';
import { expect, test } from 'vitest';
import { createActs } from '../../../../../test/support/wearables/createActs';
import { createWearablePhone } from '../../../../../test/support/wearables/wearablePhone';
import { listPairedDevices } from '../../data/devices/deviceQueries';

test('the first sync stores the steps counted since midnight', async () => {
  const { pairDevice, band, getDayValue } = await createWearablePhone();
  band.walk(4200);
  await pairDevice('band');
  expect(await getDayValue('steps')).toBe(4200);
});

test('a sync reads the battery level and firmware version', async () => {
  const { pairDevice, store } = await createWearablePhone();
  await pairDevice('band');
  expect(await listPairedDevices(store)).toMatchObject([{ batteryPct: 67, firmware: '1.15.0' }]);
});

test('a sync sets the band clock to local time', async () => {
  const { pairDevice, band } = await createWearablePhone({ time: '2026-06-10T15:00+01:00' });
  await pairDevice('band');
  expect(band.clockSetTo()).toBe(Date.parse('2026-06-10T15:00Z'));
});

test('a band restart keeps the steps synced before it', async () => {
  const { pairDevice, band, clock, syncDevices, getDayValue } = await createWearablePhone();
  band.walk(3000);
  await pairDevice('band');
  clock.advance(HOUR_MS);
  band.restart();
  band.walk(500);
  await syncDevices();
  expect(await getDayValue('steps')).toBe(3500);
});

test('the band adds only the minutes that the watch did not record', async () => {
  const { pairDevice, band, watch, clock, syncDevices, getDayValue } = await createWearablePhone();
  await pairDevice('band');
  await pairDevice('watch');
  clock.advance(10 * MINUTE_MS);
  watch.wear(createActs(['walk', 10]));
  band.walk(1100);
  await syncDevices();
  clock.advance(10 * MINUTE_MS);
  band.walk(400);
  await syncDevices();
  expect(await getDayValue('steps')).toBe(1080 + 400);
});
