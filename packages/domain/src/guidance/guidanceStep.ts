import { type InferType, object } from 'yup';
import type { Entity } from '../entities/definition';
import { boundedField, choiceField, dayField, idField, textField } from '../entities/fields';

/** In the order that a step moves through them. */
const stepStates = ['pending', 'current', 'snoozed', 'done'] as const;

const schema = object({
  id: idField.required(),
  goalId: idField.required(),
  order: boundedField(1, 100).integer().required(),
  /** The heading. The advice under it is fitted to the user's numbers each time it is shown. */
  text: textField(200).required(),
  state: choiceField(stepStates).required(),
  snoozeUntil: dayField,
  /** The first day of the period whose goal, once reached, completed this step. */
  reachedIn: dayField,
  /** Counts the times that the user moved the step backwards, which outranks any earlier move forwards. */
  revision: boundedField(0, 1e6).integer().required(),
});

export type GuidanceStep = InferType<typeof schema>;

const rankOf = ({ revision, state, snoozeUntil = '', text }: GuidanceStep): string =>
  [String(revision).padStart(7, '0'), stepStates.indexOf(state), snoozeUntil, text].join();

/** The version that has come further wins, so a phone that was offline cannot set a plan back. */
export const guidanceSteps: Entity<GuidanceStep> = {
  name: 'guidanceSteps',
  schema,
  columnsOf: ({ goalId }) => ({ goalId }),
  indexes: [['goalId']],
  merge: (first, second) => ({
    ...(rankOf(second) > rankOf(first) ? second : first),
    reachedIn: (second.reachedIn ?? '') > (first.reachedIn ?? '') ? second.reachedIn : first.reachedIn,
  }),
};
