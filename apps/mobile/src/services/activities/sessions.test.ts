import { activitySessions } from '@health/domain/activities/activitySession';
import { deletedSessions } from '@health/domain/activities/deletedSession';
import type { Entity } from '@health/domain/entities/definition';
import { MINUTE_MS } from '@health/domain/time/durations';
import { within } from '@health/domain/wearables/sample';
import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  createRecording,
  createSession,
  createSpan,
  type WatchRecording,
} from '../../../../../test/support/activityFixtures';
import { type ActivityPhone, openActivityPhone } from '../../../../../test/support/activityPhone';
import { getSessionDetail } from '../../data/activities/sessionDetail';
import { listFixes } from '../../data/activities/sessionQueries';
import { getFirstDay } from '../../data/rollups/rollupQueries';

let phone: ActivityPhone;

beforeEach(async () => {
  phone = await openActivityPhone();
});

const syncRun = (startMin: number, endMin: number, target = phone) =>
  target.saveRecording(createRecording([['run', endMin - startMin]], createSpan(startMin, endMin).startAt));

async function deleteOnlySession() {
  await phone.activities.remove(await phone.getOnlySession());
  await phone.deletes.commitAll();
}

async function recordWorkout(startMin: number, endMin: number) {
  await phone.advanceMinutes(startMin);
  await phone.workout.start('run', true);
  await phone.advanceMinutes(endMin - startMin);
  await phone.workout.stop();
}

describe('samples split across syncs', () => {
  // Recordings cross midnight, where both the chunk and the local day change.
  const startAt = Date.parse('2026-06-09T23:30:00Z');
  const segment = fc.tuple(
    fc.constantFrom('walk', 'run', 'cycle', 'type', 'sit'),
    fc.integer({ min: 1, max: 40 }).map((halfMinutes) => halfMinutes / 2),
  );
  const segments = fc.array(segment, { minLength: 3, maxLength: 8 });
  const splitTimes = fc.array(
    fc.nat(80 * MINUTE_MS).map((offsetMs) => startAt + offsetMs),
    { minLength: 1, maxLength: 5 },
  );

  function splitRecording({ epochs, steps, hr }: WatchRecording, times: number[]): WatchRecording[] {
    const boundaries = [startAt, ...times].sort((a, b) => a - b);
    return boundaries.map((boundary, i) => {
      const span = { startAt: boundary, endAt: boundaries[i + 1] ?? Infinity };
      return { epochs: within(epochs, span), steps: within(steps, span), hr: within(hr, span) };
    });
  }

  async function detectOnNewPhone(batches: WatchRecording[]) {
    const newPhone = await openActivityPhone();
    for (const batch of batches) await newPhone.saveRecording(batch);
    const sessions = await newPhone.listSessions();
    await newPhone.close();
    return sessions.map(({ id, ...fields }) => fields);
  }

  test.each(['oldest', 'newest'])('give the same sessions as one sync, %s batch first', async (order) => {
    await fc.assert(
      fc.asyncProperty(segments, splitTimes, async (motion, times) => {
        const recording = createRecording(motion, startAt);
        const batches = splitRecording(recording, times);
        if (order === 'newest') batches.reverse();
        expect(await detectOnNewPhone(batches)).toEqual(await detectOnNewPhone([recording]));
      }),
      { numRuns: 15 },
    );
  });

  test('a later sync extends the session under the same id', async () => {
    await syncRun(0, 15);
    const { id } = await phone.getOnlySession();
    await syncRun(15, 40);
    expect(await phone.getOnlySession()).toMatchObject({ id, durationS: 40 * 60 });
  });

  test('a sync that fills a gap merges two sessions', async () => {
    await syncRun(0, 15);
    await syncRun(25, 40);
    await syncRun(15, 25);
    expect(await phone.formatSessions()).toEqual(['run 0-40']);
  });
});

describe('editing a detected session', () => {
  beforeEach(() => syncRun(20, 40));

  test('the type survives an extension of the end', async () => {
    await phone.activities.changeKind((await phone.getOnlySession()).id, 'walk');
    await syncRun(40, 60);
    expect(await phone.formatSessions()).toEqual(['walk 20-60']);
  });

  test('the type survives an extension of the start', async () => {
    await phone.activities.changeKind((await phone.getOnlySession()).id, 'walk');
    await syncRun(0, 20);
    expect(await phone.formatSessions()).toEqual(['walk 0-40']);
  });

  test('changing the type recalculates calories', async () => {
    await phone.activities.changeKind((await phone.getOnlySession()).id, 'walk');
    // By cadence: 7.5 METs at 70 kg for 20 minutes.
    expect((await phone.getOnlySession()).kcal).toBe(175);
  });

  test.each([
    [20, 40],
    [40, 60],
    [0, 20],
  ])('a delete survives a sync of minutes %d to %d', async (startMin, endMin) => {
    await deleteOnlySession();
    await syncRun(startMin, endMin);
    expect(await phone.listSessions()).toEqual([]);
  });

  test('a delete does not suppress a later session', async () => {
    await deleteOnlySession();
    await syncRun(50, 70);
    expect(await phone.formatSessions()).toEqual(['run 50-70']);
  });

  test('undo restores a deleted session', async () => {
    const undoDelete = await phone.activities.remove(await phone.getOnlySession());
    await phone.derivations.settle();
    await undoDelete();
    expect(await phone.formatSessions()).toEqual(['run 20-40']);
  });
});

