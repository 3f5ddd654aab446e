import type { Link } from '../gatt/radio';
import { attributes } from '../gatt/uuids';
import { readBatteryPct } from '../lifecycle/deviceInformation';
import type { PairingDialog } from '../lifecycle/driver';
import { checkAndSetClock } from './deviceClock';
import type { MeasuringHost } from './host';
import type { Model, Step } from './models';
import { type Reception, startReception } from './reception';
import { requestStoredRecords } from './recordAccess';
import { giveConsent } from './scaleConsent';
import { openUserControl, type UserControl } from './userData';

/** What a device must hear before it hands over its readings, and what was learnt on the way. */
export interface Handshake {
  reception: Reception;
  batteryPct?: number;
  /** Known only where the device counts its records. */
  expectedPackets?: number;
  /** The device accepted a write, which it does only from a phone that it trusts. */
  accepted: boolean;
  /** `dialog` is given while pairing. */
  run(steps: readonly Step[], dialog?: PairingDialog): Promise<void>;
}

export function prepareHandshake(link: Link, host: MeasuringHost, deviceId: string, model: Model): Handshake {
  const reception = startReception(link, host, deviceId, model);
  let control: UserControl | undefined;

  const perform: Record<Step, (dialog?: PairingDialog) => Promise<unknown> | void> = {
    battery: async () => (handshake.batteryPct = await readBatteryPct(link)),
    clock: async () => (handshake.accepted = await checkAndSetClock(link, host, deviceId, 'atOnce')),
    announcedClock: async () =>
      (handshake.accepted = await checkAndSetClock(link, host, deviceId, 'onceAnnounced')),
    subscribe() {
      if (link.has(attributes.userControl)) control = openUserControl(link);
      reception.subscribe();
    },
    async consent(dialog) {
      if (!control) return;
      handshake.accepted = false;
      await giveConsent({ link, control, model, host, deviceId }, dialog);
      handshake.accepted = true;
    },
    storedRecords: () =>
      requestStoredRecords(link, (count) => (handshake.expectedPackets = reception.count + count)),
  };

  const handshake: Handshake = {
    reception,
    accepted: false,
    async run(steps, dialog) {
      await host.recover(deviceId);
      for (const step of steps) await perform[step](dialog);
    },
  };
  return handshake;
}
