import type { Goal } from '@health/domain/goals/goal';
import { judgePeriod, type PeriodResult } from '@health/domain/goals/judgePeriod';
import { periodOf, periodsEnded } from '@health/domain/goals/periods';
import { addToTally, emptyTally, type Tally, termsBefore } from '@health/domain/goals/tally';
import { addDays, type DayRange, type LocalDay } from '@health/domain/time/localDay';
import type { Derivation } from '../derived/derivations';
import { rollups } from '../rollups/rollupTable';
import type { Reader, Store } from '../store/store';
import { listMeasuredDays } from './measuredDays';
import { goalCheckpoints } from './tables';

/** Late syncs and corrections nearly always fall within this, and so leave a checkpoint standing. */
const UNSETTLED_DAYS = 14;
const DAYS_PER_READ = 182;

/** The periods that ended within the range, oldest first. */
export async function listResults(
  reader: Reader,
  goal: Goal,
  range: DayRange,
  today: LocalDay,
): Promise<PeriodResult[]> {
  const periods = periodsEnded(goal, range);
  const [first, last] = [periods[0], periods.at(-1)];
  if (!first || !last) return [];
  const history = await listMeasuredDays(reader, goal.metric, { from: first.from, until: last.until });
  return periods.map((period) => judgePeriod(goal, period, history, today));
}

async function getCheckpoint(reader: Reader, goal: Goal, today: LocalDay): Promise<Tally> {
  const { tally, terms } = (await reader.get(goalCheckpoints, goal.id)) ?? {};
  return tally && tally.until <= today && terms === termsBefore(goal, tally.until) ? tally : emptyTally(goal);
}

/** Takes a tally some months towards `until`, or gives nothing once no period is left to add. */
async function extend(reader: Reader, goal: Goal, tally: Tally, until: LocalDay): Promise<Tally | undefined> {
  const reach = addDays(periodOf(goal, tally.until).until, DAYS_PER_READ);
  const results = await listResults(
    reader,
    goal,
    { from: tally.until, until: reach < until ? reach : until },
    until,
  );
  if (results.length === 0) return undefined;
  return results.reduce((sofar, result) => addToTally(goal, sofar, result, until), tally);
}

/** Every period that is over. A missing checkpoint makes this slower, never different. */
export async function getTally(reader: Reader, goal: Goal, today: LocalDay): Promise<Tally> {
  let tally = await getCheckpoint(reader, goal, today);
  for (;;) {
    const longer = await extend(reader, goal, tally, today);
    if (!longer) return tally;
    tally = longer;
  }
}

/** A few months a write, so that a user's save never waits long behind it. */
export async function updateCheckpoint(store: Store, goal: Goal, today: LocalDay): Promise<void> {
  let tally: Tally | undefined;
  do {
    tally = await store.write(async (transaction) => {
      const held = await getCheckpoint(transaction, goal, today);
      const longer = await extend(transaction, goal, held, addDays(today, -UNSETTLED_DAYS));
      if (longer)
        transaction.put(goalCheckpoints, [
          { id: goal.id, tally: longer, terms: termsBefore(goal, longer.until) },
        ]);
      return longer;
    });
  } while (tally);
}

export const dropOutdatedCheckpoints: Derivation = {
  sources: [rollups],
  async recompute(transaction, [oldest = '']) {
    const outdated = (await transaction.list(goalCheckpoints)).filter(({ tally }) => tally.until > oldest);
    transaction.drop(
      goalCheckpoints,
      outdated.map(({ id }) => id),
    );
  },
};
