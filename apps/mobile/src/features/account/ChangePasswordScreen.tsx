import { newPasswordField, passwordField } from '@health/sync/auth/credentialFields';
import type { ReactNode } from 'react';
import { type InferType, object } from 'yup';
import { useFeedback } from '../../ui/feedback/feedback';
import { FormScreen } from '../../ui/forms/FormScreen';
import { PasswordField } from '../../ui/forms/TextField';
import { useValidatedForm } from '../../ui/forms/useValidatedForm';
import { useAccount } from '../shell/contexts';
import type { ScreenProps } from '../shell/navigation';
import { NewPasswordField } from './NewPasswordField';
import { useAttempt } from './useAttempt';

const schema = object({ password: passwordField, newPassword: newPasswordField });

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>): ReactNode {
  const { auth } = useAccount().ports;
  const { toast } = useFeedback();
  const form = useValidatedForm(schema, { password: '', newPassword: '' });
  const { attempt, notice } = useAttempt();

  async function save(change: InferType<typeof schema>): Promise<void> {
    if (!(await attempt(auth.changePassword(change))).ok) return;
    toast('Password changed');
    navigation.goBack();
  }

  return (
    <FormScreen form={form} onSubmit={save}>
      {notice}
      <PasswordField form={form} name="password" label="Current password" autoComplete="current-password" />
      <NewPasswordField form={form} name="newPassword" />
    </FormScreen>
  );
}
