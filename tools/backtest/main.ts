import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { readLogs } from './read-logs';
import { scoreLog, type ErrorScore, type LogScore } from './score';

const USAGE = 'Usage: npm run backtest -- DIRECTORY [--json]';

function formatErrors({ medianError, meanError, overPromised }: ErrorScore): string {
  return [medianError, meanError, overPromised].map((percent) => percent?.toFixed(1) ?? '-').join(' / ');
}

function printTable(scores: Record<string, LogScore>): void {
  const rows = Object.entries(scores).map(([name, { windows, simple, learned }]) => [
    name,
    { windows, simple: formatErrors(simple), learned: formatErrors(learned), coverage: learned.coverage },
  ]);
  console.log('Median error / mean error / share over-promised, and coverage of the 80% span, in percent');
  console.table(Object.fromEntries(rows));
}

function runBacktest(): void {
  const { values, positionals } = parseArgs({ options: { json: { type: 'boolean' } }, allowPositionals: true });
  const [directory] = positionals;
  if (directory === undefined || positionals.length > 1) throw new Error(USAGE);

  // npm runs scripts in the package root, and sets INIT_CWD to the caller's directory.
  const logs = readLogs(resolve(process.env.INIT_CWD ?? '.', directory));
  const scores = Object.fromEntries(logs.map((log) => [log.vehicle.name, scoreLog(log)]));
  if (values.json) console.log(JSON.stringify(scores, null, 2));
  else printTable(scores);
}

try {
  runBacktest();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
