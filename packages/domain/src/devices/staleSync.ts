import { HOUR_MS } from '../time/durations';
import type { Device } from './device';
import type { DeviceType } from './deviceType';

const STALE_AFTER_MS = 48 * HOUR_MS;

/** These lie in a drawer for weeks by design, and hold nothing that a late sync would lose. */
const usedNowAndThen: readonly DeviceType[] = ['earThermometer', 'heartRateStrap'];

export const lastContactAt = ({ lastSyncAt, pairedAt }: Device): number => lastSyncAt ?? pairedAt;

/** When the user should hear that a device has stopped syncing. */
export const syncStaleAt = (device: Device): number | undefined =>
  usedNowAndThen.includes(device.type) ? undefined : lastContactAt(device) + STALE_AFTER_MS;
