import { deviceTypeLabels } from '@health/domain/devices/deviceType';
import { MINUTE_MS } from '@health/domain/time/durations';
import { BluetoothError, failedWith, type FailureReason, optional } from '../gatt/failure';
import type { Link } from '../gatt/radio';
import { attributes } from '../gatt/uuids';
import { pause, within } from '../gatt/waiting';
import { readIdentity } from '../lifecycle/deviceInformation';
import type { DeviceSession, PairingDialog } from '../lifecycle/driver';
import { channels } from '../packets/rawPacket';
import { type Handshake, prepareHandshake } from './handshake';
import type { MeasuringHost } from './host';
import { modelNamed } from './models';
import { typesByChannel } from './recognise';

const FIRST_READING_WAIT_MS = 2 * MINUTE_MS;
/** Android can deliver the last packet after the disconnection event. */
const LATE_PACKET_TIMEOUT_MS = 100;

/** One connection to a cuff, scale or thermometer. `restAfter` is told how many new readings it brought. */
export function measuringSession(
  link: Link,
  host: MeasuringHost,
  advertisedName: string | undefined,
  restAfter: (deviceId: string, newReadings: number) => number,
): DeviceSession {
  const model = modelNamed(advertisedName);
  const types = channels.flatMap((channel) => (link.has(attributes[channel]) ? typesByChannel[channel] : []));
  let paired: Handshake | undefined;
  let endedBy: FailureReason | undefined;
  link.onClose((reason) => (endedBy = reason));

  /** A disconnection after at least one packet is success: many devices disconnect as soon as they have sent. */
  async function awaitSteps({ reception }: Handshake, steps: Promise<void>): Promise<void> {
    try {
      await steps;
    } catch (error) {
      if (failedWith(error, 'disconnected')) {
        if (reception.count === 0) await pause(LATE_PACKET_TIMEOUT_MS);
        if (reception.count > 0) return;
      }
      await link.close();
      await reception.finished();
      throw error;
    }
  }

  /** Subscribing is a protected operation with no answer of its own: a refusal ends the link. */
  async function confirmSubscription(
    { reception, accepted }: Handshake,
    dialog: PairingDialog,
  ): Promise<void> {
    const readable = [attributes.modelNumber, attributes.battery].find((attribute) => link.has(attribute));
    // Operations are answered in order, so once this read is, the subscription has been too.
    const answered = readable && (await optional(link.read(readable)));
    if (!answered && !accepted && reception.count === 0) {
      dialog.show({ title: 'Take a measurement now', message: 'Pairing finishes when the reading arrives.' });
      await within(link, FIRST_READING_WAIT_MS, new Promise<void>((resolve) => reception.onPacket(resolve)));
    }
    const hungUpAfterSuccess = endedBy === 'disconnected' && (accepted || reception.count > 0);
    if (endedBy && !hungUpAfterSuccess) throw new BluetoothError(endedBy);
  }

  return {
    async identify() {
      if (model.unsupported || types.length === 0) throw new BluetoothError('unsupported');
      return readIdentity(link, advertisedName);
    },

    async pair(device, dialog) {
      if (!types.includes(device.type))
        throw new BluetoothError(
          'unsupported',
          `You chose “${deviceTypeLabels[device.type]}”, but this is another kind of device. Go back and choose its kind.`,
        );
      const handshake = prepareHandshake(link, host, device.id, model);
      await awaitSteps(handshake, handshake.run(model.pairingSteps ?? model.steps, dialog));
      await awaitSteps(handshake, confirmSubscription(handshake, dialog));
      paired = handshake;
    },

    async sync(device, onProgress) {
      const handshake = paired ?? prepareHandshake(link, host, device.id, model);
      const { reception } = handshake;
      reception.onPacket(
        () =>
          handshake.expectedPackets && onProgress(Math.min(1, reception.count / handshake.expectedPackets)),
      );
      if (!paired) {
        // Not while pairing: a button woke the device then, so even its last reading may be old.
        reception.expectLiveReadings();
        await awaitSteps(handshake, handshake.run(model.steps));
      } else if (model.pairingSteps) await link.close();

      reception.closeWhenQuiet();
      const newReadings = await reception.finished();
      if (endedBy !== 'disconnected' && reception.count === 0)
        throw new BluetoothError(endedBy ?? 'disconnected');
      return { batteryPct: handshake.batteryPct, restMs: restAfter(device.id, newReadings) };
    },
  };
}
