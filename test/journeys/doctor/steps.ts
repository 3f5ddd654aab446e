import { expect } from '../support/journey';
import type { Phone } from '../support/phone';

/** Starts a week today with the default reminders, from the blood pressure screen. */
export async function startHomeWeek(phone: Phone) {
  await phone.tap(/^Home blood pressure week/);
  await phone.tap('Plan a week');
  await phone.tap('Start the week');
  await expect(phone.text('Day 1 of 7')).toBeVisible();
}

/** `pressure` is written as it is shown, such as `'138/86'`. */
export async function typePressure(phone: Phone, pressure: string) {
  const [systolic = '', diastolic = ''] = pressure.split('/');
  await phone.tap('Type it in');
  await phone.fill({ Systolic: systolic, Diastolic: diastolic });
  await phone.tap('Save');
}

/** Types both readings of the slot that is due, skipping the rests. Starts and ends on the week screen. */
export async function completeSitting(phone: Phone, part: 'morning' | 'evening', pressures: string[]) {
  await phone.tap(`Take your ${part} readings`);
  for (const pressure of pressures) {
    await phone.tap('Skip the wait');
    await typePressure(phone, pressure);
  }
  await phone.tap('Done');
}

/** Submits the report form and returns the body of the document that the bench printer received. */
export async function createReport(phone: Phone) {
  await phone.tap('Create PDF');
  return phone.bench.getByTitle('Last report').contentFrame().locator('body');
}
