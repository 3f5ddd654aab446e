import { expect } from '../support/journey';
import type { Phone } from '../support/phone';

export const mealOf = (phone: Phone, name: string) => phone.app.getByRole('group', { name, exact: true });

export const expectDayTotal = (phone: Phone, kcal: string | number) =>
  expect(phone.app.getByRole('group', { name: /^Day total/ })).toHaveAccessibleName(
    `Day total, ${kcal} kcal`,
  );

/** Types in Food Search and takes the first result, which must have this name. */
export async function chooseFood(phone: Phone, query: string, name: string) {
  await phone.fill({ 'Search foods': query });
  const first = phone.app.getByRole('group', { name: 'Search results' }).getByRole('button').first();
  await expect(first.getByText(name, { exact: true })).toBeVisible();
  await first.click();
}

/** From the Food tab. */
export async function addQuickCalories(phone: Phone, kcal: number, meal?: string) {
  await phone.tap('Quick calories');
  await phone.fill({ Calories: kcal });
  if (meal) await phone.choose(meal);
  await phone.tap('Save');
}

/** Counts in the page: each tap is one action, and so is each field typed. */
export async function countActions({ page }: Phone, task: () => Promise<void>) {
  const counter = await page.evaluateHandle(() => {
    const seen = { count: 0 };
    for (const type of ['pointerdown', 'input']) document.addEventListener(type, () => seen.count++, true);
    return seen;
  });
  await task();
  return counter.evaluate(({ count }) => count);
}
