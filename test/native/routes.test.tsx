import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { readVehicles } from '@/logbook/vehicles/read-vehicles';

import { loadSampleGarage } from '../../dev/sample/load-sample-garage';
import { logRide, readRows, VEHICLE_ID } from '../support/logbook';
import { listRoutePaths } from '../support/route-paths';
import { fillFields, flushUpdates, pressControl, renderApp, seedEbike } from './support/render-app';

const FAILURE_TEXT = /Something went wrong|could not be (loaded|drawn)/;

async function seedRide(logbook) {
  await seedEbike(logbook);
  await logRide(logbook, { startOdometerKm: 1200, distanceKm: 20, startPct: 100, endPct: 60 });
}

let consoleError;
beforeEach(() => {
  consoleError = jest.spyOn(console, 'error');
});

afterEach(() => {
  const { calls } = consoleError.mock;
  consoleError.mockRestore();
  expect(calls).toEqual([]);
});

test('a new owner finishes onboarding and adds a vehicle', async () => {
  await renderApp({ seedLogbook: () => undefined });
  await pressControl('Get started');
  await pressControl('Add vehicle');
  await fillFields({ Name: 'Commuter', 'Battery capacity': '0,5', Odometer: '1.200' });
  await pressControl('Save');
  expect(screen.getByRole('button', { name: /Commuter/ })).toHaveTextContent(/1,200 km/);
});

test('a saved ride appears in the list of its vehicle', async () => {
  await renderApp();
  await pressControl(/Commuter/);
  await pressControl('Log ride');
  await fillFields({ Distance: '20', 'End battery': '60' });
  await pressControl('Save');
  expect(screen.getByRole('button', { name: /20.0 km/ })).toHaveTextContent(/10.0 Wh\/km.*200 Wh/);
});

test('a failed write shows a toast and keeps the form', async () => {
  const { runTransaction } = await renderApp();
  await pressControl('Log ride');
  await fillFields({ Distance: '20' });
  runTransaction.mockRejectedValueOnce(new Error('Injected failure'));
  await pressControl('Save');
  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Distance')).toHaveDisplayValue('20');
});

test('the system back action asks before it leaves a changed form', async () => {
  await renderApp();
  await pressControl('Log charge');
  await fillFields({ Energy: '1' });
  act(() => router.back());
  await pressControl('Keep editing');
  expect(screen).toHavePathname('/charge');
});

test("a date from the platform's picker is saved with no time", async () => {
  const { logbook } = await renderApp();
  await pressControl('Log ride');
  await pressControl('Date: Today');
  const picker = Platform.select({ ios: DateTimePicker, android: DateTimePickerAndroid.open });
  act(() => picker.mock.lastCall[0].onValueChange({}, new Date(2026, 5, 3, 14, 30)));
  if (Platform.OS === 'ios') await pressControl('Done');
  await fillFields({ Distance: '20' });
  await pressControl('Save');
  expect(await readRows(logbook, 'rides')).toMatchObject([{ localDate: '2026-06-03', localTime: null }]);
});

test('a focused price field has a sign button only on iOS, whose keypad has no minus', async () => {
  await renderApp({ initialUrl: `/charge?vehicleId=${VEHICLE_ID}` });
  fireEvent(screen.getByLabelText('Price per kWh'), 'focus');
  expect(screen.queryAllByRole('button', { name: 'Switch between plus and minus' })).toHaveLength(
    Platform.OS === 'ios' ? 1 : 0,
  );
});

test('Statistics draws its charts', async () => {
  await renderApp({ initialUrl: '/statistics', seedLogbook: seedRide });
  await flushUpdates();
  expect(screen.getByLabelText(/^Chart: Distance per week.*20.0 km/)).toBeOnTheScreen();
  expect(screen.queryByText('This chart could not be drawn.')).toBeNull();
});

test('a failed report export can be retried', async () => {
  const { ports } = await renderApp({ initialUrl: '/statistics', seedLogbook: seedRide });
  ports.files.sharePdf.mockRejectedValueOnce(new Error('Injected failure'));
  await pressControl('Export');
  await pressControl('Retry');
  expect(ports.files.sharePdf).toHaveBeenCalledTimes(2);
  expect(ports.files.sharePdf).toHaveBeenLastCalledWith(
    expect.objectContaining({ paperSize: 'a4', html: expect.stringContaining('20.0 km') }),
  );
});

test('every route renders the sample garage without a failure', async () => {
  const { logbook } = await renderApp({ seedLogbook: loadSampleGarage });
  const car = (await readVehicles(logbook)).find((vehicle) => vehicle.type === 'car');
  const [recurrence] = await readRows(logbook, 'recurrences');
  const specialParams = { '/recurrence': { id: recurrence.id }, '/location': { index: '0' } };

  for (const pathname of listRoutePaths().filter((routePath) => routePath !== '/onboarding')) {
    act(() => router.replace({ pathname, params: specialParams[pathname] ?? { vehicleId: car.id } }));
    await flushUpdates();
    expect(screen).toHavePathname(pathname);
    expect([
      pathname,
      screen.queryAllByText(FAILURE_TEXT).length,
      screen.queryAllByLabelText('Loading').length,
    ]).toEqual([pathname, 0, 0]);
  }
});
