import type { Phone } from '../support/phone';

/** The bench's list of scheduled notifications, soonest first. Each reads "13 Jun, 10:00 <title>: <body>". */
export const getScheduledNotifications = (phone: Phone) => phone.panel('Notifications').getByRole('listitem');

/** Delivered notifications with this title. Clicking one is a tap on it. */
export const getShownNotifications = (phone: Phone, title: string) =>
  phone.panel('Notifications').getByRole('button', { name: `${title}:` });

/** Also delivers every notification that is due by `time`. */
export async function advanceClockTo(phone: Phone, time: string) {
  const now = await phone.page.evaluate(() => Date.now());
  await phone.page.clock.fastForward(Date.parse(time) - now);
}
