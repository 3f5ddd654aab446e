import type { MeasuringHost } from '@health/bluetooth/measuring/host';
import type { RawPacket } from '@health/bluetooth/packets/rawPacket';
import { SECOND_MS } from '@health/domain/time/durations';
import { rawPackets } from '../../../data/devices/tables';
import type { AccountContext } from '../../account/context';
import { settlePackets } from './settlePackets';

const RETRY_DELAY_MS = 10 * SECOND_MS;

type PacketStorage = Pick<MeasuringHost, 'savePacket' | 'settle' | 'recover'>;

/** Stores raw packets and decodes them, including those left by a killed process or a failed write. */
export function startPacketStorage({ store, ports, onClose }: AccountContext): PacketStorage {
  // The device may have erased these already, so a packet stays here until a write succeeds.
  const unsavedPackets = new Set<RawPacket>();
  const retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  onClose(() => retryTimers.forEach((timer) => clearTimeout(timer)));

  /** Packets that arrive during one commit share the next. */
  async function flushPackets(): Promise<void> {
    let batch: RawPacket[] = [];
    try {
      await store.write((transaction) => {
        batch = [...unsavedPackets];
        unsavedPackets.clear();
        transaction.put(rawPackets, batch);
      });
    } catch (error) {
      for (const packet of batch) unsavedPackets.add(packet);
      throw error;
    }
  }

  const decodeLink: PacketStorage['settle'] = (linkId, state, linkOpen) =>
    store.write(async (transaction) => {
      const packets = (await transaction.list(rawPackets)).filter((packet) => packet.linkId === linkId);
      return settlePackets(transaction, packets, { state, linkOpen }, ports.clock);
    });

  /** `isInterrupted` must select only packets of links that have ended. */
  async function recoverPackets(isInterrupted: (packet: RawPacket) => boolean): Promise<void> {
    if (unsavedPackets.size > 0) await flushPackets();
    const packets = (await store.list(rawPackets)).filter(isInterrupted);
    for (const linkId of new Set(packets.map((packet) => packet.linkId)))
      await decodeLink(linkId, 'cut', false);
  }

  /** A failed write closes its link, and the device may never connect again, so recovery runs on a timer. */
  function scheduleRetry(linkId: string): void {
    clearTimeout(retryTimers.get(linkId));
    const timer = setTimeout(() => {
      retryTimers.delete(linkId);
      recoverPackets((packet) => packet.linkId === linkId).catch(() => scheduleRetry(linkId));
    }, RETRY_DELAY_MS);
    retryTimers.set(linkId, timer);
  }

  function retryOnFailure<Value>(linkId: string, write: Promise<Value>): Promise<Value> {
    write.catch(() => scheduleRetry(linkId));
    return write;
  }

  const startupRecovery = recoverPackets(() => true).catch(ports.reportError);

  return {
    savePacket(packet) {
      unsavedPackets.add(packet);
      return retryOnFailure(packet.linkId, flushPackets());
    },
    settle: (linkId, state, linkOpen) => retryOnFailure(linkId, decodeLink(linkId, state, linkOpen)),
    async recover(deviceId) {
      await startupRecovery;
      await recoverPackets((packet) => packet.deviceId === deviceId);
    },
  };
}
