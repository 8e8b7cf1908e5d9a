import type { ExpenseCategory } from '@/domain/expense';
import { DISTANCE_UNITS } from '@/domain/units';

import { DATE_ORDERS } from '../cells/date';
import { BOOLEAN_KEYWORDS, matchKeyword } from '../cells/keywords';
import type { CellLookup, FileDefaults, Format, RowTraits } from '../format';
import { findColumns } from '../tables/header';

/** Category names are translated, but their ids are not. */
const CATEGORIES_BY_ID: Record<number, ExpenseCategory> = {
  1: 'maintenance',
  2: 'maintenance',
  4: 'other',
  5: 'other',
  6: 'other',
  7: 'other',
  8: 'other',
  9: 'parts',
  31: 'insurance',
};

/** 600 is electricity, 601 is AC and 602 is DC. */
function isElectric(fuelType: number): boolean {
  return fuelType >= 600 && fuelType < 700;
}

function getLogTraits(getCell: CellLookup, getProperty: CellLookup): RowTraits {
  const tankType = getProperty(parseInt(getCell('TankNumber')) === 2 ? 'Tank2Type' : 'Tank1Type');
  const fuelType = [getCell('FuelType'), tankType].map((text) => parseInt(text)).find((type) => type > 0);
  const isCharge = fuelType === undefined ? getCell('kWh') !== '' : isElectric(fuelType);
  if (!isCharge) return { skipReason: 'notElectric' };
  return fuelType === 602 ? { isHome: false } : {};
}

function getCostTraits(getCell: CellLookup): RowTraits {
  if (matchKeyword(BOOLEAN_KEYWORDS, getCell('isTemplate'))) return { skipReason: 'template' };
  if (matchKeyword(BOOLEAN_KEYWORDS, getCell('isIncome'))) return { skipReason: 'income' };
  if (!/[1-9]/.test(getCell('Cost'))) return { skipReason: 'reminder' };
  return { category: CATEGORIES_BY_ID[parseInt(getCell('CostTypeID'))] };
}

function getDefaults(getProperty: CellLookup): FileDefaults {
  const electricTank = ['Tank1', 'Tank2'].find((tank) => isElectric(parseInt(getProperty(`${tank}Type`))));
  const capacityKwh = electricTank ? Number(getProperty(`${electricTank}Capacity`).replace(',', '.')) : 0;
  const firstDatePart = getProperty('ImportCSVDateFormat').charAt(0).toLowerCase();
  return {
    vehicleName: getProperty('Name'),
    capacityKwh: capacityKwh > 0 ? capacityKwh : undefined,
    distanceUnit: DISTANCE_UNITS[parseInt(getProperty('DistUnit'))],
    dateOrder: DATE_ORDERS.find((order) => order.charAt(0) === firstDatePart),
  };
}

export const fuelio: Format = {
  id: 'fuelio',
  name: 'Fuelio',
  propertiesSection: /^vehicle/,
  auxiliarySections: /^(?:vehicle|cost ?categories|fav ?stations|pictures|category)/,
  getDefaults,
  layouts: [
    {
      kind: 'charges',
      signature: ['Data|Date', 'Full', 'Missed|FuelType|VolumePrice'],
      columns: {
        date: 'Data|Date',
        odometer: 'Odo',
        energy: (headers) => findColumns(headers, 'kWh|Fuel')[0] ?? 2,
        cost: 'Price',
        price: 'VolumePrice',
        location: 'City',
        note: 'Notes',
      },
      // The header names the unit of the first tank, which is litres for a plug-in hybrid.
      factors: { energy: 1 },
      getRowTraits: getLogTraits,
    },
    {
      kind: 'expenses',
      signature: ['CostTitle', 'CostTypeID'],
      columns: { date: 'Date|Data', odometer: 'Odo', title: 'CostTitle', cost: 'Cost', note: 'Notes' },
      getRowTraits: getCostTraits,
    },
  ],
};
