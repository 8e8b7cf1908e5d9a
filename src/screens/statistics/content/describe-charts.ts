import { getMonthKey } from '@/domain/calendar';
import { convertFromMoney } from '@/domain/money';
import { getEfficiencyUnit } from '@/domain/settings';
import type { Bucket, BucketUnit } from '@/domain/statistics/buckets';
import type { PeriodStatistics } from '@/domain/statistics/statistics';
import { getCostPerKm } from '@/domain/statistics/totals';
import { convertEfficiency, convertFromKm, KM_PER_UNIT } from '@/domain/units';
import type { Vehicle } from '@/domain/vehicle';
import type { Chart, ChartPoint } from '@/formats/chart/chart';
import { joinDetails, type Formatter } from '@/i18n/formatter';

import type { TextContext } from '../../shared/use-text-context';

/** Up to this many months, an axis label needs no year. */
const MAX_YEARLESS_MONTH_COUNT = 13;

export interface EfficiencyChart {
  vehicle: Vehicle;
  chart: Chart;
}

export interface StatisticsCharts {
  distance: Chart;
  /** One for each vehicle whose efficiency is known, longest distance first. */
  efficiency: EfficiencyChart[];
  energyCharged: Chart;
  costByCategory: Chart;
  costPerDistance: Chart;
}

function formatBucket(bucket: Bucket, unit: BucketUnit, formatter: Formatter): string {
  if (unit === 'week' || bucket.isPartial) return formatter.formatDateRange(bucket);
  if (unit === 'month') return formatter.formatMonth(getMonthKey(bucket.from));
  return formatter.formatDate(bucket.from, { year: 'numeric' });
}

function getAxisFormat({ bucketUnit, buckets }: PeriodStatistics): Intl.DateTimeFormatOptions {
  if (bucketUnit === 'week') return { day: 'numeric', month: 'short' };
  if (bucketUnit === 'year') return { year: 'numeric' };
  return buckets.length > MAX_YEARLESS_MONTH_COUNT ? { month: 'short', year: 'numeric' } : { month: 'short' };
}

export function describeCharts(
  statistics: PeriodStatistics,
  { t, formatter, settings }: TextContext,
): StatisticsCharts {
  const { buckets, bucketUnit, totals } = statistics;
  const unit = settings.distanceUnit;
  const labels = buckets.map((bucket) => ({
    label: formatBucket(bucket, bucketUnit, formatter),
    axisLabel: formatter.formatDate(bucket.from, getAxisFormat(statistics)),
  }));

  /** `storedValues` has one item per bucket. `convertValue` gives the displayed unit. */
  function createPoints(
    storedValues: readonly (number | null)[],
    formatValue: (stored: number | null) => string,
    convertValue: (stored: number) => number | null = (stored) => stored,
  ): ChartPoint[] {
    return labels.map((label, index) => {
      const stored = storedValues[index] ?? null;
      return { ...label, value: stored === null ? null : convertValue(stored), valueLabel: formatValue(stored) };
    });
  }

  const vehicles = [...statistics.vehicles].sort((left, right) => right.totals.distanceKm - left.totals.distanceKm);
  const efficiency = vehicles.flatMap(({ vehicle, efficiency: measured }): EfficiencyChart[] => {
    if (!measured) return [];
    const average = t('statistics.average', { value: formatter.formatEfficiency(measured.whPerKm) });
    const detail = joinDetails(average, measured.source === 'plug' && t('common.atThePlug'));
    const points = createPoints(measured.trend, formatter.formatEfficiency, (whPerKm) =>
      convertEfficiency(whPerKm, getEfficiencyUnit(settings)),
    );
    const title = joinDetails(t('statistics.efficiency'), vehicles.length > 1 && vehicle.name);
    return [{ vehicle, chart: { kind: 'line', title, detail, points } }];
  });

  return {
    distance: {
      kind: 'bar',
      title: t(`statistics.distancePer.${bucketUnit}`),
      detail: t('statistics.average', { value: formatter.formatDistance(statistics.averageKm) }),
      points: createPoints(
        buckets.map((bucket) => bucket.distanceKm),
        formatter.formatDistance,
        (distanceKm) => convertFromKm(distanceKm, unit),
      ),
    },
    efficiency,
    energyCharged: {
      kind: 'bar',
      title: t(`statistics.chargedPer.${bucketUnit}`),
      detail: t('statistics.total', { value: formatter.formatKwh(totals.chargedKwh) }),
      points: createPoints(
        buckets.map((bucket) => bucket.chargedKwh),
        formatter.formatKwh,
      ),
    },
    costByCategory: {
      kind: 'breakdown',
      title: t('statistics.costByCategory'),
      detail: t('statistics.total', { value: formatter.formatMoney(totals.cost) }),
      points: totals.categoryCosts.map(({ category, cost }) => ({
        label: t(`categories.${category}`),
        value: convertFromMoney(cost),
        valueLabel: formatter.formatMoney(cost),
      })),
    },
    costPerDistance: {
      kind: 'bar',
      title: t('statistics.costPerDistance', { unit }),
      detail: t('statistics.allCostsIn', { currency: formatter.currencySymbol }),
      points: createPoints(
        buckets.map((bucket) => getCostPerKm(bucket.cost, bucket.distanceKm)),
        formatter.formatCostPerDistance,
        (costPerKm) => costPerKm * KM_PER_UNIT[unit],
      ),
    },
  };
}
