import { type Span, totalMs } from '@health/domain/activities/span';
import { groupBy } from '@health/domain/lists';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@health/domain/time/durations';
import { joinSpans, within } from '@health/domain/wearables/sample';
import type { FoundSleep, FoundSleepStage } from '../found';
import type { LeaveOut } from './joinParts';

const LONGEST_BREAK_MS = HOUR_MS;
const AWAKENING_OVER_MS = 5 * MINUTE_MS;

const spansOf = (stages: readonly FoundSleepStage[]): Span[] =>
  stages.map(({ at, end }) => ({ startAt: at, endAt: end.at }));

/** Stages become stretches of sleep. Where several devices saw one, that with the most sleep is believed. */
export function joinSleepStages(given: readonly FoundSleepStage[], leaveOut: LeaveOut): FoundSleep[] {
  const stages = given.filter(({ at, end }) => end.at > at).sort((a, b) => a.at - b.at);
  return joinSpans(spansOf(stages), LONGEST_BREAK_MS).flatMap((whole) => {
    const own = within(stages, whole);
    const [first] = own;
    const end = own.find((stage) => stage.end.at === whole.endAt)?.end;
    const byDevice = groupBy(
      own.filter(({ stage }) => stage === 'asleep'),
      ({ by }) => by,
    );
    const [asleep] = [...byDevice.values()]
      .map((seen) => joinSpans(spansOf(seen)))
      .sort((a, b) => totalMs(b) - totalMs(a));
    if (!first || !asleep || totalMs([whole]) > DAY_MS) {
      leaveOut(asleep ? 'The sleep lasts over a day' : 'Time in bed with no time asleep', first?.row);
      return [];
    }
    return {
      is: 'sleep',
      at: first.at,
      utcOffsetMin: first.utcOffsetMin,
      end,
      asleepMin: Math.round(totalMs(asleep) / MINUTE_MS),
      inBedMin: Math.round(totalMs([whole]) / MINUTE_MS),
      awakenings: joinSpans(asleep, AWAKENING_OVER_MS).length - 1,
    };
  });
}
