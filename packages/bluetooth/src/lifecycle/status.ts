import type { DeviceFailure } from '../gatt/failure';

/** What a paired device is doing now. `waiting` is the normal state of one that sleeps. */
export interface DeviceStatus {
  phase: 'waiting' | 'searching' | 'syncing' | 'connected';
  /** From 0 to 1, where the device says how much it holds. */
  progress?: number;
  /** Why the last attempt came to nothing. */
  failure?: DeviceFailure;
}
