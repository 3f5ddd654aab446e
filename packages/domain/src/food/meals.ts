import { minuteOfDay, type Moment } from '../time/moment';

export const meals = ['breakfast', 'lunch', 'dinner', 'snack'] as const;

export type Meal = (typeof meals)[number];

export const mealLabels: Record<Meal, string> = {
  breakfast: 'Breakfast',
  lunch: 'Lunch',
  dinner: 'Dinner',
  snack: 'Snacks',
};

const mealHours = [
  { meal: 'breakfast', from: 4, until: 11 },
  { meal: 'lunch', from: 11, until: 15 },
  { meal: 'dinner', from: 17, until: 22 },
] as const;

export function mealAt(moment: Moment): Meal {
  const hour = minuteOfDay(moment) / 60;
  return mealHours.find(({ from, until }) => from <= hour && hour < until)?.meal ?? 'snack';
}
