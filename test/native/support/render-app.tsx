import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';

import { DeviceDatePicker } from '@/device/date-picker';
import { updateSettings } from '@/logbook/settings';
import { AppProviders } from '@/screens/startup/app-providers';
import { createDatabasePort } from '@/sqlite/database-port';

import { TEST_LOCALE } from '../../support/formatter';
import { addTestVehicle, createTestLogbook } from '../../support/logbook';
import { createSqlJsStorage } from '../../support/sql-js-storage';

export async function seedEbike(logbook) {
  await updateSettings(logbook, { isOnboarded: true });
  await addTestVehicle(logbook, { ratedRangeKm: 50 });
}

/** Renders the real routes on real SQLite, with fake files and the device's date picker. */
export async function renderApp({ initialUrl = '/', seedLogbook = seedEbike } = {}) {
  jest.useRealTimers();
  const storage = createSqlJsStorage();
  const database = createDatabasePort(storage, storage);
  const repository = await database.openRepository();
  const runTransaction = jest.fn(repository.runTransaction);
  const logbook = createTestLogbook({ repository });
  await seedLogbook(logbook);

  const ports = {
    database: { ...database, openRepository: async () => ({ ...repository, runTransaction }) },
    getNow: logbook.getNow,
    createId: logbook.createId,
    locale: TEST_LOCALE,
    files: { pickFile: jest.fn(), shareFile: jest.fn(), sharePdf: jest.fn(), deleteCachedFiles: jest.fn() },
    DatePicker: DeviceDatePicker,
    loadChartEngine: async () => undefined,
    hideSplashScreen: jest.fn(),
  };
  renderRouter('src/app', {
    initialUrl,
    wrapper: ({ children }) => <AppProviders ports={ports}>{children}</AppProviders>,
  });
  await waitFor(() => expect(ports.hideSplashScreen).toHaveBeenCalled());
  await flushUpdates();
  return { logbook, ports, runTransaction };
}

/** Lets pending reads, writes and navigation finish. Each round is one read and the render that follows it. */
export async function flushUpdates() {
  for (let round = 0; round < 4; round += 1) await act(() => jest.advanceTimersByTimeAsync(20));
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

export async function fillFields(values) {
  for (const [label, text] of Object.entries(values)) fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}
