import type { Entry } from '@/domain/entry';
import type { Expense } from '@/domain/expense';
import { convertFromMoney, type Money } from '@/domain/money';
import type { Settings } from '@/domain/settings';
import type { EntryTableName, Tables } from '@/domain/tables';
import { convertFromKm } from '@/domain/units';

import type { CsvCell } from '../csv-writer';

export interface ExportColumn<Row> {
  header: string;
  getCell(row: Row): CsvCell;
}

export type ExportColumns = { [Name in EntryTableName]: ExportColumn<Tables[Name]>[] };

function defineColumn<Row>(header: string, getCell: (row: Row) => CsvCell): ExportColumn<Row> {
  return { header, getCell };
}

function formatFlag(flag: boolean | null, trueText: string, falseText: string): string | null {
  if (flag === null) return null;
  return flag ? trueText : falseText;
}

function formatSource(value: number | null, isMeasured: boolean): string | null {
  return formatFlag(value === null ? null : isMeasured, 'measured', 'estimated');
}

function formatLink({ chargeId, jobId }: Expense): string | null {
  if (chargeId !== null) return 'charge';
  return jobId === null ? null : 'service';
}

/** Headers and keywords are in English in every language, because the importer recognises the files by them. */
export function createExportColumns(
  { distanceUnit, currency }: Pick<Settings, 'distanceUnit' | 'currency'>,
  vehicleNames: ReadonlyMap<string, string>,
): ExportColumns {
  function defineDistance<Row>(name: string, getKm: (row: Row) => number | null): ExportColumn<Row> {
    return defineColumn(`${name} (${distanceUnit})`, (row) => {
      const distanceKm = getKm(row);
      return distanceKm === null ? null : convertFromKm(distanceKm, distanceUnit);
    });
  }

  function defineAmount<Row>(name: string, getMoney: (row: Row) => Money | null): ExportColumn<Row> {
    return defineColumn(`${name} (${currency})`, (row) => {
      const money = getMoney(row);
      return money === null ? null : convertFromMoney(money);
    });
  }

  const entryColumns: ExportColumn<Entry>[] = [
    defineColumn('Date', (entry) => entry.localDate),
    defineColumn('Time', (entry) => entry.localTime),
    defineColumn('Vehicle', (entry) => vehicleNames.get(entry.vehicleId) ?? null),
  ];
  return {
    rides: [
      ...entryColumns,
      defineDistance('Distance', (ride) => ride.distanceKm),
      defineDistance('Start odometer', (ride) => ride.startOdometerKm),
      defineDistance('End odometer', (ride) => ride.endOdometerKm),
      defineColumn('Start battery (%)', (ride) => ride.startPct),
      defineColumn('End battery (%)', (ride) => ride.endPct),
      defineColumn('Energy (Wh)', (ride) => ride.energyWh),
      defineColumn('Energy source', (ride) => formatSource(ride.energyWh, ride.isEnergyMeasured)),
      defineColumn('Mode', (ride) => ride.mode),
      defineColumn('Terrain', (ride) => ride.terrain),
      defineColumn('Temperature', (ride) => ride.temperatureBand),
      defineColumn('Wind or rain', (ride) => formatFlag(ride.hasWindOrRain, 'yes', 'no')),
      defineColumn('Note', (ride) => ride.note),
    ],
    charges: [
      ...entryColumns,
      defineColumn('Energy (kWh)', (charge) => charge.energyKwh),
      defineColumn('Energy source', (charge) => formatSource(charge.energyKwh, !charge.isEnergyEstimated)),
      defineColumn('Start battery (%)', (charge) => charge.startPct),
      defineColumn('End battery (%)', (charge) => charge.endPct),
      defineDistance('Odometer', (charge) => charge.odometerKm),
      defineColumn('Location', (charge) => charge.locationLabel),
      defineColumn('Home or public', (charge) => formatFlag(charge.isHome, 'home', 'public')),
      defineColumn('Duration (min)', (charge) => charge.durationMinutes),
      defineColumn(`Price (${currency}/kWh)`, (charge) => charge.pricePerKwh),
      defineAmount('Total cost', (charge) => charge.totalCost),
      defineColumn('Note', (charge) => charge.note),
    ],
    readings: [
      ...entryColumns,
      defineDistance('Odometer', (reading) => reading.odometerKm),
      defineColumn('Battery (%)', (reading) => reading.batteryPct),
      defineColumn('Reading kind', (reading) => reading.kind),
    ],
    jobs: [
      ...entryColumns,
      defineColumn('Service', (job) => job.title),
      defineColumn('Category', (job) => job.category),
      defineDistance('Odometer', (job) => job.odometerKm),
      defineColumn('Odometer source', (job) => formatSource(job.odometerKm, job.isOdometerReading)),
      defineAmount('Cost', (job) => job.cost),
      defineColumn('Note', (job) => job.note),
    ],
    expenses: [
      ...entryColumns,
      defineColumn('Category', (expense) => expense.category),
      defineAmount('Amount', (expense) => expense.amount),
      defineColumn('Linked to', formatLink),
      defineColumn('Note', (expense) => expense.note),
    ],
  };
}
