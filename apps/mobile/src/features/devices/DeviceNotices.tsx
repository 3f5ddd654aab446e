import type { DeviceFailure } from '@health/bluetooth/gatt/failure';
import type { Device } from '@health/domain/devices/device';
import type { ReactNode } from 'react';
import type { SyncSummary } from '../../data/devices/tables';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useAccount } from '../shell/contexts';
import { useAppNavigation } from '../shell/navigation';
import { formatCount, getFailureText } from './wording';

/** A sync failure and its recovery actions. Set `showDeviceName` outside the device card. */
export function FailureNotice(props: {
  device: Device;
  failure: DeviceFailure;
  showDeviceName?: boolean;
}): ReactNode {
  const { radio } = useAccount().ports;
  const navigation = useAppNavigation();
  const { name, type } = props.device;
  const { title, message, recovery } = getFailureText(props.failure);
  return (
    <Notice kind="warning" title={title} message={props.showDeviceName ? `${name}: ${message}` : message}>
      {recovery === 'bluetoothSettings' && (
        <Button label="Open settings" onPress={() => radio.openSettings('bluetooth')} />
      )}
      {recovery && <Button label="Pair again" onPress={() => navigation.navigate('PairDevice', { type })} />}
    </Notice>
  );
}

/** Reports the `failed` and `malformed` packet counts of `summary`. */
export function FaultNotice({ device, summary }: { device: Device; summary: SyncSummary }): ReactNode {
  const { devices } = useAccount();
  const { failed, malformed } = summary;
  if (failed + malformed === 0) return null;
  const sentences = [
    failed > 0 && `${device.name} reported ${formatCount(failed, 'failed measurement')}.`,
    malformed > 0 && `${formatCount(malformed, 'reading')} from ${device.name} arrived incomplete.`,
    `Nothing was saved for ${failed + malformed === 1 ? 'it' : 'them'}.`,
    malformed > 0 ? 'Measure again, or add what the display shows by hand.' : 'Measure again.',
  ];
  return (
    <Notice
      kind="problem"
      title={malformed > 0 ? 'A reading could not be read' : 'A measurement failed'}
      message={sentences.filter(Boolean).join(' ')}
    >
      <Button label="Dismiss" variant="secondary" onPress={() => devices.dismissFaults(device.id)} />
    </Notice>
  );
}
