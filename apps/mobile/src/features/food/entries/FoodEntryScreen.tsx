import { weighedEntryFormSchema } from '@health/domain/food/entryForms';
import type { Portion } from '@health/domain/food/food';
import { momentEaten } from '@health/domain/food/foodEntry';
import { readHelping, toTypedHelping } from '@health/domain/food/helpingInput';
import { toTypedMoment } from '@health/domain/input/momentInput';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { listPortionsOf } from '../../../data/food/libraryQueries';
import { ChoiceField } from '../../../ui/forms/ChoiceField';
import { MomentField } from '../../../ui/forms/DateTimeFields';
import { FormScreen } from '../../../ui/forms/FormScreen';
import { useValidatedForm } from '../../../ui/forms/useValidatedForm';
import { Spinner } from '../../../ui/Spinner';
import { Text } from '../../../ui/Text';
import { useAccount, useUser } from '../../shell/contexts';
import type { ScreenProps } from '../../shell/navigation';
import { useLive } from '../../shell/useLive';
import { NutritionFacts } from '../NutritionFacts';
import { AmountFields } from '../picking/AmountFields';
import { useRemoval } from '../useRemoval';
import { mealChoices } from '../wording';

type Props = ScreenProps<'FoodEntryForm'>;

function EntryForm({ route, navigation, portions }: Props & { portions: Portion[] }): ReactNode {
  const { entry } = route.params;
  const { food, ports } = useAccount();
  const { formats } = useUser();
  const form = useValidatedForm(weighedEntryFormSchema(formats, ports.clock), {
    helping: toTypedHelping(entry, portions, formats),
    meal: entry.meal,
    moment: toTypedMoment(momentEaten(entry)),
  });
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'helping' });
  const helping = readHelping(value, formats);

  return (
    <FormScreen
      form={form}
      onSubmit={(changes) => food.edit(entry, changes).then(navigation.goBack)}
      remove={useRemoval('Entry', entry, food.remove)}
    >
      <Text variant="heading">{entry.name}</Text>
      <AmountFields value={value} onChange={onChange} showsError={fieldState.invalid} />
      <ChoiceField form={form} name="meal" label="Meal" choices={mealChoices} />
      <MomentField form={form} name="moment" label="Eaten at" />
      {helping.ok && (
        <NutritionFacts
          title={entry.estimate ? 'Estimated in this amount' : 'In this amount'}
          nutrition={helping.value}
        />
      )}
    </FormScreen>
  );
}

export function FoodEntryScreen(props: Props): ReactNode {
  const portions = useLive(listPortionsOf, [props.route.params.entry.foodId]).value?.[0];
  return portions ? <EntryForm {...props} portions={portions} /> : <Spinner />;
}
