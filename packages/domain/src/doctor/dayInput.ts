import type { Schema } from 'yup';
import { fieldInput } from '../input/fieldInput';
import { fail, succeed } from '../result';
import { isLocalDay, type LocalDay } from '../time/localDay';

export const dayInput = (latest: LocalDay, tooLate = 'The date cannot be in the future'): Schema<LocalDay> =>
  fieldInput((typed: string) => {
    if (!isLocalDay(typed)) return fail('Enter a full date');
    if (typed < '1970-01-01') return fail('The date must be in 1970 or later');
    return typed > latest ? fail(tooLate) : succeed(typed);
  });
