import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';

import type { ChoiceProps } from './choice';
import type { FieldProps } from './field';
import { Icon } from './icon';
import { PickerField } from './picker-field';
import { Sheet } from './sheet';
import { Text } from './text';
import { CONTROL_HEIGHT, createStylesHook, MIN_TOUCH_SIZE, RADIUS, SPACE } from './theme';
import { Touchable } from './touchable';

const MAX_PILL_LABEL_WIDTH = 140;

function OptionSheet<Value>({
  label,
  options,
  value,
  onChange,
  onClose,
}: ChoiceProps<Value> & { onClose(): void }): ReactNode {
  const styles = useStyles();
  return (
    <Sheet title={label} onClose={onClose}>
      <View role="radiogroup" aria-label={label}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              onPress={() => {
                onClose();
                onChange(option.value);
              }}
              style={styles.option}
            >
              {option.icon && <Icon icon={option.icon} color="muted" />}
              <Text variant="control" color={isSelected ? 'accent' : 'text'} style={styles.optionLabel}>
                {option.label}
              </Text>
              {isSelected && <Icon icon={Check} color="accent" />}
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}

/** One choice among many or long options, picked in a sheet. `isCompact` draws a pill for filters and headers. */
export function Select<Value>({
  isCompact,
  hint,
  error,
  ...choice
}: ChoiceProps<Value> & FieldProps & { isCompact?: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const [isOpen, setIsOpen] = useState(false);
  const selected = choice.options.find((option) => option.value === choice.value);
  const valueLabel = selected?.label ?? t('common.choose');

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      {isCompact ? (
        <Touchable aria-label={`${choice.label}: ${valueLabel}`} onPress={openSheet} style={styles.pill}>
          <Text variant="control" numberOfLines={1} style={{ maxWidth: MAX_PILL_LABEL_WIDTH * fontScale }}>
            {valueLabel}
          </Text>
          <Icon icon={ChevronDown} size={16} />
        </Touchable>
      ) : (
        <PickerField
          label={choice.label}
          hint={hint}
          error={error}
          valueLabel={valueLabel}
          isEmpty={!selected}
          icon={ChevronDown}
          onPress={openSheet}
        />
      )}
      {isOpen && <OptionSheet {...choice} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  pill: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  option: { minHeight: CONTROL_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  optionLabel: { flex: 1 },
}));
