import type { Device } from '@health/domain/devices/device';
import type { DeviceType } from '@health/domain/devices/deviceType';
import type { NearbyDevice } from '@health/mobile/src/services/devices/pairing/nearbyDevices';
import type { PairingStage } from '@health/mobile/src/services/devices/pairing/pairingStage';
import type { DevicesService } from '@health/mobile/src/services/devices/startDevices';
import { autorun, when } from 'mobx';

const takeFirstChoice = (stage: PairingStage): void =>
  stage.name === 'choosing' ? stage.choices[0]?.choose() : undefined;

/** Pairs as a user would, and resolves after the first sync. It rejects with the reason if pairing fails. */
export async function pairSimulated(
  devices: DevicesService,
  type: DeviceType,
  bleId: string,
  answer = takeFirstChoice,
): Promise<Device> {
  const pairing = devices.startPairing(type);
  const listed = (): NearbyDevice[] =>
    pairing.stage.name === 'scanning'
      ? pairing.stage.nearby.filter(({ advert }) => advert.bleId === bleId)
      : [];
  await when(() => listed().length > 0);

  const stopAnswering = autorun(() => answer(pairing.stage));
  await Promise.all(listed().map(pairing.pair));
  stopAnswering();
  const { stage } = pairing;
  await pairing.close();
  if (stage.name !== 'paired') throw new Error(stage.name === 'failed' ? stage.failure.reason : stage.name);
  await when(() => devices.statusOf(stage.device.id).phase !== 'syncing');
  return stage.device;
}
