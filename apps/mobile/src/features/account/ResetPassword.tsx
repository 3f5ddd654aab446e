import { emailField, newPasswordField, resetCodeField } from '@health/sync/auth/credentialFields';
import { RESET_CODE_MINUTES } from '@health/sync/auth/resetMail';
import { type ReactNode, useState } from 'react';
import { object } from 'yup';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/forms/TextField';
import { useValidatedForm } from '../../ui/forms/useValidatedForm';
import { Screen } from '../../ui/screen/Screen';
import { ScreenTitle } from '../../ui/screen/ScreenTitle';
import { Text } from '../../ui/Text';
import { useSession } from '../shell/contexts';
import { EmailField } from './EmailField';
import { NewPasswordField } from './NewPasswordField';
import { useAndroidBack } from './useAndroidBack';
import { useAttempt } from './useAttempt';

const requestSchema = object({ email: emailField });
const resetSchema = object({ code: resetCodeField, password: newPasswordField });

interface Requested {
  email: string;
  ticket: string;
}

function CodeStep({ requested, onBack }: { requested: Requested; onBack: () => void }): ReactNode {
  const session = useSession();
  const form = useValidatedForm(resetSchema, { code: '', password: '' });
  const { attempt, notice } = useAttempt();
  const reset = form.handleSubmit((typed) => attempt(session.resetPassword({ ...requested, ...typed })));
  return (
    <Screen footer={<Button label="Save and sign in" onPress={reset} />}>
      <ScreenTitle title="Check your email" />
      <Text color="muted">
        If {requested.email.trim()} has an account, a code is on its way there. It works for{' '}
        {RESET_CODE_MINUTES} minutes.
      </Text>
      {notice}
      <TextField form={form} name="code" label="Code" inputMode="numeric" autoComplete="one-time-code" />
      <NewPasswordField form={form} name="password" />
      <Button label="Ask for a new code" variant="quiet" onPress={onBack} />
    </Screen>
  );
}

export function ResetPassword({ typedEmail, onBack }: { typedEmail: string; onBack: () => void }): ReactNode {
  const session = useSession();
  const form = useValidatedForm(requestSchema, { email: typedEmail });
  const { attempt, notice } = useAttempt();
  const [requested, setRequested] = useState<Requested>();
  useAndroidBack(requested ? () => setRequested(undefined) : onBack);

  const request = form.handleSubmit(async ({ email }) => {
    const result = await attempt(session.requestReset(email));
    if (result.ok) setRequested({ email, ...result.value });
  });

  if (requested) return <CodeStep requested={requested} onBack={() => setRequested(undefined)} />;
  return (
    <Screen
      footer={
        <>
          <Button label="Email me a code" onPress={request} />
          <Button label="Back to sign in" variant="quiet" onPress={onBack} />
        </>
      }
    >
      <ScreenTitle title="Reset your password" />
      <Text color="muted">
        We will email you a code that lets you choose a new one. Your readings stay as they are.
      </Text>
      {notice}
      <EmailField form={form} name="email" />
    </Screen>
  );
}
