import type { LocalDay } from '@health/domain/time/localDay';
import type { Transaction } from '@health/mobile/src/data/store/store';
import type { SamplePlan } from './samplePlan';

export const addSampleActivities = (
  _transaction: Transaction,
  _days: readonly LocalDay[],
  _plan: SamplePlan,
): void => undefined;
