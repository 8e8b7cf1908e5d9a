import { ENTRY_TABLE_NAMES } from '@/domain/tables';

function selectExpenseMismatches(table, linkColumn, costColumn) {
  return `
    SELECT source.id FROM ${table} AS source LEFT JOIN expenses ON expenses.${linkColumn} = source.id
    GROUP BY source.id
    HAVING count(expenses.id) != (ifnull(${costColumn}, 0) != 0) OR total(amount) != ifnull(${costColumn}, 0)`;
}

const ALL_SEQUENCES = ENTRY_TABLE_NAMES.map((table) => `SELECT sequence FROM ${table}`).join(' UNION ');

const VIOLATION_QUERIES = [
  'PRAGMA foreign_key_check',
  selectExpenseMismatches('charges', 'chargeId', 'totalCost'),
  selectExpenseMismatches('jobs', 'jobId', 'cost'),
  `SELECT sequence FROM (${ALL_SEQUENCES}) WHERE sequence > (SELECT total(lastSequence) FROM metadata)`,
];

export async function expectConsistentDatabase({ driver }) {
  expect(await driver.runStatement('PRAGMA integrity_check', [])).toEqual([{ integrity_check: 'ok' }]);
  for (const sql of VIOLATION_QUERIES) {
    expect({ sql, violations: await driver.runStatement(sql, []) }).toEqual({ sql, violations: [] });
  }
}
