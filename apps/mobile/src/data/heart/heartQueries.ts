import type { Device } from '@health/domain/devices/device';
import { metrics } from '@health/domain/metrics/catalogue';
import { listPairedDevices } from '../devices/deviceQueries';
import type { Reader } from '../store/store';

export const listHeartRateDevices = async (reader: Reader): Promise<Device[]> =>
  (await listPairedDevices(reader)).filter(({ type }) => metrics.hr.devices.includes(type));
