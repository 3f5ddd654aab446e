import { BluetoothError, type DeviceFailure } from '@health/bluetooth/gatt/failure';
import type { Link } from '@health/bluetooth/gatt/radio';
import type { PairingDialog, PairingMessage } from '@health/bluetooth/lifecycle/driver';
import type { Device } from '@health/domain/devices/device';
import type { NearbyDevice } from './nearbyDevices';

export type NumberField = Parameters<PairingDialog['askNumber']>[1];

export type PairingStage =
  | { name: 'scanning'; nearby: readonly NearbyDevice[] }
  | { name: 'working'; message: PairingMessage }
  | { name: 'choosing'; message: PairingMessage; choices: { label: string; choose(): void }[] }
  | { name: 'typing'; message: PairingMessage; field: NumberField; answer(value: number): void }
  | { name: 'failed'; failure: DeviceFailure }
  | { name: 'paired'; device: Device; nextStep?: string };

/** Turns a driver's questions into stages. A question ends with the link, so none is left waiting. */
export function pairingDialog(
  link: Link,
  working: PairingMessage,
  setStage: (stage: PairingStage) => void,
): PairingDialog & { nextStep?: string } {
  const question = <Answer>(stageFor: (answer: (value: Answer) => void) => PairingStage): Promise<Answer> =>
    new Promise((resolve, reject) => {
      link.onClose((reason) => reject(new BluetoothError(reason)));
      setStage(
        stageFor((value) => {
          setStage({ name: 'working', message: working });
          resolve(value);
        }),
      );
    });

  const dialog: PairingDialog & { nextStep?: string } = {
    show: (message) => setStage({ name: 'working', message }),
    showOnceDone: (nextStep) => void (dialog.nextStep = nextStep),
    askNumber: (message, field) => question<number>((answer) => ({ name: 'typing', message, field, answer })),
    ask: <Answer extends string>(message: PairingMessage, labels: Record<Answer, string>) =>
      question<Answer>((answer) => ({
        name: 'choosing',
        message,
        choices: (Object.keys(labels) as Answer[]).map((key) => ({
          label: labels[key],
          choose: () => answer(key),
        })),
      })),
  };
  return dialog;
}
