import type { ReactNode } from 'react';

import type { ChoiceProps } from './choice';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { createStylesHook, MIN_TOUCH_SIZE, RADIUS, SPACE } from './theme';
import { Touchable } from './touchable';

/** One choice among options that wrap over several lines. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  justify,
}: ChoiceProps<Value> & { justify?: 'flex-end' }): ReactNode {
  const styles = useStyles();
  if (options.length === 0) return null;
  return (
    <Row role="radiogroup" aria-label={label} justify={justify} wraps>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'accent' : 'text';
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.chip, isSelected && styles.selected]}
          >
            {option.icon && <Icon icon={option.icon} color={color} size={16} />}
            <Text variant="control" color={color}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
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
