import type { Format } from '../format';

export const mySkoda: Format = {
  id: 'myskoda',
  name: 'MyŠkoda',
  layouts: [
    {
      kind: 'rides',
      signature: ['End of trip|Start of trip', 'Distance|Mileage'],
      columns: {
        date: 'Start of trip|End of trip',
        // In the shorter layout, Mileage is the distance of the trip.
        distance: 'Distance|Mileage',
        startOdometer: 'Start odometer|Start mileage',
        odometer: 'End odometer|End mileage',
        energy: 'Electricity consumption',
        consumption: 'Average electricity consumption|Average electric consumption',
        startPct: 'Start SoC',
        endPct: 'End SoC',
      },
      getRowTraits: (getCell) => ({ hasChargingStop: parseInt(getCell('Public charging stops')) > 0 }),
    },
  ],
};
