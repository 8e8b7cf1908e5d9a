import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ChoiceProps } from './choice';
import { Text } from './text';
import { createStylesHook, MIN_TOUCH_SIZE, RADIUS, SPACE } from './theme';
import { Touchable } from './touchable';

/** One choice among a few short options. With `isTabList`, it switches the content below it. */
export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  isTabList,
}: ChoiceProps<Value> & { isTabList?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View role={isTabList ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const accessibility = isTabList
          ? ({ role: 'tab', 'aria-selected': isSelected } as const)
          : ({ role: 'radio', 'aria-checked': isSelected } as const);
        return (
          <Touchable
            key={String(option.value)}
            {...accessibility}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text variant={isSelected ? 'strong' : 'control'} color={isSelected ? 'text' : 'muted'} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.control, backgroundColor: colors.sunken },
  // The inset is a border and not padding of the track, so that the whole height takes a tap.
  segment: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.control,
    borderWidth: 3,
    borderColor: colors.sunken,
  },
  selected: { backgroundColor: colors.raised },
}));
