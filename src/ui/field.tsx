import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from './layout';
import { Caption, Text } from './text';
import { CONTROL_HEIGHT, createStylesHook, RADIUS, SPACE } from './theme';
import { useAnnouncement } from './use-announcement';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  /** The control keeps `label` as its accessible name. */
  isLabelHidden?: boolean;
  isOptional?: boolean;
}

/** Puts a label above a control, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  isLabelHidden,
  isOptional,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <Column gap="xs">
      {!isLabelHidden && (
        <Text variant="label" color="muted">
          {isOptional ? t('common.optional', { label }) : label}
        </Text>
      )}
      {children}
      {error !== undefined && (
        <Text variant="label" color="danger" role="alert" aria-live="polite">
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && <Caption>{hint}</Caption>}
    </Column>
  );
}

export const useFieldBoxStyles = createStylesHook((colors) => ({
  box: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md + 1,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  focused: { paddingHorizontal: SPACE.md, borderWidth: 2, borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
}));
