import { type ActivitySession, dayStarted } from '@health/domain/activities/activitySession';
import {
  type SessionOutline,
  type SessionSamples,
  withFigures,
} from '@health/domain/activities/sessionFigures';
import type { Span } from '@health/domain/activities/span';
import { personOn } from '@health/domain/profile/person';
import type { UserProfile } from '@health/domain/profile/profile';
import { startOfMinute } from '@health/domain/wearables/sample';
import { getWeightKgOn } from '../profile/profileQueries';
import type { Reader } from '../store/store';
import { listSamples } from '../wearables/sampleQueries';

export const getSessionSamples = async (
  reader: Reader,
  { startAt, endAt }: Span,
): Promise<SessionSamples> => ({
  steps: await listSamples(reader, 'steps', { startAt: startOfMinute(startAt), endAt }),
  heartRate: await listSamples(reader, 'hr', { startAt, endAt }),
});

/** Works out a session's figures from the samples stored now. */
export async function measureSession(
  reader: Reader,
  outline: SessionOutline,
  profile: UserProfile,
): Promise<ActivitySession> {
  const day = dayStarted(outline);
  const weightKg = outline.weightKg ?? (await getWeightKgOn(reader, profile, day));
  return withFigures(
    { ...outline, weightKg },
    await getSessionSamples(reader, outline),
    personOn(profile, day),
  );
}
