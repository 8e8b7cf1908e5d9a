import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { Row } from './layout';
import { Caption, Text } from './text';
import { createStylesHook, RADIUS, SPACE } from './theme';

interface CardProps extends ViewProps {
  /** Shown as a heading, and names the card as a group. */
  title?: string;
  detail?: string;
}

export function Card({ title, detail, style, children, ...props }: CardProps): ReactNode {
  const styles = useStyles();
  const label = props['aria-label'] ?? title;
  return (
    <View {...props} role={label === undefined ? undefined : 'group'} aria-label={label} style={[styles.card, style]}>
      {title !== undefined && (
        <Row justify="space-between" align="baseline" wraps>
          <Text variant="strong" role="heading" aria-level={2}>
            {title}
          </Text>
          {detail !== undefined && <Caption>{detail}</Caption>}
        </Row>
      )}
      {children}
    </View>
  );
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: SPACE.md, padding: SPACE.lg, borderRadius: RADIUS.card, backgroundColor: colors.surface },
  divider: { height: 1, backgroundColor: colors.line },
}));
