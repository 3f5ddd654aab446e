import { type Device, devices } from '@health/domain/devices/device';
import type { DeviceType } from '@health/domain/devices/deviceType';
import type { Reader } from '../store/store';

/** The account's devices, whichever phone paired them, oldest first. */
export const listPairedDevices = async (reader: Reader): Promise<Device[]> =>
  (await reader.list(devices))
    .filter(({ state }) => state === 'paired')
    .sort((a, b) => a.pairedAt - b.pairedAt);

export const listPairedDeviceTypes = async (reader: Reader): Promise<DeviceType[]> =>
  (await listPairedDevices(reader)).map(({ type }) => type);
