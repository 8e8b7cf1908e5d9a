import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import type { ChoiceProps, Option } from './choice';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { createStylesHook, MIN_TOUCH_SIZE, RADIUS, SPACE } from './theme';
import { Touchable } from './touchable';

interface ChipProps {
  option: Option<unknown>;
  role: 'radio' | 'checkbox';
  isChecked: boolean;
  onPress(): void;
}

function Chip({ option, role, isChecked, onPress }: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isChecked ? 'accent' : 'text';
  const icon = role === 'checkbox' && isChecked ? Check : option.icon;
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      onPress={onPress}
      style={[styles.chip, isChecked && styles.selected]}
    >
      {icon && <Icon icon={icon} color={color} size={16} />}
      <Text variant="control" color={color}>
        {option.label}
      </Text>
    </Touchable>
  );
}

/** One choice among options that wrap over several lines. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  justify,
}: ChoiceProps<Value> & { justify?: 'flex-end' }): ReactNode {
  if (options.length === 0) return null;
  return (
    <Row role="radiogroup" aria-label={label} justify={justify} wraps>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          option={option}
          role="radio"
          isChecked={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

interface MultiChipGroupProps<Value> extends Pick<ChoiceProps<Value>, 'label' | 'options'> {
  values: readonly Value[];
  onChange(values: Value[]): void;
}

/** Any number of choices. */
export function MultiChipGroup<Value>({ label, options, values, onChange }: MultiChipGroupProps<Value>): ReactNode {
  function toggleValue(toggled: Value): void {
    onChange(values.includes(toggled) ? values.filter((value) => value !== toggled) : [...values, toggled]);
  }

  return (
    <Row role="group" aria-label={label} wraps>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          option={option}
          role="checkbox"
          isChecked={values.includes(option.value)}
          onPress={() => toggleValue(option.value)}
        />
      ))}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.card + 2,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
