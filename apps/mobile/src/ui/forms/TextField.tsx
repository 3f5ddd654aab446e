import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { IconButton } from '../Button';
import { FieldFrame } from './FieldFrame';
import { Input, type InputProps } from './Input';
import { type FieldProps, useField } from './useValidatedForm';

export function TextField<Typed extends FieldValues, Valid>({
  form,
  name,
  label,
  hint,
  ...input
}: FieldProps<Typed, Valid> & InputProps): ReactNode {
  const { value, error, onChange, attach } = useField<string, Typed, Valid>({ form, name, label });
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Input
        ref={attach}
        label={label}
        value={value}
        onChangeText={onChange}
        invalid={Boolean(error)}
        {...input}
      />
    </FieldFrame>
  );
}

export function PasswordField<Typed extends FieldValues, Valid>(
  props: FieldProps<Typed, Valid> & InputProps,
): ReactNode {
  const [shown, setShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          label={shown ? 'Hide what I typed' : 'Show what I typed'}
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
