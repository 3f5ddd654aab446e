import { BluetoothError } from '@health/bluetooth/gatt/failure';
import type { Link, Stop } from '@health/bluetooth/gatt/radio';
import type { Central } from '@health/bluetooth/lifecycle/central';
import type { DeviceDriver } from '@health/bluetooth/lifecycle/driver';
import type { DeviceType } from '@health/domain/devices/deviceType';
import { action, observable, reaction, when } from 'mobx';
import { asFailure, LOOK_MS } from '../connection/keepConnection';
import type { Target } from '../connection/serveLink';
import type { Connections } from '../connection/startConnections';
import type { DeviceRecords } from '../deviceRecords';
import { type NearbyDevice, withAdvert } from './nearbyDevices';
import { pairingDialog, type PairingStage } from './pairingStage';

/** One visit to "Add device". */
export interface Pairing {
  /** A mobx observable, as is `closed`. */
  readonly stage: PairingStage;
  readonly closed: boolean;
  steps: readonly string[];
  /** Resolves once the stage is `paired` or `failed`. */
  pair(nearby: NearbyDevice): Promise<void>;
  scanAgain(): void;
  /** Whether automatic connections to `target` must pause. A connected device does not advertise. */
  reservesDevice(target: Target): boolean;
  close(): Promise<void>;
}

export interface PairingOptions {
  central: Central;
  connections: Connections;
  records: DeviceRecords;
  drivers: readonly DeviceDriver[];
  mayScan(): boolean;
  reportError(error: unknown): void;
}

export function startPairing(type: DeviceType, driver: DeviceDriver, options: PairingOptions): Pairing {
  const { central, connections, records } = options;
  const stage = observable.box<PairingStage>({ name: 'scanning', nearby: [] }, { deep: false });
  const setStage = action((next: PairingStage) => stage.set(next));
  const closed = observable.box(false);
  let attempt = Promise.resolve();

  let stopScan: Stop | undefined;
  const stopFollowing = reaction(
    () => !closed.get() && stage.get().name === 'scanning' && options.mayScan(),
    (scanning) => {
      stopScan?.();
      if (!scanning) return;
      stopScan = central.scan([], (advert) => {
        const current = stage.get();
        if (current.name !== 'scanning') return;
        const nearby = withAdvert(current.nearby, advert, type, options.drivers);
        if (nearby !== current.nearby) setStage({ name: 'scanning', nearby });
      });
    },
    { fireImmediately: true },
  );

  async function pair({ advert, name }: NearbyDevice): Promise<void> {
    const working = { title: `Connecting to ${name}`, message: 'If your phone asks to pair, accept.' };
    setStage({ name: 'working', message: working });
    const abort = new AbortController();
    let link: Link | undefined;
    const stopWatching = when(
      () => closed.get(),
      () => {
        abort.abort();
        void link?.close();
      },
    );
    try {
      link = await central.connectNow(advert.bleId, abort.signal);
      if (closed.get()) throw new BluetoothError('cancelled');
      let requestSync: (() => unknown) | undefined = undefined;
      const session = driver.open(link, {
        advertisedName: advert.name,
        requestSync: () => void requestSync?.(),
      });
      const dialog = pairingDialog(link, working, setStage);
      const device = await records.describe(type, name, await session.identify(dialog));
      await session.pair(device, dialog);
      stopWatching();

      await records.savePairing(device, advert);
      const state = connections.stateOf(device.id);
      requestSync = () => state.request(LOOK_MS);
      state.update({ handedOver: { link, session }, failure: undefined });
      setStage({ name: 'paired', device, nextStep: dialog.nextStep });
    } catch (error) {
      stopWatching();
      await link?.close();
      setStage({ name: 'failed', failure: asFailure(error, options.reportError) });
    }
  }

  function reservesDevice({ device }: Target): boolean {
    const { name } = stage.get();
    if (closed.get() || device.type !== type || name === 'paired') return false;
    // An attempt keeps the reservation in the background, because iOS would share its link with an automatic sync.
    const isAttemptInProgress = name !== 'scanning' && name !== 'failed';
    return isAttemptInProgress || options.mayScan();
  }

  return {
    get stage() {
      return stage.get();
    },
    get closed() {
      return closed.get();
    },
    steps: driver.pairingSteps(type),
    pair: (nearby) => (stage.get().name === 'scanning' ? (attempt = pair(nearby)) : attempt),
    scanAgain: () => setStage({ name: 'scanning', nearby: [] }),
    reservesDevice,
    close: action(() => {
      closed.set(true);
      stopFollowing();
      stopScan?.();
      return attempt;
    }),
  };
}
