import { spawnSync } from 'node:child_process';

import { PROJECT_ROOT } from './run-expo';

const NETWORK_STATEMENTS = [
  "import 'expo/fetch';",
  "fetch('/');",
  "globalThis.fetch('/');",
  'new XMLHttpRequest();',
  "new WebSocket('/');",
  "navigator.sendBeacon('/');",
  "File.downloadFileAsync('/');",
  "Linking.openURL('/');",
];

test('ESLint rejects every network API in src/', () => {
  const { stdout } = spawnSync(
    process.execPath,
    ['node_modules/eslint/bin/eslint.js', '--format', 'json', '--stdin', '--stdin-filename', 'src/example.ts'],
    { cwd: PROJECT_ROOT, input: NETWORK_STATEMENTS.join('\n'), encoding: 'utf8' },
  );
  const [{ messages }] = JSON.parse(stdout);
  const rejected = messages.filter(({ ruleId }) => ruleId.startsWith('no-restricted-'));
  expect(rejected.map(({ line }) => NETWORK_STATEMENTS[line - 1])).toEqual(NETWORK_STATEMENTS);
});
