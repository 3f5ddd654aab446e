import { type FoodItem, type Helping, helpingOf } from '@health/domain/food/food';
import { foodEntries, type FoodEntry } from '@health/domain/food/foodEntry';
import { type Meal, meals, usualHourOf } from '@health/domain/food/meals';
import { type LocalDay, momentOnDay } from '@health/domain/time/localDay';
import { createFoodSearch } from '@health/food/search/searchFoods';
import type { Transaction } from '@health/mobile/src/data/store/store';
import { diceFor, type SamplePlan } from './samplePlan';

/** What a user would search for, each with a count of its usual portion. A full day has eleven. */
const menus: Record<Meal, Record<string, number>[]> = {
  breakfast: [
    { 'porridge with milk': 1, banana: 1, 'coffee with milk': 1 },
    { 'eggs on toast': 1, 'orange juice': 1, 'tea with milk': 1 },
    { 'greek yogurt': 1, granola: 1, latte: 1 },
  ],
  lunch: [
    { 'tuna sandwich': 1, crisps: 1, apple: 1 },
    { 'chicken caesar salad': 1, 'bread roll': 1, orange: 1 },
    { minestrone: 1, 'cheese sandwich': 1, pear: 1 },
  ],
  dinner: [
    { salmon: 1.5, 'brown rice': 1.5, broccoli: 1 },
    { 'spaghetti bolognese': 1, 'garlic bread': 1, 'red wine': 1 },
    { 'chicken curry': 1, rice: 1, naan: 1 },
    { 'pork chop': 1, 'mashed potato': 1.5, peas: 1 },
  ],
  snack: [
    { almonds: 1, grapes: 2 },
    { 'tea with milk': 1, scone: 1 },
    { 'fruit yogurt': 1, 'dark chocolate': 1 },
  ],
};

const found = new Map<string, FoodItem>();

function sampleHelping(query: string, count: number): Helping {
  const item = found.get(query) ?? createFoodSearch()(query, 1).items[0];
  if (!item) throw new Error(`The library has no ${query}`);
  found.set(query, item);
  return helpingOf(item, { ...item.usualAmount, grams: count * item.usualAmount.grams });
}

function entriesOn(day: LocalDay, plan: SamplePlan): FoodEntry[] {
  const { next } = diceFor(plan, 'food', day);
  const happens = (chance: number): boolean => next() < chance || plan.heavy;
  if (!happens(0.85)) return [];
  return meals.flatMap((meal) => {
    const menu = Object.entries(menus[meal][Math.floor(next() * menus[meal].length)] ?? {});
    const { at, utcOffsetMin } = momentOnDay(
      day,
      usualHourOf[meal] * 60 - Math.floor(40 * next()),
      plan.clock,
    );
    if ((meal === 'snack' && !happens(0.7)) || at + menu.length > plan.clock.now()) return [];
    return menu.map(([query, count], i): FoodEntry => ({
      ...sampleHelping(query, count),
      id: `sample-${day}-${meal}-${i}`,
      meal,
      source: 'app',
      loggedAt: at + i,
      utcOffsetMin,
    }));
  });
}

export const addSampleFood = (transaction: Transaction, days: readonly LocalDay[], plan: SamplePlan): void =>
  transaction.saveIfNew(
    foodEntries,
    days.flatMap((day) => entriesOn(day, plan)),
  );
