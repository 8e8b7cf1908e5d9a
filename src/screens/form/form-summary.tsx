import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/ui/layout';
import { Caption, Text } from '@/ui/text';

interface FormSummaryProps {
  primary: string;
  qualifier?: string;
  secondary: string;
}

export function FormSummary({ primary, qualifier, secondary }: FormSummaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row role="group" aria-label={t('form.result')} justify="space-between" align="baseline" wraps>
      <Text variant="heading">
        {primary}
        {qualifier !== undefined && <Caption> {qualifier}</Caption>}
      </Text>
      <Text variant="heading">{secondary}</Text>
    </Row>
  );
}
