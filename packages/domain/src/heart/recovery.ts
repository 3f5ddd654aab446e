import { type ActivitySession, momentEnded, withoutImportedTwins } from '../activities/activitySession';
import { MINUTE_MS, SECOND_MS } from '../time/durations';
import type { Sample } from '../wearables/sample';

const TOLERANCE_MS = 10 * SECOND_MS;

const rateAt = (heartRate: readonly Sample[], at: number): number | undefined =>
  heartRate
    .filter((sample) => Math.abs(sample.at - at) <= TOLERANCE_MS)
    .sort((a, b) => Math.abs(a.at - at) - Math.abs(b.at - at))[0]?.value;

/** The fall in bpm in the 60 seconds after a session. Without a sample at both ends there is no figure. */
export function recoveryAfter(heartRate: readonly Sample[], endAt: number): number | undefined {
  const atEnd = rateAt(heartRate, endAt);
  const later = rateAt(heartRate, endAt + MINUTE_MS);
  return atEnd === undefined || later === undefined ? undefined : Math.max(0, atEnd - later);
}

/** One sample at the end of each session whose recovery `heartRate` covers, oldest first. */
export const listRecoveries = (
  heartRate: readonly Sample[],
  sessions: readonly ActivitySession[],
): Sample[] =>
  withoutImportedTwins(sessions)
    .flatMap((session) => {
      const value = recoveryAfter(heartRate, session.endAt);
      return value === undefined ? [] : { ...momentEnded(session), value };
    })
    .sort((a, b) => a.at - b.at);
