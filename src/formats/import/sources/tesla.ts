import type { CellLookup, Format, RowTraits } from '../format';

function getRowTraits(getCell: CellLookup): RowTraits {
  if (/parking|idle|congestion/i.test(getCell('Description'))) return { kind: 'expenses', category: 'other' };
  // Some sites bill charging by the minute, and state no energy.
  const hasEnergy = /\d(?: ?kwh)?$/i.test(getCell('QuantityBase').replace(/\s/g, ' '));
  return hasEnergy ? { isHome: false } : { kind: 'expenses', category: 'charging' };
}

export const tesla: Format = {
  id: 'tesla',
  name: 'Tesla',
  layouts: [
    {
      kind: 'charges',
      signature: ['ChargeStartDateTime', 'QuantityBase'],
      // UnitCostBase is not mapped: a charge paid with credits has a unit price, but costs nothing.
      columns: {
        date: 'ChargeStartDateTime',
        vehicle: 'Vin',
        country: 'Country',
        location: 'SiteLocationName',
        energy: 'QuantityBase',
        cost: 'Total Inc. VAT',
        category: 'Description',
        title: 'SiteLocationName',
      },
      getRowTraits,
    },
  ],
};
