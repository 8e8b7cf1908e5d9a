import { CAR, EBIKE } from './support/app';
import { expect, test } from './support/fixtures';

const SCOOTER = { Name: 'Scooter', Type: 'Scooter', 'Battery capacity': '10', 'Rated range': '100', Odometer: '0' };

async function openBatteryView(app) {
  await app.tapButton('More');
  await app.getRow('Health, cycles').click();
}

test('a trip gets a verdict, a level to charge to and a cost', async ({ app }) => {
  await app.startWithVehicle(SCOOTER);
  await app.logCharge({ 'Start battery': '20', 'End battery': '57', 'Price per kWh': '0.30' });
  await expect(app.getGroup('Overview')).toContainText('about 57 km');
  await app.tapButton('Range');
  const verdict = app.getGroup('Can I make it?');

  await app.fillForm({ Trip: '20' });
  await expect(verdict).toContainText('You should arrive with about 37%');
  await expect(verdict).toContainText('The trip costs about €0.60');
  await app.fillForm({ Trip: '50' });
  await expect(verdict).toContainText('It could be tight');
  await expect(verdict).toContainText('Charge to 68% to be on the safe side, for about €0.33');
  await app.fillForm({ Trip: '150' });
  await expect(verdict).toContainText('plan a stop to charge');
});

test('an invalid level shows an error in place of a range', async ({ app }) => {
  await app.startWithVehicle(SCOOTER, { 'Distance unit': 'Miles (mi)' });
  await app.tapButton('Range');
  await expect(app.getGroup('Estimated range')).toContainText('100 mi');
  await app.fillForm({ Battery: '120' });
  await expect(app.page.getByRole('alert').filter({ hasText: 'Enter 100 or less' })).toBeVisible();
  await expect(app.getGroup('Estimated range')).toContainText('— mi');
});

test('the calculator asks for a rated range, and uses it once it is saved', async ({ app }) => {
  await app.startWithVehicle(EBIKE);
  await app.tapButton('Range');
  await expect(app.getScreen()).toContainText('Add a rated range');
  await app.tapButton('Edit vehicle');
  await app.saveForm({ 'Rated range': '70', Battery: '50' });
  await expect(app.getGroup('Estimated range')).toContainText('35 km');
});

test('after three rides the calculator opens on a learned range in the usual conditions', async ({ app }) => {
  await app.startWithVehicle(EBIKE);
  for (const [start, end] of [
    ['95', '75'],
    ['75', '55'],
    ['55', '35'],
  ]) {
    await app.logRide({ Distance: '10', 'Start battery': start, 'End battery': end, Mode: 'Sport', Terrain: 'Hilly' });
  }
  await app.tapButton('Range');
  await expect(app.getRadio('Terrain', 'Hilly')).toBeChecked();
  await expect(app.getGroup('Estimated range')).toHaveText(/^17 kmLikely 1\d to \d+ kmLearned from your last 3 rides$/);

  const simpleEstimate = app.getGroup('Simple estimate');
  await simpleEstimate.getByRole('button', { name: '11 km' }).click();
  await expect(app.getGroup('Baseline', simpleEstimate)).toContainText('10.0 Wh/km');
  await expect(app.getGroup('Hilly terrain', simpleEstimate)).toContainText('× 1.25');
});

test('choosing another vehicle loads its level and its range', async ({ app }) => {
  await app.startFresh();
  await app.addVehicle({ ...CAR, 'Rated range': '400', Battery: '25' });
  await app.addVehicle(SCOOTER);
  await app.openVehicle(SCOOTER.Name);
  await app.tapButton('Range');
  await app.fillForm({ Vehicle: CAR.Name });
  await expect(app.getField('Battery')).toHaveValue('25');
  await expect(app.getGroup('Baseline')).toContainText('150.0 Wh/km');
});

test('three metered charges show the observed capacity, and lead to a charging loss', async ({ app }) => {
  await app.startWithVehicle(CAR);
  await app.openTab('Charges');
  const hint = app.getGroup('Observed capacity');
  for (let chargeCount = 0; chargeCount < 3; chargeCount += 1) {
    await expect(hint).toBeHidden();
    await app.logCharge({ 'Start battery': '20', 'End battery': '80', Energy: '40' });
  }
  await expect(hint).toContainText('includes charging losses');
  await expect(hint).toContainText('About 66.7 kWh');

  await hint.getByRole('button', { name: 'Charging loss looks like 10%' }).click();
  await expect(app.getGroup('Equivalent full cycles')).toContainText('1.8');
  await app.tapButton('Set charging loss to 10%');
  await expect(app.getGroup('Charging loss')).toContainText('10%');
});

test('the health that follows from fade is applied only on request, and can be undone', async ({ app, page }) => {
  await app.startWithVehicle({ ...CAR, Health: '85' });
  const charges = { '06-16': 30, '06-17': 30, '06-18': 30, '12-16': 28.5, '12-17': 28.5, '12-18': 28.5 };
  for (const [monthAndDay, energyKwh] of Object.entries(charges)) {
    await page.clock.setSystemTime(new Date(`2026-${monthAndDay}T11:00:00Z`));
    await app.logCharge({ 'Start battery': '20', 'End battery': '80', Energy: String(energyKwh) });
  }
  await openBatteryView(app);
  await expect(app.getGroup('Observed capacity')).toContainText('Faded by about 5%');
  await expect(page.getByRole('img', { name: /June 2026: 50\.0 ± .*December 2026: 47\.5 ± / })).toBeVisible();
  await expect(app.getGroup('Health')).toContainText('85%');

  await app.tapButton('Set health to 81%');
  await expect(app.getGroup('Health')).toContainText('81%');
  await expect(app.getRow('Set health')).toBeHidden();
  await app.tapButton('Undo');
  await expect(app.getGroup('Health')).toContainText('85%');
});
