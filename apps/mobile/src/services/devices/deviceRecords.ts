import type { Advert } from '@health/bluetooth/gatt/radio';
import type { Identity, SyncReport } from '@health/bluetooth/lifecycle/driver';
import { type Device, devices, MAX_DEVICE_TEXT_LENGTH } from '@health/domain/devices/device';
import { type DeviceType, deviceTypeLabels } from '@health/domain/devices/deviceType';
import { stableId } from '@health/domain/entities/stableId';
import { deviceAddresses, syncSummaries } from '../../data/devices/tables';
import type { Transaction } from '../../data/store/store';
import type { AccountContext } from '../account/context';
import { updateDeviceUser } from './readings/deviceUserWrites';

/** What the user can change about a paired device. */
export interface DeviceEdits {
  rename(deviceId: string, name: string): Promise<void>;
  /** Its readings stay, and so do the user's slot and code, in case it is paired again. */
  forget(deviceId: string): Promise<void>;
  setShared(deviceId: string, shared: boolean): Promise<void>;
  /** Clears the slot and consent code, so that the next sync or pairing asks for them again. */
  forgetSlot(deviceId: string): Promise<void>;
  dismissFaults(deviceId: string): Promise<void>;
}

export interface DeviceRecords {
  edits: DeviceEdits;
  describe(type: DeviceType, name: string, identity: Identity): Promise<Device>;
  savePairing(device: Device, advert: Advert): Promise<void>;
  saveSync(deviceId: string, report: SyncReport): Promise<void>;
}

/** Devices pad their texts with control characters, and nothing limits their length. */
export const deviceText = (text: string): string =>
  [...text]
    .filter((character) => character >= ' ')
    .join('')
    .trim()
    .slice(0, MAX_DEVICE_TEXT_LENGTH);

export function deviceRecords({ store, ports: { clock } }: AccountContext): DeviceRecords {
  async function update(
    transaction: Transaction,
    id: string,
    changesTo: (device: Device) => Partial<Device>,
  ): Promise<void> {
    const device = await transaction.get(devices, id);
    if (device) transaction.save(devices, [{ ...device, ...changesTo(device) }]);
  }

  return {
    async describe(type, name, { model, serial, firmware }) {
      const id = stableId('device', model, serial);
      const known = await store.get(devices, id);
      return {
        ...known,
        id,
        type,
        name: known?.name ?? (name || deviceTypeLabels[type]),
        firmware: deviceText(firmware),
        pairedAt: known?.state === 'paired' ? known.pairedAt : clock.now(),
        state: 'paired',
      };
    },

    savePairing: (device, { bleId, name, services }) =>
      store.write(async (transaction) => {
        // One piece of hardware under two identities would have each reading stored twice.
        const rivals = (await transaction.list(deviceAddresses)).filter((address) => address.bleId === bleId);
        transaction.drop(
          deviceAddresses,
          rivals.map(({ id }) => id),
        );
        transaction.put(deviceAddresses, [{ id: device.id, bleId, name, services }]);
        transaction.save(devices, [device]);
      }),

    saveSync: (id, { batteryPct, firmware }) =>
      store.write(async (transaction) => {
        const device = await transaction.get(devices, id);
        if (!device) return;
        const syncedDevice: Device = {
          ...device,
          lastSyncAt: clock.now(),
          batteryPct: batteryPct ?? device.batteryPct,
          firmware: deviceText(firmware ?? device.firmware),
        };
        // `save` would overwrite a `name` or `state` that another phone changed and this one has not pulled.
        transaction.amend(devices, [syncedDevice]);
      }),

    edits: {
      rename: (id, name) =>
        store.write((transaction) =>
          update(transaction, id, (device) => ({ name: deviceText(name) || device.name })),
        ),
      forget: (id) =>
        store.write(async (transaction) => {
          await update(transaction, id, () => ({ state: 'removed' }));
          transaction.drop(deviceAddresses, [id]);
          transaction.drop(syncSummaries, [id]);
        }),
      setShared: (id, shared) => store.write((transaction) => updateDeviceUser(transaction, id, { shared })),
      forgetSlot: (id) =>
        store.write((transaction) =>
          updateDeviceUser(transaction, id, { mySlot: undefined, otherSlots: [], consentCode: undefined }),
        ),
      dismissFaults: (id) =>
        store.write(async (transaction) => {
          const summary = await transaction.get(syncSummaries, id);
          if (summary) transaction.put(syncSummaries, [{ ...summary, failed: 0, malformed: 0 }]);
        }),
    },
  };
}
