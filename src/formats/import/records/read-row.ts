import { MAX_NAME_LENGTH } from '@/domain/fields';
import type { Moment } from '@/domain/moment';

import { isTotalLabel, KIND_KEYWORDS, matchKeyword, mentionsTotal } from '../cells/keywords';
import { convertToLabel, foldText } from '../cells/text';
import { memoize } from '../columns/memoize';
import { createValuesReader, type RowValues } from '../columns/row-values';
import type { TableContext } from '../columns/table-context';
import type { RecordKind, TableKind } from '../fields';
import type { Row } from '../sheets/sheet';
import { readCharge } from './read-charge';
import { readCost } from './read-cost';
import { readReading } from './read-reading';
import { readRide } from './read-ride';
import { VIN_MASK, type FileVehicle, type ImportRecord, type RecordContent, type SkipReason } from './record';

/** Each vehicle is a question to the owner. */
const MAX_VEHICLE_COUNT = 50;
const VIN = /\b(?=[a-z]*\d)[a-z\d]{11,}([a-z\d]{4})\b/gi;
const ELECTRIC_ACTIVITY = /\be[- ]?(?:mountain ?)?(?:bike|rad|fiets|mtb)|ele[ck]?t+ri/;

function getMixedRowKind(values: RowValues): RecordKind {
  const namedKind = matchKeyword(KIND_KEYWORDS, values.getText('category'));
  if (namedKind) return namedKind;
  if (values.getText('distance') !== '') return 'rides';
  return values.getText('energy') === '' ? 'expenses' : 'charges';
}

function readContent(kind: TableKind, values: RowValues, moment: Moment): RecordContent | SkipReason {
  switch (kind) {
    case 'mixed':
      return readContent(getMixedRowKind(values), values, moment);
    case 'rides':
      return readRide(values);
    case 'charges':
      return readCharge(values, moment);
    case 'readings':
      return readReading(values);
    case 'jobs':
    case 'expenses':
      return readCost(values, kind);
  }
}

function isDatedTotal(values: RowValues): boolean {
  const labels = (['category', 'title', 'note'] as const).map(values.getText);
  // Total alone is also a brand of charging station.
  const location = values.getText('location').replace(/^total$/i, '');
  return !values.isLiteral && [...labels, location].some(isTotalLabel);
}

function explainMissingDate(row: Row, values: RowValues): SkipReason {
  if (row.cells.some((cell) => mentionsTotal(String(cell)))) return 'total';
  return values.traits.skipReason ?? (values.getText('date') === '' ? 'noDate' : 'invalidDate');
}

/** Returns a function that turns a row of `context.table` into a record of `tableKind`, or gives the reason it cannot. */
export function createRowReader(context: TableContext, tableKind: TableKind): (row: Row) => ImportRecord | SkipReason {
  const { table, defaults, answers, findings, now } = context;
  const readValues = createValuesReader(context);

  const registerVehicle = memoize((name: string): FileVehicle | undefined => {
    const fullName = convertToLabel(name || (defaults.vehicleName ?? ''));
    const key = foldText(fullName ?? '');
    if (!findings.vehicles.has(key) && findings.vehicles.size < MAX_VEHICLE_COUNT) {
      const label = table.source?.format.isLiteral
        ? fullName
        : fullName?.replace(VIN, `${VIN_MASK}$1`).slice(0, MAX_NAME_LENGTH);
      findings.vehicles.set(key, { key, label: label ?? null, capacityKwh: defaults.capacityKwh ?? null });
    }
    return findings.vehicles.get(key);
  });

  const isActivityIncluded = memoize((activity: string): boolean => {
    const isIncluded = answers.activities?.[activity] ?? ELECTRIC_ACTIVITY.test(foldText(activity));
    if (activity !== '') findings.activities.set(activity, isIncluded);
    return isIncluded;
  });

  return (row) => {
    // An unquoted delimiter has moved the row's later cells into the wrong columns.
    if (row.cells.some((cell, index) => index >= table.headers.length && cell !== '')) return 'extraCells';
    const values = readValues(row);
    const moment = values.getMoment();
    if (!moment) return explainMissingDate(row, values);
    if (values.traits.skipReason) return values.traits.skipReason;
    if (isDatedTotal(values)) return 'total';
    if (table.mapping.columns.activity && !isActivityIncluded(values.getText('activity'))) return 'otherActivity';

    const content = readContent(values.traits.kind ?? tableKind, values, moment);
    if (typeof content === 'string') return content;
    if (moment.at > now && content.kind !== 'expenses') return 'futureDate';
    const vehicle = registerVehicle(values.getText('vehicle'));
    if (!vehicle) return 'tooManyVehicles';
    return { sheet: table.sheet, line: row.line, vehicle, moment, content, ignoredFields: values.ignoredFields };
  };
}
