import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from './layout';
import { Caption, Text } from './text';
import { MIN_TOUCH_SIZE, SPACE } from './theme';
import { Touchable } from './touchable';

export interface ListRowProps {
  title: string;
  subtitle: string;
  value?: string;
  detail?: string;
  note?: string | null;
  onPress(): void;
  /** Badges below the text. */
  children?: ReactNode;
}

export function ListRow({ title, subtitle, value, detail, note, onPress, children }: ListRowProps): ReactNode {
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <Row justify="space-between" wraps style={styles.line}>
        <Text variant="strong">{title}</Text>
        {value ? <Text variant="strong">{value}</Text> : null}
      </Row>
      <Row justify="space-between" wraps style={styles.line}>
        <Caption>{subtitle}</Caption>
        {detail ? <Caption>{detail}</Caption> : null}
      </Row>
      {note ? <Caption numberOfLines={2}>{note}</Caption> : null}
      {children ? <Row wraps>{children}</Row> : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, gap: 2, paddingVertical: SPACE.md },
  line: { rowGap: 2 },
});
