import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactNode } from 'react';

import { Icon } from '../icon';
import { Column } from '../layout';
import { Text } from '../text';
import { createStylesHook, RADIUS, SPACE } from '../theme';

/** Takes the place of a plot. `message` says what to do next. */
export function EmptyChart({ message, children }: { message: string; children?: ReactNode }): ReactNode {
  return (
    <Column gap="sm" align="center" style={useStyles().panel}>
      <Icon icon={ChartColumn} color="muted" size={24} />
      <Text color="muted" align="center">
        {message}
      </Text>
      {children}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: { padding: SPACE.lg, borderRadius: RADIUS.control, backgroundColor: colors.background },
}));