describe('a manual and a detected session of one effort', () => {
  test('count once if the watch syncs afterwards', async () => {
    await recordWorkout(2, 28);
    await syncRun(0, 30);
    expect(await phone.formatSessions()).toEqual(['run 2-28']);
  });

  test('count once if the detected session was stored first', async () => {
    await syncRun(0, 30);
    await recordWorkout(2, 28);
    expect(await phone.formatSessions()).toEqual(['run 2-28']);
  });

  test('10 minutes or more outside the manual session are detected separately', async () => {
    await syncRun(0, 60);
    await recordWorkout(15, 40);
    expect(await phone.formatSessions()).toEqual(['run 0-15', 'run 15-40', 'run 40-60']);
  });

  test('nothing is detected during a running workout', async () => {
    await phone.workout.start('run', false);
    await syncRun(0, 30);
    expect(await phone.listSessions()).toEqual([]);
  });

  test('the effort is detected once the workout is discarded', async () => {
    await phone.workout.start('run', false);
    await syncRun(0, 30);
    await phone.workout.discard();
    expect(await phone.formatSessions()).toEqual(['run 0-30']);
  });

  test('a deleted manual session does not return as a detected one', async () => {
    await recordWorkout(0, 30);
    await deleteOnlySession();
    await syncRun(0, 30);
    expect(await phone.listSessions()).toEqual([]);
  });
});

describe('a second phone', () => {
  async function copyRecords(entity: Entity, target: ActivityPhone) {
    const ids = (await phone.store.list(entity)).map(({ id }) => id);
    const records = await phone.store.getRecords(entity, ids);
    await target.store.write((transaction) => transaction.receive(entity, records));
  }

  test('detects an identical record from the same samples', async () => {
    const secondPhone = await openActivityPhone();
    await syncRun(0, 30);
    await syncRun(0, 30, secondPhone);
    expect(await secondPhone.getOnlySession()).toEqual(await phone.getOnlySession());
  });

  test('keeps the figures of a session that arrives before its samples', async () => {
    const secondPhone = await openActivityPhone();
    await syncRun(0, 30);
    await copyRecords(activitySessions, secondPhone);
    expect(await secondPhone.getOnlySession()).toEqual(await phone.getOnlySession());
  });

  test('keeps its newer edit of the type when the first phone extends the session', async () => {
    const secondPhone = await openActivityPhone();
    await syncRun(0, 30);
    await syncRun(0, 30, secondPhone);
    const { id } = await phone.getOnlySession();
    await phone.activities.changeKind(id, 'walk');
    await secondPhone.advanceMinutes(1);
    await secondPhone.activities.changeKind(id, 'cycle');

    await phone.advanceMinutes(2);
    await syncRun(30, 40);
    await copyRecords(activitySessions, secondPhone);

    expect((await secondPhone.getOnlySession()).kind).toBe('cycle');
  });

  test('removes its own detection of an effort that the first phone deleted', async () => {
    const secondPhone = await openActivityPhone();
    await syncRun(0, 30, secondPhone);
    await syncRun(10, 30);
    await deleteOnlySession();
    await copyRecords(deletedSessions, secondPhone);
    expect(await secondPhone.listSessions()).toEqual([]);
  });
});

test('deleting a session deletes its route', async () => {
  await recordWorkout(0, 10);
  const { id } = await phone.getOnlySession();
  await deleteOnlySession();
  expect(await listFixes(phone.store, id)).toEqual([]);
});

describe('heart rate recovery', () => {
  const getRecoveryBpm = async () =>
    (await getSessionDetail(phone.store, (await phone.getOnlySession()).id))?.recoveryBpm;

  test('is the decrease in the minute after the session', async () => {
    const { endAt } = createSpan(0, 20);
    await syncRun(0, 20);
    await phone.saveRecording({
      epochs: [],
      steps: [],
      hr: [{ at: endAt + MINUTE_MS, utcOffsetMin: 0, value: 130 }],
    });
    expect(await getRecoveryBpm()).toBe(152 - 130);
  });

  test('is absent without a sample a minute after the session', async () => {
    await syncRun(0, 20);
    expect(await getRecoveryBpm()).toBeUndefined();
  });
});

test('a resting burn of 1,680 and a one-hour run of 670 kcal give 600 active and 2,280 total', async () => {
  await phone.profile.update({ weightKg: 75, heightCm: 180 });
  await phone.advanceMinutes(24 * 60);
  await phone.store.write((transaction) =>
    transaction.save(activitySessions, [createSession(0, 60, { kcal: 670 })]),
  );
  await phone.derivations.settle();

  const activeRollup = await getFirstDay(phone.store, 'activeKcal');
  const totalRollup = await getFirstDay(phone.store, 'totalKcal');
  expect([activeRollup?.last, totalRollup?.last]).toEqual([600, 2280]);
});
