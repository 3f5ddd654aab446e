import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { type Choice, Segmented } from '../Segmented';
import { FieldFrame } from './FieldFrame';
import { type FieldProps, useField } from './useValidatedForm';

export const noOrYes: Choice<boolean>[] = [
  { value: false, label: 'No' },
  { value: true, label: 'Yes' },
];

export function ChoiceField<Typed extends FieldValues, Valid, Value>(
  props: FieldProps<Typed, Valid> & { choices: readonly Choice<Value>[] },
): ReactNode {
  const { value, error, onChange } = useField<Value, Typed, Valid>(props);
  return (
    <FieldFrame label={props.label} hint={props.hint} error={error}>
      <Segmented label={props.label} choices={props.choices} value={value} onChange={onChange} />
    </FieldFrame>
  );
}
