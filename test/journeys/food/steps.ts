import { expect } from '../support/journey';
import type { Phone } from '../support/phone';

export const mealOf = (phone: Phone, name: string) => phone.app.getByRole('group', { name, exact: true });

export const expectDayTotal = (phone: Phone, kcal: string | number) =>
  expect(phone.app.getByRole('group', { name: /^Day total/ })).toHaveAccessibleName(
    `Day total, ${kcal} kcal`,
  );

/** Selects the first result for `query`, which must be `expectedName`, and waits for its amount fields. */
export async function chooseFood(phone: Phone, query: string, expectedName: string) {
  await phone.fill({ 'Search foods': query });
  const firstResult = phone.app.getByRole('group', { name: 'Search results' }).getByRole('button').first();
  await expect(firstResult.getByText(expectedName, { exact: true })).toBeVisible();
  await firstResult.click();
  await phone.button(`Remove ${expectedName}`).waitFor();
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
