import { classifyEpoch } from '@health/domain/activities/detection/detectEfforts';
import type { Motion } from '@health/domain/activities/detection/motionFeatures';
import { MOTION_EPOCH_S } from '@health/domain/wearables/motionEpoch';
import { asStored } from '../../activities/fitting/recordings';

export function answer({ epochS, epochs }: { epochS: number; epochs: Motion[] }): string[] {
  if (epochS !== MOTION_EPOCH_S)
    throw new Error(`Epochs must last ${MOTION_EPOCH_S} seconds, not ${epochS}.`);
  const stored = epochs.map(asStored);
  return stored.map((_, i) => classifyEpoch(stored, i) ?? 'none');
}
