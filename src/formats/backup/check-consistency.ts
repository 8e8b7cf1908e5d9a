import { sumBy } from '@/domain/collections';
import { buildChargeExpense, buildJobExpense, type Expense } from '@/domain/expense';
import { listLinks } from '@/domain/links';
import { createProgressCounter, forEachBatch, type ReportProgress } from '@/domain/progress';
import type { Tables } from '@/domain/tables';

import { createRecordError } from './backup-error';
import { BACKUP_TABLE_NAMES, type BackupTableName, type BackupTables } from './format';

const LINKED_TABLE_NAMES = ['charges', 'jobs', 'expenses'] as const;
const LINKED_COLUMNS = ['chargeId', 'jobId', 'vehicleId', 'localDate', 'amount'] as const;

type ForEachRow = <Name extends BackupTableName>(
  table: Name,
  checkRow: (row: Tables[Name], index: number) => void,
) => Promise<void>;

/** Checks primary keys and foreign keys. Returns the row indexes of each table, by id. */
async function checkKeys(forEachRow: ForEachRow): Promise<Map<string, Map<unknown, number>>> {
  const indexesByTable = new Map<string, Map<unknown, number>>();
  for (const table of BACKUP_TABLE_NAMES) {
    const links = listLinks(table);
    const indexesById = new Map<unknown, number>();
    const entryKeys = new Set<string>();
    await forEachRow(table, (row: Record<string, unknown>, index) => {
      if (indexesById.has(row.id)) throw createRecordError('duplicate', { table, index, column: 'id' }, row);
      indexesById.set(row.id, index);

      if ('sequence' in row) {
        const entryKey = [row.sequence, row.at, row.vehicleId].join();
        if (entryKeys.has(entryKey)) throw createRecordError('duplicate', { table, index, column: 'sequence' }, row);
        entryKeys.add(entryKey);
      }

      for (const { column, parent } of links) {
        if (row[column] !== null && !indexesByTable.get(parent)?.has(row[column])) {
          throw createRecordError('danglingLink', { table, index, column }, row);
        }
      }
    });
    indexesByTable.set(table, indexesById);
  }
  return indexesByTable;
}

/** Checks that every paid charge or job has exactly one expense of its amount, and that an unpaid one has none. */
async function checkLinkedExpenses(
  forEachRow: ForEachRow,
  findExpense: (id: string) => Expense | undefined,
): Promise<void> {
  const paidIds = new Set<string>();

  function hasExpectedExpense(id: string, expected: Expense | null): boolean {
    const actual = findExpense(id);
    if (expected) paidIds.add(id);
    return LINKED_COLUMNS.every((column) => actual?.[column] === expected?.[column]);
  }

  await forEachRow('charges', (charge, index) => {
    if (hasExpectedExpense(charge.id, buildChargeExpense(charge))) return;
    throw createRecordError('expenseMismatch', { table: 'charges', index, column: 'totalCost' }, charge);
  });
  await forEachRow('jobs', (job, index) => {
    if (hasExpectedExpense(job.id, buildJobExpense(job))) return;
    throw createRecordError('expenseMismatch', { table: 'jobs', index, column: 'cost' }, job);
  });
  await forEachRow('expenses', (expense, index) => {
    if (paidIds.has(expense.id) || (expense.chargeId === null && expense.jobId === null)) return;
    throw createRecordError('expenseMismatch', { table: 'expenses', index, column: 'id' }, expense);
  });
}

/** Throws a `BackupError` for the first row that contradicts another. */
export async function checkConsistency(tables: BackupTables, reportProgress: ReportProgress): Promise<void> {
  const visitCount = sumBy([...BACKUP_TABLE_NAMES, ...LINKED_TABLE_NAMES], (table) => tables[table].length);
  const addProgress = createProgressCounter(reportProgress, visitCount);
  const forEachRow: ForEachRow = (table, checkRow) =>
    forEachBatch(tables[table] as Tables[typeof table][], (batch, startIndex) => {
      batch.forEach((row, offset) => checkRow(row, startIndex + offset));
      return addProgress(batch.length);
    });

  const expenseIndexes = (await checkKeys(forEachRow)).get('expenses');
  await checkLinkedExpenses(forEachRow, (id) => tables.expenses[expenseIndexes?.get(id) ?? -1]);
}
