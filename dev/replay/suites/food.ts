import { createFoodSearch } from '@health/food/search/searchFoods';

const search = createFoodSearch();

/** The first three results for a user with no history. */
export const answer = ({ query }: { query: string }): string[] => search(query, 3).items.map(({ id }) => id);
