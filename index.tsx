import '@/device/polyfills';

import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { deviceDatabaseFiles } from '@/device/database-files';
import { DeviceDatePicker } from '@/device/date-picker';
import { deviceFiles } from '@/device/files';
import { getDeviceLocale } from '@/device/locale';
import { expoSqliteEngine } from '@/device/sqlite-engine';
import { Root } from '@/root';
import { createDatabasePort } from '@/sqlite/database-port';
import type { Ports } from '@/state/ports';

const ports: Ports = {
  database: createDatabasePort(expoSqliteEngine, deviceDatabaseFiles),
  getNow: Date.now,
  createId: randomUUID,
  locale: getDeviceLocale(),
  files: deviceFiles,
  DatePicker: DeviceDatePicker,
  // Skia is linked into the native app.
  loadChartEngine: () => Promise.resolve(),
  hideSplashScreen: SplashScreen.hide,
};

function App(): ReactNode {
  return <Root ports={ports} />;
}

void SplashScreen.preventAutoHideAsync();
registerRootComponent(App);
