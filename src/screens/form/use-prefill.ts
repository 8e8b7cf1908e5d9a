import { useEffect } from 'react';
import type { FieldPath, FieldPathValue, FieldValues } from 'react-hook-form';

import type { Form } from './use-zod-form';

/** Keeps the field `name` at `value` until the owner edits or confirms it. Does nothing while `value` is undefined. */
export function usePrefill<Values extends FieldValues, Output, Name extends FieldPath<Values>>(
  { getFieldState, getValues, resetField }: Form<Values, Output>,
  name: Name,
  value: FieldPathValue<Values, Name> | undefined,
): void {
  useEffect(() => {
    if (value === undefined || value === getValues(name)) return;
    const { isDirty, isTouched } = getFieldState(name);
    const isConfirmed = isTouched && getValues(name) !== '';
    if (!isDirty && !isConfirmed) resetField(name, { defaultValue: value });
  }, [getFieldState, getValues, resetField, name, value]);
}
