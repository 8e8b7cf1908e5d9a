import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconTile } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { SPACE } from './theme';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  /** Says what to do next. */
  message: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <Column align="center" style={styles.container}>
      <IconTile icon={icon} />
      <Text variant="subheading" align="center">
        {title}
      </Text>
      <Text color="muted" align="center">
        {message}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ container: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xxl } });
