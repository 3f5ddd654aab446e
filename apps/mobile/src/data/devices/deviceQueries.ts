import type { DeviceType } from '@health/domain/devices/deviceType';
import type { Reader } from '../store/store';

export const listPairedDeviceTypes = (_reader: Reader): Promise<DeviceType[]> => Promise.resolve([]);
