import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useMemo } from 'react';
import {
  useForm,
  type Control,
  type DefaultValues,
  type FieldPathByValue,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

import { usePorts } from '@/state/ports';

import { useTextContext } from '../shared/use-text-context';
import type { FormEnvironment } from './field-schemas';

export type Form<Values extends FieldValues, Output> = UseFormReturn<Values, unknown, Output>;

/** Binds an input to the field `name`, which must hold a `Value`. */
export interface Binding<Values extends FieldValues, Output, Value> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, Value>;
}

export function useFormEnvironment(): FormEnvironment {
  const textContext = useTextContext();
  const { getNow } = usePorts();
  return useMemo(() => ({ ...textContext, getNow }), [textContext, getNow]);
}

export function useZodForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  initialValues: NoInfer<Values>,
): Form<Values, Output> {
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: initialValues as DefaultValues<Values>,
  });
  const { subscribe, trigger } = form;
  // The library validates only the changed field again, which leaves an error standing that another field has resolved.
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ errors = {} }) => {
          if (Object.keys(errors).length > 0) void trigger();
        },
      }),
    [subscribe, trigger],
  );
  return form;
}
