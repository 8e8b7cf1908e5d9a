import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldPathValue, type FieldValues } from 'react-hook-form';

import { ChipGroup } from '@/ui/chip-group';
import type { Option } from '@/ui/choice';
import { Field, type FieldProps } from '@/ui/field';
import { SegmentedControl } from '@/ui/segmented-control';
import { Select } from '@/ui/select';
import { SwitchRow } from '@/ui/switch-row';

import type { Binding } from './use-zod-form';

interface ChoiceInputProps<Values extends FieldValues, Output, Name extends FieldPath<Values>> extends Omit<
  FieldProps,
  'error'
> {
  control: Control<Values, unknown, Output>;
  name: Name;
  options: readonly Option<FieldPathValue<Values, Name>>[];
  appearance?: 'segments' | 'chips' | 'select';
  /** A second tap on an option sets the field to null. The first tap on a prefilled option only confirms it. */
  isClearable?: boolean;
}

export function ChoiceInput<Values extends FieldValues, Output, Name extends FieldPath<Values>>(
  props: ChoiceInputProps<Values, Output, Name>,
): ReactNode {
  const { control, name, options, appearance = 'segments', isClearable, ...fieldProps } = props;
  const { field, fieldState } = useController({ control, name });
  const error = fieldState.error?.message;

  function selectOption(value: FieldPathValue<Values, Name>): void {
    field.onChange(isClearable && fieldState.isTouched && value === field.value ? null : value);
    field.onBlur();
  }

  const choice = { label: fieldProps.label, options, value: field.value, onChange: selectOption };
  if (appearance === 'select') return <Select {...fieldProps} {...choice} error={error} />;
  return (
    <Field {...fieldProps} error={error}>
      {appearance === 'chips' ? <ChipGroup {...choice} /> : <SegmentedControl {...choice} />}
    </Field>
  );
}

export function SwitchInput<Values extends FieldValues, Output>({
  label,
  ...binding
}: Binding<Values, Output, boolean | null> & { label: string }): ReactNode {
  const { field } = useController(binding);
  return <SwitchRow label={label} value={field.value === true} onChange={field.onChange} />;
}
