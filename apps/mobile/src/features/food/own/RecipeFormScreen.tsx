import { helpingOf, type Portion } from '@health/domain/food/food';
import { toTypedHelping } from '@health/domain/food/helpingInput';
import { recipeFormSchema, toTypedFigure } from '@health/domain/food/ownFoodForms';
import { itemOfRecipe } from '@health/domain/food/ownFoodItems';
import { plainUnit } from '@health/domain/units/displayUnits';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { listPortionsOf } from '../../../data/food/libraryQueries';
import { FormScreen } from '../../../ui/forms/FormScreen';
import { QuantityField } from '../../../ui/forms/QuantityField';
import { TextField } from '../../../ui/forms/TextField';
import { useValidatedForm } from '../../../ui/forms/useValidatedForm';
import { Spinner } from '../../../ui/Spinner';
import { useAccount, useUser } from '../../shell/contexts';
import { type ScreenProps, useTitle } from '../../shell/navigation';
import { useLive } from '../../shell/useLive';
import { NutritionFacts } from '../NutritionFacts';
import type { Chosen } from '../picking/ChosenFood';
import { FoodPicker } from '../picking/FoodPicker';
import { useRemoval } from '../useRemoval';

type Props = ScreenProps<'RecipeForm'>;

function RecipeForm({ route, navigation, portions }: Props & { portions: Portion[][] }): ReactNode {
  const { recipe } = route.params;
  const { food } = useAccount();
  const { formats } = useUser();
  const schema = recipeFormSchema(formats);
  const form = useValidatedForm(schema, {
    name: recipe?.name ?? '',
    ingredients: (recipe?.ingredients ?? []).map((ingredient, i): Chosen => ({
      ...toTypedHelping(ingredient, portions[i] ?? [], formats),
      key: String(i),
    })),
    servings: toTypedFigure(recipe?.servings ?? 1, formats),
    cookedGrams: toTypedFigure(recipe?.cookedGrams, formats),
  });
  // The preview need not wait for a name.
  const draft = { ...useWatch({ control: form.control }), name: 'Draft' };
  const item = schema.isValidSync(draft)
    ? itemOfRecipe({ ...schema.validateSync(draft), id: '' })
    : undefined;

  return (
    <FormScreen
      form={form}
      onSubmit={(values) => food.saveRecipe(values, recipe).then(navigation.goBack)}
      remove={useRemoval('Recipe', recipe, food.removeRecipe)}
    >
      <TextField form={form} name="name" label="Name" autoFocus={!recipe} />
      <FoodPicker form={form} name="ingredients" label="Ingredients" hint="Amounts for the whole dish" />
      <QuantityField
        form={form}
        name="servings"
        label="Servings"
        hint="How many the whole dish makes"
        unit={plainUnit('')}
      />
      <QuantityField
        form={form}
        name="cookedGrams"
        label="Cooked weight"
        hint="Optional. Give it if you will weigh out helpings of the finished dish."
        unit={plainUnit('g')}
      />
      {item && <NutritionFacts title="In one serving" nutrition={helpingOf(item, item.usualAmount)} />}
    </FormScreen>
  );
}

export function RecipeFormScreen(props: Props): ReactNode {
  const { recipe } = props.route.params;
  const portions = useLive(listPortionsOf, recipe?.ingredients.map(({ foodId }) => foodId) ?? []).value;
  useTitle(recipe ? 'Edit recipe' : 'New recipe');
  return portions ? <RecipeForm {...props} portions={portions} /> : <Spinner />;
}
