import type { Format } from '../format';

export const volvo: Format = {
  id: 'volvo',
  name: 'Volvo',
  layouts: [
    {
      kind: 'rides',
      signature: ['Started', 'Stopped', 'Start odometer|Start address|Battery consumption'],
      columns: {
        date: 'Started',
        distance: 'Distance',
        startOdometer: 'Start odometer',
        odometer: 'End odometer',
        energy: 'Battery consumption',
        note: 'Title',
      },
    },
  ],
};
