import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TextField } from '../../ui/forms/TextField';
import type { FieldProps } from '../../ui/forms/useValidatedForm';

export function EmailField<Typed extends FieldValues, Valid>(
  props: Omit<FieldProps<Typed, Valid>, 'label'>,
): ReactNode {
  return (
    <TextField
      label="Email"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
