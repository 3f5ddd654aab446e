import { BluetoothError } from '@health/bluetooth/gatt/failure';
import { type LinkEnding, linkEnding } from '@health/bluetooth/gatt/linkEnding';
import type { Advert, Radio, RadioState, SettingsPage } from '@health/bluetooth/gatt/radio';
import { pause } from '@health/bluetooth/gatt/waiting';
import { action, type IObservableValue, observable, reaction } from 'mobx';
import type { SimulatedPeripheral } from './peripheral';
import { simulatedLink } from './simulatedLink';

const ADVERT_INTERVAL_MS = 100;

/** One phone's Bluetooth. Two radios that are given the same peripheral are two phones in one room. */
export interface SimulatedRadio extends Radio {
  add(peripheral: SimulatedPeripheral): void;
  switchedOn: IObservableValue<boolean>;
  permitted: IObservableValue<boolean>;
  /** What the app has asked of it. A mobx observable. */
  activity: { scanning: boolean; scansStarted: number; settingsOpened: SettingsPage | undefined };
  /** Ends every link, as walking out of range does. */
  dropLinks(): void;
}

/** A connected device stops advertising, to every phone. */
const connected = new WeakSet<SimulatedPeripheral>();

function advertOf(peripheral: SimulatedPeripheral): Advert | undefined {
  const advert = connected.has(peripheral) ? undefined : peripheral.advert();
  return advert && { ...advert, bleId: peripheral.bleId };
}

export function simulatedRadio(waitsBy: Radio['waitsBy'] = 'scanning'): SimulatedRadio {
  const peripherals = new Map<string, SimulatedPeripheral>();
  const endings = new Set<LinkEnding>();
  const switchedOn = observable.box(true);
  const permitted = observable.box(true);
  const activity = observable<SimulatedRadio['activity']>({
    scanning: false,
    scansStarted: 0,
    settingsOpened: undefined,
  });
  const note = action((changes: Partial<typeof activity>) => void Object.assign(activity, changes));

  function state(): RadioState {
    if (!permitted.get()) return 'denied';
    return switchedOn.get() ? 'ready' : 'off';
  }
  reaction(state, () => endings.forEach((ending) => ending.end('radioOff')));

  function occupy(peripheral: SimulatedPeripheral): LinkEnding {
    const ending = linkEnding();
    connected.add(peripheral);
    endings.add(ending);
    ending.onClose(() => {
      connected.delete(peripheral);
      endings.delete(ending);
    });
    return ending;
  }

  return {
    waitsBy,
    switchedOn,
    permitted,
    activity,
    add: (peripheral) => void peripherals.set(peripheral.bleId, peripheral),
    dropLinks: () => endings.forEach((ending) => ending.end('disconnected')),
    watchState: (listener) => reaction(state, (next) => listener(next), { fireImmediately: true }),
    requestPermission: () => Promise.resolve(),
    openSettings: (page) => Promise.resolve(note({ settingsOpened: page })),

    scan(services, onAdvert) {
      const passes = (advert: Advert): boolean =>
        services.length === 0 || services.some((service) => advert.services.includes(service));
      const timer = setInterval(() => {
        for (const advert of [...peripherals.values()].map(advertOf))
          if (advert && state() === 'ready' && passes(advert)) onAdvert(advert);
      }, ADVERT_INTERVAL_MS);
      note({ scanning: true, scansStarted: activity.scansStarted + 1 });
      return () => {
        clearInterval(timer);
        note({ scanning: false });
      };
    },

    async connect(bleId, { timeoutMs = Infinity, signal }) {
      for (let waitedMs = 0; waitedMs < timeoutMs; waitedMs += ADVERT_INTERVAL_MS) {
        if (signal.aborted) throw new BluetoothError('cancelled');
        if (state() !== 'ready') throw new BluetoothError('radioOff');
        const peripheral = peripherals.get(bleId);
        if (peripheral && advertOf(peripheral)) return simulatedLink(peripheral, occupy(peripheral));
        await pause(ADVERT_INTERVAL_MS);
      }
      throw new BluetoothError('timedOut');
    },
  };
}
