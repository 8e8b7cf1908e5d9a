import { findCountryCurrency, findCurrency, findHeaderCurrency } from '../cells/currency';
import { parseNumberCell } from '../cells/number';
import { foldText } from '../cells/text';
import type { Row } from '../sheets/sheet';
import { findUnitCurrency } from './measure-column';
import { memoize } from './memoize';
import { getCell, getHeader, type TableContext } from './table-context';

const MAX_CURRENCY_LENGTH = 12;

/** Returns a function that gives the rate from a row's currency to the logbook's, or null when there is none. */
export function createRateReader({ table, currency, answers, findings }: TableContext): (row: Row) => number | null {
  const headerCurrency =
    findHeaderCurrency(getHeader(table, 'cost')?.words ?? '', currency) ??
    findHeaderCurrency(getHeader(table, 'price')?.words ?? '', currency) ??
    (table.source?.format.isLiteral ? getHeader(table, 'cost')?.qualifier : undefined);
  const getUnitCurrency = memoize((unit: string) => findUnitCurrency(unit, currency));
  const getNamedCurrency = memoize((name: string) =>
    name === ''
      ? undefined
      : (findCurrency(name, currency) ?? foldText(name).toUpperCase().slice(0, MAX_CURRENCY_LENGTH)),
  );
  const getCountryCurrency = memoize(findCountryCurrency);
  const readCountryCurrency = (row: Row): string | undefined =>
    getCountryCurrency(String(getCell(table, row, 'country')));
  // A file from one currency area is taken to be in the logbook's currency, like any file that names none.
  const spansCurrencyAreas = memoize(() => new Set(table.rows.map(readCountryCurrency).filter(Boolean)).size > 1);

  function readCurrency(row: Row): string | null {
    const amountCell = getCell(table, row, 'cost') || getCell(table, row, 'price');
    const statedCurrency =
      getNamedCurrency(String(getCell(table, row, 'currency'))) ??
      getUnitCurrency(parseNumberCell(amountCell)?.unit ?? '') ??
      headerCurrency;
    if (statedCurrency) return statedCurrency;
    return table.mapping.columns.country && spansCurrencyAreas() ? (readCountryCurrency(row) ?? null) : null;
  }

  return (row) => {
    const code = readCurrency(row);
    findings.currencyCounts.set(code, (findings.currencyCounts.get(code) ?? 0) + 1);
    return code === null || code === currency ? 1 : (answers.rates?.[code] ?? null);
  };
}
