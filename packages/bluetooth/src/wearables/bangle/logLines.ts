import type { Clock } from '@health/domain/time/clock';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@health/domain/time/durations';
import type { Moment } from '@health/domain/time/moment';
import { MOTION_EPOCH_S, type MotionEpoch, samplesOfEpochs } from '@health/domain/wearables/motionEpoch';
import { isPossible, MOVEMENT_EPOCH_S, type Sample, startOfMinute } from '@health/domain/wearables/sample';
import { bstr } from 'crc-32';
import type { QuickCalories, WearableBatch } from '../wearableSource';
import type { LogEntry } from './protocol';

/** A watch whose battery ran flat starts again in 1970. */
const EARLIEST_SET_CLOCK = Date.UTC(2020, 0, 1);

export const checksumOf = (text: string): number => bstr(text) >>> 0;

/** Nothing for a damaged line. A line that lost its end does not spoil the one that it ran into. */
export function entryIn(line: string): LogEntry | undefined {
  const end = line.lastIndexOf('}*');
  const json = line.slice(line.lastIndexOf('{'), end + 1);
  return json !== '' && String(checksumOf(json)) === line.slice(end + 2)
    ? (JSON.parse(json) as LogEntry)
    : undefined;
}

/** When and where something really happened, from what the watch's clock said. Nothing if that cannot be told. */
export type Dating = (watchAt: number, watchOffsetMin: number) => Moment | undefined;

/** Takes the watch's clock as it was before this sync set it. */
export function datingFor(watch: { nowS: number; clockSetS: number }, clock: Clock): Dating {
  const watchNow = watch.nowS * SECOND_MS;
  const latestAt = clock.now() + DAY_MS;
  const plausible = (at: number): boolean => at >= EARLIEST_SET_CLOCK && at <= latestAt;
  const errorMs = plausible(watchNow) ? 0 : startOfMinute(clock.now() - watchNow + MINUTE_MS / 2);
  const offsetWhenSet = clock.utcOffsetMinAt(watch.clockSetS * SECOND_MS);
  return (watchAt, watchOffsetMin) => {
    const at = plausible(watchAt) || watchAt > watchNow ? watchAt : watchAt + errorMs;
    if (!plausible(at)) return undefined;
    // The watch knows nothing of summer time. The phone does, unless it has since moved to another zone.
    return { at, utcOffsetMin: watchOffsetMin === offsetWhenSet ? clock.utcOffsetMinAt(at) : watchOffsetMin };
  };
}

export function batchOf(entries: readonly LogEntry[], dating: Dating): WearableBatch {
  const samples = { steps: [] as Sample[], hr: [] as Sample[], movement: [] as Sample[] };
  const epochs: MotionEpoch[] = [];
  const quickCalories: QuickCalories[] = [];
  for (const entry of entries) {
    const moment = dating('kcal' in entry ? entry.at : entry.t * MINUTE_MS, entry.z);
    if (!moment) continue;
    if ('kcal' in entry) {
      quickCalories.push({ key: `${entry.at}:${entry.kcal}`, kcal: entry.kcal, moment });
      continue;
    }
    const { utcOffsetMin } = moment;
    const at = (second: number): number => moment.at + second * SECOND_MS;
    let total = 0;
    entry.e?.forEach(([steps, intensityMg, tiltDecideg], i) => {
      if (!isPossible('epochSteps', steps)) return;
      total += steps;
      epochs.push({
        at: at(i * MOTION_EPOCH_S),
        utcOffsetMin,
        steps,
        intensityMg,
        tiltDeg: tiltDecideg / 10,
      });
    });
    samples.steps.push({ at: at(0), utcOffsetMin, value: total });
    entry.m.forEach((value, i) =>
      samples.movement.push({ at: at(i * MOVEMENT_EPOCH_S), utcOffsetMin, value }),
    );
    entry.h?.forEach(([second, value]) => samples.hr.push({ at: at(second), utcOffsetMin, value }));
  }
  return { samples: { ...samples, ...samplesOfEpochs(epochs) }, quickCalories };
}
