import type { CellLookup, Format, RowTraits } from '../format';

const SIGNATURE = ['Date', 'Vehicle'];
const COMMON_COLUMNS = { date: 'Date', time: 'Time', vehicle: 'Vehicle' };
const BATTERY_COLUMNS = { startPct: 'Start battery', endPct: 'End battery', energy: 'Energy' };

function getEnergyTraits(getCell: CellLookup): RowTraits {
  return { isEnergyEstimated: getCell('Energy source').toLowerCase() === 'estimated' };
}

/** This app's own CSV export. */
export const evLogbook: Format = {
  id: 'ev-logbook',
  name: 'EV Logbook',
  isLiteral: true,
  layouts: [
    {
      kind: 'rides',
      signature: [...SIGNATURE, 'Distance', 'Energy source', 'Terrain'],
      columns: {
        ...COMMON_COLUMNS,
        ...BATTERY_COLUMNS,
        distance: 'Distance',
        startOdometer: 'Start odometer',
        odometer: 'End odometer',
        mode: 'Mode',
        terrain: 'Terrain',
        temperature: 'Temperature',
        windOrRain: 'Wind or rain',
        note: 'Note',
      },
      getRowTraits: getEnergyTraits,
    },
    {
      kind: 'charges',
      signature: [...SIGNATURE, 'Energy source', 'Home or public'],
      columns: {
        ...COMMON_COLUMNS,
        ...BATTERY_COLUMNS,
        odometer: 'Odometer',
        location: 'Location',
        locationType: 'Home or public',
        duration: 'Duration',
        price: 'Price',
        cost: 'Total cost',
        note: 'Note',
      },
      getRowTraits: getEnergyTraits,
    },
    {
      kind: 'readings',
      signature: [...SIGNATURE, 'Reading kind'],
      columns: { ...COMMON_COLUMNS, odometer: 'Odometer', endPct: 'Battery', category: 'Reading kind' },
    },
    {
      kind: 'jobs',
      signature: [...SIGNATURE, 'Service', 'Odometer source'],
      columns: {
        ...COMMON_COLUMNS,
        title: 'Service',
        category: 'Category',
        odometer: 'Odometer',
        cost: 'Cost',
        note: 'Note',
      },
      getRowTraits: (getCell) => ({ isOdometerEstimated: getCell('Odometer source').toLowerCase() === 'estimated' }),
    },
    {
      kind: 'expenses',
      signature: [...SIGNATURE, 'Amount', 'Linked to'],
      columns: { ...COMMON_COLUMNS, category: 'Category', cost: 'Amount', note: 'Note' },
      // The charge or the job creates its expense again.
      getRowTraits: (getCell) => (getCell('Linked to') === '' ? {} : { skipReason: 'linkedExpense' }),
    },
  ],
};
