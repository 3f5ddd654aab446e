import { u16Bytes } from '@health/bluetooth/codecs/byteReader';
import { attributes } from '@health/bluetooth/gatt/uuids';
import { omronRecordAccess } from '@health/bluetooth/measuring/recordAccess';
import { SECOND_MS } from '@health/domain/time/durations';
import type { PeripheralConnection, SimulatedCharacteristic } from '../radio/peripheral';
import type { Behaviour } from './behaviours';
import { createClockCharacteristics, type DeviceClock } from './clockCharacteristics';
import type { Packet } from './encodePackets';
import { createUserDataService, type ScaleState } from './userDataService';

const PACKET_INTERVAL_MS = 20;
const TIME_DEADLINE_MS = 5 * SECOND_MS;

export interface StoredRecord {
  slot?: number;
  packets: Packet[];
}

export interface Hardware {
  behaviour: Behaviour;
  deviceClock: DeviceClock;
  scale: ScaleState;
  memory: Set<StoredRecord>;
  /** The error that protected operations throw while the bond is missing or stale. */
  bondFailure: 'notBonded' | 'staleBond' | undefined;
  sleep(): void;
}

/** Serves one `connection`. Sends the stored records packet by packet once all `preconditions` are true. */
export function serveMemory(hardware: Hardware, connection: PeripheralConnection): SimulatedCharacteristic[] {
  const { behaviour, memory } = hardware;
  const preconditions = {
    time: behaviour.clock !== 'demanded',
    subscription: false,
    gate: behaviour.gate === undefined,
  };
  const sent = new Set<StoredRecord>();
  let consentedSlot: number | undefined;
  let currentTransfer: { record: StoredRecord; unsent: Packet[] } | undefined;
  let idleMs = 0;

  const listUnsentRecords = (): StoredRecord[] =>
    [...memory].filter(
      (record) => !sent.has(record) && (record.slot ?? consentedSlot) === (consentedSlot ?? record.slot),
    );

  function advanceIdleTimer(timeoutMs: number): void {
    idleMs += PACKET_INTERVAL_MS;
    if (idleMs <= timeoutMs) return;
    hardware.sleep();
    connection.hangUp();
  }

  function sendNextPacket(): void {
    // The device's timeouts start once the link is encrypted.
    if (hardware.bondFailure) return;
    if (!preconditions.subscription)
      return advanceIdleTimer(behaviour.clock === 'demanded' ? TIME_DEADLINE_MS : Infinity);
    if (!preconditions.gate) return;
    if (!currentTransfer?.unsent.length) {
      // Erased one interval after its last packet, so a disconnection in between causes a resend.
      if (currentTransfer && behaviour.memory === 'erases') memory.delete(currentTransfer.record);
      const [record] = listUnsentRecords();
      currentTransfer = record && { record, unsent: [...record.packets] };
    }
    const packet = currentTransfer?.unsent.shift();
    if (!currentTransfer || !packet) return advanceIdleTimer(behaviour.idleTimeoutMs);
    idleMs = 0;
    sent.add(currentTransfer.record);
    if (behaviour.memory === 'none') memory.delete(currentTransfer.record);
    connection.send(attributes[packet.channel], packet.bytes);
  }

  const sendTimer = setInterval(sendNextPacket, PACKET_INTERVAL_MS);
  connection.onClose(() => clearInterval(sendTimer));

  function handleRecordAccess([opcode]: Uint8Array): void {
    if (opcode === 0x01) preconditions.gate = true;
    if (opcode === 0x02) memory.clear();
    if (opcode === 0x04)
      connection.send(omronRecordAccess, Uint8Array.of(0x05, 0x00, ...u16Bytes(memory.size)));
  }

  function grantConsent(slot: number): void {
    consentedSlot = slot;
    preconditions.gate = true;
  }

  return [
    ...behaviour.channels.map((channel) => ({
      attribute: attributes[channel],
      onSubscribe() {
        preconditions.subscription = preconditions.time;
        idleMs = 0;
      },
    })),
    ...createClockCharacteristics(
      behaviour,
      hardware.deviceClock,
      connection,
      () => (preconditions.time = true),
    ),
    ...(behaviour.gate === 'recordAccess'
      ? [{ attribute: omronRecordAccess, write: handleRecordAccess }]
      : []),
    ...(behaviour.gate === 'consent'
      ? createUserDataService(hardware.scale, behaviour.vendorService, connection, grantConsent)
      : []),
  ];
}
