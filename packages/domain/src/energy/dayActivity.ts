import { activeSpansOf, type ActivitySession } from '../activities/activitySession';
import { type MinuteSample, spanOfMinute } from '../activities/minuteSample';
import { overlapMs, overlaps, type Span, spansOutside, totalMs } from '../activities/span';
import { maxHrOf } from '../heart/zones';
import { sum } from '../lists';
import { DAY_MS, MINUTE_MS } from '../time/durations';
import { type LocalDay, midnightOf } from '../time/localDay';
import { type Body, rateAtCadence, rateAtMet, restingRate } from './burnRates';
import { MODERATE, VIGOROUS } from './mets';

export interface DayActivity {
  /** Leaves out the resting burn. */
  activeKcal: number;
  activeMin: number;
}

type Minute = Omit<MinuteSample, 'utcOffsetMin'>;

// A fast pulse on a still wrist may be fever or worry, so it counts only with about a walk's movement.
const MOVING_MG = 100;

export const activeKcalOf = ({ kcal, durationS }: ActivitySession, body: Body): number =>
  Math.max(0, kcal - (restingRate(body) * durationS) / 60);

function metByHeartRate({ bpm = 0, intensityMg = 0 }: Minute, maxHr: number): number {
  if (intensityMg < MOVING_MG) return 0;
  return [VIGOROUS, MODERATE].find(({ maxHrPct }) => bpm * 100 >= maxHrPct * maxHr)?.met ?? 0;
}

/** Sessions count for their time within the day, and samples for the rest, so that no second counts twice. */
export function dayActivity(
  day: LocalDay,
  minutes: readonly Minute[],
  sessions: readonly ActivitySession[],
  body: Body,
): DayActivity {
  const counted: Span[] = [];
  let [activeKcal, activeMs] = [0, 0];

  const manualFirst = [...sessions].sort(
    (a, b) => Number(a.detectedBy === 'auto') - Number(b.detectedBy === 'auto') || a.startAt - b.startAt,
  );
  for (const session of manualFirst) {
    const startAt = midnightOf(day) - session.utcOffsetMin * MINUTE_MS;
    const active = activeSpansOf(session);
    const own = active.flatMap((span) => spansOutside(span, counted));
    const ownMs = sum(own.map((span) => overlapMs(span, { startAt, endAt: startAt + DAY_MS })));
    if (ownMs === 0) continue;
    counted.push(...own);
    activeKcal += (activeKcalOf(session, body) * ownMs) / totalMs(active);
    activeMs += ownMs;
  }

  const [resting, maxHr] = [restingRate(body), maxHrOf(body.person)];
  for (const minute of minutes) {
    const { steps = 0 } = minute;
    const met = metByHeartRate(minute, maxHr);
    if (steps === 0 && met === 0) continue;
    const span = spanOfMinute(minute);
    const ownMs = counted.some((other) => overlaps(other, span))
      ? totalMs(spansOutside(span, counted))
      : MINUTE_MS;
    const rate = Math.max(resting, rateAtCadence(steps, body), rateAtMet(met, body));
    activeKcal += ((rate - resting) * ownMs) / MINUTE_MS;
    if (met > 0 || steps >= MODERATE.stepsPerMin) activeMs += ownMs;
  }

  return { activeKcal, activeMin: Math.round(activeMs / MINUTE_MS) };
}
