import { listDeviceEntries } from '@health/mobile/src/data/devices/deviceQueries';
import { observe } from '@health/mobile/src/data/store/observe';
import type { CorePorts } from '@health/mobile/src/services/account/corePorts';
import type { DevicePorts } from '@health/mobile/src/services/devices/ports';
import { autorun, observable } from 'mobx';
import { useEffect } from 'react';
import type { Kit } from '../root/kit';
import { createBenchDevices } from './bench/benchDevices';
import { DevicePanels } from './bench/DevicePanels';
import { RadioPanel } from './bench/RadioPanel';
import { RawPacketPanel } from './bench/RawPacketPanel';
import { renphoScale, vendorOnlyCuff } from './measuring/vendorOnlyDevices';
import { type SimulatedRadio, simulatedRadio } from './radio/simulatedRadio';
import { simulatedBackgroundWork } from './simulatedBackgroundWork';

export interface DeviceKit extends Kit<DevicePorts> {
  radio: SimulatedRadio;
}

export function createDeviceKit({ clock, reportError }: CorePorts): DeviceKit {
  const ports = { radio: simulatedRadio(), backgroundWork: simulatedBackgroundWork() };
  const devicesByName = createBenchDevices(clock);
  const devices = Object.values(devicesByName);
  [...devices, renphoScale, vendorOnlyCuff].forEach(ports.radio.add);

  const acceptsPairing = observable.box(true);
  autorun(() =>
    devices.forEach((device) => (device.bondFailure = acceptsPairing.get() ? undefined : 'notBonded')),
  );
  const updatePairingModes = (pairedBleIds: unknown[]): void =>
    devices.forEach((device) => (device.inPairingMode = !pairedBleIds.includes(device.bleId)));

  const Panel: Kit['Panel'] = ({ account }) => {
    useEffect(
      () =>
        account &&
        observe(account.store, listDeviceEntries, {
          next: (entries) => updatePairingModes(entries.map(({ address }) => address?.bleId)),
          error: reportError,
        }),
      [account],
    );
    return (
      <>
        <RadioPanel {...ports} acceptsPairing={acceptsPairing} />
        <DevicePanels devices={devicesByName} />
        <RawPacketPanel devices={devices} />
      </>
    );
  };
  return { radio: ports.radio, ports, Panel };
}
