import type { Format } from '../format';

const COMMON_COLUMNS = { date: 'Date', timestamp: 'start_date_ts', startPct: '% Start', endPct: '% End' };

export const teslaMate: Format = {
  id: 'teslamate',
  name: 'TeslaMate',
  layouts: [
    {
      kind: 'charges',
      hint: 'threeMonthDefault',
      signature: ['Date|start_date_ts', '% Start', 'Energy added'],
      columns: {
        ...COMMON_COLUMNS,
        duration: 'Duration',
        location: 'Location',
        locationType: 'Type',
        energy: 'Energy used|Energy added',
        cost: 'Cost',
        price: 'Cost / kWh',
        odometer: 'Odometer',
      },
    },
    {
      kind: 'rides',
      hint: 'threeMonthDefault',
      signature: ['Date|start_date_ts', '% Start', 'Destination|drive_id|Energy consumed'],
      columns: { ...COMMON_COLUMNS, distance: 'Distance', energy: 'Energy consumed', temperature: 'Temp' },
    },
  ],
};
