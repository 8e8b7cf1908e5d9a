import type { TFunction } from 'i18next';

import type { Capacity } from '@/domain/battery/capacity';
import type { Fade } from '@/domain/battery/fade';
import type { CapacityTrend } from '@/domain/battery/trend';
import { convertToEpochDay, getMonthKey } from '@/domain/calendar';
import type { Chart } from '@/formats/chart/chart';
import type { Formatter } from '@/i18n/formatter';

/** Three significant figures, from an e-bike's battery to a car's. */
function getDigitCount(capacityKwh: number): number {
  if (capacityKwh < 1) return 3;
  return capacityKwh < 10 ? 2 : 1;
}

export function formatCapacity({ formatNumber }: Formatter, capacityKwh: number): string {
  return `${formatNumber(capacityKwh, getDigitCount(capacityKwh))} kWh`;
}

function formatCapacityWithMargin({ formatNumber }: Formatter, { capacityKwh, marginKwh }: Capacity): string {
  const digitCount = getDigitCount(capacityKwh);
  return `${formatNumber(capacityKwh, digitCount)} ± ${formatNumber(marginKwh, digitCount)} kWh`;
}

/** The values of a sentence about `fade`, rounded alike on the screen and in the service book. */
export function formatFade(
  { formatMonth, formatPercent }: Formatter,
  fade: Fade,
): Record<'fade' | 'margin' | 'month', string> {
  return {
    fade: formatPercent(fade.fadePct, 0),
    margin: formatPercent(Math.ceil(fade.marginPct)),
    month: formatMonth(getMonthKey(fade.earlyDate)),
  };
}

export function buildCapacityChart(
  { source, current, points }: CapacityTrend,
  t: TFunction,
  formatter: Formatter,
): Chart {
  return {
    kind: 'line',
    title: t(`battery.sources.${source}`),
    detail: t('battery.currentCapacity', { capacity: formatCapacityWithMargin(formatter, current) }),
    points: points.map((point) => ({
      label: formatter.formatMonth(getMonthKey(point.localDate)),
      axisLabel: formatter.formatDate(point.localDate, { month: 'short', year: 'numeric' }),
      value: point.capacityKwh,
      valueLabel: formatCapacityWithMargin(formatter, point),
      position: convertToEpochDay(point.localDate),
      band: { low: point.capacityKwh - point.marginKwh, high: point.capacityKwh + point.marginKwh },
    })),
  };
}
