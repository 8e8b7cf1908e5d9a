import { describeCharging } from '@/screens/statistics/content/describe-charging';

import { createTestFormatting } from '../support/formatter';
import { logCharge } from '../support/logbook';
import { createGarage, indexByLabel, queryHabits } from './support';

async function describeCharges(charges) {
  const logbook = await createGarage();
  for (const charge of charges) await logCharge(logbook, charge);
  return describeCharging(await queryHabits(logbook), createTestFormatting());
}

const listCells = ({ rows }) => rows.map(({ name, figures }) => [name, ...figures.map((figure) => figure.value)]);

describe('average price', () => {
  test.each([
    [
      'counts a free charge',
      [
        { meteredKwh: 30, statedTotal: 0 },
        { meteredKwh: 10, statedTotal: 6000 },
      ],
      '€0.15',
    ],
    ['is not worked back from a rounded total', [{ meteredKwh: 0.1, pricePerKwh: 0.07 }], '€0.07'],
    ['includes fees', [{ meteredKwh: 30, pricePerKwh: 0.59, fees: 3000 }], '€0.69'],
    ['follows a typed total over a price', [{ meteredKwh: 10, pricePerKwh: 0.3, statedTotal: 5000 }], '€0.50'],
    ['is unknown when no cost is known', [{ meteredKwh: 10 }], '—'],
  ])('%s', async (_, charges, expected) => {
    expect(indexByLabel((await describeCharges(charges)).figures)['Average price per kWh']).toBe(expected);
  });

  test('leaves out charges of unknown cost, and counts them beside it', async () => {
    const { figures, notes } = await describeCharges([{ meteredKwh: 10, statedTotal: 6000 }, { meteredKwh: 50 }]);
    expect(indexByLabel(figures)).toEqual({ 'Average price per kWh': '€0.60', Charges: '2' });
    expect(notes).toEqual(['The average leaves out 1 charge of unknown cost.']);
  });
});

describe('locations', () => {
  test('home, public and unrecorded charges are summed apart', async () => {
    const { locationTypes } = await describeCharges([
      { meteredKwh: 30, pricePerKwh: 0.1, isHome: true, locationLabel: 'Driveway' },
      { meteredKwh: 10, pricePerKwh: 0.3, isHome: true },
      { meteredKwh: 20, pricePerKwh: 0.6, isHome: false },
      { meteredKwh: 5 },
    ]);
    expect(listCells(locationTypes)).toEqual([
      ['Home', '40.00 kWh', '2', '€6.00', '€0.15'],
      ['Public', '20.00 kWh', '1', '€12.00', '€0.60'],
      ['Not recorded', '5.00 kWh', '1', '—', '—'],
    ]);
  });

  test('the main locations are the five with the most energy', async () => {
    const { mainLocations } = await describeCharges(
      [...'ABCDEF'].map((locationLabel, index) => ({ locationLabel, meteredKwh: index + 1 })),
    );
    expect(mainLocations.rows.map((row) => row.name)).toEqual([...'FEDCB']);
  });

  test('labels that differ only in letter case are one location', async () => {
    const { mainLocations } = await describeCharges(
      ['Office', 'office'].map((locationLabel) => ({ locationLabel, meteredKwh: 1 })),
    );
    expect(listCells(mainLocations)).toEqual([['Office', '2.00 kWh', '2', '—', '—']]);
  });
});

describe('battery levels', () => {
  test('the usual levels are medians, and the counts are of charges with a known level', async () => {
    const { levels } = await describeCharges([
      { startPct: 5, endPct: 80 },
      { startPct: 20, endPct: 80 },
      { startPct: 30, endPct: 80 },
      { startPct: 90, endPct: 100 },
      { meteredKwh: 1 },
    ]);
    expect(indexByLabel(levels)).toEqual({
      'Usual start level': '25%',
      'Started under 20%': '1 of 4 charges',
      'Usual end level': '80%',
      'Charged to 100%': '1 of 4 charges',
    });
  });

  test('receipts without levels give no figures', async () => {
    expect((await describeCharges([{ meteredKwh: 1 }])).levels).toEqual([]);
  });
});
