import type { DeviceLocale } from '@/domain/locale';
import { convertFromMoney, type Money } from '@/domain/money';
import { roundHalfUp } from '@/domain/rounding';
import { convertFromKm } from '@/domain/units';
import { formatCsv, type CsvRow } from '@/formats/csv-writer';
import type { OutgoingFile } from '@/logbook/ports';
import type { VehicleStatement } from '@/logbook/statistics/read-statement';

import type { TextContext } from '../shared/use-text-context';
import { getLocationName } from '../statistics/content/describe-charging';
import { getStatementBaseName } from './describe-statement';

function getAmount(money: Money | null): number | null {
  return money === null ? null : convertFromMoney(money);
}

/** Units are in the header, so that a spreadsheet reads every figure as a number. */
export function buildStatementCsv(
  statement: VehicleStatement,
  context: TextContext,
  decimalMark: DeviceLocale['decimalMark'],
): OutgoingFile {
  const { t, settings } = context;
  const { distanceUnit, currency } = settings;
  const header = [
    t('common.date'),
    t('common.vehicle'),
    t('chargingHabits.location'),
    `${t('common.odometer')} (${distanceUnit})`,
    `${t('common.energy')} (kWh)`,
    t('statement.estimated'),
    `${t('statement.price')} (${currency})`,
    `${t('statement.fees')} (${currency})`,
    `${t('common.cost')} (${currency})`,
  ];
  const rows = statement.rows.map((row): CsvRow => [
    row.localDate,
    statement.vehicle.name,
    getLocationName(row, t),
    row.odometerKm === null ? null : roundHalfUp(convertFromKm(row.odometerKm, distanceUnit), 1),
    row.energyKwh,
    t(row.isEnergyEstimated ? 'statement.yes' : 'statement.no'),
    row.pricePerKwh,
    getAmount(row.fees),
    getAmount(row.totalCost),
  ]);
  const { energyKwh, fees, cost } = statement;
  const totalRow = [t('statement.total'), null, null, null, energyKwh, null, null, getAmount(fees), getAmount(cost)];
  return {
    baseName: getStatementBaseName(statement, context),
    extension: 'csv',
    chunks: [formatCsv([header, ...rows, totalRow], decimalMark)],
  };
}
