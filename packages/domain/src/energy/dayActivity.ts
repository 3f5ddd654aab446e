import { activeSpansOf, type ActivitySession } from '../activities/activitySession';
import { coveredMs, spansOutside, totalMs, type Span } from '../activities/span';
import { maxHrOf } from '../heart/zones';
import { DAY_MS, MINUTE_MS } from '../time/durations';
import { type LocalDay, midnightOf } from '../time/localDay';
import type { WornMinute } from '../wearables/wornMinutes';
import { type Body, rateAtCadence, rateAtMet, restingRate } from './burnRates';
import { MODERATE, VIGOROUS } from './mets';
import { estimateSessionKcal } from './sessionKcal';

interface DayActivity {
  /** Leaves out the resting burn. */
  activeKcal: number;
  activeMin: number;
}

export function activeKcalOf(session: ActivitySession, body: Body): number {
  const kcal = session.kcal ?? estimateSessionKcal(session, [], body);
  return Math.max(0, kcal - (restingRate(body) * session.durationS) / 60);
}

function metByHeartRate(bpm: number, maxHr: number): number {
  if (bpm * 100 >= VIGOROUS.maxHrPct * maxHr) return VIGOROUS.met;
  return bpm * 100 >= MODERATE.maxHrPct * maxHr ? MODERATE.met : 0;
}

const rankOf = ({ importId, detectedBy }: ActivitySession): number =>
  importId ? 2 : Number(detectedBy === 'auto');

/** Sessions count for their time within the day, and samples for the rest, so that no second counts twice. */
export function dayActivity(
  day: LocalDay,
  minutes: readonly Omit<WornMinute, 'utcOffsetMin'>[],
  sessions: readonly ActivitySession[],
  body: Body,
): DayActivity {
  const counted: Span[] = [];
  let activeKcal = 0;
  let activeMs = 0;

  for (const session of [...sessions].sort((a, b) => rankOf(a) - rankOf(b) || a.startAt - b.startAt)) {
    const startAt = midnightOf(day) - session.utcOffsetMin * MINUTE_MS;
    const active = activeSpansOf(session);
    const own = active.flatMap((span) => spansOutside(span, counted));
    const ownMs = coveredMs({ startAt, endAt: startAt + DAY_MS }, own);
    if (ownMs === 0) continue;
    counted.push(...own);
    activeKcal += (activeKcalOf(session, body) * ownMs) / totalMs(active);
    activeMs += ownMs;
  }

  const resting = restingRate(body);
  const maxHr = maxHrOf(body.person);
  for (const { at, steps, bpm = 0 } of minutes) {
    // A fast pulse with no steps may be fever or worry.
    if (!steps) continue;
    const met = metByHeartRate(bpm, maxHr);
    const ownMs = MINUTE_MS - coveredMs({ startAt: at, endAt: at + MINUTE_MS }, counted);
    const rate = Math.max(resting, rateAtCadence(steps, body), rateAtMet(met, body));
    activeKcal += ((rate - resting) * ownMs) / MINUTE_MS;
    if (met > 0 || steps >= MODERATE.stepsPerMin) activeMs += ownMs;
  }

  return { activeKcal, activeMin: Math.round(activeMs / MINUTE_MS) };
}
