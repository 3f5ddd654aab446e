import { ByteReader } from '@health/bluetooth/codecs/byteReader';
import { encodeCurrentTime, encodeDateTime, readDateTime } from '@health/bluetooth/codecs/time';
import { BluetoothError } from '@health/bluetooth/gatt/failure';
import { attributes } from '@health/bluetooth/gatt/uuids';
import { dateTimeBeside } from '@health/bluetooth/measuring/deviceClock';
import type { WallTime } from '@health/domain/time/moment';
import type { PeripheralConnection, SimulatedCharacteristic } from '../radio/peripheral';
import type { Behaviour } from './behaviours';

export interface ClockFace {
  shown(): WallTime;
  set(wallTime: WallTime): void;
}

export function clockCharacteristics(
  { clock, channels: [channel] }: Behaviour,
  face: ClockFace,
  connection: PeripheralConnection,
  onSet: () => void,
): SimulatedCharacteristic[] {
  if (clock === 'none' || clock === 'hidden' || !channel) return [];
  const attribute = clock === 'demanded' ? dateTimeBeside(attributes[channel]) : attributes.currentTime;
  const read = (): Uint8Array => (clock === 'demanded' ? encodeDateTime : encodeCurrentTime)(face.shown());
  let writable = clock === 'settable' || clock === 'demanded';

  function write(bytes: Uint8Array): void {
    const time = readDateTime(new ByteReader(bytes));
    if (!writable || time === undefined || bytes.length !== read().length)
      throw new BluetoothError('refused');
    face.set(time);
    onSet();
  }

  function onSubscribe(): void {
    connection.send(attribute, read());
    writable ||= clock === 'announced';
  }

  return [{ attribute, read, write, onSubscribe }];
}
