import { groupBy, sum } from '@health/domain/lists';
import { DAY_MS } from '@health/domain/time/durations';
import { wallTimeOf } from '@health/domain/time/moment';
import { type Sample, startOfMinute } from '@health/domain/wearables/sample';
import { uniteSamples } from '@health/domain/wearables/sampleChunk';
import { spreadSteps, sumByMinute } from '@health/domain/wearables/stepMinutes';
import { type ParsedRecord, filterByKind } from '../parsedRecord';
import type { ImportStats } from './importStats';

const WEARABLE_NAME = /watch|band|uhr|montre|reloj|orologio|horloge|ウォッチ|手表/i;

const collectMinutes = (samples: readonly Sample[]): Set<number> =>
  new Set(samples.map(({ at }) => startOfMinute(at)));

/** Sources can overlap, so each minute uses one: a wearable if any, otherwise the highest step total. */
function selectStepsByMinute(files: readonly (readonly ParsedRecord[])[]): Sample[] {
  const sources = files
    .flatMap((file) => [...groupBy(filterByKind('steps', file), ({ by = '' }) => by)])
    .map(([name, counts]) => ({
      counts,
      isWearable: WEARABLE_NAME.test(name),
      total: sum(counts.map(({ value }) => value)),
    }))
    .sort((a, b) => Number(a.isWearable) - Number(b.isWearable) || a.total - b.total);
  const minutes = new Map<number, Sample>();
  for (const { counts } of sources)
    for (const minute of sumByMinute(counts.flatMap((count) => spreadSteps(count, count.endAt, count.value))))
      minutes.set(minute.at, minute);
  return [...minutes.values()];
}

/** Each minute is counted from one source, so any minute present in `existing` is a duplicate. */
export function selectNewSteps(
  files: readonly (readonly ParsedRecord[])[],
  existing: readonly Sample[],
  stats: ImportStats,
): Sample[] {
  const existingMinutes = collectMinutes(existing);
  const days = groupBy(selectStepsByMinute(files), (minute) => Math.floor(wallTimeOf(minute) / DAY_MS));
  return [...days.values()].flatMap((minutes) => {
    const newMinutes = minutes.filter(({ at }) => !existingMinutes.has(at));
    stats.countRecord('steps', minutes[0], newMinutes.length > 0);
    return newMinutes;
  });
}

export function selectNewHeartRates(
  files: readonly (readonly ParsedRecord[])[],
  existing: readonly Sample[],
  stats: ImportStats,
): Sample[] {
  const existingMinutes = collectMinutes(existing);
  return uniteSamples(files.flatMap((file) => filterByKind('heartRate', file))).filter((sample) => {
    const isNew = !existingMinutes.has(startOfMinute(sample.at));
    stats.countRecord('hr', sample, isNew);
    return isNew;
  });
}
