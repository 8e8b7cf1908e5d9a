import type { LucideIcon } from 'lucide-react-native';
import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { Pressable, TextInput, type TextInputProps } from 'react-native';

import { Field, useFieldBoxStyles, type FieldProps } from './field';
import { Icon } from './icon';
import { Text } from './text';
import { createStylesHook, FONT, FONT_SIZE, MIN_TOUCH_SIZE, SPACE, useColors } from './theme';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  ref?: Ref<{ focus(): void }>;
  unit?: string;
  icon?: LucideIcon;
  /** A control that replaces `unit` while the field has the focus. */
  focusAccessory?: ReactNode;
  onBlur?(): void;
}

export function TextField({
  ref,
  label,
  hint,
  error,
  isLabelHidden,
  isOptional,
  unit,
  icon,
  focusAccessory,
  selectTextOnFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const boxStyles = useFieldBoxStyles();
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const accessory = isFocused && focusAccessory;
  useImperativeHandle(ref, () => ({ focus: () => inputRef.current?.focus() }), []);

  return (
    <Field label={label} hint={hint} error={error} isLabelHidden={isLabelHidden} isOptional={isOptional}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        style={[boxStyles.box, isFocused && boxStyles.focused, error !== undefined && boxStyles.invalid]}
      >
        {icon && <Icon icon={icon} color="muted" size={18} />}
        <TextInput
          ref={inputRef}
          aria-label={label}
          accessibilityHint={unit}
          autoComplete="off"
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          {...inputProps}
          // Android selects the text again at the first layout with the focus, so the next key would replace it.
          selectTextOnFocus={selectTextOnFocus && !isFocused}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={styles.input}
        />
        {unit !== undefined && !accessory && (
          <Text color="muted" style={styles.unit}>
            {unit}
          </Text>
        )}
        {accessory}
      </Pressable>
    </Field>
  );
}

const useStyles = createStylesHook((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 0,
    paddingVertical: SPACE.sm,
    color: colors.text,
    fontFamily: FONT.medium,
    fontSize: FONT_SIZE.subheading,
    // The box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  unit: { flexShrink: 0 },
}));
