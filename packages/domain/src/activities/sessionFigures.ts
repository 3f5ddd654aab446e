import { estimateSessionKcal } from '../energy/sessionKcal';
import { maxHrOf, zoneFloorsPct, zoneOf } from '../heart/zones';
import { sum } from '../lists';
import type { Person } from '../profile/person';
import { MINUTE_MS, SECOND_MS } from '../time/durations';
import type { Sample } from '../wearables/sample';
import { wornMinutesOf } from '../wearables/wornMinutes';
import { activeSpansOf, type ActivitySession } from './activitySession';
import { coveredMs, totalMs, type Span } from './span';

/** A session before its figures are worked out. */
export type SessionOutline = Omit<ActivitySession, 'durationS' | 'zoneSeconds'>;

/** Oldest first. */
export interface SessionSamples {
  steps: readonly Sample[];
  heartRate: readonly Sample[];
}

/** Each rate holds until the next, and for a minute at most. */
function heartFigures(
  heartRate: readonly Sample[],
  active: readonly Span[],
  maxHr: number,
): Pick<ActivitySession, 'avgHr' | 'zoneSeconds'> {
  const held = heartRate.map(({ at, value }, i) => {
    const endAt = Math.min(at + MINUTE_MS, heartRate[i + 1]?.at ?? Infinity);
    return { bpm: value, zone: zoneOf(value, maxHr), ms: coveredMs({ startAt: at, endAt }, active) };
  });
  const heldMs = sum(held.map(({ ms }) => ms));
  return {
    avgHr: heldMs > 0 ? Math.round(sum(held.map(({ bpm, ms }) => bpm * ms)) / heldMs) : undefined,
    zoneSeconds: zoneFloorsPct.map((_, i) =>
      Math.round(sum(held.map(({ zone, ms }) => (zone === i + 1 ? ms : 0))) / SECOND_MS),
    ),
  };
}

export function withFigures(
  outline: SessionOutline & { weightKg: number },
  { steps, heartRate }: SessionSamples,
  person: Person,
): ActivitySession {
  const active = activeSpansOf(outline);
  const maxHr = outline.maxHr ?? maxHrOf(person);
  const body = { person: { ...person, ownMaxHr: maxHr }, weightKg: outline.weightKg };
  const stepCount = sum(
    steps.map(
      ({ at, value }) => (value * coveredMs({ startAt: at, endAt: at + MINUTE_MS }, active)) / MINUTE_MS,
    ),
  );
  return {
    ...outline,
    maxHr,
    durationS: Math.round(totalMs(active) / SECOND_MS),
    kcal: Math.round(estimateSessionKcal(outline, wornMinutesOf(steps, heartRate), body)),
    steps: outline.kind === 'cycle' || stepCount < 1 ? undefined : Math.round(stepCount),
    ...heartFigures(heartRate, active, maxHr),
  };
}
