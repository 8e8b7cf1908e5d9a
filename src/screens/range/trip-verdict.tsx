import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { convertPctToBars, getRequiredBars } from '@/domain/gauge';
import { getRangeKm, type RangeEstimate } from '@/domain/range/estimate';
import { getChargingCost, planTrip, type ChargingPrice, type TripPlan } from '@/domain/range/trip';
import { roundDown } from '@/domain/rounding';
import { useFormatter } from '@/state/settings';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { useAnnouncement } from '@/ui/use-announcement';

import { useRangeFormatter } from '../shared/use-range-formatter';

const APPEARANCES = {
  reachable: { icon: CircleCheck, tone: 'accent' },
  marginal: { icon: TriangleAlert, tone: 'warning' },
  unreachable: { icon: CircleX, tone: 'danger' },
} as const;
const PRICE_DIGIT_COUNT = 4;

interface TripVerdictProps {
  estimate: RangeEstimate;
  batteryPct: number;
  distanceKm: number;
  price: ChargingPrice | null;
  gaugeBars: number | null;
}

function PlanNotice({
  plan,
  estimate,
  batteryPct,
  price,
  gaugeBars,
}: TripVerdictProps & { plan: TripPlan }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatPercent, formatPrice } = useFormatter();
  const { formatRange } = useRangeFormatter();
  const { verdict, usedPct, arrivalPct, requiredPct } = plan;

  function formatLevel(levelPct: number, getBars: typeof convertPctToBars): string {
    const level = formatPercent(levelPct);
    if (gaugeBars === null) return level;
    return t('range.levelWithBars', { level, bars: getBars(levelPct, gaugeBars), total: gaugeBars });
  }

  function describeCharge(): string {
    const level = formatLevel(requiredPct, getRequiredBars);
    if (verdict === 'reachable') return t('range.noChargeNeeded', { level });
    if (requiredPct > 100) return t('range.needsStop');
    if (price === null) return t('range.chargeTo', { level });
    return t('range.chargeToWithCost', { level, cost: formatMoney(getChargingCost(price, requiredPct - batteryPct)) });
  }

  function describeCost(): string {
    if (price === null) return t('range.noPrice');
    const cost = formatMoney(getChargingCost(price, usedPct));
    return t('range.tripCost', { cost, price: formatPrice(price.pricePerKwh, PRICE_DIGIT_COUNT) });
  }

  const message =
    verdict === 'unreachable'
      ? t('range.verdicts.unreachable', { distance: formatRange(getRangeKm(estimate, batteryPct)) })
      : t(`range.verdicts.${verdict}`, { level: formatLevel(roundDown(arrivalPct), convertPctToBars) });
  useAnnouncement(message);
  return (
    <Column role="group" aria-label={t('range.tripResult')}>
      <Notice message={message} {...APPEARANCES[verdict]}>
        <Column gap="xs">
          <Text>{describeCharge()}</Text>
          <Text>{describeCost()}</Text>
        </Column>
      </Notice>
    </Column>
  );
}

export function TripVerdict(props: TripVerdictProps): ReactNode {
  const plan = planTrip(props.estimate, props.batteryPct, props.distanceKm);
  return plan && <PlanNotice {...props} plan={plan} />;
}
