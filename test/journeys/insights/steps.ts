import { expect } from '../support/journey';
import type { Phone } from '../support/phone';

/** Loads twelve weeks with a known sodium effect and a known daily burn. Ends on the dashboard. */
export async function loadLinkedHistory(phone: Phone) {
  await phone.panel('History with a link').getByRole('button', { name: 'Load linked history' }).click();
  await phone.openTab('Dashboard');
  await expect(phone.button('See all')).toBeVisible({ timeout: 60_000 });
}

export const getStat = (phone: Phone, name: string | RegExp) => phone.app.getByRole('group', { name });

export const getChartCanvas = (phone: Phone) =>
  phone.app.getByRole('img', { name: /^Chart\./ }).locator('canvas');
