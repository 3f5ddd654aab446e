import { deviceUsers } from '@health/domain/devices/deviceUser';
import type { HeldReading } from '@health/domain/devices/review';
import { measurements } from '@health/domain/readings/measurement';
import type { Moment } from '@health/domain/time/moment';
import { getDeviceUser } from '../../../data/devices/deviceQueries';
import { dismissedReadings, heldReadings } from '../../../data/devices/tables';
import type { Transaction } from '../../../data/store/store';
import type { AccountContext } from '../../account/context';
import type { Undo } from '../../account/undoableDeletes';
import { updateDeviceUser } from './deviceUserWrites';
import { applyAnswers, clearDoubts } from './heldReadingWrites';

/** The user's answers about readings that wait for review. */
export interface InboxService {
  /** Stores that slot's readings, and drops every other slot's, now and from now on. */
  claimSlot(deviceId: string, slot: number): Promise<void>;
  disownSlot(deviceId: string, slot: number): Promise<Undo>;
  /** The reading is the user's, and right as it stands. */
  keep(readingId: string): Promise<void>;
  setTime(readingId: string, moment: Moment): Promise<void>;
  acceptSuggestedTimes(readingIds: readonly string[]): Promise<void>;
  discard(readingIds: readonly string[]): Promise<Undo>;
}

export function startInbox({ store, ports, onClose }: AccountContext): InboxService {
  // The answer may be given on another phone.
  onClose(
    store.subscribe((changed) => {
      if (
        changed.has(heldReadings.name) ||
        ![deviceUsers, measurements].some(({ name }) => changed.has(name))
      )
        return;
      store
        .write(async (transaction) => {
          if ((await transaction.count(heldReadings)) > 0)
            await applyAnswers(transaction, await transaction.list(deviceUsers));
        })
        .catch(ports.reportError);
    }),
  );

  const answer = (
    ids: readonly string[],
    apply: (to: Transaction, reading: HeldReading) => void,
  ): Promise<void> =>
    store.write(async (transaction) => {
      for (const reading of await transaction.getMany(heldReadings, ids)) apply(transaction, reading);
    });

  return {
    claimSlot: (deviceId, mySlot) =>
      store.write((transaction) => updateDeviceUser(transaction, deviceId, { mySlot })),

    disownSlot: (deviceId, slot) =>
      store.write(async (transaction): Promise<Undo> => {
        const { otherSlots = [] } = await getDeviceUser(transaction, deviceId);
        const dropped = (await transaction.list(heldReadings)).filter(
          (reading) => reading.deviceId === deviceId && reading.slot === slot,
        );
        await updateDeviceUser(transaction, deviceId, { otherSlots: [...new Set([...otherSlots, slot])] });
        return () =>
          store.write(async (undoing) => {
            await updateDeviceUser(undoing, deviceId, { otherSlots });
            undoing.put(heldReadings, dropped);
          });
      }),

    keep: (id) => answer([id], (to, reading) => clearDoubts(to, reading, ['range', 'weight', 'owner'])),

    setTime: (id, moment) =>
      answer([id], (to, reading) =>
        clearDoubts(to, { ...reading, time: { certain: true, moment } }, ['time']),
      ),

    acceptSuggestedTimes: (ids) =>
      answer(ids, (to, reading) => clearDoubts(to, reading, reading.time.moment ? ['time'] : [])),

    async discard(ids) {
      const discarded: HeldReading[] = [];
      await answer(ids, (transaction, reading) => {
        discarded.push(reading);
        transaction.drop(heldReadings, [reading.id]);
        transaction.put(dismissedReadings, [{ id: reading.id }]);
      });
      return () =>
        store.write((transaction) => {
          transaction.put(heldReadings, discarded);
          transaction.drop(dismissedReadings, ids);
        });
    },
  };
}
