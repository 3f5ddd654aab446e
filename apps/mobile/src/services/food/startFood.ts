import type { AccountContext } from '../account/context';

export type FoodService = object;

export function startFood(_context: AccountContext): FoodService {
  return {};
}
