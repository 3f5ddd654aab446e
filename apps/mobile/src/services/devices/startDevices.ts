import type { RadioState, Stop } from '@health/bluetooth/gatt/radio';
import { pause } from '@health/bluetooth/gatt/waiting';
import { createCentral } from '@health/bluetooth/lifecycle/central';
import type { DeviceDriver } from '@health/bluetooth/lifecycle/driver';
import type { DeviceStatus } from '@health/bluetooth/lifecycle/status';
import { measuringDriver } from '@health/bluetooth/measuring/measuringDriver';
import type { DeviceType } from '@health/domain/devices/deviceType';
import { SECOND_MS } from '@health/domain/time/durations';
import { action, observable } from 'mobx';
import type { AccountContext } from '../account/context';
import type { SyncService } from '../sync/startSync';
import { startBackgroundSync, watchBackgroundSwitch } from './backgroundSync';
import type { SyncOutcome } from './connection/ConnectionState';
import { LOOK_MS } from './connection/keepConnection';
import { startConnections } from './connection/startConnections';
import { type DeviceEdits, deviceRecords } from './deviceRecords';
import { type Pairing, startPairing } from './pairing/startPairing';
import type { DevicePorts } from './ports';
import { startMeasuringHost } from './readings/measuringHost';
import { type InboxService, startInbox } from './readings/startInbox';

export interface DevicesService extends DeviceEdits {
  inbox: InboxService;
  register(driver: DeviceDriver): void;
  driverOf(type: DeviceType): DeviceDriver | undefined;
  /** A mobx observable. */
  radioState(): RadioState;
  /** A mobx observable. */
  statusOf(deviceId: string): DeviceStatus;
  /** Scans, while Bluetooth allows, until it is closed or another pairing starts. */
  startPairing(type: DeviceType): Pairing;
  /** A mobx observable. */
  currentPairing(): Pairing | undefined;
  /** Keeps the device connected and live, reconnecting after each drop, until every hold is released. */
  hold(deviceId: string): Stop;
  /** Resolves once the device has synced, failed or stayed silent for a few seconds. */
  syncNow(deviceId: string): Promise<SyncOutcome>;
  /** Syncs whichever paired devices are awake, and does not wait for the others. */
  syncAll(): Promise<void>;
  /** The periodic background task awaits `listener` before it finishes and the app can be suspended. */
  onBackgroundSyncEnd(listener: () => Promise<void>): void;
}

/** A sync that outlasts the wait carries on. iOS allows a background run about 30 seconds. */
const refresh = { lookMs: SECOND_MS, waitMs: 5 * SECOND_MS };
const backgroundRun = { lookMs: 5 * SECOND_MS, waitMs: 20 * SECOND_MS };

export function startDevices(
  context: AccountContext<DevicePorts>,
  sync: Pick<SyncService, 'syncNow'>,
): DevicesService {
  const { radio, inForeground, reportError } = context.ports;
  const drivers = observable.array([measuringDriver(startMeasuringHost(context))], { deep: false });
  const driverOf = (type: DeviceType): DeviceDriver | undefined =>
    drivers.find(({ types }) => types.includes(type));
  const pairing = observable.box<Pairing | undefined>(undefined, { deep: false });
  const radioState = observable.box<RadioState>('starting');
  const radioIsReady = (): boolean => radioState.get() === 'ready';
  context.onClose(radio.watchState(action((state) => radioState.set(state))));

  const switchedOn = watchBackgroundSwitch(context);
  const shared = { central: createCentral(radio), records: deviceRecords(context) };
  const inbox = startInbox(context);
  const connections = startConnections(context, {
    ...shared,
    driverOf,
    mayConnect: (target) => radioIsReady() && !pairing.get()?.reservesDevice(target),
    isListening: () => inForeground.get() || switchedOn.get() === true,
  });
  context.onClose(() => pairing.get()?.close());

  async function syncAwake({ lookMs, waitMs }: typeof refresh): Promise<void> {
    await connections.whenLoaded();
    const syncs = connections.targets().map(({ device }) => connections.stateOf(device.id).request(lookMs));
    if (syncs.length > 0) await Promise.race([Promise.all(syncs), pause(waitMs)]);
  }

  const backgroundSyncListeners: (() => Promise<void>)[] = [];
  startBackgroundSync(context, {
    switchedOn,
    canListen: () => connections.targets().length > 0 && (radioIsReady() || radioState.get() === 'off'),
    async run() {
      await syncAwake(backgroundRun);
      await sync.syncNow();
      await context.derivations.settle();
      for (const listener of backgroundSyncListeners) await listener();
    },
  });

  return {
    ...shared.records.edits,
    inbox,
    driverOf,
    register: action((driver: DeviceDriver) => void drivers.push(driver)),
    radioState: () => radioState.get(),
    statusOf: (deviceId) => connections.stateOf(deviceId).status,
    hold: (deviceId) => connections.stateOf(deviceId).hold(),
    syncNow: (deviceId) => connections.stateOf(deviceId).request(LOOK_MS),
    syncAll: () => syncAwake(refresh),
    onBackgroundSyncEnd: (listener) => void backgroundSyncListeners.push(listener),
    currentPairing: () => (pairing.get()?.closed ? undefined : pairing.get()),
    startPairing: action((type: DeviceType) => {
      const driver = driverOf(type);
      if (!driver) throw new Error(`No driver is registered for ${type}`);
      pairing.get()?.close().catch(reportError);
      const mayScan = (): boolean => radioIsReady() && inForeground.get();
      const started = startPairing(type, driver, { ...shared, connections, drivers, mayScan, reportError });
      pairing.set(started);
      return started;
    }),
  };
}
