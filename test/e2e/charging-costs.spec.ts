import { CAR } from './support/app';
import { expect, test } from './support/fixtures';

test.use({ locale: 'en-GB', timezoneId: 'Europe/London', startTime: '2026-10-25T09:00:00Z' });

const NIGHT_CHARGE = { Energy: '42', 'Start time': '23:30', 'End time': '05:30' };

async function openLocation(app, label) {
  await app.openTab('Settings');
  await app.getRow('Places and tariffs').click();
  await app.getRow(label).click();
}

async function returnToGarage(app) {
  await app.tapButton('Back');
  await app.openTab('Garage');
}

test.beforeEach(async ({ app }) => {
  await app.startFresh();
  await app.addVehicle(CAR);
  await app.logCharge({ Energy: '10', Location: 'Driveway', 'Price per kWh': '0.28', Date: '2026-10-01' });
});

test('an owner with one flat price sees no tariff fields', async ({ app }) => {
  await app.tapButton('Log charge');
  await expect(app.getField('Price per kWh')).toHaveValue('0.28');
  await expect(app.getScreen()).not.toContainText(/End time|Standard/);
});

test('a recent place brings back its price and that it is home', async ({ app }) => {
  await app.tapButton('Log charge');
  await app.fillForm({ Energy: '20', Location: 'Motorway' });
  await expect(app.getField('Price per kWh')).toHaveValue('');
  await app.saveForm({ 'Price per kWh': '0.79' });
  await app.tapButton('Log charge');
  await expect(app.getRadio('Home or public', 'Public')).toBeChecked();
  await app.getRadio('Recent places', 'Driveway').click();
  await expect(app.getRadio('Home or public', 'Home')).toBeChecked();
  await expect(app.getField('Price per kWh')).toHaveValue('0.28');
});

test('a charge saved with the wrong prefilled place takes the price of the right one', async ({ app }) => {
  await app.logCharge({ Energy: '20', Location: 'Motorway', 'Price per kWh': '0.79' });
  await app.logCharge({ Energy: '50' });
  await app.openVehicle(CAR.Name);
  await app.getRow('50.00 kWh').click();
  await app.saveForm({ 'Recent places': 'Driveway' });
  await expect(app.getRow('50.00 kWh')).toContainText('£14.00');
});

test('two places can be merged', async ({ app }) => {
  await app.logCharge({ Energy: '20', Location: 'Drive way' });
  await openLocation(app, 'Drive way');
  await app.saveForm({ 'Merge into': 'Driveway' }, 'Merge');
  await expect(app.getRow('kWh')).toHaveText([/Driveway30.00 kWh2 charges/]);
});

test('fees are added to the energy of a renamed place', async ({ app }) => {
  await openLocation(app, 'Driveway');
  await app.saveForm({
    Name: 'Hub',
    Tariff: true,
    'Standard price per kWh': '0.59',
    'Fee per charge': '1',
    'Fee per minute': '0.05',
  });
  await returnToGarage(app);
  await app.logCharge({ Energy: '30', 'Start time': '08:00', 'End time': '08:40' });
  await app.openVehicle(CAR.Name);
  await expect(app.getRow('30.00 kWh')).toContainText(/£20.70.*Hub/);
});

test.describe('with a night rate', () => {
  test.beforeEach(async ({ app }) => {
    await openLocation(app, 'Driveway');
    await app.fillForm({ Tariff: true, 'Standard price per kWh': '0.30' });
    await app.tapButton('Add a rate by time');
    await app.saveForm({ 'Price per kWh': '0.075', From: '00:30', To: '04:30' });
    await returnToGarage(app);
    await app.tapButton('Log charge');
  });

  test('the rate is one tap', async ({ app }) => {
    await app.fillForm({ Energy: '40', Rate: 'Night £0.075' });
    await expect(app.getGroup('Result')).toContainText('£3.00');
  });

  test('a chosen rate does not follow the charge to another place', async ({ app }) => {
    await app.fillForm({ Rate: 'Night £0.075', Location: 'Motorway' });
    await expect(app.getField('Price per kWh')).toHaveValue('');
  });

  test('the form shows how the energy is split over the rates', async ({ app }) => {
    await app.fillForm({ Date: '2026-10-10', ...NIGHT_CHARGE });
    await expect(app.getGroup('How the cost is worked out')).toHaveText(
      'Standard: 14.00 kWh × £0.30£4.20Night: 28.00 kWh × £0.075£2.10',
    );
    await expect(app.getGroup('Result')).toContainText('£6.30');
  });

  test('the hour that the clocks repeat counts twice', async ({ app }) => {
    await app.fillForm(NIGHT_CHARGE);
    await expect(app.getButton('Date: Yesterday')).toBeVisible();
    await expect(app.getGroup('Result')).toContainText('£5.85');
  });

  test('a typed total wins', async ({ app }) => {
    await app.fillForm({ ...NIGHT_CHARGE, 'Total cost': '4' });
    await expect(app.getGroup('Result')).toContainText('£4.00');
  });

  test('a past charge keeps its cost when it is edited after the tariff changed', async ({ app }) => {
    await app.saveForm(NIGHT_CHARGE);
    await openLocation(app, 'Driveway');
    await app.saveForm({ 'Standard price per kWh': '0.90' });
    await returnToGarage(app);
    await app.openVehicle(CAR.Name);
    await app.getRow('42.00 kWh').click();
    await app.tapButton('More');
    await app.saveForm({ Note: 'Edited' });
    await expect(app.getRow('Edited')).toContainText('£5.85');
  });
});
