import { groupBy, sum } from '../lists';
import type { Clock } from '../time/clock';
import { DAY_MS, SECOND_MS } from '../time/durations';
import { type Helping, helpingIn } from './food';
import type { FoodEntry } from './foodEntry';
import { type MealOnDay, momentOfMeal } from './meals';

const HABIT_HALF_LIFE_MS = 7 * DAY_MS;

export function entriesFor(
  helpings: readonly Helping[],
  when: MealOnDay,
  clock: Clock,
  newId: () => string,
): FoodEntry[] {
  const { at, utcOffsetMin } = momentOfMeal(when, clock);
  return helpings.map((helping, i) => ({
    ...helping,
    id: newId(),
    meal: when.meal,
    source: 'app',
    // A millisecond apart keeps their order, and within one second keeps their day.
    loggedAt: at - (at % SECOND_MS) + (i % SECOND_MS),
    utcOffsetMin,
  }));
}

/** Quick calories count as the same thing only when they were given the same name. */
export const foodKeyOf = ({ foodId, name }: Helping): string | undefined => foodId ?? name?.toLowerCase();

/** Each food once, in its latest amount, with what is eaten often and lately first. Takes entries newest first. */
export function usualHelpings(entries: readonly FoodEntry[]): Helping[] {
  const newestAt = entries[0]?.loggedAt ?? 0;
  return [...groupBy(entries.filter(foodKeyOf), foodKeyOf).values()]
    .map((uses) => ({
      helping: helpingIn(uses[0]),
      weight: sum(uses.map(({ loggedAt }) => 0.5 ** ((newestAt - loggedAt) / HABIT_HALF_LIFE_MS))),
    }))
    .sort((a, b) => b.weight - a.weight)
    .map(({ helping }) => helping);
}

export function exceptFoodsIn(helpings: readonly Helping[], present: readonly Helping[]): Helping[] {
  const keys = new Set(present.map(foodKeyOf));
  return helpings.filter((helping) => !keys.has(foodKeyOf(helping)));
}
