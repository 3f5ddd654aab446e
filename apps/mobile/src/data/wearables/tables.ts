import type { LocalTable } from '@health/domain/entities/definition';
import type { LocalDay } from '@health/domain/time/localDay';
import type { WearableDay } from '@health/domain/wearables/rollUpWearables';

export type RestingBurn = { id: LocalDay } & NonNullable<WearableDay['restingBurn']>;

/** The resting burn behind each day's total, which shows the days that time, a weigh-in or a profile edit outdates. */
export const restingBurns: LocalTable<RestingBurn> = {
  name: 'restingBurns',
  columnsOf: ({ partial }) => ({ partial: Number(partial) }),
  indexes: [['partial']],
};

export const wearableTables: LocalTable[] = [restingBurns];
