import { addDays } from '@health/domain/time/localDay';
import { linksOn, type ReplayedDay, toRollups } from '../../insights/replayedDays';

/** Every link that the app holds once the last day is over. */
export function answer({ days }: { days: ReplayedDay[] }): { habit: string; outcome: string }[] {
  const last = days.at(-1);
  if (!last) return [];
  return linksOn(addDays(last.date, 1), toRollups(days)).map(({ habit, metric }) => ({
    habit,
    outcome: metric,
  }));
}
