import { foodRollups } from '../../data/food/foodRollups';
import type { AccountContext } from '../account/context';

export type FoodService = object;

export function startFood({ derivations }: AccountContext): FoodService {
  derivations.add(foodRollups);
  return {};
}
