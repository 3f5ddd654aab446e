import type { Clock } from '../time/clock';
import { type LocalDay, localDayOf, momentOnDay } from '../time/localDay';
import { currentMoment, minuteOfDay, type Moment } from '../time/moment';

export const meals = ['breakfast', 'lunch', 'dinner', 'snack'] as const;

export type Meal = (typeof meals)[number];

export interface MealOnDay {
  day: LocalDay;
  meal: Meal;
}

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

export const usualHourOf: Record<Meal, number> = { breakfast: 8, lunch: 13, snack: 16, dinner: 19 };

/** Now for the meal in progress or one still to come today, and otherwise that meal's usual hour. */
export function momentOfMeal({ day, meal }: MealOnDay, clock: Clock): Moment {
  const now = currentMoment(clock);
  const usual = momentOnDay(day, usualHourOf[meal] * 60, clock);
  const eatingNow = meal === 'snack' || meal === mealAt(now) || usual.at > now.at;
  return day === localDayOf(now) && eatingNow ? now : usual;
}
