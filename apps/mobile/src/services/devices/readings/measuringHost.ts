import type { MeasuringHost } from '@health/bluetooth/measuring/host';
import type { RawPacket } from '@health/bluetooth/packets/rawPacket';
import { groupBy } from '@health/domain/lists';
import { getDeviceUser } from '../../../data/devices/deviceQueries';
import { deviceClocks, rawPackets } from '../../../data/devices/tables';
import { getProfile } from '../../../data/profile/profileQueries';
import type { AccountContext } from '../../account/context';
import { updateDeviceUser } from './deviceUserWrites';
import { settlePackets } from './settlePackets';

export function startMeasuringHost({ store, ports }: AccountContext): MeasuringHost {
  const { clock, randomId, reportError } = ports;
  // A device may have erased these already, so one that could not be written is kept for the next try.
  const unsaved = new Set<RawPacket>();

  /** Packets that arrive during one commit share the next. */
  async function saveUnsaved(): Promise<void> {
    let saving: RawPacket[] = [];
    try {
      await store.write((transaction) => {
        saving = [...unsaved];
        unsaved.clear();
        transaction.put(rawPackets, saving);
      });
    } catch (error) {
      for (const packet of saving) unsaved.add(packet);
      throw error;
    }
  }

  /** Packets of connections that ended with a kill or a full disk. */
  const settleLeftovers = (isLeftOver: (packet: RawPacket) => boolean): Promise<void> =>
    store.list(rawPackets).then(async (packets) => {
      for (const linkId of groupBy(packets.filter(isLeftOver), (packet) => packet.linkId).keys())
        await settle(linkId, 'cut', false);
    });

  const settle: MeasuringHost['settle'] = (linkId, state, linkOpen) =>
    store.write(async (transaction) => {
      const packets = (await transaction.list(rawPackets)).filter((packet) => packet.linkId === linkId);
      return settlePackets(transaction, packets, { state, linkOpen }, clock);
    });

  const recovered = settleLeftovers(() => true).catch(reportError);

  return {
    clock,
    randomId,
    settle,
    async recover(deviceId) {
      await recovered;
      await saveUnsaved();
      await settleLeftovers((packet) => packet.deviceId === deviceId);
    },
    savePacket(packet) {
      unsaved.add(packet);
      return saveUnsaved();
    },
    getClockChecks: async (id) => (await store.get(deviceClocks, id))?.checks ?? [],
    saveClockChecks: (id, checks) =>
      store.write((transaction) => transaction.put(deviceClocks, [{ id, checks }])),
    getUser: (id) => getDeviceUser(store, id),
    updateUser: (id, changes) => store.write((transaction) => updateDeviceUser(transaction, id, changes)),
    getProfile: () => getProfile(store),
  };
}
