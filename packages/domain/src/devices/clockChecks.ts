import { MINUTE_MS } from '../time/durations';
import type { Moment } from '../time/moment';

/** What the phone found when it met a device's clock, at the moment and in the zone given. */
export interface ClockCheck extends Moment {
  /** How far the clock's face was ahead of UTC. Absent where it could not be read. */
  aheadMs?: number;
  /** The device confirmed that it then took the phone's time. */
  set: boolean;
}

/** Clocks this close agree: some devices keep whole minutes only. */
export const CLOCK_TOLERANCE_MS = 2 * MINUTE_MS;

const CHECKS_KEPT = 8;

export const agree = (firstMs: number, secondMs: number): boolean =>
  Math.abs(firstMs - secondMs) <= CLOCK_TOLERANCE_MS;

/** How far a correct clock is ahead of UTC. */
export const localAheadMs = ({ utcOffsetMin }: Moment): number => utcOffsetMin * MINUTE_MS;

/** Of a run of checks that changed nothing only the ends are kept, so that real corrections stay known for long. */
export function withCheck(earlier: readonly ClockCheck[], check: ClockCheck): ClockCheck[] {
  const isRoutine = ({ aheadMs, utcOffsetMin, set }: ClockCheck): boolean =>
    set && utcOffsetMin === check.utcOffsetMin && agree(aheadMs ?? localAheadMs(check), localAheadMs(check));
  const lastTwo = earlier.slice(-2);
  const inRun = lastTwo.length === 2 && [...lastTwo, check].every(isRoutine);
  return [...(inRun ? earlier.slice(0, -1) : earlier), check].slice(-CHECKS_KEPT);
}
