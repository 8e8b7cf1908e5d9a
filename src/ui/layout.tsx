import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps, type ViewStyle } from 'react-native';

import { SPACE } from './theme';

interface FlexProps extends ViewProps {
  gap?: keyof typeof SPACE | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  fills?: boolean;
}

export function Column({ gap = 'md', align, justify, fills, style, ...props }: FlexProps): ReactNode {
  const layout = { gap: gap === 'none' ? 0 : SPACE[gap], alignItems: align, justifyContent: justify };
  return <View {...props} style={[layout, fills && styles.fills, style]} />;
}

export function Row({
  gap = 'sm',
  align = 'center',
  wraps,
  style,
  ...props
}: FlexProps & { wraps?: boolean }): ReactNode {
  return <Column {...props} gap={gap} align={align} style={[styles.row, wraps && styles.wraps, style]} />;
}

/** Equal columns that wrap when a narrow screen or large text leaves one less than `minColumnWidth`. */
export function Grid({ minColumnWidth = 120, children }: { minColumnWidth?: number; children: ReactNode }): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Row gap="md" align="flex-start" wraps>
      {Children.map(
        children,
        (child) => child && <View style={[styles.cell, { flexBasis: minColumnWidth * fontScale }]}>{child}</View>,
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wraps: { flexWrap: 'wrap' },
  fills: { flex: 1 },
  cell: { flexGrow: 1, flexShrink: 1 },
});
