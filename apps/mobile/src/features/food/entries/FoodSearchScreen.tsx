import { mealFormSchema } from '@health/domain/food/entryForms';
import type { WeighedHelping } from '@health/domain/food/food';
import { foodKeyOf } from '@health/domain/food/logging';
import { type Meal, mealLabels } from '@health/domain/food/meals';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { listRecentFoodsWithPortions } from '../../../data/food/libraryQueries';
import { ChoiceField } from '../../../ui/forms/ChoiceField';
import { FormScreen } from '../../../ui/forms/FormScreen';
import { useValidatedForm } from '../../../ui/forms/useValidatedForm';
import { ListGroup } from '../../../ui/ListGroup';
import { Section } from '../../../ui/Section';
import { useAccount, useUser } from '../../shell/contexts';
import type { ScreenProps } from '../../shell/navigation';
import { useLive } from '../../shell/useLive';
import type { Chosen } from '../picking/ChosenFood';
import { FoodPicker } from '../picking/FoodPicker';
import { RecentRow } from '../RecentRow';
import { joinDetails, mealChoices, mealInSentence } from '../wording';

const RECENT_COUNT = 12;

export function FoodSearchScreen({ route, navigation }: ScreenProps<'FoodSearch'>): ReactNode {
  const { day } = route.params;
  const { food } = useAccount();
  const { today, formats } = useUser();
  const form = useValidatedForm(mealFormSchema(formats), {
    helpings: [] as Chosen[],
    meal: route.params.meal,
  });
  const [chosen, meal] = useWatch({ control: form.control, name: ['helpings', 'meal'] });
  const chosenFoodKeys = chosen.map(({ original }) => foodKeyOf(original));
  const recent = (useLive(listRecentFoodsWithPortions, meal).value ?? [])
    .filter(({ recentFood }) => !chosenFoodKeys.includes(foodKeyOf(recentFood)))
    .slice(0, RECENT_COUNT);

  async function save(values: { helpings: WeighedHelping[]; meal: Meal }): Promise<void> {
    await food.log(values.helpings, { day, meal: values.meal });
    navigation.goBack();
  }

  return (
    <FormScreen form={form} onSubmit={save} canSubmit={chosen.length > 0}>
      <FoodPicker
        form={form}
        name="helpings"
        label={joinDetails(mealLabels[meal], formats.relativeDay(day, today))}
        hint={
          chosen.length > 0
            ? undefined
            : 'A few letters are enough. You can add several foods before you save.'
        }
        autoFocus
        renderSuggestions={(addFood) => (
          <>
            <ChoiceField form={form} name="meal" label="Meal" choices={mealChoices} />
            {recent.length > 0 && (
              <Section title={`Recent for ${mealInSentence(meal)}`}>
                <ListGroup>
                  {recent.map(({ recentFood, portions }) => (
                    <RecentRow
                      key={foodKeyOf(recentFood)}
                      helping={recentFood}
                      onPress={() => addFood(recentFood, portions)}
                    />
                  ))}
                </ListGroup>
              </Section>
            )}
          </>
        )}
      />
    </FormScreen>
  );
}
