import { attributes } from '@health/bluetooth/gatt/uuids';
import { SECOND_MS } from '@health/domain/time/durations';
import { batteryLevel, deviceInformation } from '../devices/radio/deviceInformation';
import { type SimulatedWearable, simulatedWearable, type Wrist } from './simulatedWearable';

export const simulatedStrap = (wrist: Wrist): SimulatedWearable =>
  simulatedWearable(
    'strap',
    { name: 'Polar H10 5A1C', services: [attributes.heartRate.service] },
    (connection) => {
      const beats = setInterval(
        () => connection.send(attributes.heartRate, Uint8Array.of(0, wrist.bpm)),
        SECOND_MS,
      );
      connection.onClose(() => clearInterval(beats));
      return [
        { attribute: attributes.heartRate },
        batteryLevel(90),
        ...deviceInformation({ model: 'H10', serial: '5A1C77E2', firmware: '5.0.0' }),
      ];
    },
  );
