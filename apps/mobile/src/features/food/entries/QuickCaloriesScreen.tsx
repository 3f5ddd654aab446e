import { quickEntryFormSchema, quickKcalRule } from '@health/domain/food/entryForms';
import { momentEaten } from '@health/domain/food/foodEntry';
import { momentOfMeal } from '@health/domain/food/meals';
import { toTypedMoment } from '@health/domain/input/momentInput';
import { toTypedQuantity } from '@health/domain/input/quantityInput';
import { type ReactNode, useState } from 'react';
import { ChoiceField } from '../../../ui/forms/ChoiceField';
import { MomentField } from '../../../ui/forms/DateTimeFields';
import { FormScreen } from '../../../ui/forms/FormScreen';
import { QuantityField } from '../../../ui/forms/QuantityField';
import { TextField } from '../../../ui/forms/TextField';
import { useValidatedForm } from '../../../ui/forms/useValidatedForm';
import { useAccount, useUser } from '../../shell/contexts';
import type { ScreenProps } from '../../shell/navigation';
import { useRemoval } from '../useRemoval';
import { mealChoices } from '../wording';

export function QuickCaloriesScreen({ route, navigation }: ScreenProps<'QuickCalories'>): ReactNode {
  const { day, entry } = route.params;
  const { food, ports } = useAccount();
  const { today, formats } = useUser();
  const [initial] = useState(() => ({
    kcal: toTypedQuantity(entry?.kcal, quickKcalRule.unit, formats),
    name: entry?.name ?? '',
    meal: route.params.meal,
    moment: toTypedMoment(entry ? momentEaten(entry) : momentOfMeal(route.params, ports.clock)),
  }));
  const form = useValidatedForm(quickEntryFormSchema(formats, ports.clock), initial);

  return (
    <FormScreen
      form={form}
      remove={useRemoval('Entry', entry, food.remove)}
      onSubmit={async ({ kcal, name, meal, moment }) => {
        const helping = { kcal, name };
        await (entry ? food.edit(entry, { helping, meal, moment }) : food.log([helping], { day, meal }));
        navigation.goBack();
      }}
    >
      <QuantityField
        form={form}
        name="kcal"
        label="Calories"
        hint={entry || day === today ? undefined : `For ${formats.day(day, 'longDay')}`}
        unit={quickKcalRule.unit}
        autoFocus={!entry}
      />
      <ChoiceField form={form} name="meal" label="Meal" choices={mealChoices} />
      <TextField
        form={form}
        name="name"
        label="What it was"
        hint="Optional. With a name, it joins your recent foods."
      />
      {entry && <MomentField form={form} name="moment" label="Eaten at" />}
    </FormScreen>
  );
}
