import { estimateBurn } from './burn';
import { findMorningsAgainstEvenings, findWeekendHabits, findWeeklyChanges } from './comparisons';
import type { Finding } from './finding';
import { historyOf } from './history';
import type { InsightInputs } from './insightInputs';
import { findLinks } from './links';
import { mostTellingFirst } from './rotation';
import { findStreaks } from './streaks';

/** Everything that holds today, most telling first. */
export function findingsOf(inputs: InsightInputs): Finding[] {
  const history = historyOf(inputs);
  return mostTellingFirst([
    ...findLinks(history, inputs.today),
    ...estimateBurn(history, inputs.person),
    ...findWeeklyChanges(history),
    ...findWeekendHabits(history),
    ...findMorningsAgainstEvenings(inputs),
    ...findStreaks(history, inputs.person),
  ]);
}
