import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from './layout';
import { Caption, Text } from './text';

interface FigureProps {
  label: string;
  value: string;
}

/** The large figure that leads a card. */
export function HeroFigure({ value, unit }: { value: string; unit: string }): ReactNode {
  return (
    <Text variant="hero">
      {value}
      <Text variant="unit" color="muted">
        {unit === '%' ? unit : ` ${unit}`}
      </Text>
    </Text>
  );
}

/** A figure above its label. Put several in a `StatRow`. */
export function Stat({ label, value, children }: FigureProps & { children?: ReactNode }): ReactNode {
  return (
    <View role="group" aria-label={label} style={styles.stat}>
      <Text variant="heading">{value}</Text>
      <Caption>{label}</Caption>
      {children}
    </View>
  );
}

export function StatRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row gap="md" align="flex-start" wraps>
      {children}
    </Row>
  );
}

/** One line of a calculation or a breakdown. */
export function FigureRow({ label, value }: FigureProps): ReactNode {
  return (
    <Row role="group" aria-label={label} justify="space-between" align="baseline">
      <Text color="muted">{label}</Text>
      <Text variant="strong" align="right" style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ stat: { flexGrow: 1, flexShrink: 1 }, value: { flexShrink: 0, maxWidth: '60%' } });
