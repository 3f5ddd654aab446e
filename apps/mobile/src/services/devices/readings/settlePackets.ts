import type { PacketFailure } from '@health/bluetooth/codecs/byteReader';
import type { RawPacket } from '@health/bluetooth/packets/rawPacket';
import { readPackets } from '@health/bluetooth/packets/readPackets';
import type { Delivery } from '@health/domain/devices/readingTimes';
import type { Zone } from '@health/domain/time/clock';
import { deviceClocks, dismissedReadings, rawPackets, syncSummaries } from '../../../data/devices/tables';
import type { Transaction } from '../../../data/store/store';
import { placeReadings } from './placeReadings';

/**
 * Turns one connection's packets into readings, in the transaction that drops them: a kill leaves one or the other.
 * Resolves with the number of readings and faults that had not been seen before.
 */
export async function settlePackets(
  transaction: Transaction,
  packets: readonly RawPacket[],
  progress: { state: Delivery['state']; linkOpen: boolean },
  zone: Zone,
): Promise<number> {
  if (!packets[0]) return 0;
  const { deviceId, linkId, connectedAt } = packets[0];
  const checks = (await transaction.get(deviceClocks, deviceId))?.checks ?? [];
  const { readings, faults, settledIds } = readPackets(packets, { ...progress, connectedAt, checks }, zone);
  const { saved, held, others } = await placeReadings(transaction, deviceId, readings);
  transaction.drop(rawPackets, settledIds);

  const newFaults = new Map(faults.map(({ id, failure }) => [id, failure]));
  for (const { id } of await transaction.getMany(dismissedReadings, [...newFaults.keys()]))
    newFaults.delete(id);
  transaction.put(
    dismissedReadings,
    [...newFaults.keys()].map((id) => ({ id })),
  );
  const countOf = (failure: PacketFailure): number =>
    [...newFaults.values()].filter((f) => f === failure).length;

  const news = saved + held + newFaults.size;
  if (news + others > 0) {
    const earlier = await transaction.get(syncSummaries, deviceId);
    const sameLink = earlier?.linkId === linkId ? earlier : undefined;
    // A housemate's readings leave no trace, so they look new at each resend and must not clear the summary.
    const base = news === 0 ? earlier : sameLink;
    transaction.put(syncSummaries, [
      {
        id: deviceId,
        linkId: base?.linkId ?? linkId,
        saved: (base?.saved ?? 0) + saved,
        failed: (base?.failed ?? 0) + countOf('failed'),
        malformed: (earlier?.malformed ?? 0) + countOf('malformed'),
        otherUsers: others > 0 || base?.otherUsers === true,
      },
    ]);
  }
  return news;
}
