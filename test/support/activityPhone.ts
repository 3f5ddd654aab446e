import { createSimulatedGps } from '@health/dev/activities/simulatedGps';
import { MINUTE_MS } from '@health/domain/time/durations';
import { ALL_DAYS } from '@health/domain/time/localDay';
import { samplesOfEpochs } from '@health/domain/wearables/motionEpoch';
import { packSamples } from '@health/domain/wearables/packSamples';
import { sampleChunks } from '@health/domain/wearables/sampleChunk';
import { listSessions } from '@health/mobile/src/data/activities/sessionQueries';
import { getProfile } from '@health/mobile/src/data/profile/profileQueries';
import { wearableRollups } from '@health/mobile/src/data/wearables/wearableRollups';
import { startActivities } from '@health/mobile/src/services/activities/startActivities';
import { startProfile } from '@health/mobile/src/services/profile/startProfile';
import { action, observable } from 'mobx';
import { formatSession, START_AT, type WatchRecording } from './activityFixtures';
import { adultAnswers, openTestContext, testPorts } from './testPhone';

function createPorts() {
  const corePorts = testPorts(new Date(START_AT).toISOString(), 'UTC');
  return { ...corePorts, location: createSimulatedGps(corePorts.clock) };
}

function createHeartRateSource() {
  const bpm = observable.box<number | undefined>(undefined);
  let isMeasuring = false;
  return {
    get bpm() {
      return bpm.get();
    },
    setBpm: action((value: number) => bpm.set(value)),
    isMeasuring: () => isMeasuring,
    start() {
      isMeasuring = true;
      return () => void (isMeasuring = false);
    },
  };
}

/** An onboarded phone at `START_AT`. Pass the `ports` of a closed phone to restart the app. */
export async function openActivityPhone(ports = createPorts()) {
  const context = await openTestContext(ports);
  const { store, derivations } = context;
  const profile = startProfile(context);
  if (!(await getProfile(store))) await profile.create(adultAnswers);
  derivations.add(wearableRollups(ports.clock));
  const heartRate = createHeartRateSource();
  const activities = startActivities(context, { liveHeartRate: heartRate });

  async function listAllSessions() {
    await derivations.settle();
    return listSessions(store, ALL_DAYS);
  }

  return {
    ...context,
    ports,
    profile,
    heartRate,
    activities,
    workout: activities.workout,
    gps: ports.location,
    listSessions: listAllSessions,
    formatSessions: async () => (await listAllSessions()).map(formatSession),
    async getOnlySession() {
      const sessions = await listAllSessions();
      if (!sessions[0] || sessions.length > 1)
        throw new Error(`Expected 1 session, found ${sessions.length}`);
      return sessions[0];
    },
    /** Advances the clock, then delivers the fixes of that time if GPS is on. */
    async advanceMinutes(minuteCount: number) {
      ports.clock.advance(minuteCount * MINUTE_MS);
      await ports.location.catchUp();
    },
    async saveRecording({ epochs, steps, hr }: WatchRecording) {
      const chunks = packSamples(
        { source: 'watch', sourceId: 'watch-1' },
        { ...samplesOfEpochs(epochs), steps, hr },
      );
      await store.write((transaction) => transaction.save(sampleChunks, chunks, 'automatic'));
      await derivations.settle();
    },
  };
}

export type ActivityPhone = Awaited<ReturnType<typeof openActivityPhone>>;
