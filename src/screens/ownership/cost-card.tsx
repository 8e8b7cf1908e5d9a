import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CostSummary } from '@/domain/ownership';
import { useFormatter } from '@/state/settings';
import { Card } from '@/ui/card';
import { Stat, StatRow } from '@/ui/figures';
import { Text } from '@/ui/text';

// The total is large already, and at a higher scale it would break between its digits.
const MAX_TOTAL_FONT_SCALE = 1.3;

interface CostCardProps {
  title: string;
  summary: CostSummary;
  children: ReactNode;
}

export function CostCard({ title, summary, children }: CostCardProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <Card title={title} detail={formatter.formatDateRange(summary.range)}>
      <Text variant="title" maxFontSizeMultiplier={MAX_TOTAL_FONT_SCALE}>
        {formatter.formatMoney(summary.total)}
      </Text>
      <StatRow>
        <Stat label={t('ownership.perMonth')} value={formatter.formatMoney(summary.perMonth)} />
        <Stat
          label={t('ownership.perDistance', { unit: formatter.distanceUnit })}
          value={formatter.formatCostPerDistance(summary.perKm)}
        />
        <Stat label={t('common.distance')} value={formatter.formatDistance(summary.distanceKm, 0)} />
      </StatRow>
      {children}
    </Card>
  );
}
