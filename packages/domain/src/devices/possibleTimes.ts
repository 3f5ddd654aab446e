import type { Zone } from '../time/clock';
import { DAY_MS, HOUR_MS, SECOND_MS } from '../time/durations';
import { getWallTimeDay } from '../time/localDay';
import { type Moment, momentAt, momentOfWallTime, type WallTime } from '../time/moment';
import { agree, CLOCK_TOLERANCE_MS, type ClockCheck, localAheadMs } from './clockChecks';

export interface PossibleTime extends Moment {
  /** False where it rests on a clock that may have started again from its factory date. */
  trusted: boolean;
}

type Instant = Omit<PossibleTime, 'utcOffsetMin'>;

/** Ten seconds a day. A clock that has moved further than this was changed or reset. */
const MAX_DRIFT = (10 * SECOND_MS) / DAY_MS;
/** No two time zones are further apart, so a clock that is more wrong than this was never set. */
const WIDEST_ZONE_GAP_MS = 26 * HOUR_MS;
const MAX_UNCHECKED_AGE_MS = 365 * DAY_MS;
const MAX_SUGGESTED_AGE_MS = 5 * MAX_UNCHECKED_AGE_MS;

const wasEverSet = (aheadMs: number, check: ClockCheck): boolean =>
  Math.abs(aheadMs - localAheadMs(check)) <= WIDEST_ZONE_GAP_MS;

/** A write can take effect although the link drops before its answer, which the next check then shows. */
function aheadAfter(check: ClockCheck, next: ClockCheck): number | undefined {
  const tookEffect = check.set || (next.aheadMs !== undefined && agree(next.aheadMs, localAheadMs(check)));
  return tookEffect ? localAheadMs(check) : check.aheadMs;
}

/** Nothing is known of the clock before `check`. Factory dates are old, and fall on the first of January. */
function beforeFirstCheck(stamp: WallTime, check: ClockCheck, zone: Zone): Instant[] {
  const asShown = momentOfWallTime(stamp, zone).at;
  const ageMs = check.at - asShown;
  const trusted = ageMs < (getWallTimeDay(stamp).endsWith('-01-01') ? DAY_MS : MAX_UNCHECKED_AGE_MS);
  const { aheadMs } = check;
  if (aheadMs === undefined || agree(aheadMs, localAheadMs(check))) return [{ at: asShown, trusted }];
  if (wasEverSet(aheadMs, check)) return [{ at: stamp - aheadMs, trusted }];
  return [
    { at: asShown, trusted },
    { at: stamp - aheadMs, trusted: false },
  ];
}

function listInstantsBetweenChecks(
  stamp: WallTime,
  from: ClockCheck,
  until: ClockCheck,
  zone: Zone,
): Instant[] {
  const [startMs, endMs] = [aheadAfter(from, until), until.aheadMs];
  if (startMs === undefined) return beforeFirstCheck(stamp, until, zone);
  const unchanged = { at: stamp - startMs, trusted: wasEverSet(startMs, from) };
  if (endMs === undefined) return [unchanged];
  // Even a clock that was never set is a good stopwatch between two checks that agree.
  if (agree(startMs, endMs)) return [{ ...unchanged, trusted: true }];

  const [spanMs, gainedMs] = [until.at - from.at, endMs - startMs];
  if (Math.abs(gainedMs) <= CLOCK_TOLERANCE_MS + spanMs * MAX_DRIFT)
    return [
      { at: from.at + Math.round(((unchanged.at - from.at) * spanMs) / (spanMs + gainedMs)), trusted: true },
    ];

  const changed = { at: stamp - endMs, trusted: wasEverSet(endMs, until) };
  // The likeliest instant goes last. A clock is rarely changed to summer or winter time ahead of the transition.
  const precedesTransition =
    agree(endMs, localAheadMs(until)) && zone.utcOffsetMinAt(changed.at) !== until.utcOffsetMin;
  return precedesTransition ? [changed, unchanged] : [unchanged, changed];
}

/** Every moment, up to the reading's arrival, at which the device's clock could have shown this stamp. */
export function possibleTimes(
  stamp: WallTime,
  checks: readonly ClockCheck[],
  arrived: Moment,
  zone: Zone,
): PossibleTime[] {
  return [...checks, { ...arrived, set: false }].flatMap((until, i) => {
    const from = checks[i - 1];
    const earliestAt = from ? from.at - CLOCK_TOLERANCE_MS : until.at - MAX_SUGGESTED_AGE_MS;
    const latestAt = Math.min(until.at, arrived.at) + CLOCK_TOLERANCE_MS;
    // After a flight, a stored reading keeps the zone that its clock was in.
    const place = from ?? until;
    const travelled = zone.utcOffsetMinAt(place.at) !== place.utcOffsetMin;
    return (from ? listInstantsBetweenChecks(stamp, from, until, zone) : beforeFirstCheck(stamp, until, zone))
      .filter(({ at }) => earliestAt <= at && at <= latestAt)
      .map(({ at, trusted }) => ({
        ...(travelled ? { at, utcOffsetMin: place.utcOffsetMin } : momentAt(at, zone)),
        trusted,
      }));
  });
}
