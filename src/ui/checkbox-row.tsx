import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { Column } from './layout';
import { Caption, Text } from './text';
import { createStylesHook, MIN_TOUCH_SIZE, SPACE } from './theme';
import { Touchable } from './touchable';

interface CheckboxRowProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** One option of a choice that allows several. */
export function CheckboxRow({ label, detail, value, onChange }: CheckboxRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable role="checkbox" aria-checked={value} onPress={() => onChange(!value)} style={styles.row}>
      <View style={[styles.box, value && styles.checkedBox]}>
        {value && <Icon icon={Check} color="onAccent" size={16} />}
      </View>
      <Column gap="none" fills>
        <Text variant="control">{label}</Text>
        {detail !== undefined && <Caption>{detail}</Caption>}
      </Column>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  box: {
    width: SPACE.xl,
    height: SPACE.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 2,
    borderColor: colors.muted,
  },
  checkedBox: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
