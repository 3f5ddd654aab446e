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

const ADVERTISES_FOR_MS = MINUTE_MS;

/** A cuff, scale or thermometer. It sleeps except for a minute after a measurement or a press of its button. */
export interface MeasuringDevice extends SimulatedPeripheral, Hardware {
  inRange: IObservableValue<boolean>;
  /** It advertises without end until it is paired. */
  inPairingMode: boolean;
  measure(use: SimulatedMeasurement): void;
  wake(): void;
  /** The clock starts again from 1970, and a scale forgets its users. */
  removeBatteries(): void;
}

export function createMeasuringDevice(
  behaviour: Behaviour,
  clock: Clock,
  scale: ScaleState = { users: [] },
): MeasuringDevice {
  const { name, serial, batteryPct, manufacturerData } = behaviour;
  const services = behaviour.channels.map((channel) => attributes[channel].service);
  let aheadMs = wallTimeOf(currentMoment(clock)) - clock.now();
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
      getTime: () => clock.now() + aheadMs,
      setTime: (wallTime) => void (aheadMs = wallTime - clock.now()),
    },
    inRange: observable.box(true),
    inPairingMode: false,
    bondFailure: undefined,

    measure(use) {
      const stamp = behaviour.clock === 'none' ? undefined : device.deviceClock.getTime();
      device.memory.add({ slot: use.slot, packets: use.encode(stamp) });
      device.wake();
    },
    wake() {
      clearTimeout(sleepTimer);
      sleepTimer = setTimeout(device.sleep, ADVERTISES_FOR_MS);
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
      const served = serveMemory(device, connection);
      return [
        ...deviceInformation({ model: name, serial, firmware: '1.0.4' }),
        ...(batteryPct === undefined ? [] : [batteryLevel(batteryPct)]),
        ...served.map(requireBond),
      ];
    },
  };
  return device;
}
