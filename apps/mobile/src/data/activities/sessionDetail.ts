import { type ActivitySession, activitySessions } from '@health/domain/activities/activitySession';
import { type Track, buildTrack } from '@health/domain/activities/route/track';
import { recoveryAfter } from '@health/domain/heart/recovery';
import { MINUTE_MS } from '@health/domain/time/durations';
import type { Reader } from '../store/store';
import { listSamples } from '../wearables/sampleQueries';
import { listFixes } from './sessionQueries';

interface SessionDetail {
  session: ActivitySession;
  track?: Track;
  recoveryBpm?: number;
}

export async function getSessionDetail(reader: Reader, id: string): Promise<SessionDetail | undefined> {
  const session = await reader.get(activitySessions, id);
  if (!session) return undefined;
  const { endAt } = session;
  const track = buildTrack(await listFixes(reader, id), session);
  const heartRate = await listSamples(reader, 'hr', {
    startAt: endAt - MINUTE_MS,
    endAt: endAt + 2 * MINUTE_MS,
  });
  return {
    session,
    track: track.stretches.length > 0 ? track : undefined,
    recoveryBpm: recoveryAfter(heartRate, endAt),
  };
}
