import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Icon } from './icon';
import { Column } from './layout';
import { Caption, Text } from './text';
import { MIN_TOUCH_SIZE, SPACE } from './theme';
import { Touchable } from './touchable';

/** Above this, the label needs the width of the icon. */
const MAX_ICON_FONT_SCALE = 1.5;

interface MenuRowProps {
  label: string;
  detail?: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
  onPress(): void;
}

/** A row in a card or a sheet that opens a screen or starts an action. */
export function MenuRow({ label, detail, icon, isDestructive, onPress }: MenuRowProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {icon && fontScale <= MAX_ICON_FONT_SCALE && <Icon icon={icon} color={isDestructive ? 'danger' : 'accent'} />}
      <Column gap="none" fills>
        <Text variant="control" color={isDestructive ? 'danger' : 'text'}>
          {label}
        </Text>
        {detail !== undefined && <Caption>{detail}</Caption>}
      </Column>
      <Icon icon={ChevronRight} color="muted" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
});
