import { type Device, devices } from '@health/domain/devices/device';
import type { DeviceType } from '@health/domain/devices/deviceType';
import { type DeviceUser, deviceUsers } from '@health/domain/devices/deviceUser';
import type { Reader } from '../store/store';
import { type DeviceAddress, deviceAddresses, syncSummaries, type SyncSummary } from './tables';

export interface DeviceEntry {
  device: Device;
  /** Absent where only another phone has paired it. */
  address: DeviceAddress | undefined;
  user: DeviceUser;
  summary: SyncSummary | undefined;
}

/** The account's devices, whichever phone paired them, oldest first. */
export const listPairedDevices = async (reader: Reader): Promise<Device[]> =>
  (await reader.list(devices))
    .filter(({ state }) => state === 'paired')
    .sort((a, b) => a.pairedAt - b.pairedAt);

export const listPairedDeviceTypes = async (reader: Reader): Promise<DeviceType[]> =>
  (await listPairedDevices(reader)).map(({ type }) => type);

export const getDeviceUser = async (reader: Reader, id: string): Promise<DeviceUser> =>
  (await reader.get(deviceUsers, id)) ?? { id };

export const listDeviceEntries = async (reader: Reader): Promise<DeviceEntry[]> =>
  Promise.all(
    (await listPairedDevices(reader)).map(async (device) => ({
      device,
      address: await reader.get(deviceAddresses, device.id),
      user: await getDeviceUser(reader, device.id),
      summary: await reader.get(syncSummaries, device.id),
    })),
  );
