import type { TypedMoment } from '@health/domain/input/momentInput';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Row } from '../layout';
import { DateTimeInput } from './DateTimeInput';
import { FieldFrame } from './FieldFrame';
import { type FieldProps, useField } from './useValidatedForm';

/** A day as YYYY-MM-DD, or a time as HH:MM. */
export function DateOrTimeField<Typed extends FieldValues, Valid>(
  props: FieldProps<Typed, Valid> & { mode: 'date' | 'time' },
): ReactNode {
  const { value, error, onChange } = useField<string, Typed, Valid>(props);
  return (
    <FieldFrame label={props.label} hint={props.hint} error={error}>
      <DateTimeInput mode={props.mode} label={props.label} value={value} onChange={onChange} />
    </FieldFrame>
  );
}

/** A date and a time. Validate it with `pastMomentInput`. */
export function MomentField<Typed extends FieldValues, Valid>(props: FieldProps<Typed, Valid>): ReactNode {
  const { value, error, onChange } = useField<TypedMoment, Typed, Valid>(props);
  return (
    <FieldFrame label={props.label} hint={props.hint} error={error}>
      <Row wrap>
        <DateTimeInput
          mode="date"
          label="Date"
          value={value.day}
          onChange={(day) => onChange({ ...value, day })}
        />
        <DateTimeInput
          mode="time"
          label="Time"
          value={value.time}
          onChange={(time) => onChange({ ...value, time })}
        />
      </Row>
    </FieldFrame>
  );
}
