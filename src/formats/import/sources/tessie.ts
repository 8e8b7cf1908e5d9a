import { BOOLEAN_KEYWORDS, matchKeyword } from '../cells/keywords';
import type { Format } from '../format';

const SIGNATURE = ['Started At', 'Starting Battery|Ending Battery'];
const COMMON_COLUMNS = { date: 'Started At', startPct: 'Starting Battery', endPct: 'Ending Battery' };

export const tessie: Format = {
  id: 'tessie',
  name: 'Tessie',
  layouts: [
    {
      kind: 'charges',
      signature: [...SIGNATURE, 'Energy Added|Supercharger'],
      columns: {
        ...COMMON_COLUMNS,
        end: 'Ended At',
        location: 'Saved Location|Location',
        odometer: 'Odometer',
        energy: 'Energy Used|Energy Added',
        cost: 'Cost',
      },
      getRowTraits: (getCell) => (matchKeyword(BOOLEAN_KEYWORDS, getCell('Supercharger')) ? { isHome: false } : {}),
    },
    {
      kind: 'rides',
      signature: [...SIGNATURE, 'Distance|Ending Odometer'],
      columns: {
        ...COMMON_COLUMNS,
        distance: 'Distance',
        startOdometer: 'Starting Odometer',
        odometer: 'Ending Odometer',
        energy: 'Total Energy Used|Energy Used',
      },
    },
    { kind: 'readings', signature: SIGNATURE, columns: COMMON_COLUMNS, getRowTraits: () => ({ skipReason: 'idle' }) },
  ],
};
