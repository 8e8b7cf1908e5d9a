import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { openDeviceRepository } from '@/device/database';
import { DeviceDatePicker } from '@/device/date-picker';
import { deviceFiles } from '@/device/files';
import { getDeviceLocale } from '@/device/locale';
import { Root } from '@/root';
import type { Ports } from '@/state/ports';

const ports: Ports = {
  openRepository: openDeviceRepository,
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
