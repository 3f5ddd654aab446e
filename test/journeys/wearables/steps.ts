import { finishPairing, startPairing } from '../devices/steps';
import { expect } from '../support/journey';
import type { Phone } from '../support/phone';

// Recorded activity ends just before the phone's current time. The watch then reconnects and syncs automatically.

/** Ends on the Devices tab. */
export async function pairWatch(phone: Phone) {
  await startPairing(phone, 'Health watch', /Bangle\.js/);
  await phone.tap('Install');
  await expect(phone.text('Lock the watch with a passkey')).toBeVisible();
  await phone.tap('Set passkey');
  await finishPairing(phone);
}

export async function runWatchAction(
  phone: Phone,
  buttonLabel: string,
  fieldValues: Record<string, number> = {},
) {
  const panel = phone.panel('Watch');
  for (const [label, value] of Object.entries(fieldValues))
    await panel.getByLabel(label, { exact: true }).fill(String(value));
  await panel.getByRole('button', { name: buttonLabel, exact: true }).click();
}

export const sendQuickEntry = (phone: Phone, kcal: number) =>
  runWatchAction(phone, 'Enter calories', { Calories: kcal });

/** At 108 steps a minute. */
export const walkSteps = (phone: Phone, stepCount: number) =>
  runWatchAction(phone, 'Take steps', { Steps: stepCount });

/** Followed by six minutes of sitting. */
export const recordExercise = (phone: Phone, kind: 'Walk' | 'Run' | 'Cycle', durationMin: number) =>
  runWatchAction(phone, kind, { Minutes: durationMin });

export const setLiveRate = (phone: Phone, bpm: number) =>
  phone.panel('Pulse').getByLabel('Live heart rate').fill(String(bpm));
