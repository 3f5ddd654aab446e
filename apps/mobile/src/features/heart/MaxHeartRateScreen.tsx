import { maxHrOf } from '@health/domain/heart/zones';
import { metricRule, optionalQuantityInput, toTypedQuantity } from '@health/domain/input/quantityInput';
import { ownMaxHrBounds } from '@health/domain/profile/profile';
import type { ReactNode } from 'react';
import { object } from 'yup';
import { FormScreen } from '../../ui/forms/FormScreen';
import { QuantityField } from '../../ui/forms/QuantityField';
import { useValidatedForm } from '../../ui/forms/useValidatedForm';
import { Text } from '../../ui/Text';
import { useAccount, useUser } from '../shell/contexts';
import type { ScreenProps } from '../shell/navigation';

export function MaxHeartRateScreen({ navigation }: ScreenProps<'MaxHeartRate'>): ReactNode {
  const account = useAccount();
  const { person, formats } = useUser();
  const rule = { ...metricRule('hr', formats), label: 'Your maximum', bounds: ownMaxHrBounds };
  const form = useValidatedForm(object({ ownMaxHr: optionalQuantityInput(rule, formats) }), {
    ownMaxHr: toTypedQuantity(person.ownMaxHr, rule.unit, formats),
  });
  const estimate = formats.metric('hr', maxHrOf({ ageYears: person.ageYears }));

  async function saveMaxHr({ ownMaxHr }: { ownMaxHr?: number }): Promise<void> {
    await account.profile.update({ ownMaxHr });
    navigation.goBack();
  }

  return (
    <FormScreen form={form} onSubmit={saveMaxHr}>
      <Text color="muted">
        Your zones are based on your maximum heart rate. The usual estimate is 220 minus your age. If a test
        or your doctor gave you a figure, enter it here.
      </Text>
      <QuantityField
        form={form}
        name="ownMaxHr"
        label={rule.label}
        hint={`Leave empty to use ${estimate}`}
        unit={rule.unit}
      />
    </FormScreen>
  );
}
