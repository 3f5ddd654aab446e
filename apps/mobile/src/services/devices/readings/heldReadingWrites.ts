import { leadingRecordIdOf, measurementsOf } from '@health/domain/devices/deviceReading';
import { type DeviceUser, ownerOfSlot } from '@health/domain/devices/deviceUser';
import type { Doubt, HeldReading } from '@health/domain/devices/review';
import { measurements } from '@health/domain/readings/measurement';
import { heldReadings } from '../../../data/devices/tables';
import type { Transaction } from '../../../data/store/store';

/** With its last doubt gone, the reading moves from the inbox to the history. */
export function clearDoubts(transaction: Transaction, reading: HeldReading, cleared: readonly Doubt[]): void {
  const doubts = reading.doubts.filter((doubt) => !cleared.includes(doubt));
  const { moment } = reading.time;
  if (doubts.length > 0 || !moment) return transaction.put(heldReadings, [{ ...reading, doubts }]);
  transaction.saveIfNew(measurements, measurementsOf(reading, moment));
  transaction.drop(heldReadings, [reading.id]);
}

/** Takes out of the inbox whatever these users' slots, or another phone, have settled. */
export async function applyAnswers(transaction: Transaction, users: readonly DeviceUser[]): Promise<void> {
  const held = await transaction.list(heldReadings);
  const records = await transaction.getRecords(measurements, held.map(leadingRecordIdOf));
  const settledElsewhere = new Set(records.map(({ id }) => id));

  for (const reading of held) {
    const user = users.find(({ id }) => id === reading.deviceId);
    const owner = user && reading.slot !== undefined ? ownerOfSlot(reading.slot, user) : 'unknown';
    if (owner === 'other' || settledElsewhere.has(leadingRecordIdOf(reading)))
      transaction.drop(heldReadings, [reading.id]);
    else if (owner === 'me' && reading.doubts.includes('slot')) clearDoubts(transaction, reading, ['slot']);
  }
}
