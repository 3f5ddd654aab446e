import { type ActivitySession, daysTouched } from '../activities/activitySession';
import { dayActivity } from '../energy/dayActivity';
import { bucketHeartRate } from '../heart/bucketHeartRate';
import { computeMinuteRates, type MinuteRates } from '../heart/minuteRates';
import { listRecoveries } from '../heart/recovery';
import { computeRestingHeartRate } from '../heart/restingRate';
import { maxHrOf } from '../heart/zones';
import { groupBy } from '../lists';
import type { MetricId } from '../metrics/catalogue';
import { dayRollup, type Rollup, rollupOf } from '../metrics/rollup';
import type { UserProfile } from '../profile/profile';
import { dayTaken, type Measurement, type MeasurementType } from '../readings/measurement';
import { MINUTE_MS } from '../time/durations';
import type { LocalDay } from '../time/localDay';
import { bodyOn, shareElapsed, wholeDayRestingKcal } from './dayEnergy';
import type { SampleChunk } from './sampleChunk';
import { unpackHeartRate, unpackSamples } from './unpackSamples';
import { groupByLocalDay, touchesDay } from './wornDays';
import { listSteppedMinutes, type WornMinute } from './wornMinutes';

export const wearableMetrics: readonly MetricId[] = [
  'steps',
  'activeMin',
  'activeKcal',
  'totalKcal',
  'hr',
  'restingHr',
  'hrRecovery',
];

export const wearableMeasurementTypes: readonly MeasurementType[] = [
  'steps',
  'hr',
  'restingHr',
  'hrRecovery',
  'weight',
];

/** The synced records behind some days. Surplus ones are ignored. */
export interface WearableRecords {
  profile: UserProfile | undefined;
  /** Those of `dayStreams`, from the UTC day before the first day to the one after the last. */
  chunks: readonly SampleChunk[];
  /** From the day before the first. */
  sessions: readonly ActivitySession[];
  /** Those of `wearableMeasurementTypes` on the days, and the last weight before them. */
  measurements: readonly Measurement[];
}

export interface WearableDay {
  day: LocalDay;
  rollups: Rollup[];
  /** The inputs of the calorie rollups, set when the day has steps or a session. `wholeDayKcal` is null without a profile. */
  restingBurn?: { wholeDayKcal: number | null; maxHr?: number; partial: boolean };
}

interface DayInputs {
  chunks: readonly SampleChunk[];
  rates: MinuteRates;
  steppedMinutes: readonly WornMinute[];
  sessions: readonly ActivitySession[];
  imported(type: MeasurementType): number[];
}

export const HR_PART_MS = 10 * MINUTE_MS;

/** A daily total cannot be split into minutes, so it counts only on a day when no wearable counted steps. */
function getDaySteps({ chunks, steppedMinutes, imported }: DayInputs, counted: boolean): number[] {
  const sampled = steppedMinutes.reduce((total, { steps }) => total + steps, 0);
  const worn = sampled > 0 && chunks.some(({ source, stream }) => source !== 'import' && stream !== 'hr');
  const figures = [...(counted ? [sampled] : []), ...(worn ? [] : imported('steps'))];
  return figures.length > 0 ? [Math.max(...figures)] : [];
}

/** Requires watch data, because only a watch measures all day. Falls back to the last imported value. */
function getRestingHr({ chunks, rates, steppedMinutes, sessions, imported }: DayInputs): number[] {
  const steppedSpans = steppedMinutes.map(({ at }) => ({ startAt: at, endAt: at + MINUTE_MS }));
  const measured = chunks.some(({ source }) => source === 'watch')
    ? computeRestingHeartRate(rates, [...steppedSpans, ...sessions])
    : undefined;
  return measured === undefined ? imported('restingHr').slice(-1) : [measured];
}

/** The figures of `wearableMetrics`, the same on phone and server. A day in progress gets its resting burn so far. */
export function rollUpWearables(
  days: readonly LocalDay[],
  records: WearableRecords,
  nowAt: number,
): WearableDay[] {
  const chunks = records.chunks.filter((chunk) => days.some((day) => touchesDay(chunk, day)));
  const heartRate = unpackHeartRate(chunks, records.measurements);
  const [stepsOn, heartRateOn] = [
    groupByLocalDay(unpackSamples(chunks, 'steps')),
    groupByLocalDay(heartRate),
  ];
  const measured = groupBy(
    [...records.measurements].sort((a, b) => a.takenAt - b.takenAt),
    dayTaken,
  );

  return days.map((day) => {
    const daySteps = stepsOn(day);
    const dayHeartRate = heartRateOn(day);
    const rates = computeMinuteRates(dayHeartRate);
    const sessions = records.sessions.filter((session) => daysTouched(session).includes(day));
    const inputs: DayInputs = {
      sessions,
      chunks: chunks.filter((chunk) => touchesDay(chunk, day)),
      rates,
      steppedMinutes: listSteppedMinutes(daySteps, rates),
      imported: (wanted) =>
        measured.get(day)?.flatMap(({ type, value }) => (type === wanted ? value : [])) ?? [],
    };
    const recoveries = listRecoveries(dayHeartRate, sessions).map(({ value }) => value);
    const rollups = [
      ...dayRollup('steps', day, getDaySteps(inputs, daySteps.length > 0)),
      ...rollupOf('hr', 'day', day, bucketHeartRate(dayHeartRate, HR_PART_MS)),
      ...dayRollup('restingHr', day, getRestingHr(inputs)),
      ...dayRollup('hrRecovery', day, recoveries.length > 0 ? recoveries : inputs.imported('hrRecovery')),
    ];

    const seen = daySteps.at(-1) ?? sessions[0];
    if (!seen) return { day, rollups };
    if (!records.profile) return { day, rollups, restingBurn: { wholeDayKcal: null, partial: false } };
    const body = bodyOn(day, records.profile, records.measurements);
    const { activeKcal, activeMin } = dayActivity(day, inputs.steppedMinutes, sessions, body);
    const wholeDayKcal = wholeDayRestingKcal(body);
    const share = shareElapsed(day, { at: nowAt, utcOffsetMin: seen.utcOffsetMin });
    rollups.push(
      ...dayRollup('activeMin', day, [activeMin]),
      ...dayRollup('activeKcal', day, [Math.round(activeKcal)]),
      ...dayRollup('totalKcal', day, [Math.round(activeKcal) + Math.round(wholeDayKcal * share)]),
    );
    return { day, rollups, restingBurn: { wholeDayKcal, maxHr: maxHrOf(body.person), partial: share < 1 } };
  });
}
