import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getAvailableWh, getRangeKm, getWhPerKm, type RangeEstimate } from '@/domain/range/estimate';
import type { Conditions } from '@/domain/range/factors';
import type { RangeModel } from '@/domain/range/model';
import { getEfficiencyUnit } from '@/domain/settings';
import { useFormatter, useSettings } from '@/state/settings';
import { Card, Divider } from '@/ui/card';
import { FigureRow } from '@/ui/figures';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Caption, Text } from '@/ui/text';
import { MIN_TOUCH_SIZE, SPACE } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

import { useRangeFormatter } from '../shared/use-range-formatter';

interface BreakdownProps {
  estimate: RangeEstimate;
  conditions: Conditions;
  batteryPct: number;
}

function Breakdown({ estimate, conditions, batteryPct }: BreakdownProps): ReactNode {
  const { t } = useTranslation();
  const { formatEfficiency, formatNumber, formatWh } = useFormatter();
  // A factor multiplies consumption, so it divides a baseline that is shown as distance per energy.
  const factorKey = getEfficiencyUnit(useSettings()).endsWith('PerKwh') ? 'range.divisor' : 'range.factor';
  const { factors } = estimate;
  const rows = [
    [conditions.temperatureBand, factors.temperatureBand],
    [conditions.terrain, factors.terrain],
    [conditions.mode, factors.mode],
    [conditions.hasWindOrRain ? 'wet' : 'dry', factors.hasWindOrRain],
  ] as const;
  return (
    <Column gap="sm">
      <FigureRow label={t('range.baseline')} value={formatEfficiency(estimate.baselineWhPerKm)} />
      {rows.map(([name, factor]) => (
        <FigureRow
          key={name}
          label={t(`range.factors.${name}`)}
          value={t(factorKey, { value: formatNumber(factor, 2, 3) })}
        />
      ))}
      <Divider />
      <FigureRow label={t('range.consumption')} value={formatEfficiency(getWhPerKm(estimate))} />
      <FigureRow label={t('range.energy')} value={formatWh(getAvailableWh(estimate, batteryPct))} />
    </Column>
  );
}

function SimpleEstimate(props: BreakdownProps): ReactNode {
  const { t } = useTranslation();
  const { formatRange } = useRangeFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const { estimate, batteryPct } = props;
  return (
    <Card aria-label={t('range.simple')} style={styles.simpleCard}>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.toggle}>
        <Row justify="space-between" wraps>
          <Text color="muted">{t('range.simple')}</Text>
          <Row gap="xs">
            <Text variant="strong">{formatRange(getRangeKm(estimate, batteryPct))}</Text>
            <Icon icon={isExpanded ? ChevronDown : ChevronRight} size={16} />
          </Row>
        </Row>
      </Touchable>
      {isExpanded && (
        <Column style={styles.details}>
          <Breakdown {...props} />
          <Caption>{t(estimate.source === 'rated' ? 'range.simpleFromRated' : 'range.simpleFromMedian')}</Caption>
        </Column>
      )}
    </Card>
  );
}

export function BreakdownCard({
  model,
  simple,
  ...props
}: BreakdownProps & { model: RangeModel; simple: RangeEstimate | null }): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const { learned, vehicle } = model;
  return (
    <>
      <Card aria-label={t('range.working')}>
        <Breakdown {...props} />
        {learned === null && <Caption>{t('range.learningHint')}</Caption>}
        {learned?.isWearIncluded && vehicle.healthPct < 100 && (
          <Caption>{t('range.wearIncluded', { health: formatPercent(vehicle.healthPct) })}</Caption>
        )}
      </Card>
      {learned && simple && <SimpleEstimate {...props} estimate={simple} />}
    </>
  );
}

const styles = StyleSheet.create({
  simpleCard: { gap: 0, paddingVertical: SPACE.xs },
  toggle: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  details: { paddingBottom: SPACE.md },
});
