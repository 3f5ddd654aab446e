import type { Verdict } from '../metrics/judge';
import { roundTo } from '../metrics/rounding';
import { dietActivityEnabled } from '../profile/eligibility';
import type { Person } from '../profile/person';
import { dayEaten, type FoodEntry } from './foodEntry';
import type { Meal } from './meals';
import { type NutrientId, type NutrientTotal, totalOf } from './nutrition';

export type Guideline =
  | { kind: 'energyShare'; fromPct: number; toPct: number; kcalPerGram: number }
  | { kind: 'atLeast' | 'under'; amount: number };

export interface DailyNutrient extends NutrientTotal {
  id: NutrientId;
  knownCount: number;
  guideline?: Guideline;
  /** Among the foods that have a figure for it. */
  energyPct?: number;
  verdict?: Verdict;
}

export const NUTRIENT_RANGE_SOURCES =
  'Institute of Medicine, Dietary Reference Intakes, 2002; sodium from the AHA/ACC high blood pressure guideline, 2025';

// People who track blood pressure look for sodium and potassium first.
const shownOrder: NutrientId[] = [
  'sodiumMg',
  'potassiumMg',
  'fibreG',
  'proteinG',
  'carbsG',
  'sugarG',
  'fatG',
  'saturatedFatG',
];

const fibreG = { male: { upTo50: 38, over50: 30 }, female: { upTo50: 25, over50: 21 } };

const guidelinesFor = ({ sex, ageYears }: Person): Partial<Record<NutrientId, Guideline>> => ({
  proteinG: { kind: 'energyShare', fromPct: 10, toPct: 35, kcalPerGram: 4 },
  carbsG: { kind: 'energyShare', fromPct: 45, toPct: 65, kcalPerGram: 4 },
  fatG: { kind: 'energyShare', fromPct: 20, toPct: 35, kcalPerGram: 9 },
  fibreG: { kind: 'atLeast', amount: fibreG[sex][ageYears > 50 ? 'over50' : 'upTo50'] },
  sodiumMg: { kind: 'under', amount: 2300 },
});

const below: Verdict = { label: 'Below range', tone: 'neutral' };
const within: Verdict = { label: 'In range', tone: 'normal' };
const above: Verdict = { label: 'Above range', tone: 'elevated' };

/** Gives no verdict that an unknown figure could overturn. */
function verdictOn(
  { amount, unknownCount, energyPct }: DailyNutrient,
  guideline: Guideline,
): Verdict | undefined {
  const ifComplete = (verdict: Verdict): Verdict | undefined => (unknownCount === 0 ? verdict : undefined);
  switch (guideline.kind) {
    case 'atLeast':
      return amount >= guideline.amount ? within : ifComplete(below);
    case 'under':
      return amount >= guideline.amount ? above : ifComplete(within);
    case 'energyShare':
      if (energyPct === undefined) return undefined;
      if (energyPct < guideline.fromPct) return ifComplete(below);
      return ifComplete(energyPct > guideline.toPct ? above : within);
  }
}

export const loggedDayCount = (entries: readonly FoodEntry[]): number => new Set(entries.map(dayEaten)).size;

export function dailyKcalOf(meal: Meal, entries: readonly FoodEntry[]): number {
  const ofMeal = entries.filter((entry) => entry.meal === meal);
  return totalOf(ofMeal, 'kcal').amount / Math.max(1, loggedDayCount(entries));
}

/** One day's totals, or the average of the days that have entries, rounded as they are shown. */
export function dailyNutrients(entries: readonly FoodEntry[], person: Person): DailyNutrient[] {
  const dayCount = Math.max(1, loggedDayCount(entries));
  const guidelines = dietActivityEnabled(person) ? guidelinesFor(person) : {};
  return shownOrder.map((id) => {
    const guideline = guidelines[id];
    const known = entries.filter((entry) => entry[id] !== undefined);
    const { amount, unknownCount } = totalOf(entries, id);
    const knownKcal = totalOf(known, 'kcal').amount;
    const energyPct =
      guideline?.kind === 'energyShare' && knownKcal > 0
        ? Math.min(100, roundTo((100 * amount * guideline.kcalPerGram) / knownKcal, 0))
        : undefined;
    const daily = {
      id,
      amount: roundTo(amount / dayCount, 0),
      knownCount: known.length,
      unknownCount,
      guideline,
      energyPct,
    };
    return { ...daily, verdict: guideline && known.length > 0 ? verdictOn(daily, guideline) : undefined };
  });
}
