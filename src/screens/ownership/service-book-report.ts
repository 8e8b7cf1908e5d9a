import { convertToEpochDay } from '@/domain/calendar';
import { downsampleByPeriod } from '@/domain/downsample';
import { getLocalDate } from '@/domain/moment';
import { sumMoney } from '@/domain/money';
import { convertFromKm } from '@/domain/units';
import type { Figure, Report, ReportSection, Table } from '@/formats/report/report';
import { joinDetails } from '@/i18n/formatter';
import type { ServiceBook } from '@/logbook/ownership/read-service-book';

import { buildCapacityChart, formatCapacity, formatFade } from '../battery/describe-capacity';
import { describeDueValues, describeInterval } from '../service/describe-task';
import type { TextContext } from '../shared/use-text-context';

interface ReportOptions extends TextContext {
  includesCosts: boolean;
}

function buildVehicleSections(book: ServiceBook, { t, formatter }: TextContext): ReportSection[] {
  const { vehicle } = book;
  const totals = [
    { label: t('common.odometer'), value: formatter.formatOdometer(book.odometerKm) },
    { label: t('serviceBook.jobCount'), value: formatter.formatNumber(book.jobs.length) },
    { label: t('serviceBook.health'), value: formatter.formatPercent(vehicle.healthPct) },
    { label: t('serviceBook.cycles'), value: formatter.formatNumber(book.battery.cycleCount) },
  ];
  const facts: Figure[] = [{ label: t('vehicle.capacity'), value: formatCapacity(formatter, vehicle.capacityKwh) }];
  if (vehicle.ratedRangeKm !== null) {
    facts.push({ label: t('vehicle.ratedRange'), value: formatter.formatDistance(vehicle.ratedRangeKm, 0) });
  }
  if (vehicle.purchaseDate !== null) {
    facts.push({ label: t('vehicle.purchaseDate'), value: formatter.formatDate(vehicle.purchaseDate) });
  }
  for (const { replacedAt } of vehicle.formerBatteries) {
    facts.push({ label: t('serviceBook.batteryReplaced'), value: formatter.formatDate(getLocalDate(replacedAt)) });
  }
  return [
    { kind: 'totals', figures: totals, notes: [t('serviceBook.source')] },
    { kind: 'facts', title: t('common.vehicle'), figures: facts },
  ];
}

// A job's note is omitted, because it can name a place or a price.
function buildJobSection({ jobs }: ServiceBook, { t, formatter, includesCosts }: ReportOptions): ReportSection {
  const section = { kind: 'table', title: t('serviceBook.jobs') } as const;
  const columns: Table['columns'] = [
    { label: t('common.date'), kind: 'date' },
    { label: t('serviceBook.job') },
    { label: t('expense.category') },
    { label: t('common.odometer'), kind: 'number' },
  ];
  const rows = jobs.map((job) => [
    formatter.formatDate(job.localDate),
    job.title,
    t(`categories.${job.category}`),
    formatter.formatOdometer(job.odometerKm),
    ...(includesCosts ? [formatter.formatMoney(job.cost)] : []),
  ]);
  if (!includesCosts) return { ...section, columns, rows };

  const total = formatter.formatMoney(sumMoney(jobs.flatMap((job) => job.cost ?? [])));
  return {
    ...section,
    columns: [...columns, { label: t('common.cost'), kind: 'number' }],
    rows,
    totalRow: [t('serviceBook.total'), '', '', '', total],
  };
}

function buildTaskSection({ openTasks }: ServiceBook, context: TextContext): ReportSection {
  const { t } = context;
  return {
    kind: 'table',
    title: t('service.openTasks'),
    columns: [{ label: t('serviceBook.job') }, { label: t('serviceBook.next') }, { label: t('expense.repeats') }],
    rows: openTasks.map((task) => [
      task.title,
      describeDueValues(task, context),
      describeInterval(task, context) ?? '',
    ]),
  };
}

function buildOdometerSections({ odometerHistory }: ServiceBook, { t, formatter }: TextContext): ReportSection[] {
  const points = odometerHistory.map(({ localDate, odometerKm }) => ({
    localDate,
    label: formatter.formatDate(localDate),
    axisLabel: formatter.formatDate(localDate, { month: 'short', year: 'numeric' }),
    value: odometerKm === null ? null : convertFromKm(odometerKm, formatter.distanceUnit),
    valueLabel: formatter.formatOdometer(odometerKm),
    position: convertToEpochDay(localDate),
  }));
  const yearlyPoints = downsampleByPeriod(points, (date) => date.slice(0, 4));
  return [
    {
      kind: 'charts',
      title: t('serviceBook.odometerHistory'),
      charts: [{ kind: 'line', title: t('serviceBook.monthlyReadings'), detail: formatter.distanceUnit, points }],
    },
    {
      kind: 'facts',
      title: t('serviceBook.yearlyReadings'),
      figures: yearlyPoints.map(({ label, valueLabel }) => ({ label, value: valueLabel })),
    },
  ];
}

function buildBatterySection({ battery: { trends, fade } }: ServiceBook, { t, formatter }: TextContext): ReportSection {
  const title = t('serviceBook.batteryTrend');
  const charts = trends.map((trend) => buildCapacityChart(trend, t, formatter));
  if (charts.every((chart) => chart.points.length === 0)) {
    return { kind: 'facts', title, figures: [{ label: t('battery.observed'), value: t('serviceBook.notMeasured') }] };
  }
  const fadeNote = fade ? t('serviceBook.fade', formatFade(formatter, fade)) : t('serviceBook.noFade');
  return { kind: 'charts', title, charts, notes: [fadeNote, t('battery.observedDetail')] };
}

export function buildServiceBookReport(book: ServiceBook, options: ReportOptions): Report {
  const { t } = options;
  const { name, type } = book.vehicle;
  return {
    title: t('serviceBook.title'),
    subtitle: joinDetails(name, t(`vehicle.types.${type}`)),
    baseName: t('serviceBook.fileName', { vehicle: name }),
    sections: [
      ...buildVehicleSections(book, options),
      buildJobSection(book, options),
      buildTaskSection(book, options),
      ...buildOdometerSections(book, options),
      buildBatterySection(book, options),
    ],
  };
}
