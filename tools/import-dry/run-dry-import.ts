import { convertFromMoney, sumMoney, type Money } from '@/domain/money';
import { roundHalfUp } from '@/domain/rounding';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import {
  listForeignCurrencies,
  listOpenQuestions,
  QUESTION_OPTIONS,
  type Findings,
  type ReadOptions,
} from '@/formats/import/questions';
import { readRecords } from '@/formats/import/records/read-records';
import type { ImportRecord, SkipReason } from '@/formats/import/records/record';
import { getAmounts, summarizeRecords } from '@/formats/import/records/summary';
import type { NamedBytes } from '@/formats/import/sheets/sheet';
import { readTables } from '@/formats/import/tables/read-tables';
import { findFormat, type Table } from '@/formats/import/tables/table';

export interface DryRun {
  /** The id of the recognised format, or `generic` for a guessed mapping. */
  format: string;
  rides: { rows: number; km: number; kwh: number };
  charges: { rows: number; kwh: number; cost: number };
  /** Includes paid service jobs, and leaves out charges. */
  expenses: { rows: number; cost: number };
  skipped: { line: number; reason: SkipReason; sheet?: string }[];
  questions: object[];
  records: object[];
}

type DryRunOptions = Omit<ReadOptions, 'currency'> & { currency?: string };

/** The currency that most rows name, which stands in for the logbook's. */
async function findMainCurrency(tables: Table[], options: DryRunOptions): Promise<string> {
  const { findings } = await readRecords(tables, { ...options, currency: DEFAULT_SETTINGS.currency });
  const [mostCommon] = [...findings.currencyCounts].sort(([, leftCount], [, rightCount]) => rightCount - leftCount);
  return mostCommon?.[0] ?? DEFAULT_SETTINGS.currency;
}

/** What the app would ask. `assumed` is what the totals use in the meantime. */
function listQuestions(findings: Findings, { answers, currency }: ReadOptions): object[] {
  const vehicles = [...findings.vehicles.values()].map((vehicle) => vehicle.label);
  return [
    ...(vehicles.length > 1 ? [{ id: 'vehicle', vehicles }] : []),
    ...listOpenQuestions(findings, answers).map((id) => ({
      id,
      example: findings.questions.get(id),
      options: QUESTION_OPTIONS[id],
      assumed: QUESTION_OPTIONS[id][0],
    })),
    ...listForeignCurrencies(findings, currency).map((code) => ({ id: 'currencyRate', from: code, to: currency })),
  ];
}

function convertToAmount(money: Money | null): number | null {
  return money === null ? null : convertFromMoney(money);
}

/** Stored units, which `energyKwh` and `cost` replace. */
const OMITTED_FACTS = ['measuredWh', 'meteredKwh', 'statedTotal', 'fees', 'amount', 'cost', 'kind'];

function describeRecord({ line, vehicle, moment, content, ignoredFields }: ImportRecord, currency: string): object {
  const { energyKwh, cost } = getAmounts(content, currency);
  return {
    kind: content.kind.slice(0, -1),
    line,
    vehicle: vehicle.label,
    ...moment,
    at: new Date(moment.at).toISOString(),
    energyKwh: energyKwh === null ? null : roundTotal(energyKwh),
    cost: convertToAmount(cost),
    ...Object.fromEntries(Object.entries(content.facts).filter(([name]) => !OMITTED_FACTS.includes(name))),
    ignoredFields,
  };
}

function roundTotal(total: number | null): number {
  return roundHalfUp(total ?? 0, 6);
}

/** Runs the app's pipeline up to the preview, with no logbook. Totals sum the values that are known. */
export async function runDryImport(file: NamedBytes, dryRunOptions: DryRunOptions): Promise<DryRun> {
  const tables = await readTables(file);
  const currency = dryRunOptions.currency ?? (await findMainCurrency(tables, dryRunOptions));
  const options = { ...dryRunOptions, currency };
  const { records, skipped, findings } = await readRecords(tables, options);
  const { rides, charges } = summarizeRecords(records, currency).totals;
  const payments = records.flatMap(({ content }) =>
    content.kind === 'charges' ? [] : getAmounts(content, currency).cost || [],
  );
  const hasSeveralSheets = new Set(tables.map((table) => table.sheet)).size > 1;
  return {
    format: findFormat(tables)?.id ?? 'generic',
    rides: { rows: rides.count, km: roundTotal(rides.distanceKm), kwh: roundTotal(rides.energyKwh) },
    charges: { rows: charges.count, kwh: roundTotal(charges.energyKwh), cost: convertToAmount(charges.cost) ?? 0 },
    expenses: { rows: payments.length, cost: convertFromMoney(sumMoney(payments)) },
    skipped: skipped.map(({ line, reason, sheet }) => ({
      line,
      reason,
      ...(hasSeveralSheets && { sheet: sheet.name }),
    })),
    questions: listQuestions(findings, options),
    records: records.map((record) => describeRecord(record, currency)),
  };
}
