import { bangleWatch } from '@health/bluetooth/wearables/bangle/bangleWatch';
import { heartRateStrap } from '@health/bluetooth/wearables/heartRateStrap';
import { infiniTimeBand } from '@health/bluetooth/wearables/infiniTimeBand';
import { sleepNights } from '@health/domain/sleep/sleepNight';
import type { Sleep } from '@health/domain/sleep/sleepOfDay';
import type { LocalDay } from '@health/domain/time/localDay';
import { watchApp } from '@health/watch/watchApp.generated';
import { type DeletableMetric, deleteDay } from '../../data/wearables/deleteDay';
import type { AccountContext } from '../account/context';
import type { Undo } from '../account/undoableDeletes';
import type { DevicesService } from '../devices/startDevices';
import { keepRollupsCurrent } from './keepRollupsCurrent';
import { type LiveHeartRate, startLiveHeartRate } from './liveHeartRate';
import { wearableDriver } from './wearableDriver';

export interface WearablesService {
  liveHeartRate: LiveHeartRate;
  removeSleep(sleep: Sleep): Promise<Undo>;
  /** Deletes what every source has recorded on that day so far. It cannot be undone. */
  removeDay(metric: DeletableMetric, day: LocalDay): Promise<void>;
}

export function startWearables(
  context: AccountContext,
  devices: Pick<DevicesService, 'register' | 'hold'>,
): WearablesService {
  const { store, deletes } = context;
  const liveHeartRate = startLiveHeartRate(context, devices);
  keepRollupsCurrent(context);
  for (const kind of [bangleWatch(watchApp), infiniTimeBand, heartRateStrap])
    devices.register(wearableDriver(kind, context, liveHeartRate));
  return {
    liveHeartRate,
    removeSleep: ({ recordIds }) => deletes.remove(sleepNights, recordIds),
    removeDay: (metric, day) => store.write((transaction) => deleteDay(transaction, metric, day)),
  };
}
