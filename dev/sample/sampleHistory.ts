import { slicesOf } from '@health/domain/lists';
import { currentDay, daysEnding, daysIn } from '@health/domain/time/localDay';
import type { AccountContext } from '@health/mobile/src/services/account/context';
import { addSampleActivities } from './sampleActivities';
import { addSampleFood } from './sampleFood';
import type { SamplePlan } from './samplePlan';
import { addSampleReadings } from './sampleReadings';
import { addSampleWearables } from './sampleWearables';

const DAYS_PER_WRITE = 60;

/** Writes an invented history that ends today, through the app's own write path. */
export async function addSampleHistory(
  { store, derivations }: AccountContext,
  dayCount: number,
  plan: SamplePlan,
): Promise<void> {
  for (const days of slicesOf(daysIn(daysEnding(currentDay(plan.clock), dayCount)), DAYS_PER_WRITE)) {
    await store.write((transaction) => {
      for (const add of [addSampleReadings, addSampleWearables, addSampleActivities, addSampleFood])
        add(transaction, days, plan);
    });
  }
  await derivations.settle();
}
