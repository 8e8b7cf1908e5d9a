import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';

import { expoSqliteEngine } from '@/device/sqlite-engine';
import { Root } from '@/root';
import { createDatabasePort } from '@/sqlite/database-port';
import type { Ports } from '@/state/ports';

import { installBackButton } from './back-button';
import { DocumentLanguage } from './document-language';
import { measurePlainInsert } from './plain-insert';
import { SampleBar } from './sample/sample-bar';
import { SingleTab } from './single-tab';
import { loadChartEngine } from './stand-ins/chart-engine';
import { browserDatabaseFiles } from './stand-ins/database-files';
import { BrowserDatePicker } from './stand-ins/date-picker';
import { browserFiles } from './stand-ins/files';
import { getBrowserLocale } from './stand-ins/locale';

const ports: Ports = {
  database: createDatabasePort(expoSqliteEngine, browserDatabaseFiles),
  getNow: () => Date.now(),
  createId: randomUUID,
  locale: getBrowserLocale(),
  files: browserFiles,
  DatePicker: BrowserDatePicker,
  loadChartEngine,
  // A browser has no splash screen.
  hideSplashScreen: () => undefined,
};

function Preview(): ReactNode {
  return (
    <SingleTab>
      <Root ports={ports}>
        <DocumentLanguage />
        <SampleBar />
      </Root>
    </SingleTab>
  );
}

window.measurePlainInsert = measurePlainInsert;
installBackButton();
registerRootComponent(Preview);
