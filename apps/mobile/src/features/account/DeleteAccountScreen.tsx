import { passwordField } from '@health/sync/auth/credentialFields';
import type { ReactNode } from 'react';
import { object } from 'yup';
import { Button } from '../../ui/Button';
import { useFeedback } from '../../ui/feedback/feedback';
import { PasswordField } from '../../ui/forms/TextField';
import { useValidatedForm } from '../../ui/forms/useValidatedForm';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/screen/Screen';
import { Text } from '../../ui/Text';
import { useSession } from '../shell/contexts';
import { useAttempt } from './useAttempt';

const schema = object({ password: passwordField });

export function DeleteAccountScreen(): ReactNode {
  const session = useSession();
  const { confirm } = useFeedback();
  const form = useValidatedForm(schema, { password: '' });
  const { attempt, notice } = useAttempt();

  const erase = form.handleSubmit(async ({ password }) => {
    const confirmed = await confirm({
      title: 'Delete your account?',
      message: 'Your whole history will be erased. This cannot be undone.',
      confirmLabel: 'Delete for good',
      cancelLabel: 'Keep my account',
      destructive: true,
    });
    if (confirmed) await attempt(session.deleteAccount(password));
  });

  return (
    <Screen
      footer={<Button label="Delete my account" variant="danger" icon="trash-can-outline" onPress={erase} />}
    >
      <Notice
        kind="warning"
        title="This erases everything"
        message="Your readings, meals, activities, goals, email and password are erased from the server and this phone at once, and from your other phones when they are next online."
      />
      <Text color="muted">To keep a copy, go back to Settings and make a backup first.</Text>
      {notice}
      <PasswordField form={form} name="password" label="Password" autoComplete="current-password" />
    </Screen>
  );
}
