import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { IconButton } from './button';
import { Field, useFieldBoxStyles, type FieldProps } from './field';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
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

  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field {...field}>
      <Row gap="none">
        <Touchable
          aria-label={`${field.label}: ${valueLabel}`}
          onPress={openPicker}
          style={[boxStyles.box, field.error !== undefined && boxStyles.invalid, styles.fills]}
        >
          <Text variant="control" color={isEmpty ? 'muted' : 'text'} style={styles.fills}>
            {valueLabel}
          </Text>
          <Icon icon={icon} color="muted" size={18} />
        </Touchable>
        {onClear && !isEmpty && (
          <IconButton label={t('common.clearField', { field: field.label })} icon={X} onPress={onClear} />
        )}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ fills: { flex: 1 } });
