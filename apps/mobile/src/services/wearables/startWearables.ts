import type { AccountContext } from '../account/context';
import type { DevicesService } from '../devices/startDevices';
import { keepRollupsCurrent } from './keepRollupsCurrent';

export interface WearablesService {
  liveHeartRate: {
    /** A mobx observable. */
    readonly bpm: number | undefined;
    /** Keeps a wearable connected, and stores its rates as samples, until the returned function is called. */
    start(): () => void;
  };
}

export function startWearables(context: AccountContext, _devices: DevicesService): WearablesService {
  keepRollupsCurrent(context);
  return { liveHeartRate: { bpm: undefined, start: () => () => undefined } };
}
