import { sumBy } from '@/domain/collections';
import type { DeviceLocale } from '@/domain/locale';
import { createProgressCounter, ignoreProgress, scaleProgress } from '@/domain/progress';
import type { EntryTableName, Tables } from '@/domain/tables';
import type { Vehicle } from '@/domain/vehicle';
import { formatCsv, formatCsvRows } from '@/formats/csv-writer';
import { createExportColumns, type ExportColumn } from '@/formats/export/columns';
import { zipFiles, type TextFile } from '@/formats/export/zip-files';

import { forEachEntryPage } from '../entry-pages';
import { getToday, type Logbook } from '../logbook';
import type { OutgoingFile } from '../ports';
import { loadSettings } from '../rows';
import { loadExportScope, type ExportQuery } from './export-scope';

export interface ExportRequest extends ExportQuery {
  tables: readonly EntryTableName[];
  decimalMark: DeviceLocale['decimalMark'];
}

function getFileTitle(table: EntryTableName): string {
  return table === 'jobs' ? 'service' : table;
}

/** Numbers the vehicles that share a name, so that their records stay apart. */
function getDistinctNames(vehicles: readonly Vehicle[]): Map<string, string> {
  return new Map(
    vehicles.map((vehicle) => {
      const index = vehicles.filter(({ name }) => name.toLowerCase() === vehicle.name.toLowerCase()).indexOf(vehicle);
      return [vehicle.id, index === 0 ? vehicle.name : `${vehicle.name} (${index + 1})`];
    }),
  );
}

/** Builds a CSV file for one item of `request.tables`, and a ZIP of CSV files for several. */
export function exportRecords(
  logbook: Logbook,
  request: ExportRequest,
  reportProgress = ignoreProgress,
): Promise<OutgoingFile> {
  const { tables, decimalMark } = request;
  return logbook.runRead(async (reader) => {
    const today = getToday(logbook);
    const { vehicles, range, rowCounts } = await loadExportScope(reader, request, today);
    const columnsByTable = createExportColumns(await loadSettings(reader), getDistinctNames(vehicles));
    const rowCount = sumBy(tables, (table) => rowCounts[table]);
    const countRows = createProgressCounter(scaleProgress(reportProgress, 0, 0.9), rowCount);

    async function buildFile<Name extends EntryTableName>(table: Name): Promise<TextFile> {
      const columns: ExportColumn<Tables[Name]>[] = columnsByTable[table];
      const chunks = [formatCsv([columns.map((column) => column.header)], decimalMark)];
      for (const vehicle of vehicles) {
        await forEachEntryPage(reader, table, { vehicleId: vehicle.id, range }, (rows) => {
          const cells = rows.map((row) => columns.map((column) => column.getCell(row)));
          chunks.push(formatCsvRows(cells, decimalMark));
          return countRows(rows.length);
        });
      }
      return { name: `${getFileTitle(table)}.csv`, chunks };
    }

    const subject = (request.vehicleId !== null && vehicles[0]?.name) || 'EV Logbook';
    const [onlyTable] = tables.length === 1 ? tables : [];
    if (onlyTable) {
      const { chunks } = await buildFile(onlyTable);
      return { baseName: `${subject} ${getFileTitle(onlyTable)} ${today}`, extension: 'csv', chunks };
    }
    const files: TextFile[] = [];
    for (const table of tables) files.push(await buildFile(table));
    const chunks = await zipFiles(files, scaleProgress(reportProgress, 0.9, 1));
    return { baseName: `${subject} ${today}`, extension: 'zip', chunks };
  });
}
