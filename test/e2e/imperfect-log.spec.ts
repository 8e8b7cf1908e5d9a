import { CAR, EBIKE } from './support/app';
import { expect, test } from './support/fixtures';

async function editVehicle(app, values, ...answers) {
  await app.tapButton('Edit vehicle');
  await app.saveForm(values, ...answers);
}

test.describe('an e-bike added today at 1,200 km', () => {
  test.beforeEach(({ app }) => app.startWithVehicle());

  test('takes its state from a ride of yesterday that ends higher', async ({ app }) => {
    await app.logRide({
      'Start odometer': '1200',
      'End odometer': '1220',
      'Start battery': '100',
      'End battery': '60',
      Date: '2026-06-14',
    });
    await expect(app.getGroup('Overview')).toContainText(/60%.*1,220 km/);
    await expect(app.getRow('20.0 km')).toContainText('200 Wh');
  });

  test('offers to move later rides up when a missed ride is added', async ({ app }) => {
    await app.logRide({ 'Start odometer': '1200', Distance: '20', Date: '2026-06-08' });
    await app.logRide({ Date: '2026-06-10', Distance: '20' });
    await app.tapButton('Log ride');
    await app.fillForm({ Distance: '15', Date: '2026-06-09' });
    await expect(app.getField('End odometer')).toHaveValue('1235');
    await app.saveForm({}, 'Move up by 15 km');
    await expect(app.getGroup('Odometer')).toContainText('1,255 km');
  });

  test('offers to move later rides down when a distance is corrected', async ({ app }) => {
    await app.logRide({ Distance: '200' });
    await app.logRide({ Distance: '5' });
    await app.getRow('200.0 km').click();
    await app.saveForm({ Distance: '20' }, 'Move down by 180 km');
    await expect(app.getGroup('Odometer')).toContainText('1,225 km');
  });

  test('warns of a lower odometer, and opens the higher record without losing the form', async ({ app }) => {
    await app.logRide({ 'End odometer': '2220' });
    await app.tapButton('Update odometer and battery');
    await app.fillForm({ Odometer: '1230' });
    await app.tapButton('Save');
    await expect(app.getDialog()).toContainText(/Ride \(Today, 12:0\d\) has 2,220 km/);
    await app.answerDialog('Open that record');
    await app.fillForm({ 'End odometer': '1220' });
    await app.tapButton('Save');
    await expect(app.getField('Odometer')).toHaveValue('1230');
    await app.saveForm();
    await expect(app.getGroup('Odometer')).toContainText('1,230 km');
  });

  test('shows each input error at its field', async ({ app, page }) => {
    await app.tapButton('Log ride');
    await app.fillForm({ Distance: '1.2.3', 'End battery': '101', Time: '23:00' });
    await app.tapButton('Save');
    await expect(page.getByRole('alert')).toHaveText(['Enter a number', 'Enter 100 or less', 'This is in the future']);
    await app.fillForm({ 'End odometer': '1100', 'End battery': '50', Time: '08:00' });
    await app.fillForm({ 'Start odometer': '1150' });
    await app.tapButton('Save');
    await expect(page.getByRole('alert')).toHaveText(['Enter more than the start odometer']);
    await app.fillForm({ 'End odometer': '3200' });
    await app.tapButton('Save');
    await expect(page.getByRole('alert')).toHaveText(['Enter 2,000 or less']);
  });

  test('removes an error once another field resolves it', async ({ app, page }) => {
    await app.tapButton('Log charge');
    await app.tapButton('Save');
    await expect(page.getByRole('alert')).toHaveText('Enter both battery levels, or the energy');
    await app.fillForm({ Energy: '0.3' });
    await expect(page.getByRole('alert')).toBeHidden();
  });

  test('lets the mode and the time of a ride be unset', async ({ app }) => {
    await app.logRide({ Distance: '8', Mode: 'Eco' });
    await app.getRow('8.0 km').click();
    await app.getRadio('Mode', 'Eco').dblclick();
    await app.tapButton('Clear Time');
    await app.saveForm();
    await expect(app.getRow('8.0 km')).not.toContainText(/Eco|12:/);
  });

  test('shows no efficiency for a ride on which the battery rose', async ({ app }) => {
    await app.logRide({ Distance: '8', 'Start battery': '50', 'End battery': '55' });
    await expect(app.getRow('8.0 km')).toContainText('efficiency n/a');
  });

  for (const [answer, expectedEnergy] of [
    ['It has a new battery', '200 Wh'],
    ['The old figure was wrong', '300 Wh'],
  ]) {
    test(`shows a past ride with ${expectedEnergy} after a capacity change answered with "${answer}"`, async ({
      app,
    }) => {
      await app.logRide({ Distance: '20', 'End battery': '60' });
      await editVehicle(app, { Unit: 'Wh', 'Battery capacity': '750' }, answer);
      await app.getRow('20.0 km').click();
      await app.saveForm({ Mode: 'Eco' });
      await expect(app.getRow('Eco')).toContainText(expectedEnergy);
    });
  }

  test('makes no reading from untouched fields of the vehicle form', async ({ app }) => {
    await app.logRide({ Distance: '20', 'End battery': '60' });
    await editVehicle(app, { Health: '90' });
    await app.getRow('20.0 km').click();
    await app.tapButton('Delete');
    await expect(app.getGroup('Overview')).toContainText(/100%.*1,200 km.*90%/);
  });

  test('counts a raised odometer as distance only when it was travelled', async ({ app }) => {
    await editVehicle(app, { Odometer: '1100' }, 'Lower it');
    await editVehicle(app, { Odometer: '1500' }, 'The old figure was wrong');
    await editVehicle(app, { Odometer: '1540' }, 'I travelled that distance');
    await app.tapButton('Back');
    await app.openTab('Statistics');
    await expect(app.getGroup('Distance', app.getGroup('Totals'))).toContainText(/^40.0 km/);
  });

  test('can be archived instead of deleted, and restored', async ({ app }) => {
    await app.logRide({ Distance: '20' });
    await app.tapButton('Edit vehicle');
    await app.tapButton('Delete');
    await expect(app.getDialog()).toContainText('Its 2 records go with it');
    await app.answerDialog('Archive instead');
    await app.tapButton('Archived (1)');
    await app.tapButton('Restore');
    await app.tapButton('Back');
    await expect(app.getGroup('Commuter')).toContainText('1,220 km');
  });

  test('stays deleted after a reload', async ({ app, page }) => {
    await app.tapButton('Edit vehicle');
    await app.tapButton('Delete');
    await app.answerDialog('Delete');
    await expect(app.getScreen()).toContainText('No vehicles yet');
    await page.reload();
    await expect(app.getScreen()).toContainText('No vehicles yet');
  });
});

