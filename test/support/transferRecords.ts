import { activitySessions } from '@health/domain/activities/activitySession';
import { deletedSessions } from '@health/domain/activities/deletedSession';
import { activityRoutes, packRoute } from '@health/domain/activities/route/activityRoute';
import { devices } from '@health/domain/devices/device';
import { deviceUsers } from '@health/domain/devices/deviceUser';
import { homeWeeks } from '@health/domain/doctor/homeWeek';
import { markers } from '@health/domain/doctor/marker';
import { foodEntries } from '@health/domain/food/foodEntry';
import { ownFoods, recipes } from '@health/domain/food/ownFood';
import { goals } from '@health/domain/goals/goal';
import { guidanceSteps } from '@health/domain/guidance/guidanceStep';
import { measurements } from '@health/domain/readings/measurement';
import { toMeasurements } from '@health/domain/readings/reading';
import { sleepNights } from '@health/domain/sleep/sleepNight';
import { HOUR_MS, MINUTE_MS } from '@health/domain/time/durations';
import { pastImports } from '@health/domain/transfer/pastImport';
import { packSamples } from '@health/domain/wearables/packSamples';
import { sampleChunks } from '@health/domain/wearables/sampleChunk';
import type { Store, Transaction } from '@health/mobile/src/data/store/store';

// The offset differs from the test phone's zone, so that a lost offset changes the result.
const DAY = '2026-03-02';
const AT = Date.parse(`${DAY}T07:16:00+05:30`);
const utcOffsetMin = 330;

function saveReadings(transaction: Transaction, note: string) {
  const details = { takenAt: AT, utcOffsetMin, source: 'manual' } as const;
  const weighIn = { weight: 81.5, bodyFatPct: 24.3, musclePct: 38.2, waterPct: 52.1, boneKg: 3.1 };
  transaction.save(measurements, [
    ...toMeasurements('weigh-in', weighIn, { ...details, note }).map((measurement) =>
      measurement.type === 'musclePct' ? { ...measurement, basis: 'skeletal' as const } : measurement,
    ),
    ...toMeasurements('temperature', { tempC: 36.6 }, details),
  ]);
  transaction.saveIfNew(
    measurements,
    toMeasurements(
      'pressure',
      { systolic: 137, diastolic: 87, pulse: 64 },
      { ...details, source: 'device', deviceId: 'cuff', flags: ['irregularPulse', 'bodyMovement'] },
    ),
  );
}

function saveDeviceRecords(transaction: Transaction) {
  transaction.save(devices, [
    { id: 'cuff', type: 'bpUpperArm', name: 'Kitchen cuff', firmware: '1.0', pairedAt: AT, state: 'paired' },
  ]);
  transaction.save(deviceUsers, [{ id: 'cuff', mySlot: 1, consentCode: 4821 }]);
  const samples = { steps: [{ at: AT, utcOffsetMin, value: 96 }], hr: [{ at: AT, utcOffsetMin, value: 71 }] };
  transaction.save(sampleChunks, packSamples({ source: 'watch', sourceId: 'watch' }, samples), 'automatic');
  transaction.saveIfNew(sleepNights, [
    {
      id: 'night',
      date: DAY,
      startAt: AT - 9 * HOUR_MS,
      endAt: AT - HOUR_MS,
      utcOffsetMin,
      asleepMin: 432,
      inBedMin: 480,
      efficiencyPct: 90,
      awakenings: 2,
    },
  ]);
}

function saveActivityRecords(transaction: Transaction) {
  const startAt = AT + HOUR_MS;
  transaction.save(activitySessions, [
    {
      id: 'run',
      kind: 'run',
      detectedBy: 'manual',
      startAt,
      endAt: startAt + 32 * MINUTE_MS,
      pauses: [{ startAt: startAt + 14 * MINUTE_MS, endAt: startAt + 16 * MINUTE_MS }],
      utcOffsetMin,
      durationS: 1800,
      distanceM: 5200,
      kcal: 340,
      avgHr: 151,
      zoneSeconds: [0, 0, 600, 1200, 0],
    },
  ]);
  const fixes = [0, 10, 20, 30].map((minute) => ({
    t: startAt + minute * MINUTE_MS,
    lat: 51.5 + minute / 1000,
    lon: -0.12,
  }));
  transaction.save(activityRoutes, [packRoute('run', fixes)]);
  transaction.save(deletedSessions, [
    { id: 'walk', startAt: AT + 5 * HOUR_MS, endAt: AT + 6 * HOUR_MS, utcOffsetMin, detectedBy: 'auto' },
  ]);
}

function saveFoodRecords(transaction: Transaction, name: string) {
  const food = { name, grams: 150, kcal: 210, proteinG: 7.5, sodiumMg: 600 };
  transaction.save(foodEntries, [
    { id: 'entry', ...food, meal: 'lunch', source: 'app', loggedAt: AT + 5 * HOUR_MS, utcOffsetMin },
  ]);
  transaction.save(ownFoods, [{ id: 'own-food', ...food, portions: [{ label: 'bowl', grams: 150 }] }]);
  transaction.save(recipes, [{ id: 'recipe', name, ingredients: [food], servings: 2 }]);
}

function savePlanRecords(transaction: Transaction, markerLabel: string) {
  transaction.save(goals, [
    {
      id: 'goal',
      metric: 'weight',
      direction: 'reach',
      period: 'byDate',
      target: 72,
      dueDate: '2026-12-01',
      state: 'active',
      createdAt: AT,
      startDay: DAY,
    },
  ]);
  transaction.save(guidanceSteps, [
    { id: 'step', goalId: 'goal', order: 1, text: 'Weigh in twice this week', state: 'done', revision: 0 },
  ]);
  transaction.save(homeWeeks, [{ id: 'week', startDay: DAY, morningMinute: 420, eveningMinute: 1200 }]);
  transaction.save(markers, [{ id: 'marker', day: DAY, label: markerLabel }]);
}

/** Saves at least one record of every entity but the profile. `userText` fills the note, food and marker fields. */
export const saveEveryEntity = (store: Store, userText = 'Porridge') =>
  store.write((transaction) => {
    saveReadings(transaction, userText);
    saveDeviceRecords(transaction);
    saveActivityRecords(transaction);
    saveFoodRecords(transaction, userText);
    savePlanRecords(transaction, userText);
    transaction.save(pastImports, [
      { id: 'import', name: 'weight.csv', importedAt: AT, utcOffsetMin, entryCount: 1, recordCount: 1 },
    ]);
  });
