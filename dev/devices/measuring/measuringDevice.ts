import { BluetoothError } from '@health/bluetooth/gatt/failure';
import { attributes } from '@health/bluetooth/gatt/uuids';
import type { Clock } from '@health/domain/time/clock';
import { MINUTE_MS } from '@health/domain/time/durations';
import { currentMoment, wallTimeOf } from '@health/domain/time/moment';
import { type IObservableValue, observable } from 'mobx';
import { batteryLevel, deviceInformation } from '../radio/deviceInformation';
import { refuseOperation, type SimulatedCharacteristic, type SimulatedPeripheral } from '../radio/peripheral';
import type { Behaviour } from './behaviours';
import type { SimulatedMeasurement } from './encodePackets';
import { type Hardware, serveMemory } from './serveMemory';
import type { ScaleState } from './userDataService';

const ADVERTISING_DURATION_MS = MINUTE_MS;

/** A cuff, scale or thermometer. It advertises for one minute after `measure` or `wake`. */
export interface MeasuringDevice extends SimulatedPeripheral, Hardware {
  inRange: IObservableValue<boolean>;
  /** While true, the device advertises with no timeout. */
  inPairingMode: boolean;
  measure(measurement: SimulatedMeasurement): void;
  wake(): void;
  /** Resets the clock to the Unix epoch and clears the scale's users. */
  removeBatteries(): void;
}

export function createMeasuringDevice(
  behaviour: Behaviour,
  clock: Clock,
  scale: ScaleState = { users: [] },
): MeasuringDevice {
  const { name, serial, batteryPct, manufacturerData } = behaviour;
  const services = behaviour.channels.map((channel) => attributes[channel].service);
  let clockOffsetMs = wallTimeOf(currentMoment(clock)) - clock.now();
  let sleepTimer: ReturnType<typeof setTimeout> | undefined;

  /** Checks `bondFailure` on each operation, because bonding can complete during a connection. */
  function requireBond(characteristic: SimulatedCharacteristic): SimulatedCharacteristic {
    function getIfBonded(): SimulatedCharacteristic {
      if (device.bondFailure) throw new BluetoothError(device.bondFailure);
      return characteristic;
    }
    return {
      attribute: characteristic.attribute,
      read: () => (getIfBonded().read ?? refuseOperation)(),
      write: (bytes) => (getIfBonded().write ?? refuseOperation)(bytes),
      onSubscribe: () => getIfBonded().onSubscribe?.(),
    };
  }

  const device: MeasuringDevice = {
    bleId: `simulated:${name}:${serial}`,
    behaviour,
    scale,
    memory: new Set(),
    deviceClock: {
      getTime: () => clock.now() + clockOffsetMs,
      setTime: (wallTime) => void (clockOffsetMs = wallTime - clock.now()),
    },
    inRange: observable.box(true),
    inPairingMode: false,
    bondFailure: undefined,

    measure(measurement) {
      const timestamp = behaviour.clock === 'none' ? undefined : device.deviceClock.getTime();
      device.memory.add({ slot: measurement.slot, packets: measurement.encode(timestamp) });
      device.wake();
    },
    wake() {
      clearTimeout(sleepTimer);
      sleepTimer = setTimeout(device.sleep, ADVERTISING_DURATION_MS);
    },
    sleep() {
      clearTimeout(sleepTimer);
      sleepTimer = undefined;
      if (behaviour.memory === 'none') device.memory.clear();
    },
    removeBatteries() {
      device.deviceClock.setTime(0);
      scale.users.length = 0;
    },

    advert: () =>
      device.inRange.get() && (sleepTimer !== undefined || device.inPairingMode)
        ? { name, services, manufacturerData }
        : undefined,
    accept(connection) {
      const characteristics = serveMemory(device, connection);
      return [
        ...deviceInformation({ model: name, serial, firmware: '1.0.4' }),
        ...(batteryPct === undefined ? [] : [batteryLevel(batteryPct)]),
        ...characteristics.map(requireBond),
      ];
    },
  };
  return device;
}
