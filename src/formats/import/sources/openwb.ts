import type { Format } from '../format';

export const openWb: Format = {
  id: 'openwb',
  name: 'openWB',
  layouts: [
    {
      kind: 'charges',
      signature: ['Beginn|Zeitstempel Beginn', 'Ladepunkt', 'Lademodus|Zeitstempel Beginn|Energie seit Anstecken'],
      columns: {
        date: 'Beginn',
        timestamp: 'Zeitstempel Beginn',
        duration: 'Dauer',
        vehicle: 'Fahrzeug',
        odometer: 'Kilometerstand',
        startPct: 'SoC Beginn',
        endPct: 'SoC Ende',
        location: 'Ladepunkt',
        energy: 'Geladene Energie|Energie',
        cost: 'Kosten',
      },
      getRowTraits: () => ({ isHome: true }),
    },
  ],
};
