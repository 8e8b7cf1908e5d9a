import { convertFromMoney, getCurrencyDigits, PRICE_DIGITS, type Money } from '@/domain/money';
import { roundHalfUp } from '@/domain/rounding';
import { getEfficiencyUnit } from '@/domain/settings';
import { convertEfficiency, convertFromKm, KM_PER_UNIT, WH_PER_KWH, type DistanceUnit } from '@/domain/units';

import { cacheByOptions, type FormatContext } from './format-context';

export const UNKNOWN_VALUE = '—';

/** Takes stored units, and gives text in the owner's units. Null gives `UNKNOWN_VALUE`. */
export interface NumberFormatter {
  distanceUnit: DistanceUnit;
  efficiencyUnit: string;
  currencySymbol: string;
  formatNumber(value: number | null, minDigits?: number, maxDigits?: number): string;
  formatPercent(percent: number | null, maxDigits?: number): string;
  formatDistance(distanceKm: number | null, digits?: number): string;
  /** Shows a decimal only when there is one. */
  formatOdometer(odometerKm: number | null): string;
  /** In Wh below 1 kWh, and in kWh from there. */
  formatWh(energyWh: number | null): string;
  formatKwh(energyKwh: number | null): string;
  formatEfficiency(whPerKm: number | null): string;
  formatEfficiencyValue(whPerKm: number | null): string;
  formatMoney(money: Money | null): string;
  /** A price in whole currency units, with all the digits it has, up to `maxDigits`. */
  formatPrice(price: number | null, maxDigits?: number): string;
  /** Converts a cost per km, in whole currency units, to the distance unit. Never shows a cost as zero. */
  formatCostPerDistance(costPerKm: number | null): string;
}

export function createNumberFormatter({ settings, locale, t }: FormatContext): NumberFormatter {
  const { currency, distanceUnit } = settings;
  const currencyDigits = getCurrencyDigits(currency);
  const efficiencyUnit = getEfficiencyUnit(settings);
  const efficiencyLabel = t(`units.${efficiencyUnit}`);
  const getFormat = cacheByOptions(
    (options: Intl.NumberFormatOptions) => new Intl.NumberFormat(locale.languageTag, options),
  );

  function formatNumber(
    value: number | null,
    minDigits = 0,
    maxDigits = minDigits,
    options?: Intl.NumberFormatOptions,
  ): string {
    if (value === null) return UNKNOWN_VALUE;
    const format = getFormat({ ...options, minimumFractionDigits: minDigits, maximumFractionDigits: maxDigits });
    return format.format(roundHalfUp(value, maxDigits));
  }

  function formatQuantity(value: number | null, unit: string, minDigits: number, maxDigits = minDigits): string {
    return value === null ? UNKNOWN_VALUE : `${formatNumber(value, minDigits, maxDigits)} ${unit}`;
  }

  function formatCurrency(amount: number | null, minDigits: number, maxDigits = minDigits): string {
    return formatNumber(amount, minDigits, Math.max(minDigits, maxDigits), { style: 'currency', currency });
  }

  function formatCostPerDistance(costPerKm: number | null): string {
    if (costPerKm === null || costPerKm === 0) return formatCurrency(costPerKm, currencyDigits);
    const cost = costPerKm * KM_PER_UNIT[distanceUnit];
    const digitsForTwoFigures = Math.min(1 - Math.floor(Math.log10(Math.abs(cost))), 10);
    const maxDigits = Math.max(currencyDigits, digitsForTwoFigures);
    return formatCurrency(cost, Math.min(maxDigits, currencyDigits + 1), maxDigits);
  }

  const convertDistance = (distanceKm: number | null): number | null =>
    distanceKm === null ? null : convertFromKm(distanceKm, distanceUnit);
  const convertWhPerKm = (whPerKm: number | null): number | null =>
    whPerKm === null ? null : convertEfficiency(whPerKm, efficiencyUnit);
  const formatKwh = (energyKwh: number | null): string => formatQuantity(energyKwh, 'kWh', 2);

  return {
    distanceUnit,
    efficiencyUnit: efficiencyLabel,
    // Hermes on iOS has no formatToParts.
    currencySymbol: formatCurrency(0, 0).replace(formatNumber(0), '').trim(),
    formatNumber,
    formatPercent: (percent, maxDigits = 1) =>
      percent === null ? UNKNOWN_VALUE : t('units.percent', { value: formatNumber(percent, 0, maxDigits) }),
    formatDistance: (distanceKm, digits = 1) => formatQuantity(convertDistance(distanceKm), distanceUnit, digits),
    formatOdometer: (odometerKm) => formatQuantity(convertDistance(odometerKm), distanceUnit, 0, 1),
    formatWh: (energyWh) =>
      energyWh !== null && energyWh >= WH_PER_KWH
        ? formatKwh(energyWh / WH_PER_KWH)
        : formatQuantity(energyWh, 'Wh', 0),
    formatKwh,
    formatEfficiency: (whPerKm) => formatQuantity(convertWhPerKm(whPerKm), efficiencyLabel, 1),
    formatEfficiencyValue: (whPerKm) => formatNumber(convertWhPerKm(whPerKm), 1),
    formatMoney: (money) => formatCurrency(money === null ? null : convertFromMoney(money), currencyDigits),
    formatPrice: (price, maxDigits = PRICE_DIGITS) => formatCurrency(price, currencyDigits, maxDigits),
    formatCostPerDistance,
  };
}
