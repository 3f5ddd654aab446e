import { type DeviceReading, leadingRecordIdOf, measurementsOf } from '@health/domain/devices/deviceReading';
import { ownerOfSlot } from '@health/domain/devices/deviceUser';
import { doubtsAbout, type KnownWeight } from '@health/domain/devices/review';
import type { Identified } from '@health/domain/entities/definition';
import { measurements, momentTaken } from '@health/domain/readings/measurement';
import { localDayOf } from '@health/domain/time/localDay';
import { getDeviceUser } from '../../../data/devices/deviceQueries';
import { listKnownWeights } from '../../../data/devices/knownWeights';
import { dismissedReadings, heldReadings } from '../../../data/devices/tables';
import type { Transaction } from '../../../data/store/store';

const byId = <Value extends Identified>(values: Value[]): Map<string, Value> =>
  new Map(values.map((value) => [value.id, value]));

/** Leaves out what this phone has seen before, but first completes any weight whose composition came late. */
async function withoutRepeats(
  transaction: Transaction,
  sent: readonly DeviceReading[],
): Promise<DeviceReading[]> {
  const readings = byId([...sent]);
  const leadingIds = [...readings.values()].map(leadingRecordIdOf);
  const storedOrDeleted = byId(await transaction.getRecords(measurements, leadingIds));
  const stored = byId(await transaction.getMany(measurements, leadingIds));
  const held = byId(await transaction.getMany(heldReadings, [...readings.keys()]));
  const dismissed = byId(await transaction.getMany(dismissedReadings, [...readings.keys()]));

  return [...readings.values()].filter((reading) => {
    const [inHistory, inInbox] = [stored.get(leadingRecordIdOf(reading)), held.get(reading.id)];
    if (reading.values.bodyFatPct !== undefined) {
      if (inHistory) transaction.saveIfNew(measurements, measurementsOf(reading, momentTaken(inHistory)));
      if (inInbox) transaction.put(heldReadings, [{ ...inInbox, values: reading.values }]);
    }
    return !inInbox && !dismissed.has(reading.id) && !storedOrDeleted.has(leadingRecordIdOf(reading));
  });
}

/** Sends each of a device's readings to the history, to the inbox or, if it is someone else's, nowhere. */
export async function placeReadings(
  transaction: Transaction,
  deviceId: string,
  readings: readonly DeviceReading[],
): Promise<{ saved: number; held: number; others: number }> {
  const user = await getDeviceUser(transaction, deviceId);
  const counts = { saved: 0, held: 0, others: 0 };
  const justSaved: KnownWeight[] = [];

  for (const reading of await withoutRepeats(transaction, readings)) {
    const { slot, time, values, arrived } = reading;
    if (slot !== undefined && ownerOfSlot(slot, user) === 'other') {
      counts.others++;
      continue;
    }
    const judgedByWeight = slot === undefined && values.weight !== undefined;
    const weights = judgedByWeight
      ? await listKnownWeights(transaction, localDayOf(time.moment ?? arrived))
      : [];
    const doubts = doubtsAbout(reading, user, [...justSaved, ...weights]);
    if (time.certain && doubts.length === 0) {
      transaction.saveIfNew(measurements, measurementsOf(reading, time.moment));
      if (values.weight !== undefined) justSaved.push({ weightKg: values.weight, at: time.moment.at });
      counts.saved++;
    } else {
      transaction.put(heldReadings, [{ ...reading, doubts }]);
      counts.held++;
    }
  }
  return counts;
}
