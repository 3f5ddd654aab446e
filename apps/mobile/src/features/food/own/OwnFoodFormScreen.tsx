import { nutrientIds, nutrients } from '@health/domain/food/nutrition';
import { MAX_PORTIONS } from '@health/domain/food/ownFood';
import { ownFoodFormSchema, toTypedOwnFood } from '@health/domain/food/ownFoodForms';
import { plainUnit } from '@health/domain/units/displayUnits';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { FormScreen } from '../../../ui/forms/FormScreen';
import { QuantityField } from '../../../ui/forms/QuantityField';
import { TextField } from '../../../ui/forms/TextField';
import { useValidatedForm } from '../../../ui/forms/useValidatedForm';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { useAccount, useUser } from '../../shell/contexts';
import { type ScreenProps, useTitle } from '../../shell/navigation';
import { useRemoval } from '../useRemoval';

const grams = plainUnit('g', 1);

export function OwnFoodFormScreen({ route, navigation }: ScreenProps<'OwnFoodForm'>): ReactNode {
  const { food: existing, name } = route.params;
  const { food } = useAccount();
  const { formats } = useUser();
  const form = useValidatedForm(ownFoodFormSchema(formats), toTypedOwnFood(existing ?? { name }, formats));
  const portions = useFieldArray({ control: form.control, name: 'portions' });
  useTitle(existing ? 'Edit food' : 'New food');

  return (
    <FormScreen
      form={form}
      onSubmit={(values) => food.saveOwnFood(values, existing).then(navigation.goBack)}
      remove={useRemoval('Food', existing, food.removeOwnFood)}
    >
      {existing && <Text color="muted">What you have already logged keeps its figures.</Text>}
      <TextField form={form} name="name" label="Name" autoFocus={!existing && !name} />
      <QuantityField
        form={form}
        name="grams"
        label="Figures are per"
        hint="As on the label: 100 g, or the weight of one serving. For a drink, use its millilitres."
        unit={grams}
      />
      <QuantityField
        form={form}
        name="kcal"
        label="Calories"
        unit={plainUnit('kcal', 1)}
        autoFocus={Boolean(name)}
      />

      <Section title="Portions">
        {portions.fields.map(({ id }, i) => (
          <Card key={id}>
            <TextField
              form={form}
              name={`portions.${i}.label`}
              label={`Portion ${i + 1}`}
              placeholder="Such as slice or pot"
              autoCapitalize="none"
            />
            <QuantityField
              form={form}
              name={`portions.${i}.grams`}
              label={`Weight of portion ${i + 1}`}
              unit={grams}
            />
            <Button label={`Remove portion ${i + 1}`} variant="quiet" onPress={() => portions.remove(i)} />
          </Card>
        ))}
        {portions.fields.length < MAX_PORTIONS && (
          <Button
            label="Add a portion"
            icon="plus"
            variant="secondary"
            onPress={() => portions.append({ label: '', grams: { text: '' } })}
          />
        )}
      </Section>

      <Section title="Nutrients">
        <Text color="muted">All optional. One that you leave empty counts as unknown, not as zero.</Text>
        {nutrientIds.map((id) => (
          <QuantityField
            key={id}
            form={form}
            name={id}
            label={nutrients[id].label}
            hint={id === 'sodiumMg' ? 'If the label gives salt, 1 g of salt is 400 mg of sodium.' : undefined}
            unit={plainUnit(nutrients[id].unit, 1)}
          />
        ))}
      </Section>
    </FormScreen>
  );
}
