import { expect } from '@playwright/test';
import type { Phone } from '../support/phone';

export async function openGoals(phone: Phone) {
  await phone.openTab('Dashboard');
  await phone.tap('Goals');
}

/** `choices` maps a group to its option, such as `{ Period: 'Weekly' }`. Ends on the Goals screen. */
export async function setGoal(
  phone: Phone,
  metric: string,
  values: Record<string, string | number>,
  choices: Record<string, string> = {},
) {
  await openGoals(phone);
  await phone.tap('Add a goal');
  await phone.tap(metric);
  for (const [group, option] of Object.entries(choices)) await phone.choose(option, group);
  if ('Reminder time' in values) await phone.choose('Yes', 'Daily reminder');
  await phone.fill(values);
  await phone.tap('Save');
  await expect(phone.button(new RegExp(`^${metric} goal`)).first()).toBeVisible();
}
