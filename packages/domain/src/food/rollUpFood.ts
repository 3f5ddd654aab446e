import { groupBy } from '../lists';
import type { MetricId } from '../metrics/catalogue';
import { dayRollup, type Rollup } from '../metrics/rollup';
import { dayEaten, type FoodEntry } from './foodEntry';
import { totalOf } from './nutrition';

export const foodMetrics: readonly MetricId[] = ['intakeKcal', 'sodiumMg'];

/**
 * Day rollups of energy and sodium. Each day must be given whole.
 * Sodium is the sum of the known figures, and a day with none has no sodium rollup.
 */
export function rollUpFood(entries: readonly FoodEntry[]): Rollup[] {
  return [...groupBy(entries, dayEaten)].flatMap(([day, eaten]) => {
    const sodium = totalOf(eaten, 'sodiumMg');
    return [
      ...dayRollup('intakeKcal', day, [totalOf(eaten, 'kcal').amount]),
      ...dayRollup('sodiumMg', day, sodium.unknownCount < eaten.length ? [sodium.amount] : []),
    ];
  });
}
