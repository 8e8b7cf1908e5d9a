import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { IconButton } from './button';
import { Field, useFieldBoxStyles, type FieldProps } from './field';
import { Icon } from './icon';
import { Text } from './text';
import { MIN_TOUCH_SIZE } from './theme';
import { Touchable } from './touchable';

interface PickerFieldProps extends FieldProps {
  valueLabel: string;
  isEmpty?: boolean;
  icon: LucideIcon;
  onPress(): void;
  onClear?(): void;
}

/** Looks like a text field, and opens a picker. */
export function PickerField({ valueLabel, isEmpty, icon, onPress, onClear, ...field }: PickerFieldProps): ReactNode {
  const { t } = useTranslation();
  const boxStyles = useFieldBoxStyles();
  const isClearable = onClear !== undefined && !isEmpty;

  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field {...field}>
      <View>
        <Touchable
          aria-label={`${field.label}: ${valueLabel}`}
          onPress={openPicker}
          style={[boxStyles.box, field.error !== undefined && boxStyles.invalid, isClearable && styles.clearableBox]}
        >
          <Text variant="control" color={isEmpty ? 'muted' : 'text'} style={styles.value}>
            {valueLabel}
          </Text>
          {!isClearable && <Icon icon={icon} color="muted" size={18} />}
        </Touchable>
        {isClearable && (
          <View style={styles.clearButton}>
            <IconButton label={t('common.clearField', { field: field.label })} icon={X} onPress={onClear} />
          </View>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1 },
  clearableBox: { paddingRight: MIN_TOUCH_SIZE },
  clearButton: { position: 'absolute', top: 0, right: 0, bottom: 0, justifyContent: 'center' },
});
