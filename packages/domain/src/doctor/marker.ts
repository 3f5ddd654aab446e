import { type InferType, object } from 'yup';
import type { Entity } from '../entities/definition';
import { dayField, idField, textField } from '../entities/fields';

export const MAX_MARKER_LENGTH = 60;

const schema = object({
  id: idField.required(),
  day: dayField.required(),
  label: textField(MAX_MARKER_LENGTH).required(),
});

/** Something that changed on a day, such as a dose, in the user's own words. */
export type Marker = InferType<typeof schema>;

export const markers: Entity<Marker> = {
  name: 'markers',
  schema,
  columnsOf: ({ day }) => ({ day }),
  indexes: [['day']],
};
