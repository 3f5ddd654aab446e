import {
  amountToOffer,
  type FoodItem,
  type Helping,
  helpingIn,
  helpingOf,
  type WeighedHelping,
} from '@health/domain/food/food';
import { foodEntries, type FoodEntry } from '@health/domain/food/foodEntry';
import { entriesFor } from '@health/domain/food/logging';
import type { Meal, MealOnDay } from '@health/domain/food/meals';
import { byNutrient } from '@health/domain/food/nutrition';
import { type OwnFood, ownFoods, type Recipe, recipes } from '@health/domain/food/ownFood';
import type { OwnFoodValues, RecipeValues } from '@health/domain/food/ownFoodForms';
import { groupBy } from '@health/domain/lists';
import type { LocalDay } from '@health/domain/time/localDay';
import type { Moment } from '@health/domain/time/moment';
import { foodRollups } from '../../data/food/foodRollups';
import { getLastEntryOf } from '../../data/food/habitQueries';
import type { AccountContext } from '../account/context';
import type { Undo } from '../account/undoableDeletes';

export interface FoodService {
  /** The food in the amount from last time, or else in its usual portion. */
  offer(item: FoodItem): Promise<WeighedHelping>;
  log(helpings: readonly Helping[], when: MealOnDay): Promise<Undo>;
  /** Each entry keeps its own meal unless one is given. */
  copy(entries: readonly FoodEntry[], day: LocalDay, meal?: Meal): Promise<Undo>;
  edit(entry: FoodEntry, changes: { helping: Helping; meal: Meal; moment: Moment }): Promise<void>;
  remove(entry: FoodEntry): Promise<Undo>;
  saveOwnFood(values: OwnFoodValues, existing?: OwnFood): Promise<void>;
  removeOwnFood(food: OwnFood): Promise<Undo>;
  saveRecipe(values: RecipeValues, existing?: Recipe): Promise<void>;
  removeRecipe(recipe: Recipe): Promise<Undo>;
}

// A form leaves out what was cleared, which must not keep its old value.
const UNKNOWN_NUTRIENTS = byNutrient(() => undefined);

export function startFood({ store, derivations, deletes, ports }: AccountContext): FoodService {
  const { clock, randomId } = ports;
  derivations.add(foodRollups);

  async function add(entries: readonly FoodEntry[]): Promise<Undo> {
    await store.write((transaction) => transaction.save(foodEntries, entries));
    const ids = entries.map(({ id }) => id);
    return () => store.write((transaction) => transaction.remove(foodEntries, ids));
  }

  return {
    offer: async (item) => helpingOf(item, amountToOffer(item, await getLastEntryOf(store, item.id))),
    log: (helpings, when) => add(entriesFor(helpings, when, clock, randomId)),
    copy: (entries, day, toMeal) =>
      add(
        [...groupBy(entries, ({ meal }) => toMeal ?? meal)].flatMap(([meal, ofMeal]) =>
          entriesFor(ofMeal.map(helpingIn), { day, meal }, clock, randomId),
        ),
      ),
    edit: (entry, { helping, meal, moment: { at: loggedAt, utcOffsetMin } }) =>
      store.write((transaction) =>
        transaction.save(foodEntries, [{ ...entry, ...helping, meal, loggedAt, utcOffsetMin }]),
      ),
    remove: ({ id }) => deletes.remove(foodEntries, [id]),
    saveOwnFood: (values, existing) =>
      store.write((transaction) =>
        transaction.save(ownFoods, [{ id: randomId(), ...existing, ...UNKNOWN_NUTRIENTS, ...values }]),
      ),
    removeOwnFood: ({ id }) => deletes.remove(ownFoods, [id]),
    saveRecipe: (values, existing) =>
      store.write((transaction) =>
        transaction.save(recipes, [{ id: randomId(), ...existing, cookedGrams: undefined, ...values }]),
      ),
    removeRecipe: ({ id }) => deletes.remove(recipes, [id]),
  };
}
