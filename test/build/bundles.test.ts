import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runExpo } from './run-expo';

const EXPORT_TIMEOUT_MS = 600_000;
const outputDirectory = mkdtempSync(path.join(tmpdir(), 'ev-logbook-export-'));

/** The project's own files in the bundle, relative to the project root. */
function listProjectSources(platform) {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(path.join(bundleDirectory, name), 'utf8')).sources)
    .filter((source) => source.startsWith('/') && !source.startsWith('/node_modules/'));
}

beforeAll(async () => {
  // The Hermes compiler has no build for Linux on Arm.
  const bytecodeFlags = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  const platformFlags = ['--platform', 'android', '--platform', 'ios'];
  await runExpo(['export', ...platformFlags, ...bytecodeFlags, '--source-maps', '--output-dir', outputDirectory]);
}, EXPORT_TIMEOUT_MS);

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe.each(['android', 'ios'])('the %s bundle', (platform) => {
  test('holds the phone entry, the device adapters and the routes', () => {
    const expected = ['/index.tsx', '/src/device/files.ts', '/src/app/_layout.tsx'];
    expect(listProjectSources(platform)).toEqual(expect.arrayContaining(expected));
  });

  test('holds nothing from dev/, tools/ or test/', () => {
    expect(listProjectSources(platform).filter((source) => !source.startsWith('/src/'))).toEqual(['/index.tsx']);
  });
});
