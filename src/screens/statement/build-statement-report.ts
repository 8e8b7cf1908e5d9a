import type { Charge } from '@/domain/charge';
import type { Report, Table } from '@/formats/report/report';
import { joinDetails } from '@/i18n/formatter';
import type { VehicleStatement } from '@/logbook/statistics/read-statement';

import type { TextContext } from '../shared/use-text-context';
import { getLocationName } from '../statistics/content/describe-charging';
import { describeStatementTotals, getStatementBaseName } from './describe-statement';

type StatementColumn = Table['columns'][number] & { formatCell(row: Charge): string; total?: string };

function listColumns(statement: VehicleStatement, { t, formatter }: TextContext): StatementColumn[] {
  const feesColumn: StatementColumn = {
    label: t('statement.fees'),
    kind: 'number',
    formatCell: (row) => (row.fees ? formatter.formatMoney(row.fees) : ''),
    total: formatter.formatMoney(statement.fees),
  };
  return [
    {
      label: t('common.date'),
      kind: 'date',
      formatCell: (row) => formatter.formatDate(row.localDate),
      total: t('statement.total'),
    },
    { label: t('chargingHabits.location'), formatCell: (row) => getLocationName(row, t) },
    { label: t('common.odometer'), kind: 'number', formatCell: (row) => formatter.formatOdometer(row.odometerKm) },
    {
      label: t('common.energy'),
      kind: 'number',
      formatCell: (row) => `${row.isEnergyEstimated ? '* ' : ''}${formatter.formatKwh(row.energyKwh)}`,
      total: formatter.formatKwh(statement.energyKwh),
    },
    { label: t('statement.price'), kind: 'number', formatCell: (row) => formatter.formatPrice(row.pricePerKwh) },
    ...(statement.fees === 0 ? [] : [feesColumn]),
    {
      label: t('common.cost'),
      kind: 'number',
      formatCell: (row) => formatter.formatMoney(row.totalCost),
      total: formatter.formatMoney(statement.cost),
    },
  ];
}

export function buildStatementReport(statement: VehicleStatement, context: TextContext): Report {
  const { t, formatter } = context;
  const { vehicle, range, rows, locations, estimatedCount } = statement;
  const columns = listColumns(statement, context);
  const { figures, notes } = describeStatementTotals(statement, context);
  const includedNames = locations
    .filter((location) => location.isIncluded)
    .map((location) => getLocationName(location, t));
  if (includedNames.length < locations.length)
    notes.push(t('statement.onlyLocations', { names: joinDetails(...includedNames) }));
  if (estimatedCount > 0) notes.push(t('statement.estimateLegend'));
  return {
    title: t('statement.title'),
    subtitle: joinDetails(vehicle.name, formatter.formatDateRange(range)),
    baseName: getStatementBaseName(statement, context),
    sections: [
      { kind: 'totals', figures, notes },
      {
        kind: 'table',
        columns,
        rows: rows.map((row) => columns.map((column) => column.formatCell(row))),
        totalRow: columns.map((column) => column.total ?? ''),
      },
    ],
  };
}
