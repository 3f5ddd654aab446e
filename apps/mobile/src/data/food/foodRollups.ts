import { foodEntries } from '@health/domain/food/foodEntry';
import { foodMetrics, rollUpFood } from '@health/domain/food/rollUpFood';
import type { Derivation } from '../derived/derivations';
import { replaceDayRollups } from '../rollups/rollupTable';
import { listFoodEntriesOn } from './entryQueries';

export const foodRollups: Derivation = {
  sources: [foodEntries],
  async recompute(transaction, days) {
    replaceDayRollups(transaction, foodMetrics, days, rollUpFood(await listFoodEntriesOn(transaction, days)));
  },
};
