import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CostSummary } from '@/domain/ownership';
import { useFormatter } from '@/state/settings';
import { Card } from '@/ui/card';
import { Stat, StatRow } from '@/ui/figures';
import { Text } from '@/ui/text';

interface CostCardProps {
  title: string;
  summary: CostSummary;
  totalVariant: 'hero' | 'title';
  children: ReactNode;
}

export function CostCard({ title, summary, totalVariant, children }: CostCardProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <Card title={title} detail={formatter.formatDateRange(summary.range)}>
      <Text variant={totalVariant}>{formatter.formatMoney(summary.total)}</Text>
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
