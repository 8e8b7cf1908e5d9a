import type { Format } from '../format';

const COMMON_COLUMNS = { date: 'date', odometer: 'odometer', endPct: 'SOC%|SOC' };

export const hyundaiKia: Format = {
  id: 'hyundai-kia',
  name: 'Hyundai/Kia Connect monitor',
  layouts: [
    {
      kind: 'rides',
      signature: ['odometer', 'distance', '-kWh|+kWh'],
      columns: { ...COMMON_COLUMNS, distance: 'distance', energy: '-kWh' },
      // Energy used is written as a negative number.
      factors: { energy: -1 },
    },
    { kind: 'charges', signature: ['odometer', '+kWh'], columns: { ...COMMON_COLUMNS, energy: '+kWh' } },
  ],
};
