import { type Span, totalMs } from '@health/domain/activities/span';
import { groupBy } from '@health/domain/lists';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@health/domain/time/durations';
import { joinSpans, within } from '@health/domain/wearables/sample';
import type { ParsedSleep, ParsedSleepStage } from '../parsedRecord';
import type { SkipReporter } from './mergePartialRecords';

const MAX_GAP_MS = HOUR_MS;
const AWAKENING_THRESHOLD_MS = 5 * MINUTE_MS;

const toSpans = (stages: readonly ParsedSleepStage[]): Span[] =>
  stages.map(({ at, end }) => ({ startAt: at, endAt: end.at }));

/** Merges stages into sleep periods. If several devices cover a period, uses the one with the most sleep. */
export function mergeSleepStages(
  unsortedStages: readonly ParsedSleepStage[],
  reportSkippedRow: SkipReporter,
): ParsedSleep[] {
  const stages = unsortedStages.filter(({ at, end }) => end.at > at).sort((a, b) => a.at - b.at);
  return joinSpans(toSpans(stages), MAX_GAP_MS).flatMap((period) => {
    const periodStages = within(stages, period);
    const [first] = periodStages;
    const end = periodStages.find((stage) => stage.end.at === period.endAt)?.end;
    const byDevice = groupBy(
      periodStages.filter(({ stage }) => stage === 'asleep'),
      ({ by }) => by,
    );
    const [asleep] = [...byDevice.values()]
      .map((deviceStages) => joinSpans(toSpans(deviceStages)))
      .sort((a, b) => totalMs(b) - totalMs(a));
    if (!first || !asleep || totalMs([period]) > DAY_MS) {
      reportSkippedRow(asleep ? 'The sleep lasts over a day' : 'Time in bed with no time asleep', first?.row);
      return [];
    }
    return {
      is: 'sleep',
      at: first.at,
      utcOffsetMin: first.utcOffsetMin,
      end,
      asleepMin: Math.round(totalMs(asleep) / MINUTE_MS),
      inBedMin: Math.round(totalMs([period]) / MINUTE_MS),
      awakenings: joinSpans(asleep, AWAKENING_THRESHOLD_MS).length - 1,
    };
  });
}
