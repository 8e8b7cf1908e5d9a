import type { Format } from '../format';

export const polestar: Format = {
  id: 'polestar',
  name: 'Polestar Journey Log',
  layouts: [
    {
      kind: 'rides',
      signature: ['Start Date', 'SOC Source|SOC Destination|Trip Type', 'Start Address|Consumption'],
      columns: {
        date: 'Start Date',
        distance: 'Distance',
        energy: 'Consumption',
        startOdometer: 'Start Odometer',
        odometer: 'End Odometer',
        startPct: 'SOC Source',
        endPct: 'SOC Destination',
        note: 'Comments',
      },
    },
  ],
};
