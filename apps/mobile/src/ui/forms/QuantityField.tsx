import type { TypedQuantity } from '@health/domain/input/quantityInput';
import type { DisplayUnit } from '@health/domain/units/displayUnits';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Row, Stack } from '../layout';
import { FieldFrame } from './FieldFrame';
import { Input } from './Input';
import { type FieldProps, useField } from './useValidatedForm';

/** A number with its unit, in two boxes for stones, feet or hours. Validate it with `quantityInput`. */
export function QuantityField<Typed extends FieldValues, Valid>(
  props: FieldProps<Typed, Valid> & { unit: DisplayUnit; autoFocus?: boolean },
): ReactNode {
  const { label, hint, unit, autoFocus } = props;
  const { value, error, onChange, attach } = useField<TypedQuantity, Typed, Valid>(props);
  const { text, majorText = '' } = value;
  const shared = { invalid: Boolean(error), selectTextOnFocus: true, maxLength: 12 };
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Row>
        {unit.major && (
          <Stack grow>
            <Input
              label={`${label}, ${unit.major.symbol}`}
              suffix={unit.major.symbol}
              inputMode="numeric"
              autoFocus={autoFocus}
              value={majorText}
              onChangeText={(typed) => onChange({ text, majorText: typed })}
              {...shared}
            />
          </Stack>
        )}
        <Stack grow>
          <Input
            ref={attach}
            label={unit.major ? `${label}, ${unit.symbol}` : label}
            suffix={unit.symbol}
            inputMode={unit.decimals > 0 ? 'decimal' : 'numeric'}
            autoFocus={autoFocus && !unit.major}
            value={text}
            onChangeText={(typed) => onChange({ text: typed, majorText })}
            {...shared}
          />
        </Stack>
      </Row>
    </FieldFrame>
  );
}
