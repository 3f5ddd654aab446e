import type { Device } from '@health/domain/devices/device';
import { useFeedback } from '../../ui/feedback/feedback';
import { useAccount } from '../shell/contexts';

/** Shows a confirmation dialog, and resolves with whether the device was forgotten. */
export function useForgetDevice(): (device: Device) => Promise<boolean> {
  const { devices, ports } = useAccount();
  const { confirm, toast } = useFeedback();
  return async ({ id, name }) => {
    const confirmed = await confirm({
      title: `Forget ${name}?`,
      message:
        'Its past readings stay in your history. To unpair it fully, also remove it in your phone’s Bluetooth settings.',
      confirmLabel: 'Forget device',
      destructive: true,
    });
    if (!confirmed) return false;
    await devices.forget(id);
    toast('Device forgotten', {
      label: 'Bluetooth settings',
      run: () => ports.radio.openSettings('bluetooth'),
    });
    return true;
  };
}
