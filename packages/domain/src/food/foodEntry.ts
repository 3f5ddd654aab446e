import { boolean, type InferType, object } from 'yup';
import type { Entity } from '../entities/definition';
import { choiceField, idField, instantField, utcOffsetField } from '../entities/fields';
import { type LocalDay, localDayOf } from '../time/localDay';
import type { Moment } from '../time/moment';
import { foodNameField, nutritionFields, portionField, weightField } from './foodFields';
import { meals } from './meals';

const schema = object({
  id: idField.required(),
  foodId: idField,
  name: foodNameField,
  grams: weightField,
  /** The measure that the amount was given in. `grams` is still the whole weight. */
  portion: portionField.optional().default(undefined),
  // For the amount eaten, as logged: a later change to the food leaves them alone.
  ...nutritionFields,
  /** Worked out from a typical recipe. */
  estimate: boolean(),
  meal: choiceField(meals).required(),
  source: choiceField(['app', 'watch', 'import']).required(),
  /** When it was eaten, which need not be when it was typed. */
  loggedAt: instantField.required(),
  utcOffsetMin: utcOffsetField.required(),
  importId: idField,
});

export type FoodEntry = InferType<typeof schema>;

type Eaten = Pick<FoodEntry, 'loggedAt' | 'utcOffsetMin'>;

export const momentEaten = ({ loggedAt, utcOffsetMin }: Eaten): Moment => ({ at: loggedAt, utcOffsetMin });

export const dayEaten = (eaten: Eaten): LocalDay => localDayOf(momentEaten(eaten));

export const nameOfEntry = ({ name }: Pick<FoodEntry, 'name'>): string => name ?? 'Quick calories';

export const foodEntries: Entity<FoodEntry> = {
  name: 'foodEntries',
  schema,
  columnsOf: (entry) => ({
    day: dayEaten(entry),
    meal: entry.meal,
    foodId: entry.foodId ?? null,
    loggedAt: entry.loggedAt,
  }),
  indexes: [['day'], ['meal', 'loggedAt'], ['foodId', 'loggedAt']],
  daysOf: (entry) => [dayEaten(entry)],
};
