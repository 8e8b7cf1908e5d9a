import type { TFunction } from 'i18next';

import { getCurrencyDigits } from '@/domain/money';
import type { ChargeLocation, LocationSummary } from '@/domain/statistics/charge-groups';
import {
  FULL_BATTERY_PCT,
  LOW_BATTERY_PCT,
  type ChargingHabits,
  type LevelSummary,
} from '@/domain/statistics/charging-habits';
import type { Figure } from '@/formats/report/report';

import type { TextContext } from '../../shared/use-text-context';
import type { Comparison, ComparisonRow } from './comparison';

export interface ChargingContent {
  figures: Figure[];
  notes: string[];
  locationTypes: Comparison;
  mainLocations: Comparison;
  levels: Figure[];
}

export function getLocationName({ locationLabel, isHome }: ChargeLocation, t: TFunction): string {
  if (locationLabel !== null) return locationLabel;
  if (isHome === null) return t('chargingHabits.unknownLocation');
  return t(isHome ? 'charge.home' : 'charge.public');
}

function describeLevels(end: 'start' | 'end', levels: LevelSummary | null, { t, formatter }: TextContext): Figure[] {
  if (!levels) return [];
  const { medianPct, chargeCount, extremeCount } = levels;
  const level = formatter.formatPercent(end === 'start' ? LOW_BATTERY_PCT : FULL_BATTERY_PCT);
  return [
    { label: t(`chargingHabits.usualLevel.${end}`), value: formatter.formatPercent(medianPct, 0) },
    {
      label: t(`chargingHabits.extremeLevel.${end}`, { level }),
      value: t('chargingHabits.frequency', {
        count: chargeCount,
        part: formatter.formatNumber(extremeCount),
        total: formatter.formatNumber(chargeCount),
      }),
    },
  ];
}

export function describeCharging(habits: ChargingHabits, context: TextContext): ChargingContent {
  const { t, formatter, settings } = context;
  const { overall } = habits;
  const formatPrice = (price: number | null): string =>
    formatter.formatPrice(price, getCurrencyDigits(settings.currency) + 1);

  function describeLocation(location: LocationSummary): ComparisonRow {
    return {
      key: location.key,
      name: getLocationName(location, t),
      share: location.energyKwh / overall.energyKwh,
      figures: [
        { label: t('common.energy'), value: formatter.formatKwh(location.energyKwh) },
        { label: t('chargingHabits.charges'), value: formatter.formatNumber(location.chargeCount) },
        { label: t('common.cost'), value: formatter.formatMoney(location.cost) },
        { label: t('chargingHabits.perKwh'), value: formatPrice(location.averagePrice) },
      ],
    };
  }

  const nameLabel = t('chargingHabits.location');
  return {
    figures: [
      { label: t('chargingHabits.averagePrice'), value: formatPrice(overall.averagePrice) },
      { label: t('chargingHabits.charges'), value: formatter.formatNumber(overall.chargeCount) },
    ],
    notes: overall.unknownCostCount > 0 ? [t('chargingHabits.unknownCost', { count: overall.unknownCostCount })] : [],
    locationTypes: {
      title: t('chargingHabits.homeAndPublic'),
      nameLabel,
      rows: habits.locationTypes.map(describeLocation),
    },
    mainLocations: {
      title: t('chargingHabits.mainLocations'),
      nameLabel,
      rows: habits.mainLocations.map(describeLocation),
    },
    levels: [
      ...describeLevels('start', habits.startLevels, context),
      ...describeLevels('end', habits.endLevels, context),
    ],
  };
}
