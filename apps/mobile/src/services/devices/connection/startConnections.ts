import type { Central } from '@health/bluetooth/lifecycle/central';
import type { DeviceDriver } from '@health/bluetooth/lifecycle/driver';
import type { DeviceType } from '@health/domain/devices/deviceType';
import { action, observable, untracked, when } from 'mobx';
import { type DeviceEntry, listDeviceEntries } from '../../../data/devices/deviceQueries';
import { observe } from '../../../data/store/observe';
import type { AccountContext } from '../../account/context';
import type { DeviceRecords } from '../deviceRecords';
import { ConnectionState } from './ConnectionState';
import { keepConnection } from './keepConnection';
import type { Target } from './serveLink';

export interface Connections {
  stateOf(deviceId: string): ConnectionState;
  /** The devices that are paired with this phone. A mobx observable. */
  targets(): Target[];
  whenLoaded(): Promise<void>;
}

interface Options {
  central: Central;
  records: DeviceRecords;
  driverOf(type: DeviceType): DeviceDriver | undefined;
  mayConnect(target: Target): boolean;
  isListening(): boolean;
}

/** Runs the connection lifecycle for each paired device. */
export function startConnections({ store, ports, onClose }: AccountContext, options: Options): Connections {
  const entries = observable.box<DeviceEntry[] | undefined>(undefined, { deep: false });
  const ended = observable.box(false);
  const states = new Map<string, ConnectionState>();
  const lifecycles = new Map<string, Promise<void>>();

  const targets = (): Target[] =>
    (entries.get() ?? []).flatMap(({ device, address }) => {
      const driver = options.driverOf(device.type);
      return address && driver && !ended.get() ? [{ device, address, driver }] : [];
    });

  function stateOf(deviceId: string): ConnectionState {
    const state = states.get(deviceId) ?? untracked(() => new ConnectionState());
    states.set(deviceId, state);
    return state;
  }

  function keep(deviceId: string): Promise<void> {
    const matching = (): Target[] => targets().filter(({ device }) => device.id === deviceId);
    return keepConnection(stateOf(deviceId), options.central, {
      target: () => matching()[0],
      mayConnect: () => matching().some(options.mayConnect),
      isListening: options.isListening,
      onSynced: (report) => options.records.saveSync(deviceId, report),
      ended: () => ended.get(),
      isInForeground: () => ports.inForeground.get(),
      reportError: ports.reportError,
    }).catch(ports.reportError);
  }

  const stopObserving = observe(store, listDeviceEntries, {
    next: action((next: DeviceEntry[]) => {
      entries.set(next);
      for (const { device } of next)
        if (!lifecycles.has(device.id)) lifecycles.set(device.id, keep(device.id));
    }),
    error: ports.reportError,
  });

  onClose(async () => {
    stopObserving();
    action(() => ended.set(true))();
    await Promise.all(lifecycles.values());
  });

  return { stateOf, targets, whenLoaded: () => when(() => ended.get() || entries.get() !== undefined) };
}
