import type { Phone } from '../support/phone';

export const scheduledNotifications = (phone: Phone) => phone.panel('Notifications').getByRole('listitem');

export const shownNotification = (phone: Phone, title: string) =>
  phone.panel('Notifications').getByRole('button', { name: `${title}:` });

/** Moves the phone's clock on, which delivers every notification due by then. */
export async function waitUntil(phone: Phone, time: string) {
  await phone.page.clock.fastForward(Date.parse(time) - (await phone.page.evaluate(() => Date.now())));
}
