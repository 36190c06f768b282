import { zodResolver } from '@hookform/resolvers/zod';
import {
  useForm,
  type Control,
  type DefaultValues,
  type FieldPathByValue,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod';

/** Binds a field component to the form value at `name`, whose type is `Value`. */
export interface FieldBinding<Input extends FieldValues, Output, Value> {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, Value>;
}

/** A form that holds the typed text and converts it with `schema` once, on submit. */
export function useSchemaForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
): UseFormReturn<Input, unknown, Output> {
  return useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
}
