import Diff from 'lucide-react-native/icons/diff';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import type { InputKind } from '@/i18n/input-formatter';
import { useFormatter } from '@/state/settings';
import { IconButton } from '@/ui/button';

import { TextInput, type TextInputProps } from './text-input';

type NumberInputProps<Values extends FieldValues, Output> = TextInputProps<Values, Output> & {
  /** Must match the `kind` of the field's schema. */
  kind?: InputKind;
  isSigned?: boolean;
};

export function NumberInput<Values extends FieldValues, Output>({
  kind,
  isSigned,
  ...props
}: NumberInputProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { field } = useController({ control: props.control, name: props.name });
  const text: string = field.value;

  function showParsedValue(): void {
    const value = formatter.parseInput(text, kind);
    const parsedText = Number.isNaN(value) ? text : formatter.formatInput(value, kind);
    if (parsedText !== text) field.onChange(parsedText);
  }

  function toggleSign(): void {
    const toggledText = text.startsWith('-') ? text.slice(1) : `-${text}`;
    props.onChangeText?.(toggledText);
    field.onChange(toggledText);
  }

  // Android's numeric keypad has a minus key. No iOS number pad has one.
  const needsSignButton = isSigned && Platform.OS === 'ios';
  return (
    <TextInput
      {...props}
      keyboardType={isSigned ? 'numeric' : 'decimal-pad'}
      selectTextOnFocus
      onBlur={showParsedValue}
      focusAccessory={needsSignButton && <IconButton label={t('common.changeSign')} icon={Diff} onPress={toggleSign} />}
    />
  );
}

export function OdometerInput<Values extends FieldValues, Output>(props: TextInputProps<Values, Output>): ReactNode {
  return <NumberInput {...props} kind="odometer" unit={useFormatter().distanceUnit} />;
}

export function MoneyInput<Values extends FieldValues, Output>(props: NumberInputProps<Values, Output>): ReactNode {
  return <NumberInput kind="money" isSigned unit={useFormatter().currencySymbol} {...props} />;
}

export function PriceInput<Values extends FieldValues, Output>(props: NumberInputProps<Values, Output>): ReactNode {
  return <MoneyInput {...props} kind="price" />;
}
