import { object, type ObjectSchema, string } from 'yup';
import { choiceField } from '../entities/fields';
import type { QuantityFormats } from '../format/quantityFormats';
import { fieldInput } from '../input/fieldInput';
import { pastMomentInput } from '../input/momentInput';
import { quantityInput, type QuantityRule } from '../input/quantityInput';
import { fail, type Result, succeed } from '../result';
import type { Clock } from '../time/clock';
import { isLocalDay, type LocalDay } from '../time/localDay';
import type { Moment } from '../time/moment';
import { plainUnit } from '../units/displayUnits';
import type { WeighedHelping } from './food';
import { FIRST_DIARY_DAY, MAX_FOOD_NAME_LENGTH, QUICK_KCAL_BOUNDS } from './foodFields';
import { helpingsInput, readHelping, type TypedHelping } from './helpingInput';
import { type Meal, meals } from './meals';

export const quickKcalRule: QuantityRule = {
  label: 'Calorie count',
  unit: plainUnit('kcal'),
  bounds: QUICK_KCAL_BOUNDS,
  whole: true,
};

export const foodNameInput = string()
  .transform((text: string) => text.trim() || undefined)
  .max(MAX_FOOD_NAME_LENGTH, `A name can be up to ${MAX_FOOD_NAME_LENGTH} characters long`);

const mealInput = choiceField(meals).required();

export const mealFormSchema = (
  formats: QuantityFormats,
): ObjectSchema<{ helpings: WeighedHelping[]; meal: Meal }> =>
  object({ helpings: helpingsInput(formats), meal: mealInput });

export const weighedEntryFormSchema = (
  formats: QuantityFormats,
  clock: Clock,
): ObjectSchema<{ helping: WeighedHelping; meal: Meal; moment: Moment }> =>
  object({
    helping: fieldInput((typed: TypedHelping) => readHelping(typed, formats)),
    meal: mealInput,
    moment: pastMomentInput(clock),
  });

export const quickEntryFormSchema = (
  formats: QuantityFormats,
  clock: Clock,
): ObjectSchema<{ kcal: number; name?: string; meal: Meal; moment: Moment }> =>
  object({
    kcal: quantityInput(quickKcalRule, formats),
    name: foodNameInput,
    meal: mealInput,
    moment: pastMomentInput(clock),
  });

function readDiaryDay(day: string, today: LocalDay): Result<LocalDay, string> {
  if (!isLocalDay(day)) return fail('Enter a full date');
  if (day < FIRST_DIARY_DAY) return fail(`The diary starts in ${FIRST_DIARY_DAY.slice(0, 4)}`);
  return day > today ? fail('The day cannot be in the future') : succeed(day);
}

export const dayFormSchema = (today: LocalDay): ObjectSchema<{ day: LocalDay; meal?: Meal }> =>
  object({ day: fieldInput((day: string) => readDiaryDay(day, today)), meal: choiceField(meals) });
