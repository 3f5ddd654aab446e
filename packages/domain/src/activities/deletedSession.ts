import { type InferType, object } from 'yup';
import type { Entity } from '../entities/definition';
import { idField } from '../entities/fields';
import { daysTouched, placeInTimeFields } from './activitySession';

const schema = object({ id: idField.required(), ...placeInTimeFields });

/** When a deleted session took place. A tombstone holds no times, and detection must know them. */
export type DeletedSession = InferType<typeof schema>;

export const deletedSessions: Entity<DeletedSession> = {
  name: 'deletedSessions',
  schema,
  columnsOf: ({ startAt }) => ({ startAt }),
  indexes: [['startAt']],
  daysOf: daysTouched,
};
