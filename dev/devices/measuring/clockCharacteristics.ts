import { ByteReader } from '@health/bluetooth/codecs/byteReader';
import { encodeCurrentTime, encodeDateTime, readDateTime } from '@health/bluetooth/codecs/time';
import { BluetoothError } from '@health/bluetooth/gatt/failure';
import { attributes } from '@health/bluetooth/gatt/uuids';
import { dateTimeBeside } from '@health/bluetooth/measuring/deviceClock';
import type { WallTime } from '@health/domain/time/moment';
import type { PeripheralConnection, SimulatedCharacteristic } from '../radio/peripheral';
import type { Behaviour } from './behaviours';

export interface DeviceClock {
  getTime(): WallTime;
  setTime(wallTime: WallTime): void;
}

export function createClockCharacteristics(
  { clock, channels: [channel] }: Behaviour,
  deviceClock: DeviceClock,
  connection: PeripheralConnection,
  onSet: () => void,
): SimulatedCharacteristic[] {
  if (clock === 'none' || clock === 'hidden' || !channel) return [];
  const attribute = clock === 'demanded' ? dateTimeBeside(attributes[channel]) : attributes.currentTime;
  const read = (): Uint8Array =>
    (clock === 'demanded' ? encodeDateTime : encodeCurrentTime)(deviceClock.getTime());
  let writable = clock === 'settable' || clock === 'demanded';

  function write(bytes: Uint8Array): void {
    const time = readDateTime(new ByteReader(bytes));
    if (!writable || time === undefined || bytes.length !== read().length)
      throw new BluetoothError('refused');
    deviceClock.setTime(time);
    onSet();
  }

  function onSubscribe(): void {
    connection.send(attribute, read());
    writable ||= clock === 'announced';
  }

  return [{ attribute, read, write, onSubscribe }];
}
