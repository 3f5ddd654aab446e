import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { MIN_TARGET, space } from '../theme';
import { Touchable } from '../Touchable';
import { FieldFrame } from './FieldFrame';
import { type FieldProps, useField } from './useValidatedForm';

export function CheckField<Typed extends FieldValues, Valid>(props: FieldProps<Typed, Valid>): ReactNode {
  const { value, error, onChange } = useField<boolean, Typed, Valid>(props);
  return (
    <FieldFrame hint={props.hint} error={error}>
      <Touchable
        role="checkbox"
        aria-checked={value}
        label={props.label}
        onPress={() => onChange(!value)}
        style={{ minHeight: MIN_TARGET, flexDirection: 'row', alignItems: 'center', gap: space.m }}
      >
        <Icon
          name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={value ? 'accent' : 'outline'}
          size={28}
        />
        <Text variant="strong" grow>
          {props.label}
        </Text>
      </Touchable>
    </FieldFrame>
  );
}
