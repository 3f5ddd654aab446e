import type { Device } from '@health/domain/devices/device';
import type { DeviceType } from '@health/domain/devices/deviceType';
import type { HeldReading } from '@health/domain/devices/review';

export type DeviceRoutes = {
  AddDevice: undefined;
  PairDevice: { type: DeviceType };
  DeviceDetail: { deviceId: string };
  RenameDevice: { device: Device };
  ReviewInbox: undefined;
  ReadingTime: { reading: HeldReading };
};
