import { withDistinctLabels } from '@health/domain/food/food';
import {
  OUNCE,
  readHelping,
  type TypedHelping,
  withCount,
  withPortion,
  withWeight,
} from '@health/domain/food/helpingInput';
import type { ReactNode } from 'react';
import { FieldFrame } from '../../../ui/forms/FieldFrame';
import { Input } from '../../../ui/forms/Input';
import { Row, Stack } from '../../../ui/layout';
import { Segmented } from '../../../ui/Segmented';
import { useIsLargeText } from '../../../ui/useIsLargeText';
import { useUser } from '../../shell/contexts';

interface Props {
  value: TypedHelping;
  onChange: (value: TypedHelping) => void;
  showsError: boolean;
  autoFocus?: boolean;
  attach?: (input: unknown) => void;
}

/** Portions or grams: changing either one sets the other. */
export function AmountFields({ value, onChange, showsError, autoFocus, attach }: Props): ReactNode {
  const { profile, formats } = useUser();
  const isImperial = profile.units === 'imperial';
  const portions = withDistinctLabels([...value.portions, ...(isImperial ? [OUNCE] : [])]);
  // Imperial users enter cups and ounces, which go in the count field; the weight field is in grams.
  const primaryField = isImperial && value.portion ? 'count' : 'weight';
  const result = readHelping(value, formats);
  const error = showsError && !result.ok ? result.failure : undefined;
  // With large text, a half-width field clips the leading digits of a weight.
  const isLargeText = useIsLargeText();
  const FieldLayout = isLargeText ? Stack : Row;
  const shared = {
    inputMode: 'decimal',
    selectTextOnFocus: true,
    maxLength: 12,
    invalid: Boolean(error),
  } as const;

  return (
    <>
      {portions.length > 0 && (
        <Segmented
          label="Portion"
          choices={portions.map((portion) => ({ value: portion, label: portion.label }))}
          value={portions.find(({ label }) => label === value.portion?.label)}
          onChange={(portion) => onChange(withPortion(value, portion, formats))}
        />
      )}
      <FieldFrame error={error}>
        <FieldLayout gap="s">
          {value.portion && (
            <Stack grow={!isLargeText}>
              <FieldFrame label="How many">
                <Input
                  label="How many"
                  autoFocus={autoFocus && primaryField === 'count'}
                  value={value.countText}
                  onChangeText={(text) => onChange(withCount(value, text, formats))}
                  {...shared}
                />
              </FieldFrame>
            </Stack>
          )}
          <Stack grow={!isLargeText}>
            <FieldFrame label="Weight">
              <Input
                ref={attach}
                label="Weight"
                suffix="g"
                autoFocus={autoFocus && primaryField === 'weight'}
                value={value.weight.text}
                onChangeText={(text) => onChange(withWeight(value, text, formats))}
                {...shared}
              />
            </FieldFrame>
          </Stack>
        </FieldLayout>
      </FieldFrame>
    </>
  );
}
