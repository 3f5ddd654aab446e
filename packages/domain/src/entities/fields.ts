import { number, type NumberSchema, string, type StringSchema } from 'yup';

const YEAR_2200 = Date.UTC(2200, 0, 1);

/** yup accepts Infinity, so every stored number has bounds. */
export const boundedField = (min: number, max: number): NumberSchema => number().min(min).max(max);

export const textField = (maxLength: number): StringSchema => string().max(maxLength);

export const choiceField = <Choice extends string>(
  choices: readonly Choice[],
): StringSchema<Choice | undefined> => string<Choice>().oneOf(choices);

export const idField = string().matches(/^[\w.:-]{1,128}$/);

export const instantField = boundedField(0, YEAR_2200).integer();

export const utcOffsetField = boundedField(-14 * 60, 14 * 60).integer();

export const dayField = string().matches(/^(19|20|21)\d\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/);
