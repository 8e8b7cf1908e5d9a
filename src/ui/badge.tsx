import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { RADIUS, SPACE, useColors, type Tone } from './theme';

export function Badge({ label, icon, tone }: { label: string; icon: LucideIcon; tone: Tone }): ReactNode {
  const colors = useColors();
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon icon={icon} color={tone} size={14} />
      <Text variant="label" color={tone}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: SPACE.sm + 2, paddingVertical: SPACE.xs, borderRadius: RADIUS.control },
});
