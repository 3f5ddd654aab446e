import type { ActivitySession } from '@health/domain/activities/activitySession';
import type { Fix } from '@health/domain/activities/route/activityRoute';
import type { Span } from '@health/domain/activities/span';
import { MINUTE_MS, SECOND_MS } from '@health/domain/time/durations';
import { MOTION_EPOCH_S, type MotionEpoch } from '@health/domain/wearables/motionEpoch';
import type { Sample } from '@health/domain/wearables/sample';

export const TEST_DAY = '2026-06-10';
export const START_AT = Date.parse(`${TEST_DAY}T09:00:00Z`);

/** Resting burn 1,598.75 kcal a day, maximum heart rate 180. */
export const testBody = {
  person: {
    ageYears: 40,
    sex: 'male',
    heightCm: 175,
    pregnant: false,
    type1Diabetes: false,
    sleepDisorder: false,
  },
  weightKg: 70,
} as const;

/** Minutes count from `START_AT`. */
export const createSpan = (startMin: number, endMin: number): Span => ({
  startAt: START_AT + startMin * MINUTE_MS,
  endAt: START_AT + endMin * MINUTE_MS,
});

export const createSession = (
  startMin: number,
  endMin: number,
  overrides: Partial<ActivitySession> = {},
): ActivitySession => ({
  id: `session-${startMin}`,
  kind: 'run',
  detectedBy: 'manual',
  utcOffsetMin: 0,
  ...createSpan(startMin, endMin),
  durationS: (endMin - startMin) * 60,
  zoneSeconds: [0, 0, 0, 0, 0],
  ...overrides,
});

/** Returns, for example, `walk 0-30`, in minutes from `START_AT`. */
export const formatSession = ({ kind, startAt, endAt }: Span & { kind: string }) =>
  `${kind} ${(startAt - START_AT) / MINUTE_MS}-${(endAt - START_AT) / MINUTE_MS}`;

/** One item a minute from `START_AT`. */
export const createMinutes = <Fields>(minuteCount: number, fields: Fields) =>
  Array.from({ length: minuteCount }, (_, i) => ({
    at: START_AT + i * MINUTE_MS,
    utcOffsetMin: 0,
    ...fields,
  }));

const motionPatterns = {
  walk: { steps: 18, intensityMg: 220, tiltDeg: 1.2, bpm: 104 },
  run: { steps: 27, intensityMg: 620, tiltDeg: 5, bpm: 152 },
  cycle: { steps: 0, intensityMg: 18, tiltDeg: 0.6, bpm: 132 },
  cycleOutdoors: { steps: 0, intensityMg: 150, tiltDeg: 2, bpm: 132 },
  drive: { steps: 0, intensityMg: 150, tiltDeg: 2, bpm: 80 },
  type: { steps: 0, intensityMg: 18, tiltDeg: 0.6, bpm: 85 },
  sit: { steps: 0, intensityMg: 3, tiltDeg: 4, bpm: 70 },
};

export type MotionSegment = readonly [pattern: keyof typeof motionPatterns, durationMin: number];

export interface WatchRecording {
  epochs: MotionEpoch[];
  steps: Sample[];
  hr: Sample[];
}

export function createRecording(segments: readonly MotionSegment[], startAt = START_AT): WatchRecording {
  const recording: WatchRecording = { epochs: [], steps: [], hr: [] };
  const epochsPerMinute = 60 / MOTION_EPOCH_S;
  for (const [pattern, durationMin] of segments) {
    const { bpm, ...motion } = motionPatterns[pattern];
    for (let i = 0; i < durationMin * epochsPerMinute; i++) {
      const moment = { at: startAt + recording.epochs.length * MOTION_EPOCH_S * SECOND_MS, utcOffsetMin: 0 };
      recording.epochs.push({ ...moment, ...motion });
      recording.hr.push({ ...moment, value: bpm });
      if (moment.at % MINUTE_MS === 0)
        recording.steps.push({ ...moment, value: motion.steps * epochsPerMinute });
    }
  }
  return recording;
}

// One degree of longitude on the equator, on WGS 84.
export const METRES_PER_DEGREE = 111_319.49;

/** One fix a second from `START_AT`, heading east along the equator. */
export function createFixes(
  segments: readonly { durationS: number; speedMps: number }[],
  startLon = 10,
): Fix[] {
  let lon = startLon;
  const fixes = [{ lat: 0, lon, t: START_AT }];
  for (const { durationS, speedMps } of segments) {
    for (let i = 0; i < durationS; i++) {
      lon += speedMps / METRES_PER_DEGREE;
      fixes.push({ lat: 0, lon: lon > 180 ? lon - 360 : lon, t: START_AT + fixes.length * SECOND_MS });
    }
  }
  return fixes;
}
