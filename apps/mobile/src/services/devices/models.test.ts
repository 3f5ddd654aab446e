import { behaviours } from '@health/dev/devices/measuring/behaviours';
import {
  createPressureMeasurement,
  createTemperatureMeasurement,
  createWeightMeasurement,
} from '@health/dev/devices/measuring/encodePackets';
import { expect, test } from 'vitest';
import { setUpDevice, setUpPairedDevice, takeMeasurement } from '../../../../../test/support/devicePhone';

const { andCuff, andScale, beurerCuff, beurerScale, omronCuff, thermometer } = behaviours;

const cuffValues = { systolic: 128, diastolic: 82, pulse: 61 };
const cuffCase = { measurement: createPressureMeasurement(cuffValues), expectedValues: cuffValues };
const thermometerCase = { measurement: createTemperatureMeasurement(36.8), expectedValues: { tempC: 36.8 } };
const basicScaleCase = {
  measurement: createWeightMeasurement({ weight: 70.4 }),
  expectedValues: { weight: 70.4 },
};
const consentScaleCase = {
  measurement: createWeightMeasurement({ weight: 70, bodyFatPct: 20, slot: 1 }),
  expectedValues: { weight: 70, bodyFatPct: 20, musclePct: 40, waterPct: 56, boneKg: 2.8 },
};

// One row for each model.
test.each([
  { label: 'Generic cuff', behaviour: { ...andCuff, name: 'Generic cuff', clock: 'settable' }, ...cuffCase },
  { label: 'Generic scale', behaviour: { ...beurerScale, name: 'Generic scale' }, ...consentScaleCase },
  { label: 'Pyle PHTM60BTBL', behaviour: thermometer, ...thermometerCase },
  { label: 'A&D UA-651BLE', behaviour: andCuff, ...cuffCase },
  { label: 'boso medicus', behaviour: { ...andCuff, name: 'boso medicus' }, ...cuffCase },
  { label: 'A&D UC-352BLE', behaviour: andScale, ...basicScaleCase },
  {
    label: 'A&D UT201BLE',
    behaviour: { ...andCuff, name: 'A&D_UT201BLE_1A2B3C', channels: ['temperature'] },
    ...thermometerCase,
  },
  { label: 'Omron 7B42', behaviour: omronCuff, ...cuffCase },
  {
    label: 'Omron BP7900',
    behaviour: { ...omronCuff, name: 'Omron BP7900', clock: 'readOnly' },
    ...cuffCase,
  },
  { label: 'SBM69', behaviour: { ...beurerCuff, name: 'SBM69', clock: 'hidden' }, ...cuffCase },
  { label: 'Beurer BF720', behaviour: beurerScale, ...consentScaleCase },
  { label: 'Sanitas SBF72', behaviour: { ...beurerScale, name: 'SBF72' }, ...consentScaleCase },
])(
  '$label delivers a measurement after pairing',
  async ({ label, behaviour, measurement, expectedValues }) => {
    const { phone, device } = await setUpPairedDevice(behaviour);
    await takeMeasurement(device, measurement);

    expect(await phone.listDevices()).toMatchObject([{ device: { name: label } }]);
    expect((await phone.listReadings()).map(({ values }) => values)).toEqual([expectedValues]);
  },
);

test('Beurer BM85 delivers a measurement in its own byte order from slot 0', async () => {
  const { phone, device } = await setUpPairedDevice(beurerCuff);
  await takeMeasurement(device, createPressureMeasurement({ ...cuffValues, slot: 0 }, 'beurerBm85'));
  expect((await phone.getInbox()).slotQuestions).toMatchObject([
    { slot: 0, readings: [{ values: cuffValues }] },
  ]);
});

test.each([
  ['BF720', { service: 0xffff, userList: 0x0001, weighNow: 0x0006 }],
  ['BF600', { service: 0xfff0, userList: 0xfff2, weighNow: 0xfff4 }],
  ['BF500', { service: 0xffff, userList: 0xfff1, weighNow: 0xfff4 }],
])('%s is told to weigh a newly registered user', async (name, vendorService) => {
  const { device } = await setUpPairedDevice({ ...beurerScale, name, vendorService });
  expect(device.scale.weighsNextAs).toBe(1);
});

test.each(['Renpho-Scale', 'MIBFS', 'MI SCALE2', 'Shape200', 'SANITAS SBF70'])(
  '%s is rejected as unsupported although it offers the standard characteristic',
  async (name) => {
    const { phone, device } = await setUpDevice({ ...andScale, name });
    await expect(phone.pairDevice(device)).rejects.toThrow('unsupported');
  },
);
