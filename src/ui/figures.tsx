import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Row } from './layout';
import { Caption, Text } from './text';

const MIN_LABEL_WIDTH = 112;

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
      <View accessible>
        <Text variant="heading">{value}</Text>
        <Caption>{label}</Caption>
      </View>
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

/** One line of a calculation or a breakdown. A `value` that does not fit beside `label` moves below it. */
export function FigureRow({ label, value }: FigureProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Row
      accessible
      role="group"
      aria-label={label}
      accessibilityValue={{ text: value }}
      align="flex-start"
      wraps
      style={styles.row}
    >
      <Text color="muted" style={[styles.label, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}>
        {label}
      </Text>
      <Text variant="strong" align="right">
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  stat: { flexGrow: 1, flexShrink: 1 },
  row: { justifyContent: 'flex-end', rowGap: 0 },
  label: { flexGrow: 1 },
});
