import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getRangeKm, getRangeSpan, type RangeEstimate } from '@/domain/range/estimate';
import type { LearnedModel } from '@/domain/range/learned-estimate';
import { useFormatter } from '@/state/settings';
import { Card } from '@/ui/card';
import { HeroFigure } from '@/ui/figures';
import { Column } from '@/ui/layout';
import { Meter } from '@/ui/meter';
import { Caption, Text } from '@/ui/text';
import { useAnnouncement } from '@/ui/use-announcement';

import { useRangeFormatter } from '../shared/use-range-formatter';

interface EstimateCardProps {
  estimate: RangeEstimate;
  learned: LearnedModel | null;
  /** Null while the field is invalid. */
  batteryPct: number | null;
}

function describeSource(t: TFunction, { source }: RangeEstimate, learned: LearnedModel | null): string {
  if (learned === null) return t(source === 'rated' ? 'range.fromRated' : 'range.fromMedian');
  const { rideCount, legCount } = learned;
  if (legCount === 0) return t('range.fromRides', { count: rideCount });
  if (rideCount === 0) return t('range.fromLegs', { count: legCount });
  return t('range.fromBoth', { total: rideCount + legCount });
}

export function EstimateCard({ estimate, learned, batteryPct }: EstimateCardProps): ReactNode {
  const { t } = useTranslation();
  const { distanceUnit } = useFormatter();
  const { formatRange, formatRangeValue } = useRangeFormatter();
  const rangeKm = batteryPct === null ? null : getRangeKm(estimate, batteryPct);
  const span = getRangeSpan(estimate, batteryPct ?? 0);
  const fullSpan = getRangeSpan(estimate, 100);
  useAnnouncement(rangeKm === null ? undefined : formatRange(rangeKm));
  return (
    <Card aria-label={t('range.estimated')}>
      <Column gap="sm">
        <Column gap="none" aria-live="polite">
          <HeroFigure value={formatRangeValue(rangeKm)} unit={distanceUnit} />
          {span && (
            <Text>{t('range.likely', { low: formatRangeValue(span.lowKm), high: formatRange(span.highKm) })}</Text>
          )}
        </Column>
        {span && fullSpan ? (
          <Meter fraction={span.lowKm / fullSpan.highKm} upperFraction={span.highKm / fullSpan.highKm} />
        ) : (
          <Meter fraction={(batteryPct ?? 0) / 100} />
        )}
        <Caption>{describeSource(t, estimate, learned)}</Caption>
      </Column>
    </Card>
  );
}
