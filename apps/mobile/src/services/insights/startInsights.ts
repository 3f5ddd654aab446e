import type { AccountContext } from '../account/context';

export type InsightsService = object;

export function startInsights(_context: AccountContext): InsightsService {
  return {};
}
