import type { Zone } from '../time/clock';
import { MINUTE_MS, SECOND_MS } from '../time/durations';
import type { Moment, WallTime } from '../time/moment';
import { CLOCK_TOLERANCE_MS, type ClockCheck, localAheadMs } from './clockChecks';
import { possibleTimes } from './possibleTimes';

/** Stored readings follow each other faster than this, and nobody measures twice so fast. */
export const BURST_GAP_MS = 3 * SECOND_MS;

/** A cuff stamps a reading as it starts to inflate, and then advertises for a minute. */
const JUST_TAKEN_MS = 3 * MINUTE_MS;

export interface Stamped {
  /** Absent where the device has no clock, or says that it does not know the date. */
  deviceTime?: WallTime;
  arrived: Moment;
}

export interface Delivery {
  /** `running`: more may follow. `cut`: the rest may never have been sent. */
  state: 'running' | 'complete' | 'cut';
  connectedAt: number;
  checks: readonly ClockCheck[];
}

export type ReadingTime = { certain: true; moment: Moment } | { certain: false; moment?: Moment };

/** `live`: the device's own clock shows that it was just taken. `last`: it probably was, as it came last. */
type Origin = 'live' | 'last' | 'stored';

function getOrigin(
  readings: readonly Stamped[],
  index: number,
  { state, connectedAt, checks }: Delivery,
): Origin {
  const reading = readings[index];
  if (!reading || state === 'running') return 'stored';

  const check = checks.at(-1);
  if (reading.deviceTime !== undefined && check?.aheadMs !== undefined && check.at >= connectedAt) {
    // A scale wakes before it weighs, so it may stamp the reading by the time that it has just been given.
    const clocksMs = check.set ? [check.aheadMs, localAheadMs(check)] : [check.aheadMs];
    const isJustTaken = ({ deviceTime = NaN, arrived }: Stamped): boolean =>
      clocksMs.some((aheadMs) => Math.abs(deviceTime - aheadMs - arrived.at) <= JUST_TAKEN_MS);
    return isJustTaken(reading) && !readings.slice(index + 1).some(isJustTaken) ? 'live' : 'stored';
  }

  const isInSameBurst = (other: Stamped | undefined): boolean =>
    other !== undefined && Math.abs(other.arrived.at - reading.arrived.at) < BURST_GAP_MS;
  // The profiles let a device leave out the time only if it stores nothing.
  const aloneAndUnstamped = reading.deviceTime === undefined && !isInSameBurst(readings[index - 1]);
  return !isInSameBurst(readings[index + 1]) && (state === 'complete' || aloneAndUnstamped)
    ? 'last'
    : 'stored';
}

function timeOf(
  { deviceTime, arrived }: Stamped,
  origin: Origin,
  { checks }: Delivery,
  zone: Zone,
): ReadingTime {
  const possible = deviceTime === undefined ? [] : possibleTimes(deviceTime, checks, arrived, zone);
  const isRecent = ({ at }: Moment): boolean => at >= arrived.at - JUST_TAKEN_MS;
  const toMoment = (time: Moment): Moment =>
    isRecent(time)
      ? { ...arrived, at: Math.min(time.at, arrived.at) }
      : { at: time.at, utcOffsetMin: time.utcOffsetMin };

  const trusted = possible.filter((time) => time.trusted);
  const recent = trusted.find(isRecent);
  // A trusted earlier time overrides origin `last`, because a button press may have woken the device.
  if (origin === 'live' || (origin === 'last' && (recent || trusted.length === 0)))
    return { certain: true, moment: toMoment(recent ?? arrived) };
  const [first] = trusted;
  if (first && possible.every(({ at }) => Math.abs(at - first.at) <= 2 * CLOCK_TOLERANCE_MS))
    return { certain: true, moment: toMoment(first) };
  const likeliest = possible.at(-1);
  return { certain: false, moment: likeliest && toMoment(likeliest) };
}

/** When each reading of one connection was taken. They must be in the order in which they arrived. */
export const withTimes = <Reading extends Stamped>(
  readings: readonly Reading[],
  delivery: Delivery,
  zone: Zone,
): (Reading & { time: ReadingTime })[] =>
  readings.map((reading, i) => ({
    ...reading,
    time: timeOf(reading, getOrigin(readings, i, delivery), delivery, zone),
  }));
