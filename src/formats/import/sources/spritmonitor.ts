import { isElectricity } from '../cells/keywords';
import type { CellLookup, Format, RowTraits } from '../format';

/** Electricity and green electricity. */
const ELECTRIC_FUEL_IDS = [19, 24];

const COMMON_COLUMNS = {
  date: 'Date|Datum',
  odometer: 'Odometer|Km-Stand|Tachostand',
  cost: 'Total price|Kosten|Gesamtpreis',
  currency: 'Currency|Währung',
  note: 'Note|Bemerkung',
};

function getFuelingTraits(getCell: CellLookup): RowTraits {
  const fuel = getCell('Fuel|Kraftstoff');
  return ELECTRIC_FUEL_IDS.includes(parseInt(fuel)) || isElectricity(fuel) ? {} : { skipReason: 'notElectric' };
}

export const spritmonitor: Format = {
  id: 'spritmonitor',
  name: 'Spritmonitor',
  repair: {
    opening: /^(?=.*(?:total price|kosten|gesamtpreis)).*(?:driving style|fahrweise|cost type|kostenart)/im,
    // Notes escape a quote with a backslash. A spreadsheet that saves the file again doubles that quote.
    repairText: (text) => text.replace(/\\\\|\\"(?:"(?![;,\t\n]|$))?/g, (escape) => (escape === '\\\\' ? '\\' : '""')),
  },
  layouts: [
    {
      kind: 'charges',
      signature: ['Quantity|Spritmenge|Menge', 'Fuel|Kraftstoff', 'Trip|Teil-Km|Driving style|Fahrweise'],
      columns: {
        ...COMMON_COLUMNS,
        energy: 'Quantity|Spritmenge|Menge',
        location: 'Company|Gesellschaft|Location|Ort',
      },
      getRowTraits: getFuelingTraits,
    },
    {
      kind: 'expenses',
      signature: ['Cost type|Kostenart', COMMON_COLUMNS.odometer, COMMON_COLUMNS.currency],
      columns: { ...COMMON_COLUMNS, category: 'Cost type|Kostenart' },
    },
  ],
};
