import { describe, expect, test } from 'vitest';
import {
  createRecording,
  createSpan,
  formatSession,
  type MotionSegment,
} from '../../../../../test/support/activityFixtures';
import { detectEfforts } from './detectEfforts';

function detectSessions(segments: MotionSegment[], maxHr = 180) {
  const { epochs, hr } = createRecording(segments);
  return detectEfforts(epochs, hr, maxHr).map(formatSession);
}

describe('opening a session', () => {
  test.each(['walk', 'run', 'cycle'] as const)('10 minutes open a %s session', (kind) => {
    expect(detectSessions([[kind, 10]])).toEqual([`${kind} 0-10`]);
  });

  test('9.5 minutes are discarded', () => {
    expect(
      detectSessions([
        ['walk', 9.5],
        ['sit', 10],
      ]),
    ).toEqual([]);
  });

  test('a 30-second halt leaves the opening minutes continuous', () => {
    expect(
      detectSessions([
        ['walk', 6],
        ['sit', 0.5],
        ['walk', 6],
      ]),
    ).toEqual(['walk 0-12.5']);
  });

  test('a 2-minute halt restarts the opening minutes', () => {
    expect(
      detectSessions([
        ['walk', 7],
        ['sit', 2],
        ['walk', 7],
      ]),
    ).toEqual([]);
  });

  test('the opening minutes must be of one activity', () => {
    expect(
      detectSessions([
        ['walk', 7],
        ['run', 7],
      ]),
    ).toEqual([]);
  });
});

describe('closing a session', () => {
  test('a session excludes the inactivity before and after it', () => {
    expect(
      detectSessions([
        ['sit', 10],
        ['run', 20],
        ['sit', 10],
      ]),
    ).toEqual(['run 10-30']);
  });

  test('4.5 minutes of inactivity leave it open', () => {
    expect(
      detectSessions([
        ['walk', 12],
        ['sit', 4.5],
        ['walk', 3],
      ]),
    ).toEqual(['walk 0-19.5']);
  });

  test('5 minutes of inactivity close it', () => {
    expect(
      detectSessions([
        ['walk', 12],
        ['sit', 5],
        ['walk', 12],
      ]),
    ).toEqual(['walk 0-12', 'walk 17-29']);
  });

  test('5 minutes without samples close it', () => {
    const gap = createSpan(12, 17);
    const epochs = createRecording([['walk', 20]]).epochs.filter(
      ({ at }) => at < gap.startAt || at >= gap.endAt,
    );
    expect(detectEfforts(epochs, [], 180).map(formatSession)).toEqual(['walk 0-12']);
  });

  test('a few steps afterwards do not extend it', () => {
    expect(
      detectSessions([
        ['walk', 12],
        ['sit', 3],
        ['walk', 0.5],
        ['sit', 6],
      ]),
    ).toEqual(['walk 0-12']);
  });

  test('a short walk within a run is part of the run', () => {
    expect(
      detectSessions([
        ['run', 12],
        ['walk', 7],
        ['run', 12],
      ]),
    ).toEqual(['run 0-31']);
  });

  test('10 minutes of another activity start a new session', () => {
    expect(
      detectSessions([
        ['walk', 15],
        ['run', 15],
      ]),
    ).toEqual(['walk 0-15', 'run 15-30']);
  });
});

describe('cycling', () => {
  test('road vibration with a raised heart rate is a ride', () => {
    expect(detectSessions([['cycleOutdoors', 30]])).toEqual(['cycle 0-30']);
  });

  test('typing does not complete the opening minutes of a ride', () => {
    expect(
      detectSessions([
        ['cycle', 8],
        ['type', 10],
      ]),
    ).toEqual([]);
  });

  test('driving is not a ride', () => {
    expect(detectSessions([['drive', 30]])).toEqual([]);
  });

  test('typing at 85 bpm is not a ride at age 75', () => {
    expect(detectSessions([['type', 30]], 220 - 75)).toEqual([]);
  });

  test('a ride is not detected without heart rate', () => {
    expect(detectEfforts(createRecording([['cycle', 30]]).epochs, [], 180)).toEqual([]);
  });

  test('typing after a ride does not extend it', () => {
    expect(
      detectSessions([
        ['cycle', 20],
        ['type', 60],
      ]),
    ).toEqual(['cycle 0-20']);
  });

  test('a ride includes the minutes before the heart rate rises', () => {
    const { epochs } = createRecording([['cycle', 20]]);
    const { hr } = createRecording([
      ['sit', 2],
      ['cycle', 18],
    ]);
    expect(detectEfforts(epochs, hr, 180).map(formatSession)).toEqual(['cycle 0-20']);
  });
});
