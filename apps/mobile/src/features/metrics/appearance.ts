import type { MetricId } from '@health/domain/metrics/catalogue';
import type { IconName } from '../../ui/Icon';
import type { ColorName } from '../../ui/theme';

export const appearanceOf: Record<MetricId, { icon: IconName; color: ColorName }> = {
  systolic: { icon: 'heart-pulse', color: 'heart' },
  diastolic: { icon: 'heart-pulse', color: 'heartSecond' },
  pulse: { icon: 'pulse', color: 'heart' },
  weight: { icon: 'scale-bathroom', color: 'body' },
  bmi: { icon: 'human', color: 'body' },
  bodyFatPct: { icon: 'human', color: 'body' },
  musclePct: { icon: 'arm-flex-outline', color: 'body' },
  skeletalMusclePct: { icon: 'arm-flex-outline', color: 'body' },
  totalMusclePct: { icon: 'arm-flex-outline', color: 'body' },
  waterPct: { icon: 'water-outline', color: 'body' },
  boneKg: { icon: 'bone', color: 'body' },
  tempC: { icon: 'thermometer', color: 'temperature' },
  hr: { icon: 'heart-outline', color: 'heart' },
  restingHr: { icon: 'heart-half-full', color: 'heart' },
  hrRecovery: { icon: 'trending-down', color: 'heart' },
  steps: { icon: 'shoe-print', color: 'activity' },
  activeMin: { icon: 'timer-outline', color: 'activity' },
  activeKcal: { icon: 'fire', color: 'activity' },
  totalKcal: { icon: 'lightning-bolt-outline', color: 'activity' },
  intakeKcal: { icon: 'silverware-fork-knife', color: 'food' },
  sodiumMg: { icon: 'shaker-outline', color: 'food' },
  asleepMin: { icon: 'weather-night', color: 'sleep' },
  inBedMin: { icon: 'bed-outline', color: 'sleep' },
  efficiencyPct: { icon: 'sleep', color: 'sleep' },
  awakenings: { icon: 'eye-outline', color: 'sleep' },
};
