import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { RADIUS, SPACE, useColors, type Tone } from './theme';

interface NoticeProps {
  message: string;
  icon: LucideIcon;
  tone: Tone;
  /** Details or actions below the message. */
  children?: ReactNode;
}

/** A verdict, a hint or a warning on a tinted ground. */
export function Notice({ message, icon, tone, children }: NoticeProps): ReactNode {
  const colors = useColors();
  return (
    <Column gap="sm" style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Row>
        <Icon icon={icon} color={tone} />
        <Text variant="strong" color={tone} aria-live="polite">
          {message}
        </Text>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ notice: { padding: SPACE.md, borderRadius: RADIUS.control } });
