import type { TypedDate } from '@health/domain/input/birthDateInput';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FieldFrame } from '../../ui/forms/FieldFrame';
import { Input } from '../../ui/forms/Input';
import { type FieldProps, useField } from '../../ui/forms/useValidatedForm';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useIsLargeText } from '../../ui/useIsLargeText';

const parts = [
  { part: 'day', label: 'Day', digits: 2 },
  { part: 'month', label: 'Month', digits: 2 },
  { part: 'year', label: 'Year', digits: 4 },
] as const;

/** Typed, because scrolling a calendar back seventy years is slow. */
export function BirthDateField<Typed extends FieldValues, Valid>(props: FieldProps<Typed, Valid>): ReactNode {
  const { value, error, onChange, attach } = useField<TypedDate, Typed, Valid>(props);
  const isLargeText = useIsLargeText();
  return (
    <FieldFrame label={props.label} error={error}>
      <Row align="flex-end" wrap>
        {parts.map(({ part, label, digits }) => (
          <Stack key={part} gap="xs" style={{ flex: digits + 4, minWidth: isLargeText ? '45%' : 0 }}>
            <Text variant="caption" color="muted">
              {label}
            </Text>
            <Input
              ref={part === 'day' ? attach : undefined}
              label={`${label} of birth`}
              inputMode="numeric"
              maxLength={digits}
              invalid={Boolean(error)}
              value={value[part]}
              onChangeText={(text) => onChange({ ...value, [part]: text })}
            />
          </Stack>
        ))}
      </Row>
    </FieldFrame>
  );
}
