import type { Format } from '../format';

const COMMON_COLUMNS = { date: 'Date', odometer: 'Odometer', note: 'Notes' };
const COST_COLUMNS = { ...COMMON_COLUMNS, title: 'Description', cost: 'Cost' };

export const lubeLogger: Format = {
  id: 'lubelogger',
  name: 'LubeLogger',
  layouts: [
    {
      kind: 'charges',
      hint: 'unnamedFuel',
      signature: ['FuelConsumed', 'IsFillToFull|MissedFuelUp|FuelEconomy'],
      columns: {
        ...COMMON_COLUMNS,
        energy: 'FuelConsumed',
        cost: 'Cost',
        location: 'extrafield_Station|extrafield_Location',
      },
    },
    {
      kind: 'rides',
      signature: ['InitialOdometer', 'Odometer'],
      columns: { ...COMMON_COLUMNS, startOdometer: 'InitialOdometer' },
    },
    { kind: 'jobs', signature: ['Date', 'Description', 'Cost', 'Odometer', 'Tags'], columns: COST_COLUMNS },
  ],
};
