import { yupResolver } from '@hookform/resolvers/yup';
import {
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type Resolver,
  useController,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { AnyObjectSchema, InferType } from 'yup';

export type Form<Typed extends FieldValues, Valid> = UseFormReturn<Typed, unknown, Valid>;

/** `Typed` is what the fields hold; the schema turns that into the values to save. */
export function useValidatedForm<Typed extends FieldValues, Schema extends AnyObjectSchema>(
  schema: Schema,
  initial: Typed,
): Form<Typed, InferType<Schema>> {
  const resolver = yupResolver(schema) as Resolver<Typed, unknown, InferType<Schema>>;
  return useForm({ resolver, defaultValues: initial as DefaultValues<Typed> });
}

export interface FieldProps<Typed extends FieldValues, Valid> {
  form: Form<Typed, Valid>;
  name: FieldPath<Typed>;
  label: string;
  hint?: string;
}

interface FieldState<Value> {
  value: Value;
  error: string | undefined;
  onChange: (value: Value) => void;
  /** Lets a failed submit focus the field. */
  attach: (input: unknown) => void;
}

export function useField<Value, Typed extends FieldValues, Valid>({
  form,
  name,
}: FieldProps<Typed, Valid>): FieldState<Value> {
  const { field, fieldState } = useController({ control: form.control, name });
  return {
    value: field.value,
    error: fieldState.error?.message,
    onChange: field.onChange,
    attach: field.ref,
  };
}
