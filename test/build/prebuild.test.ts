import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { PROJECT_ROOT, runExpo } from './run-expo';

const INTERNET = 'android.permission.INTERNET';
const MODULES_DIRECTORY = path.join(PROJECT_ROOT, 'node_modules');
const outputDirectory = mkdtempSync(path.join(tmpdir(), 'ev-logbook-prebuild-'));

const readOutput = (relativePath) => readFileSync(path.join(outputDirectory, relativePath), 'utf8');
const readManifest = (sourceSet) => readOutput(`android/app/src/${sourceSet}/AndroidManifest.xml`);

/** The manifests of all installed packages, apart from those of debug and test source sets. */
function readDependencyManifests(directory = MODULES_DIRECTORY) {
  return readdirSync(directory, { withFileTypes: true }).flatMap((entry) => {
    const entryPath = path.join(directory, entry.name);
    if (entry.name === 'AndroidManifest.xml') return [readFileSync(entryPath, 'utf8')];
    const isExcluded = path.basename(directory) === 'src' && /^(debug|test|androidTest)/.test(entry.name);
    return entry.isDirectory() && !isExcluded ? readDependencyManifests(entryPath) : [];
  });
}

/** Applies the manifest merger's rule for permissions to `manifests`, which are in ascending priority. */
function mergePermissions(manifests) {
  const permissions = new Set();
  for (const [element] of manifests.join('').matchAll(/<uses-permission[^>]*>/g)) {
    const [, name] = element.match(/android:name\s*=\s*["']([^"']+)/);
    if (element.includes('tools:node="remove"')) permissions.delete(name);
    else permissions.add(name);
  }
  return [...permissions];
}

// prebuild edits package.json, so it runs in a copy of the project.
beforeAll(async () => {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(path.join(PROJECT_ROOT, name), path.join(outputDirectory, name), { recursive: true });
  }
  symlinkSync(MODULES_DIRECTORY, path.join(outputDirectory, 'node_modules'), 'junction');
  await runExpo(['prebuild', '--no-install'], outputDirectory);
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe('Android', () => {
  test('a release build blocks every permission that the template or a dependency requests', () => {
    const dependencyManifests = readDependencyManifests();
    expect(mergePermissions(dependencyManifests)).toContain(INTERNET);
    expect(mergePermissions([...dependencyManifests, readManifest('main'), readManifest('release')])).toEqual([]);
  });

  test.each(['debug', 'debugOptimized'])('a %s build keeps INTERNET to reach Metro', (sourceSet) => {
    expect(mergePermissions([readManifest('main'), readManifest(sourceSet)])).toContain(INTERNET);
  });

  test('cloud backup is off', () => {
    expect(readManifest('main')).toMatch(/<application[^>]* android:allowBackup="false"/);
  });

  test('the launcher icon is adaptive, with a monochrome layer', () => {
    expect(readOutput('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml')).toContain('<monochrome');
  });

  test('the splash screen has a dark variant', () => {
    expect(readOutput('android/app/src/main/res/values-night/colors.xml')).toContain('splashscreen_background');
  });
});

describe('iOS', () => {
  test('the database directory is excluded from backup before React Native starts', () => {
    expect(readOutput('ios/EVLogbook/AppDelegate.swift')).toMatch(
      /didFinishLaunchingWithOptions.*\.documentDirectory.*"SQLite".*isExcludedFromBackup = true.*setResourceValues.*startReactNative/s,
    );
  });

  test('the excluded directory is the one that expo-sqlite uses', () => {
    const source = readFileSync(path.join(MODULES_DIRECTORY, 'expo-sqlite/ios/SQLiteModule.swift'), 'utf8');
    expect(source).toContain('documentDirectory?.appendingPathComponent("SQLite")');
  });

  test("the only permission prompt is the development launcher's, which a release build strips", () => {
    expect(readOutput('ios/EVLogbook/Info.plist').match(/\w+UsageDescription/g)).toEqual([
      'NSLocalNetworkUsageDescription',
    ]);
    expect(readOutput('ios/EVLogbook.xcodeproj/project.pbxproj')).toContain('Strip Local Network Keys for Release');
  });

  test('the app has no entitlements', () => {
    expect(readOutput('ios/EVLogbook/EVLogbook.entitlements')).not.toContain('<key>');
  });
});
