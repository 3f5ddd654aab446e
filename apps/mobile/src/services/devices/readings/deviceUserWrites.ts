import { type DeviceUser, deviceUsers } from '@health/domain/devices/deviceUser';
import { getDeviceUser } from '../../../data/devices/deviceQueries';
import type { Transaction } from '../../../data/store/store';
import { applyAnswers } from './heldReadingWrites';

/** Also settles the readings that were waiting for this answer. */
export async function updateDeviceUser(
  transaction: Transaction,
  deviceId: string,
  changes: Partial<DeviceUser>,
): Promise<void> {
  const user = { ...(await getDeviceUser(transaction, deviceId)), ...changes };
  transaction.save(deviceUsers, [user]);
  await applyAnswers(transaction, [user]);
}
