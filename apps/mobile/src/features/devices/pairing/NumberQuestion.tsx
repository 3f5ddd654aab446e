import { quantityInput } from '@health/domain/input/quantityInput';
import { plainUnit } from '@health/domain/units/displayUnits';
import type { ReactNode } from 'react';
import { object } from 'yup';
import type { PairingStage } from '../../../services/devices/pairing/pairingStage';
import { Button } from '../../../ui/Button';
import { QuantityField } from '../../../ui/forms/QuantityField';
import { useValidatedForm } from '../../../ui/forms/useValidatedForm';
import { Screen } from '../../../ui/screen/Screen';
import { Text } from '../../../ui/Text';
import { useUser } from '../../shell/contexts';

const unit = plainUnit('');

export function NumberQuestion({
  message,
  field,
  answer,
}: Extract<PairingStage, { name: 'typing' }>): ReactNode {
  const { label, ...bounds } = field;
  const schema = object({ value: quantityInput({ label, unit, bounds, whole: true }, useUser().formats) });
  const form = useValidatedForm(schema, { value: { text: '' } });
  return (
    <Screen footer={<Button label="Continue" onPress={form.handleSubmit(({ value }) => answer(value))} />}>
      <Text variant="heading" role="heading" aria-level={2}>
        {message.title}
      </Text>
      <Text color="muted">{message.message}</Text>
      <QuantityField form={form} name="value" label={label} unit={unit} autoFocus />
    </Screen>
  );
}
