import type { Format } from '../format';

export const goE: Format = {
  id: 'go-e',
  name: 'go-e',
  layouts: [
    {
      kind: 'charges',
      signature: ['Session Identifier|ID Chip|Dauer aktiver Stromfluss', 'Start'],
      columns: { date: 'Start', end: 'Ende|End', energy: 'Energie|Energy' },
      getRowTraits: () => ({ isHome: true }),
    },
  ],
};
