import { walkSteps } from '@health/dev/wearables/routines';
import { watchApp } from '@health/watch/watchApp.generated';
import { expect, test } from 'vitest';
import {
  createPhoneWithWatch,
  createWearablePhone,
} from '../../../../../test/support/wearables/wearablePhone';
import { listPairedDevices } from '../../data/devices/deviceQueries';

const BOOT_FILE = 'htracker.boot.js';

/** Selects `label` in the dialog that offers it, and the first choice in any other. */
function selectChoice(stage, label?: string) {
  if (stage.name !== 'choosing') return;
  const choice = stage.choices.find((candidate) => candidate.label === label) ?? stage.choices[0];
  choice.choose();
}

const readPasskey = (watch) => JSON.parse(watch.hardware.flash['setting.json']).passkey;

test('pairing installs the built watch app', async () => {
  const { watch } = await createPhoneWithWatch();
  expect(watch.hardware.flash).toMatchObject(watchApp.files);
});

test('pairing stores the battery level and firmware version', async () => {
  const { store } = await createPhoneWithWatch();
  expect(await listPairedDevices(store)).toMatchObject([{ type: 'watch', batteryPct: 82, firmware: '2v29' }]);
});

test('pairing saves the displayed passkey on the watch', async () => {
  const { pairDevice, watch } = await createWearablePhone();
  let displayedPasskey;
  await pairDevice('watch', (stage) => {
    displayedPasskey ??= stage.message?.passkey;
    selectChoice(stage);
  });
  expect(displayedPasskey).toMatch(/^\d{6}$/);
  expect(readPasskey(watch)).toBe(displayedPasskey);
});

test('pairing keeps an existing passkey', async () => {
  const { pairDevice, watch } = await createWearablePhone();
  watch.hardware.flash['setting.json'] = '{"passkey":"246810"}';
  await pairDevice('watch');
  expect(readPasskey(watch)).toBe('246810');
});

test('nothing is written to the watch without consent', async () => {
  const { pairDevice, watch } = await createWearablePhone();
  await expect(pairDevice('watch', (stage) => selectChoice(stage, 'Not now'))).rejects.toThrow();
  expect(watch.hardware.flash).toEqual({});
});

test('no passkey is saved when the link drops before bonding', async () => {
  const { pairDevice, watch } = await createWearablePhone();
  watch.hardware.acceptsPairing = false;
  const pairing = pairDevice('watch', (stage) => {
    if (stage.name === 'working' && stage.message.passkey) setTimeout(watch.dropLink, 50);
    selectChoice(stage);
  });
  await expect(pairing).rejects.toThrow();
  expect(watch.hardware.flash).toEqual({});
});

test.each([
  ['They are mine', 1200],
  ['Erase them from the watch', 200],
])(
  'answering "%s" about an existing log of 1000 steps, then walking 200, gives %i',
  async (label, expectedSteps) => {
    const previousPhone = await createPhoneWithWatch();
    await previousPhone.context.close();
    walkSteps(previousPhone.watch, 1000);

    const { pairDevice, watch, syncDevices, getDayValue } = await createWearablePhone({
      watch: previousPhone.watch,
    });
    await pairDevice('watch', (stage) => selectChoice(stage, label));
    walkSteps(watch, 200);
    await syncDevices();
    expect(await getDayValue('steps')).toBe(expectedSteps);
  },
);

test('a sync fails with recovery advice when the watch app was uninstalled', async () => {
  const { watch, syncDevices, devices, device } = await createPhoneWithWatch();
  delete watch.hardware.flash[BOOT_FILE];
  // Restarts the firmware.
  watch.wear([]);
  expect(await syncDevices()).toEqual(['failed']);
  expect(devices.statusOf(device.id).failure?.advice).toContain('add it again');
});

test('a sync upgrades an older watch app without losing its log', async () => {
  const { watch, syncDevices, getDayValue } = await createPhoneWithWatch();
  const { flash } = watch.hardware;
  flash[BOOT_FILE] = flash[BOOT_FILE].replace(`version:${watchApp.version}`, 'version:0');
  walkSteps(watch, 500);
  expect(flash).not.toMatchObject(watchApp.files);

  await syncDevices();
  expect(flash).toMatchObject(watchApp.files);
  expect(await getDayValue('steps')).toBe(500);
});
