import type { AuthFailure } from '@health/sync/auth/authService';
import { type ReactNode, useState } from 'react';
import { object, string } from 'yup';
import { Button } from '../../ui/Button';
import { PasswordField, TextField } from '../../ui/forms/TextField';
import { useValidatedForm } from '../../ui/forms/useValidatedForm';
import { IconDisc } from '../../ui/Icon';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/screen/Screen';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { useSession } from '../shell/contexts';

const schema = object({
  email: string()
    .trim()
    .required('Enter your email address')
    .email('That does not look like an email address'),
  password: string().required('Enter a password'),
});

export function WelcomeScreen(): ReactNode {
  const session = useSession();
  const form = useValidatedForm(schema, { email: '', password: '' });
  const [failure, setFailure] = useState<AuthFailure>();

  const submit = (method: 'signIn' | 'signUp'): Promise<unknown> =>
    form.handleSubmit(async (credentials) => {
      const result = await session[method](credentials);
      if (!result.ok) setFailure(result.failure);
    })();

  return (
    <Screen
      footer={
        <>
          <Button label="Sign in" onPress={() => submit('signIn')} />
          <Button label="Create account" variant="secondary" onPress={() => submit('signUp')} />
        </>
      }
    >
      <Stack style={{ marginVertical: space.xl }}>
        <IconDisc name="heart-pulse" size={64} />
        <Text variant="title" role="heading">
          Connected Health Tracker
        </Text>
        <Text color="muted">Your cuff, scale, thermometer and watch, in one place that works offline.</Text>
      </Stack>
      {failure && <Notice kind="problem" message={failure.message} />}
      <TextField
        form={form}
        name="email"
        label="Email"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
      />
      <PasswordField form={form} name="password" label="Password" autoComplete="current-password" />
    </Screen>
  );
}
