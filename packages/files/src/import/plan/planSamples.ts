import { groupBy, sum } from '@health/domain/lists';
import { DAY_MS } from '@health/domain/time/durations';
import { wallTimeOf } from '@health/domain/time/moment';
import { type Sample, startOfMinute } from '@health/domain/wearables/sample';
import { uniteSamples } from '@health/domain/wearables/sampleChunk';
import { spreadSteps, sumByMinute } from '@health/domain/wearables/stepMinutes';
import { type Found, only } from '../found';
import type { Tally } from './tally';

const WORN = /watch|band|uhr|montre|reloj|orologio|horloge|ウォッチ|手表/i;

const minutesOf = (samples: readonly Sample[]): Set<number> =>
  new Set(samples.map(({ at }) => startOfMinute(at)));

/** A phone and a watch count the same walk, so each minute comes from one of them: a worn one, or else the busiest. */
function stepsByMinute(files: readonly (readonly Found[])[]): Sample[] {
  const counters = files
    .flatMap((file) => [...groupBy(only('steps', file), ({ by = '' }) => by)])
    .map(([name, counts]) => ({
      counts,
      worn: WORN.test(name),
      total: sum(counts.map(({ value }) => value)),
    }))
    .sort((a, b) => Number(a.worn) - Number(b.worn) || a.total - b.total);
  const minutes = new Map<number, Sample>();
  for (const { counts } of counters)
    for (const minute of sumByMinute(counts.flatMap((count) => spreadSteps(count, count.endAt, count.value))))
      minutes.set(minute.at, minute);
  return [...minutes.values()];
}

/** The app takes each minute from one source, so a minute that it already has is a duplicate. */
export function newSteps(
  files: readonly (readonly Found[])[],
  held: readonly Sample[],
  tally: Tally,
): Sample[] {
  const covered = minutesOf(held);
  const days = groupBy(stepsByMinute(files), (minute) => Math.floor(wallTimeOf(minute) / DAY_MS));
  return [...days.values()].flatMap((minutes) => {
    const fresh = minutes.filter(({ at }) => !covered.has(at));
    tally.count('steps', minutes[0], fresh.length > 0);
    return fresh;
  });
}

export function newHeartRates(
  files: readonly (readonly Found[])[],
  held: readonly Sample[],
  tally: Tally,
): Sample[] {
  const covered = minutesOf(held);
  return uniteSamples(files.flatMap((file) => only('heartRate', file))).filter((sample) => {
    const isNew = !covered.has(startOfMinute(sample.at));
    tally.count('hr', sample, isNew);
    return isNew;
  });
}
