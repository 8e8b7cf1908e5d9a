import { spawnSync } from 'node:child_process';

function runCommand(...args) {
  const { status, stdout } = spawnSync(process.execPath, ['--import', 'tsx', 'tools/import-dry/main.ts', ...args], {
    encoding: 'utf8',
  });
  return { status, output: JSON.parse(stdout) };
}

test('prints the totals as JSON, in the unit given', () => {
  const { status, output } = runCommand('test/fixtures/import/lubelogger-odometer.csv', '--unit', 'mi');
  expect(status).toBe(0);
  expect(Object.keys(output)).toEqual(['format', 'rides', 'charges', 'expenses', 'skipped', 'questions', 'records']);
  expect(output.rides).toEqual({ rows: 6, km: 217.26144, kwh: 0 });
});

test('exits 1 with the cause of a refusal', () => {
  expect(runCommand('tsconfig.json')).toMatchObject({ status: 1, output: { error: 'noTable' } });
});
