import { expect } from '../support/journey';
import type { Phone } from '../support/phone';

/** The device kind and scan result name of each simulated device, keyed by bench panel title. */
const benchDevices = {
  'Upper arm cuff': ['Upper arm blood pressure monitor', /^A&D UA-651BLE/],
  'Two-user cuff': ['Upper arm blood pressure monitor', /^Beurer BM85/],
  'Wrist cuff': ['Wrist blood pressure monitor', /^Omron/],
  Scale: ['Body analysis scale', /^Beurer BF720/],
  'Basic scale': ['Body analysis scale', /^A&D UC-352BLE/],
  Thermometer: ['Ear thermometer', /^Pyle/],
} as const;

type BenchDevice = keyof typeof benchDevices;

export async function startPairing(phone: Phone, kind: string, name: RegExp) {
  await phone.openTab('Devices');
  await phone.tap('Add device');
  await phone.tap(new RegExp(`^${kind}`));
  await phone.tap(name);
}

/** Ends on the Devices tab. */
export async function finishPairing(phone: Phone) {
  await expect(phone.text(/ is paired$/)).toBeVisible({ timeout: 60_000 });
  await phone.tap('Done');
}

/** Pairs a device that needs no user input. */
export async function pairDevice(phone: Phone, kind: string, name: RegExp) {
  await startPairing(phone, kind, name);
  await finishPairing(phone);
}

export async function pairBenchDevice(phone: Phone, device: BenchDevice) {
  const [kind, name] = benchDevices[device];
  await startPairing(phone, kind, name);
  if (device === 'Scale') await phone.tap('Add me as a new user');
  await finishPairing(phone);
}

/** `values` is keyed by bench control label, such as `{ Systolic: 128, Movement: true }`. */
export async function takeMeasurement(
  phone: Phone,
  device: BenchDevice,
  values: Record<string, number | boolean> = {},
) {
  const panel = phone.panel(device);
  for (const [label, value] of Object.entries(values)) {
    const control = panel.getByLabel(label, { exact: true });
    await (typeof value === 'boolean' ? control.setChecked(value) : control.fill(String(value)));
  }
  await panel.getByRole('button', { name: 'Take measurement' }).click();
}

export async function pressBenchButton(phone: Phone, panel: BenchDevice | 'Bluetooth', name: string) {
  await phone.panel(panel).getByRole('button', { name, exact: true }).click();
}

export async function setRadioSwitch(phone: Phone, label: string, checked: boolean) {
  await phone.panel('Bluetooth').getByLabel(label).setChecked(checked);
}

/** A device with that characteristic must be paired. */
export async function sendRawPacket(phone: Phone, characteristic: string, hex: string) {
  const panel = phone.panel('Raw packet');
  await panel.getByLabel('Characteristic').selectOption(characteristic);
  await panel.getByLabel('Hex').fill(hex);
  await panel.getByRole('button', { name: 'Send' }).click();
}
