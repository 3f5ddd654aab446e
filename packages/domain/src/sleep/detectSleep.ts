import { lengthMs, overlaps, type Span } from '../activities/span';
import { DAY_MS, MINUTE_MS } from '../time/durations';
import { localDayOf } from '../time/localDay';
import { MOVEMENT_EPOCH_S, type Sample } from '../wearables/sample';
import { sliceSpan } from '../wearables/sampleRuns';
import { EPOCH_MS, findRest, LONGEST_RESTLESS_MS } from './findRest';
import { scoreSleep } from './scoreSleep';
import type { SleepNight } from './sleepNight';
import { LONGEST_BREAK_MS } from './sleepOfDay';
import { figuresOf } from './timeline';

export type DetectedSleep = Omit<SleepNight, 'id'> & Span;

const SETTLING_MS = 5 * MINUTE_MS;
const LEAST_ASLEEP_MIN = 20;
const ID_SLOT_MS = 30 * MINUTE_MS;

/** Time in bed reaches a little beyond the stillness, but not into a minute with steps. */
function inBedAround(rest: Span, walked: readonly Sample[]): Span {
  const startAt = rest.startAt - SETTLING_MS;
  const endAt = Math.min(rest.endAt + SETTLING_MS, startAt + DAY_MS);
  const lastBefore = sliceSpan(walked, { startAt, endAt: rest.startAt }).at(-1);
  const [firstAfter] = sliceSpan(walked, { startAt: rest.endAt, endAt });
  return { startAt: lastBefore ? lastBefore.at + MINUTE_MS : startAt, endAt: firstAfter?.at ?? endAt };
}

/** The result is dated by `wakeAt`, which defaults to the last of `epochs`. */
function buildSleep(epochs: readonly Sample[], wakeAt?: number): DetectedSleep[] {
  const [first, last] = [epochs[0], epochs.at(-1)];
  if (!first || !last) return [];
  const indexOf = ({ at }: Sample): number => Math.floor((at - first.at) / EPOCH_MS);
  const movement = new Array<number | null>(indexOf(last) + 1).fill(null);
  for (const epoch of epochs) movement[indexOf(epoch)] = epoch.value;
  const figures = figuresOf(scoreSleep(movement, MOVEMENT_EPOCH_S), MOVEMENT_EPOCH_S);
  if (figures.asleepMin < LEAST_ASLEEP_MIN) return [];
  const clockChange = first.utcOffsetMin !== last.utcOffsetMin && { startUtcOffsetMin: first.utcOffsetMin };
  return [
    {
      date: localDayOf({ at: wakeAt ?? last.at, utcOffsetMin: last.utcOffsetMin }),
      startAt: first.at,
      endAt: last.at + EPOCH_MS,
      utcOffsetMin: last.utcOffsetMin,
      ...clockChange,
      ...figures,
    },
  ];
}

/** True if the break between the two is no longer than `rest`, which separates a broken night from an evening nap. */
const isContinuedBy = (rest: Span, nextRest: Span): boolean =>
  nextRest.startAt - rest.endAt <= Math.min(lengthMs(rest), LONGEST_BREAK_MS);

/** The samples that `detectSleep` needs for a span that has changed. */
export const sleepContextOf = ({ startAt, endAt }: Span): Span => ({
  startAt: startAt - DAY_MS,
  endAt: endAt + DAY_MS,
});

/** Every stretch of sleep that samples in the `changed` span can affect. Samples come oldest first. */
export function detectSleep(
  movement: readonly Sample[],
  steps: readonly Sample[],
  changed: Span,
): { sleeps: DetectedSleep[]; unworn: Span[] } {
  const { rests, lifeless } = findRest(movement);
  const reach = {
    startAt: changed.startAt - LONGEST_RESTLESS_MS,
    endAt: changed.endAt + LONGEST_RESTLESS_MS,
  };
  const walked = steps.filter(({ value }) => value > 0);
  const sleeps = rests.flatMap((rest, index) => {
    const nextRest = rests[index + 1];
    // The first part of a broken night can end before midnight, so its date comes from the part that follows.
    const wakeAt = nextRest && isContinuedBy(rest, nextRest) ? nextRest.endAt : undefined;
    if (!overlaps({ startAt: rest.startAt, endAt: wakeAt ?? rest.endAt }, reach)) return [];
    return buildSleep(sliceSpan(movement, inBedAround(rest, walked)), wakeAt);
  });
  return { sleeps, unworn: lifeless };
}

/** Sleep is named for the half hour in which it was first seen to begin, on whichever phone. */
export const sleepIdAt = (at: number): string => `sleep-${Math.floor(at / ID_SLOT_MS)}`;

/** Every id that an earlier view of this sleep may have been stored or deleted under. */
export function possibleIdsOf({ startAt, endAt }: Span): string[] {
  const ids: string[] = [];
  for (let at = startAt - ID_SLOT_MS; at < endAt; at += ID_SLOT_MS) ids.push(sleepIdAt(at));
  return ids;
}
