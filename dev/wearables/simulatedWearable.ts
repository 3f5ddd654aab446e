import type { Advert } from '@health/bluetooth/gatt/radio';
import { type IObservableValue, observable, when } from 'mobx';
import type { SimulatedPeripheral } from '../devices/radio/peripheral';

/** What every simulated sensor feels now. A rate of 0 is no pulse. */
export interface Wrist {
  bpm: number;
}

export interface SimulatedWearable extends SimulatedPeripheral {
  inRange: IObservableValue<boolean>;
  dropLink(): void;
}

export function simulatedWearable(
  bleId: string,
  advert: Omit<Advert, 'bleId'>,
  accept: SimulatedPeripheral['accept'],
): SimulatedWearable {
  const inRange = observable.box(true);
  let hangUp: (() => void) | undefined;
  return {
    bleId,
    inRange,
    dropLink: () => hangUp?.(),
    advert: () => (inRange.get() ? advert : undefined),
    accept(connection) {
      hangUp = connection.hangUp;
      connection.onClose(when(() => !inRange.get(), hangUp));
      return accept(connection);
    },
  };
}