test('a ride with no start odometer keeps its end odometer when its distance is edited', async ({ app }) => {
  await app.startWithVehicle({ ...EBIKE, Odometer: '' });
  await app.logRide({ Distance: '200', 'End odometer': '1220' });
  await app.getRow('200.0 km').click();
  await app.saveForm({ Distance: '20' });
  await expect(app.getRow('20.0 km')).toBeVisible();
  await expect(app.getGroup('Odometer')).toContainText('1,220 km');
});

test('a capacity of 625 for an e-bike asks whether Wh was meant', async ({ app }) => {
  await app.startFresh();
  await app.tapButton('Add vehicle');
  await app.saveForm({ ...EBIKE, 'Battery capacity': '625' }, 'Use 625 Wh');
  await app.openVehicle();
  await app.logRide({ Distance: '20', 'End battery': '60' });
  await expect(app.getRow('20.0 km')).toContainText('250 Wh');
});

test('a change of currency says that amounts are not converted', async ({ app }) => {
  await app.startFresh();
  await app.addVehicle(CAR);
  await app.logCharge({ Energy: '10', 'Total cost': '4,50' });
  await app.openTab('Settings');
  await app.getRow('Currency and default price').click();
  await app.fillForm({ Currency: 'gbp' });
  await app.tapButton('Save');
  await expect(app.getDialog()).toContainText('relabelled, not converted');
  await app.answerDialog('Change currency');
  await app.openTab('Garage');
  await app.openVehicle(CAR.Name);
  await expect(app.getRow('10.00 kWh')).toContainText('£4.50');
});

test.describe('on a German phone', () => {
  test.use({ locale: 'en-DE' });

  test('a field shows its value as it was read', async ({ app }) => {
    await app.startFresh();
    await app.tapButton('Add vehicle');
    await app.fillForm({ 'Battery capacity': '1.125', Odometer: '1.200,5', Name: 'Pendler' });
    await expect(app.getField('Battery capacity')).toHaveValue('1,125');
    await expect(app.getField('Odometer')).toHaveValue('1200,5');
  });
});

test.describe('on a British phone', () => {
  test.use({ locale: 'en-GB' });

  test('onboarding offers miles and pounds', async ({ app, page }) => {
    await page.goto('/');
    await expect(app.getRadio('Distance unit', 'Miles (mi)')).toBeChecked();
    await expect(app.getField('Currency')).toHaveValue('GBP');
  });
});
