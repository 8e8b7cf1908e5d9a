import { isElectricity } from '../cells/keywords';
import type { ColumnSelector, Format, Layout } from '../format';
import { findColumns, type Header } from '../tables/header';

const TEXT_AFTER_QUOTE = /" (\d)(?=,")/g;
/** A cell ends at a quote that only unquoted cells separate from the next quoted cell, or from the end of the line. */
const QUOTED_CELL = /(^|,)"([^]{0,2000}?)"(?=(?:,[^",\n]*)*(?:, ?"|$))/gm;

/** Drivvo writes `"Filled tank completely" 2` in its header, and does not escape the quotes within a cell. */
function repairText(text: string): string {
  return text.replace(TEXT_AFTER_QUOTE, ' $1"').replace(QUOTED_CELL, (cell, delimiter: string, content: string) => {
    const isEscaped = !content.replace(/""/g, '').includes('"');
    return isEscaped ? cell : `${delimiter}"${content.replace(/"/g, '""')}"`;
  });
}

const FUEL_NAMES = 'Fuel|Second fuel|Third fuel';

/** Each of the three fuels repeats the same headers. Selects `names` among the columns of the electric one. */
function selectFuelColumn(names: string): ColumnSelector {
  return (headers, rows) => {
    const fuelIndexes = findColumns(headers, FUEL_NAMES);
    const isElectric = (index: number): boolean => rows.some(({ cells }) => isElectricity(String(cells[index])));
    const fuelNumber = Math.max(0, fuelIndexes.findIndex(isElectric));
    const startIndex = fuelNumber === 0 ? 0 : (fuelIndexes[fuelNumber] ?? 0);
    const endIndex = fuelIndexes[fuelNumber + 1];
    const [offset] = findColumns(headers.slice(startIndex, endIndex), names);
    return offset === undefined ? -1 : startIndex + offset;
  };
}

const COMMON_COLUMNS = { odometer: 'Odometer', date: 'Date', cost: 'Total cost', note: 'Notes' };

const ENGLISH_LAYOUTS: Layout[] = [
  {
    kind: 'charges',
    signature: ['Odometer', 'Fuel', 'Total cost', 'Volume'],
    columns: {
      ...COMMON_COLUMNS,
      fuel: selectFuelColumn(FUEL_NAMES),
      price: selectFuelColumn('Price / kWh|Price / L|Price / gal'),
      cost: selectFuelColumn('Total cost'),
      energy: selectFuelColumn('Volume'),
      location: 'Gas station',
    },
    getRowTraits: (getCell) =>
      FUEL_NAMES.split('|').map(getCell).some(isElectricity) ? {} : { skipReason: 'notElectric' },
  },
  {
    kind: 'expenses',
    signature: ['Total cost', 'Type of expense'],
    columns: { ...COMMON_COLUMNS, category: 'Type of expense' },
  },
  {
    kind: 'jobs',
    signature: ['Total cost', 'Type of service'],
    columns: { ...COMMON_COLUMNS, title: 'Type of service' },
  },
];

const COMMON_INDEXES: Layout['columns'] = { odometer: 0, date: 1, note: 'Notes|Notas|Observação|Observación|Notizen' };

/** Other languages translate the section titles and the headers, but keep the order of the first columns. */
const TRANSLATED_LAYOUTS: Layout[] = [
  {
    kind: 'charges',
    section: /^(?:refuel|(?:re)?abastec|repost|(?:be|auf)?tank|ravitaill|riforn)\w*$/,
    signature: [(headers) => (headers[3]?.text.includes('/') ? 3 : -1)],
    columns: {
      ...COMMON_INDEXES,
      fuel: 2,
      price: 3,
      cost: 4,
      energy: 5,
      location: 'Gasolinera|Posto de combustível|Tankstelle',
    },
  },
  {
    kind: 'expenses',
    section: /^(?:expense|gasto|despesa|depense|spes|ausgabe|uitgave|wydat)\w*$/,
    signature: [findOdometerColumn],
    columns: { ...COMMON_INDEXES, cost: 2, category: 3 },
  },
  {
    kind: 'jobs',
    section: /^(?:ser[vw]i|wartung|entretien|onderhoud|manuten)\w*$/,
    signature: [findOdometerColumn],
    columns: { ...COMMON_INDEXES, cost: 2, title: 3 },
  },
  {
    kind: 'expenses',
    section: /^(?:income|ingreso|receita|revenu|entrat|einnahme|inkomst)\w*$/,
    signature: [findOdometerColumn],
    columns: { date: 1 },
    getRowTraits: () => ({ skipReason: 'income' }),
  },
];

function findOdometerColumn(headers: Header[]): number {
  return /^(?:km|mi)$/i.test(headers[0]?.qualifier ?? '') ? 0 : -1;
}

export const drivvo: Format = {
  id: 'drivvo',
  name: 'Drivvo',
  repair: { opening: /^#{1,2}\p{L}.*\n"[^"\n]*","/mu, repairText },
  layouts: [...ENGLISH_LAYOUTS, ...TRANSLATED_LAYOUTS],
};
