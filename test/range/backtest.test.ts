import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { readLogs } from '../../tools/backtest/read-logs';
import { scoreLog } from '../../tools/backtest/score';
import { repeatItem } from './support';

const HEADER = 'date,distance_km,start_pct,end_pct,energy_wh,temperature_c,wet,mode,true_drop_pct,window';
const HISTORY_LINES = repeatItem(5, '2026-06-01,20,90,50,,15,0,sport,40,');

let directory;
beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'backtest-'));
});
afterEach(() => rmSync(directory, { recursive: true }));

function scoreLines(lines, ratedRangeKm = 60) {
  const vehicles = { bike: { type: 'ebike', capacityKwh: 0.5, ratedRangeKm } };
  writeFileSync(join(directory, 'vehicles.json'), JSON.stringify(vehicles));
  writeFileSync(join(directory, 'bike.rides.csv'), [HEADER, ...lines].join('\n'));
  return scoreLog(readLogs(directory)[0]);
}

test('scores both estimates against the true drop of a window', () => {
  expect(scoreLines([...HISTORY_LINES, ...repeatItem(2, '2026-06-02,20,90,50,,15,0,sport,40,1')])).toEqual({
    windows: 1,
    simple: { medianError: 16.7, meanError: 16.7, overPromised: 0 },
    learned: { medianError: 0, meanError: 0, overPromised: 0, coverage: 100 },
  });
});

test('hides the rows of a window from the estimator', () => {
  const { learned } = scoreLines([...HISTORY_LINES, ...repeatItem(20, '2026-06-02,20,90,10,,15,0,sport,80,1')]);
  expect(learned).toEqual({ medianError: 100, meanError: 100, overPromised: 100, coverage: 0 });
});

test('gives a window with no estimate the largest error', () => {
  expect(scoreLines(['2026-06-02,20,90,10,,,,,80,1'], null).learned.medianError).toBe(500);
});

test('names the file and the column of an invalid row', () => {
  expect(() => scoreLines(['2026-06-02,far,90,10,,,,,80,1'])).toThrow(/bike\.rides\.csv[^]*distance_km/);
});
