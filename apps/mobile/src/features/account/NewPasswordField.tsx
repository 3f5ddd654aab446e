import { MIN_PASSWORD_LENGTH } from '@health/sync/auth/credentialFields';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { PasswordField } from '../../ui/forms/TextField';
import type { FieldProps } from '../../ui/forms/useValidatedForm';

export function NewPasswordField<Typed extends FieldValues, Valid>(
  props: Omit<FieldProps<Typed, Valid>, 'label'>,
): ReactNode {
  return (
    <PasswordField
      label="New password"
      hint={`At least ${MIN_PASSWORD_LENGTH} characters. Your other phones will be signed out.`}
      autoComplete="new-password"
      {...props}
    />
  );
}
