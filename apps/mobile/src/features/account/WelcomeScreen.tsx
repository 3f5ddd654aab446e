import type { Credentials } from '@health/sync/auth/authService';
import {
  emailField,
  MIN_PASSWORD_LENGTH,
  newPasswordField,
  passwordField,
} from '@health/sync/auth/credentialFields';
import type { SessionEnd } from '@health/sync/remote/remoteStore';
import { type ReactNode, useState } from 'react';
import { object } from 'yup';
import { Button } from '../../ui/Button';
import { PasswordField } from '../../ui/forms/TextField';
import { useValidatedForm } from '../../ui/forms/useValidatedForm';
import { IconDisc } from '../../ui/Icon';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/screen/Screen';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { useSession } from '../shell/contexts';
import { EmailField } from './EmailField';
import { ResetPassword } from './ResetPassword';
import { useAttempt } from './useAttempt';

const schema = object({ email: emailField, password: passwordField });

function EndedNotice({ ended }: { ended: SessionEnd }): ReactNode {
  return ended === 'accountErased' ? (
    <Notice
      title="Your account was deleted"
      message="Its data has been erased from the server and from this phone."
    />
  ) : (
    <Notice
      title="Please sign in again"
      message="This phone was signed out. Nothing is lost: whatever it had not yet sent will upload when you sign in."
    />
  );
}

export function WelcomeScreen({ ended, email = '' }: { ended?: SessionEnd; email?: string }): ReactNode {
  const session = useSession();
  const form = useValidatedForm(schema, { email, password: '' });
  const { attempt, notice } = useAttempt();
  const [resetting, setResetting] = useState(false);

  const signIn = form.handleSubmit((credentials) => attempt(session.signIn(credentials)));
  const signUp = (credentials: Credentials): Promise<unknown> =>
    newPasswordField.validate(credentials.password).then(
      () => attempt(session.signUp(credentials)),
      ({ message }: Error) => form.setError('password', { message }, { shouldFocus: true }),
    );

  if (resetting)
    return <ResetPassword typedEmail={form.getValues('email')} onBack={() => setResetting(false)} />;
  return (
    <Screen
      footer={
        <>
          <Button label="Sign in" onPress={signIn} />
          <Button label="Create account" variant="secondary" onPress={form.handleSubmit(signUp)} />
        </>
      }
    >
      <Stack style={{ marginVertical: space.m }}>
        <IconDisc name="heart-pulse" size={56} />
        <Text variant="title" role="heading">
          Connected Health Tracker
        </Text>
        {notice ??
          (ended ? (
            <EndedNotice ended={ended} />
          ) : (
            <Text color="muted">
              Your cuff, scale, thermometer and watch, in one place that works offline.
            </Text>
          ))}
      </Stack>
      <EmailField form={form} name="email" />
      <PasswordField
        form={form}
        name="password"
        label="Password"
        hint={`For a new account, choose at least ${MIN_PASSWORD_LENGTH} characters.`}
        autoComplete="current-password"
        onSubmitEditing={() => void signIn()}
      />
      <Button label="Forgot your password?" variant="quiet" onPress={() => setResetting(true)} />
    </Screen>
  );
}
