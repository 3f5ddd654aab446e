import { ByteReader, u32Bytes } from '@health/bluetooth/codecs/byteReader';
import { readDateTime } from '@health/bluetooth/codecs/time';
import { attributes } from '@health/bluetooth/gatt/uuids';
import { stepCount } from '@health/bluetooth/wearables/infiniTimeBand';
import type { Clock } from '@health/domain/time/clock';
import { currentDay } from '@health/domain/time/localDay';
import type { WallTime } from '@health/domain/time/moment';
import { batteryLevel, deviceInformation } from '../devices/radio/deviceInformation';
import { type SimulatedWearable, simulatedWearable, type Wrist } from './simulatedWearable';

export interface SimulatedBand extends SimulatedWearable {
  walk(steps: number): void;
  restart(): void;
  /** What the phone last set its clock to. */
  clockSetTo(): WallTime | undefined;
}

export function simulatedBand(clock: Clock, wrist: Wrist): SimulatedBand {
  let counted = { day: currentDay(clock), steps: 0 };
  let clockSetTo: WallTime | undefined;
  const stepsToday = (): number => (counted.day === currentDay(clock) ? counted.steps : 0);
  const rate = (): Uint8Array => Uint8Array.of(0, wrist.bpm);

  const wearable = simulatedWearable(
    'band',
    { name: 'InfiniTime', services: [attributes.heartRate.service] },
    (connection) => {
      let sentBpm = wrist.bpm;
      const beats = setInterval(() => {
        if (wrist.bpm !== sentBpm) connection.send(attributes.heartRate, rate());
        sentBpm = wrist.bpm;
      }, 200);
      connection.onClose(() => clearInterval(beats));
      return [
        { attribute: stepCount, read: () => Uint8Array.from(u32Bytes(stepsToday())) },
        { attribute: attributes.heartRate, read: rate },
        {
          attribute: attributes.currentTime,
          write: (bytes) => void (clockSetTo = readDateTime(new ByteReader(bytes))),
        },
        batteryLevel(67),
        ...deviceInformation({ model: 'PineTime', serial: '0', firmware: '1.15.0' }),
      ];
    },
  );

  return {
    ...wearable,
    walk: (steps) => void (counted = { day: currentDay(clock), steps: stepsToday() + steps }),
    restart: () => void (counted.steps = 0),
    clockSetTo: () => clockSetTo,
  };
}
