import { expect } from '../support/journey';
import type { Phone } from '../support/phone';

/** Ends on the workout screen. */
export async function startRun(phone: Phone) {
  await phone.openTab('Activities');
  await phone.tap('Start an activity');
  await phone.choose('Run');
  await phone.tap('Start');
  await expect(phone.text('In progress')).toBeVisible();
}

export const getStat = (phone: Phone, name: string | RegExp) =>
  phone.app.getByRole('group', { name }).filter({ visible: true });

/** Ends on Activity Detail. */
export async function stopAndSave(phone: Phone) {
  await phone.tap('Finish');
  await expect(phone.text('Started by you')).toBeVisible();
}

/** Records 20 minutes at 10 km/h and ends on Activity Detail. The phone must be created with a `time`. */
export async function recordGpsRun(phone: Phone) {
  await startRun(phone);
  await phone.page.clock.fastForward('20:00');
  await expect(getStat(phone, /^Distance\W+3\.\d\d km/)).toBeVisible();
  await stopAndSave(phone);
}
