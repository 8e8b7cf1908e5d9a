import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Row } from './layout';
import { Caption, Text } from './text';
import { MIN_TOUCH_SIZE, SPACE } from './theme';
import { Touchable } from './touchable';

/** A longer subtitle is shortened before it pushes the detail to a line of its own, so that rows keep one height. */
const MIN_SUBTITLE_WIDTH = 160;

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
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <Row justify="space-between" wraps style={styles.line}>
        <Text variant="strong">{title}</Text>
        {value ? <Text variant="strong">{value}</Text> : null}
      </Row>
      <Row justify="space-between" wraps style={styles.line}>
        <Caption
          numberOfLines={fontScale > 1 ? undefined : 1}
          style={{ flexGrow: 1, flexBasis: MIN_SUBTITLE_WIDTH * fontScale }}
        >
          {subtitle}
        </Caption>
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
