import {
  type ActivityKind,
  type ActivitySession,
  activitySessions,
} from '@health/domain/activities/activitySession';
import { deletedSessions } from '@health/domain/activities/deletedSession';
import { activityRoutes } from '@health/domain/activities/route/activityRoute';
import { buildTrack, getRouteTotals } from '@health/domain/activities/route/track';
import { detectedSessions } from '../../data/activities/detectedSessions';
import { listFixes } from '../../data/activities/sessionQueries';
import { measureSession } from '../../data/activities/sessionSamples';
import { getProfile } from '../../data/profile/profileQueries';
import type { AccountContext } from '../account/context';
import type { Undo } from '../account/undoableDeletes';
import type { ActivityPorts } from './ports';
import { startWorkouts, type WorkoutService } from './startWorkouts';
import type { HeartRateSource } from './workoutSensors';

export interface ActivitiesService {
  workout: WorkoutService;
  changeKind(id: string, kind: ActivityKind): Promise<void>;
  remove(session: ActivitySession): Promise<Undo>;
}

export function startActivities(
  context: AccountContext<ActivityPorts>,
  { liveHeartRate }: { liveHeartRate: HeartRateSource },
): ActivitiesService {
  const { store, derivations, deletes, ports } = context;
  derivations.add(detectedSessions);

  return {
    workout: startWorkouts(context, liveHeartRate),

    changeKind: (id, kind) =>
      store.write(async (transaction) => {
        const [session, profile] = [
          await transaction.get(activitySessions, id),
          await getProfile(transaction),
        ];
        if (!session || !profile || session.kind === kind) return;
        const totals = getRouteTotals(buildTrack(await listFixes(transaction, id), { ...session, kind }));
        const edited = { ...session, ...totals, kind, kindEdited: true };
        // Figures that came from elsewhere stay as they were given.
        const ours = session.weightKg !== undefined;
        transaction.save(activitySessions, [
          ours ? await measureSession(transaction, edited, profile) : edited,
        ]);
      }),

    async remove({ id, startAt, endAt, utcOffsetMin, detectedBy, importId }) {
      const notes = importId ? [] : [{ id: ports.randomId(), startAt, endAt, utcOffsetMin, detectedBy }];
      await store.write((transaction) => transaction.save(deletedSessions, notes));
      // The route goes first, so that a kill cannot leave one that no screen shows.
      const restoreRoute = await deletes.remove(activityRoutes, [id]);
      const restoreSession = await deletes.remove(activitySessions, [id]);
      return async () => {
        await restoreSession();
        await restoreRoute();
        await store.write((transaction) =>
          transaction.remove(
            deletedSessions,
            notes.map((note) => note.id),
          ),
        );
      };
    },
  };
}
