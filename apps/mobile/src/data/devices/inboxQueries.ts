import { devices } from '@health/domain/devices/device';
import { type HeldReading, likelyTimeOf } from '@health/domain/devices/review';
import { groupBy } from '@health/domain/lists';
import type { Reader } from '../store/store';
import { heldReadings } from './tables';

/** One user of one device, whose readings wait until the account's owner says whether it is them. */
export interface SlotQuestion {
  deviceId: string;
  slot: number;
  /** Newest first. */
  readings: HeldReading[];
}

export interface Inbox {
  slotQuestions: SlotQuestion[];
  /** Those that are asked about one by one, newest first. */
  readings: HeldReading[];
  deviceNames: Record<string, string>;
}

export async function getInbox(reader: Reader): Promise<Inbox> {
  const held = (await reader.list(heldReadings)).sort((a, b) => likelyTimeOf(b) - likelyTimeOf(a));
  const bySlot = groupBy(
    held.filter(({ doubts }) => doubts.includes('slot')),
    ({ deviceId, slot }) => `${deviceId}.${slot}`,
  );
  return {
    slotQuestions: [...bySlot.values()]
      .map((readings) => ({ deviceId: readings[0].deviceId, slot: readings[0].slot ?? 0, readings }))
      .sort((a, b) => a.deviceId.localeCompare(b.deviceId) || a.slot - b.slot),
    readings: held.filter(({ doubts }) => !doubts.includes('slot')),
    deviceNames: Object.fromEntries((await reader.list(devices)).map(({ id, name }) => [id, name])),
  };
}
