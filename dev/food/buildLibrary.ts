import type { Portion } from '@health/domain/food/food';
import { nutrientIds, type Nutrition, scaleNutrition } from '@health/domain/food/nutrition';
import { itemOfRecipe } from '@health/domain/food/ownFoodItems';
import { groupBy } from '@health/domain/lists';
import { roundTo } from '@health/domain/metrics/rounding';
import { type FoodRow, labelOfRow, type LibraryFile, NICHE_RANK } from '@health/food/library/libraryFile';
import { postingsOf } from '@health/food/search/shelf';
import { wordsIn } from '@health/food/search/words';
import {
  type CuratedDish,
  type CuratedFood,
  readCuratedDishes,
  readCuratedFoods,
  readSynonyms,
} from './curation';
import { readUsdaFoods, type UsdaFood } from './usda';

const CREDIT =
  'Nutrients: US Department of Agriculture, Agricultural Research Service, National Nutrient Database for ' +
  'Standard Reference, Release 28 (public domain). Everyday names, ranks, default portions, synonyms and ' +
  'recipes are model-labelled.';

const UNCURATED_RANK = 5;
// Above this a measure is a whole joint or pie, and a poor default.
const LARGEST_USUAL_GRAMS = 600;

const portionsCell = (portions: readonly Portion[]): string =>
  portions.map(({ label, grams }) => `${label}=${grams}`).join('|');

function nutritionCells(per100g: Nutrition, decimals: number): [number, ...(number | null)[]] {
  const amounts = nutrientIds.map((id) => per100g[id]);
  return [
    roundTo(per100g.kcal, decimals),
    ...amounts.map((amount) => (amount === undefined ? null : roundTo(amount, decimals))),
  ];
}

const firstOfEach = (portions: readonly Portion[], keyOf: (portion: Portion) => unknown): Portion[] =>
  [...groupBy(portions, keyOf).values()].map(([first]) => first);

function curatedRow({ id, description, per100g, measures }: UsdaFood, curated: CuratedFood): FoodRow {
  const offered = [...curated.portions, ...measures.flatMap(({ portion }) => portion ?? [])].filter(
    ({ grams }) => grams <= LARGEST_USUAL_GRAMS,
  );
  const portions = firstOfEach(
    firstOfEach(offered, ({ label }) => label.split(',')[0]),
    ({ grams }) => Math.round(grams),
  );
  const usualGrams = portions[0]?.grams ?? 100;
  const names = curated.names.join('|');
  return [
    id,
    curated.rank,
    names,
    description,
    portionsCell(portions),
    usualGrams,
    ...nutritionCells(per100g, 3),
  ];
}

function uncuratedRow({ id, description, niche, per100g, measures }: UsdaFood): FoodRow {
  const servable = measures.filter(({ grams }) => grams <= LARGEST_USUAL_GRAMS);
  // One fluid ounce is a unit, not a drink.
  const counted = servable.filter(({ portion }) => portion);
  const usual =
    counted.find(({ grams, portion }) => portion?.label !== 'fl oz' || grams > 100) ??
    counted[0] ??
    servable[0];
  const portions = firstOfEach(
    [usual, ...servable].flatMap((measure) => measure?.portion ?? []),
    ({ label }) => label,
  );
  const rank = niche ? NICHE_RANK : UNCURATED_RANK;
  return [
    id,
    rank,
    '',
    description,
    portionsCell(portions),
    usual?.grams ?? 100,
    ...nutritionCells(per100g, 3),
  ];
}

function dishRow(
  { rank, names, portionLabel, ingredients }: CuratedDish,
  usdaFood: (id: string) => UsdaFood,
): FoodRow {
  const [name] = names;
  const { id, per100g, usualAmount } = itemOfRecipe({
    id: `dish.${wordsIn(name).join('-')}`,
    name,
    servings: 1,
    ingredients: ingredients.map(({ usdaId, grams }) => ({
      name: usdaId,
      grams,
      ...scaleNutrition(usdaFood(usdaId).per100g, grams / 100),
    })),
  });
  const portion = portionsCell([{ label: portionLabel, grams: usualAmount.grams }]);
  return [id, rank, names.join('|'), '', portion, usualAmount.grams, ...nutritionCells(per100g, 2)];
}

export function buildLibrary(): LibraryFile {
  const usda = new Map(readUsdaFoods().map((food) => [food.id, food]));
  function usdaFood(id: string): UsdaFood {
    const food = usda.get(id);
    if (!food) throw new Error(`USDA has no food ${id}`);
    return food;
  }

  const curated = readCuratedFoods();
  const curatedIds = new Set(curated.map(({ usdaId }) => usdaId));
  const foods = [
    ...curated.map((food) => curatedRow(usdaFood(food.usdaId), food)),
    ...readCuratedDishes().map((dish) => dishRow(dish, usdaFood)),
    // A short description is a plain food.
    ...[...usda.values()]
      .filter(({ id }) => !curatedIds.has(id))
      .sort((a, b) => a.description.length - b.description.length)
      .map(uncuratedRow),
  ].sort((a, b) => labelOfRow(a).rank - labelOfRow(b).rank);

  const postings = postingsOf(foods.map(labelOfRow)).sort(([a], [b]) => (a < b ? -1 : 1));
  return { credit: CREDIT, foods, postings, synonyms: readSynonyms() };
}
