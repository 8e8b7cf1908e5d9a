import { formatFade } from '@/screens/battery/describe-capacity';
import { describeCharts } from '@/screens/statistics/content/describe-charts';

import { createTestFormatting } from '../support/formatter';
import { logRide } from '../support/logbook';
import { CAR, createGarage, queryStatistics } from './support';

test('the first efficiency chart is that of the vehicle with the longest distance', async () => {
  const logbook = await createGarage([{}, CAR]);
  await logRide(logbook, { when: '2026-06-09', distanceKm: 10, measuredWh: 100 });
  await logRide(logbook, { vehicleId: CAR.id, when: '2026-06-09', distanceKm: 100, measuredWh: 16_000 });
  const { efficiency } = describeCharts(await queryStatistics(logbook), createTestFormatting());
  expect(efficiency.map(({ vehicle }) => vehicle.name)).toEqual(['Family car', 'Commuter']);
});

test('a fade is rounded to a whole percent, and its margin is rounded up', () => {
  const fade = { fadePct: 3.8, marginPct: 1.1, earlyDate: '2025-08-10' };
  expect(formatFade(createTestFormatting().formatter, fade)).toEqual({
    fade: '4%',
    margin: '2%',
    month: 'August 2025',
  });
});
