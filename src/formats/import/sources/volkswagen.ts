import type { Format } from '../format';

export const volkswagen: Format = {
  id: 'volkswagen',
  name: 'Volkswagen',
  // The archive's other two files sum the same trips over longer periods.
  primaryFile: /short.?term|kurzzeit/i,
  getDefaults: () => ({ dateOrder: 'dmy' }),
  layouts: [
    {
      kind: 'rides',
      signature: ['Trip end', 'Distance covered'],
      columns: {
        date: 'Trip end',
        distance: 'Distance covered',
        // A plug-in hybrid has a second total, in litres.
        energy: (headers) =>
          headers.findIndex(({ name, words }) => name === 'totalconsumption' && words.includes('kwh')),
        consumption: 'Average electric consumption',
      },
    },
  ],
};
