import type { DeviceReading, SentReading } from '@health/domain/devices/deviceReading';
import { type Delivery, withTimes } from '@health/domain/devices/readingTimes';
import { stableId } from '@health/domain/entities/stableId';
import type { Zone } from '@health/domain/time/clock';
import type { PacketFailure } from '../codecs/byteReader';
import { groupPackets } from './groupPackets';
import type { Measured } from './measuredValues';
import type { RawPacket } from './rawPacket';

export interface Fault {
  /** The same for a resent copy, so that the user hears of it once. */
  id: string;
  failure: PacketFailure;
}

export interface PacketsRead {
  readings: DeviceReading[];
  faults: Fault[];
  /** The packets that have nothing more to tell, and can be dropped. */
  settledIds: string[];
}

/** Beyond any unusual reading that a user might want to keep. */
const ABSURD_VALUE = 1000;
/** The shortest packet that can hold a time stamp, which is a weight's. */
const STAMPED_HEX_LENGTH = 20;

const isMeasurable = ({ values }: Measured): boolean =>
  Object.values(values).every((value) => value > 0 && value < ABSURD_VALUE);

/**
 * Stamped bytes are their own identity. Without a stamp, equal bytes are separate readings:
 * each arrival counts, or each place in the memory where the device resends all of it.
 */
function idMaker(): (packet: RawPacket, stamped: boolean) => string {
  const copies = new Map<string, number>();
  return ({ id, deviceId, channel, hex, resends }, stamped) => {
    if (stamped) return stableId(deviceId, channel, hex);
    const copy = (copies.get(hex) ?? 0) + 1;
    copies.set(hex, copy);
    return stableId(deviceId, channel, hex, resends ? copy : id);
  };
}

/** What the unsettled packets of one connection say. Reading them twice gives the same ids. */
export function readPackets(
  packets: readonly RawPacket[],
  delivery: Delivery & { linkOpen: boolean },
  zone: Zone,
): PacketsRead {
  const groups = groupPackets([...packets].sort((a, b) => a.sequence - b.sequence));
  const last = groups.at(-1);
  const fromScale = last?.packets[0].channel === 'weight' || last?.packets[0].channel === 'bodyComposition';
  // Composition can come seconds after its weight, which is shown at once but kept to be joined with it.
  const mayGrow = delivery.linkOpen && fromScale ? last : undefined;

  const idOf = idMaker();
  const sent: (SentReading & { settles: RawPacket[] })[] = [];
  const faults: Fault[] = [];
  const settled: RawPacket[] = [];
  for (const group of groups) {
    const [first] = group.packets;
    const { measured } = group;
    if (measured.ok && isMeasurable(measured.value)) {
      const id = idOf(first, measured.value.deviceTime !== undefined);
      const settles = group === mayGrow ? [] : group.packets;
      sent.push({ ...measured.value, id, deviceId: first.deviceId, arrived: first.arrived, settles });
    } else if (group !== mayGrow) {
      const id = idOf(first, first.hex.length >= STAMPED_HEX_LENGTH);
      faults.push({ id, failure: measured.ok ? 'failed' : measured.failure });
      settled.push(...group.packets);
    }
  }

  // What follows a reading can decide its time, so one in doubt waits for the burst to end.
  const ripe = withTimes(sent, delivery, zone).filter(
    ({ time }) => time.certain || delivery.state !== 'running',
  );
  return {
    readings: ripe.map(({ settles, ...reading }) => reading),
    faults,
    settledIds: [...settled, ...ripe.flatMap(({ settles }) => settles)].map(({ id }) => id),
  };
}
