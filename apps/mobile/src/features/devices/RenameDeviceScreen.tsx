import { deviceNameForm } from '@health/domain/devices/device';
import type { ReactNode } from 'react';
import { FormScreen } from '../../ui/forms/FormScreen';
import { TextField } from '../../ui/forms/TextField';
import { useValidatedForm } from '../../ui/forms/useValidatedForm';
import { useAccount } from '../shell/contexts';
import type { ScreenProps } from '../shell/navigation';

export function RenameDeviceScreen({ route, navigation }: ScreenProps<'RenameDevice'>): ReactNode {
  const { device } = route.params;
  const { devices } = useAccount();
  const form = useValidatedForm(deviceNameForm, { name: device.name });
  return (
    <FormScreen form={form} onSubmit={({ name }) => devices.rename(device.id, name).then(navigation.goBack)}>
      <TextField form={form} name="name" label="Name" autoFocus />
    </FormScreen>
  );
}
