import type { DeviceType } from '../devices/deviceType';
import {
  bmiRanges,
  bodyFatRanges,
  diastolicRanges,
  type RangesFor,
  restingHrRanges,
  sleepDurationRanges,
  sleepEfficiencyRanges,
  stepRanges,
  systolicRanges,
  temperatureRanges,
} from './ranges';

export interface Bounds {
  min: number;
  max: number;
}

export interface Metric {
  label: string;
  /** The stored unit, which is always metric. */
  unit: string;
  /** Set where the value is shown in another form than it is stored in. */
  quantity?: 'bodyWeight' | 'mass' | 'temperature' | 'duration';
  decimals: number;
  /** Typed values must lie within these. A device's value outside them goes to review. */
  bounds: Bounds;
  /** `readings`: each value stands alone and a day is their mean. `daily`: a day has one figure. */
  aggregation: 'readings' | 'daily';
  chart: 'line' | 'bars';
  devices: readonly DeviceType[];
  rangesFor?: RangesFor;
  /** Its graphs, goals and advice obey `dietActivityEnabled`. */
  dietActivity?: true;
}

const reading = { aggregation: 'readings', chart: 'line' } as const;
const dailyTotal = { aggregation: 'daily', chart: 'bars', decimals: 0 } as const;
const fromCuff = { ...reading, decimals: 0, devices: ['bpUpperArm', 'bpWrist'] } as const;
const fromScale = { ...reading, decimals: 1, devices: ['scale'] } as const;
const bodyShare = { ...fromScale, unit: '%', bounds: { min: 1, max: 99 } } as const;
const heartRate = { unit: 'bpm', decimals: 0, bounds: { min: 25, max: 250 }, chart: 'line' } as const;
const energy = { ...dailyTotal, unit: 'kcal', bounds: { min: 0, max: 20_000 }, dietActivity: true } as const;
const minutes = { ...dailyTotal, unit: 'min', bounds: { min: 0, max: 1440 }, devices: ['watch'] } as const;

const catalogue = {
  systolic: {
    ...fromCuff,
    label: 'Systolic',
    unit: 'mmHg',
    bounds: { min: 60, max: 260 },
    rangesFor: () => systolicRanges,
  },
  diastolic: {
    ...fromCuff,
    label: 'Diastolic',
    unit: 'mmHg',
    bounds: { min: 30, max: 160 },
    rangesFor: () => diastolicRanges,
  },
  pulse: { ...fromCuff, ...heartRate, label: 'Pulse' },
  weight: {
    ...fromScale,
    label: 'Weight',
    unit: 'kg',
    quantity: 'bodyWeight',
    bounds: { min: 20, max: 300 },
  },
  bmi: { ...fromScale, label: 'BMI', unit: '', bounds: { min: 5, max: 150 }, rangesFor: bmiRanges },
  bodyFatPct: { ...bodyShare, label: 'Body fat', bounds: { min: 1, max: 80 }, rangesFor: bodyFatRanges },
  musclePct: { ...bodyShare, label: 'Muscle' },
  skeletalMusclePct: { ...bodyShare, label: 'Skeletal muscle', devices: [] },
  totalMusclePct: { ...bodyShare, label: 'Total muscle', devices: [] },
  waterPct: { ...bodyShare, label: 'Water' },
  boneKg: { ...fromScale, label: 'Bone', unit: 'kg', quantity: 'mass', bounds: { min: 0.5, max: 10 } },
  tempC: {
    ...reading,
    label: 'Temperature',
    unit: '°C',
    quantity: 'temperature',
    decimals: 1,
    bounds: { min: 34, max: 43 },
    devices: ['earThermometer'],
    rangesFor: () => temperatureRanges,
  },
  hr: {
    ...heartRate,
    label: 'Heart rate',
    aggregation: 'readings',
    devices: ['watch', 'band', 'heartRateStrap'],
  },
  restingHr: {
    ...heartRate,
    label: 'Resting heart rate',
    aggregation: 'daily',
    devices: ['watch'],
    rangesFor: restingHrRanges,
  },
  hrRecovery: {
    ...heartRate,
    label: 'Heart rate recovery',
    bounds: { min: 0, max: 150 },
    aggregation: 'readings',
    devices: ['watch'],
  },
  steps: {
    ...dailyTotal,
    label: 'Steps',
    unit: 'steps',
    bounds: { min: 0, max: 200_000 },
    devices: ['watch', 'band'],
    rangesFor: stepRanges,
    dietActivity: true,
  },
  activeMin: { ...minutes, label: 'Active minutes', dietActivity: true },
  activeKcal: { ...energy, label: 'Active calories', devices: ['watch', 'band'] },
  totalKcal: { ...energy, label: 'Total calories', devices: ['watch', 'band'] },
  intakeKcal: { ...energy, label: 'Calories eaten', devices: [] },
  sodiumMg: {
    ...dailyTotal,
    label: 'Sodium',
    unit: 'mg',
    bounds: { min: 0, max: 100_000 },
    devices: [],
    dietActivity: true,
  },
  asleepMin: { ...minutes, label: 'Sleep', quantity: 'duration', rangesFor: sleepDurationRanges },
  inBedMin: { ...minutes, label: 'Time in bed', quantity: 'duration' },
  efficiencyPct: {
    ...dailyTotal,
    label: 'Sleep efficiency',
    unit: '%',
    bounds: { min: 0, max: 100 },
    chart: 'line',
    devices: ['watch'],
    rangesFor: sleepEfficiencyRanges,
  },
  awakenings: {
    ...dailyTotal,
    label: 'Awakenings',
    unit: '',
    bounds: { min: 0, max: 100 },
    devices: ['watch'],
  },
} satisfies Record<string, Metric>;

export type MetricId = keyof typeof catalogue;

export const metrics: Record<MetricId, Metric> = catalogue;

export const metricIds = Object.keys(catalogue) as MetricId[];

/** Blood pressure goes by `systolic` and is always shown with its other half. */
export const partnerOf = (metric: MetricId): MetricId | undefined =>
  metric === 'systolic' ? 'diastolic' : undefined;

export const titleOf = (metric: MetricId): string =>
  partnerOf(metric) ? 'Blood pressure' : metrics[metric].label;
