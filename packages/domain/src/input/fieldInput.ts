import { mixed, type Schema } from 'yup';
import type { Result } from '../result';

/** A form field whose contents `read` turns into a value, or into a message for the user. */
export function fieldInput<Typed, Value>(read: (typed: Typed) => Result<Value, string>): Schema<Value> {
  return mixed()
    .transform((typed: Typed) => {
      const result = read(typed);
      return result.ok ? result.value : undefined;
    })
    .test((_value, context) => {
      const result = read(context.originalValue as Typed);
      // A function, so that yup does not read the message as a template.
      return result.ok || context.createError({ message: () => result.failure });
    }) as Schema as Schema<Value>;
}
