import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '@/ui/text-field';

import type { Binding } from './use-zod-form';

export type TextInputProps<Values extends FieldValues, Output> = Binding<Values, Output, string> &
  Omit<TextFieldProps, 'value' | 'error'>;

export function TextInput<Values extends FieldValues, Output>({
  control,
  name,
  onChangeText,
  onBlur,
  ...props
}: TextInputProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { ref, value } = field;
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChangeText={(text) => {
        onChangeText?.(text);
        field.onChange(text);
      }}
      onBlur={() => {
        onBlur?.();
        field.onBlur();
      }}
    />
  );
}

export function NoteInput<Values extends FieldValues, Output>(binding: Binding<Values, Output, string>): ReactNode {
  const { t } = useTranslation();
  return <TextInput {...binding} label={t('common.note')} multiline />;
}
