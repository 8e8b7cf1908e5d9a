import type { Format } from '../format';

export const chargePoint: Format = {
  id: 'chargepoint',
  name: 'ChargePoint',
  getDefaults: () => ({ dateOrder: 'mdy' }),
  layouts: [
    {
      kind: 'charges',
      signature: ['Start', 'End', 'Energy', 'Station Type|Company Name|Payment Type'],
      columns: {
        date: 'Start',
        end: 'End',
        energy: 'Energy',
        cost: 'Cost',
        currency: 'Currency',
        location: 'Station|Company Name',
        locationType: 'Station Type',
      },
    },
  ],
};
