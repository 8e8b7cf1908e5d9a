import { CAR, EBIKE } from './support/app';
import { expect, test } from './support/fixtures';

const RIDE = { Distance: '20', 'End battery': '60' };

/** Counts the taps that reach the page during `runFlow`. Digits go to whichever field has the focus. */
async function countTaps(app, runFlow) {
  const counter = await app.page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    window.addEventListener('pointerdown', () => (state.tapCount += 1), true);
    return state;
  });
  await runFlow();
  await expect(app.getButton('Save')).toBeHidden();
  return counter.evaluate((state) => state.tapCount);
}

async function typeIntoFocused(app, label, digits) {
  await expect(app.getField(label)).toBeFocused();
  await app.page.keyboard.type(digits);
}

/** Unlike `page.goBack`, this does not wait for the navigation, which the discard guard cancels. */
async function pressBackButton(page) {
  const devTools = await page.context().newCDPSession(page);
  const { currentIndex, entries } = await devTools.send('Page.getNavigationHistory');
  await devTools.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
}

test.describe('from the Garage', () => {
  test.beforeEach(async ({ app }) => {
    await app.startFresh();
    await app.addVehicle();
  });

  test('a ride takes 3 taps', async ({ app }) => {
    await app.logRide({ Distance: '10', 'End battery': '80', Mode: 'Sport', Terrain: 'Hilly' });
    const tapCount = await countTaps(app, async () => {
      await app.tapButton('Log ride');
      await typeIntoFocused(app, 'Distance', '20');
      await app.getField('End battery').click();
      await typeIntoFocused(app, 'End battery', '40');
      await app.tapButton('Save');
    });
    expect(tapCount).toBe(3);
    await app.openVehicle();
    await expect(app.getRow('20.0 km')).toContainText(/Sport · Hilly.*200 Wh · 80 → 40%/);
    await expect(app.getGroup('Odometer')).toContainText('1,230 km');
  });

  test('a charge after a logged ride takes 3 taps', async ({ app }) => {
    await app.logCharge({ 'Start battery': '50', 'End battery': '100', Location: 'Shed', 'Price per kWh': '0.30' });
    await app.logRide(RIDE);
    const tapCount = await countTaps(app, async () => {
      await app.tapButton('Log charge');
      await app.getRadio('Usual end levels', '100%').click();
      await app.tapButton('Save');
    });
    expect(tapCount).toBe(3);
    await app.openVehicle();
    await app.openTab('Charges');
    await expect(app.getRow('60 → 100%')).toContainText(/0.20 kWh.*€0.06.*Shed/);
  });

  test('a charge after a charge, with start level and odometer typed, takes 4 taps', async ({ app }) => {
    await app.logCharge({ 'Start battery': '50', 'End battery': '100', Odometer: '1200' });
    const tapCount = await countTaps(app, async () => {
      await app.tapButton('Log charge');
      await expect(app.getField('Start battery')).toHaveValue('');
      await typeIntoFocused(app, 'Start battery', '30');
      await app.getRadio('Usual end levels', '80%').click();
      await app.getField('Odometer').click();
      await typeIntoFocused(app, 'Odometer', '1235');
      await app.tapButton('Save');
    });
    expect(tapCount).toBe(4);
    await app.openVehicle();
    await expect(app.getGroup('Overview')).toContainText(/80%.*1,235 km/);
    await expect(app.getGroup('Wh/km, 30 days')).toContainText('10.0');
  });
});

test.describe('on a vehicle with one ride', () => {
  test.beforeEach(async ({ app }) => {
    await app.startWithVehicle({ ...EBIKE, 'Rated range': '50' });
    await app.logRide({ ...RIDE, Terrain: 'Hilly' });
  });

  test('distance and end odometer fill each other', async ({ app }) => {
    await app.tapButton('Log ride');
    await app.fillForm({ Distance: '12,5' });
    await expect(app.getField('End odometer')).toHaveValue('1232.5');
    await app.fillForm({ 'End odometer': '1.250' });
    await expect(app.getField('Distance')).toHaveValue('30');
  });

  test('Repeat starts a new ride with the distance and conditions of a past one', async ({ app }) => {
    await app.logRide({ Distance: '5', 'End battery': '50', Terrain: 'Flat' });
    await app.getRow('20.0 km').click();
    await app.tapButton('Repeat');
    await typeIntoFocused(app, 'End battery', '10');
    await app.saveForm();
    await expect(app.getRow('50 → 10%')).toContainText(/20.0 km.*Hilly/);
    await expect(app.getGroup('Odometer')).toContainText('1,245 km');
  });

  test('a reading can be added, edited and deleted', async ({ app }) => {
    await app.tapButton('Update odometer and battery');
    await app.saveForm({ Odometer: '1300', Battery: '45' });
    await expect(app.getGroup('Overview')).toContainText(/45%.*1,300 km/);
    await app.tapButton('More');
    await app.getRow('Readings').click();
    await app.getRow('1,300 km').click();
    await app.saveForm({ Odometer: '1290' });
    await app.getRow('1,290 km · 45%').click();
    await app.tapButton('Delete');
    await app.tapButton('Back');
    await expect(app.getGroup('Overview')).toContainText(/60%.*1,220 km/);
  });

  test('Undo brings back a deleted ride', async ({ app }) => {
    await app.getRow('20.0 km').click();
    await app.tapButton('Delete');
    await expect(app.getScreen()).toContainText('No rides yet');
    await app.tapButton('Undo');
    await expect(app.getRow('20.0 km')).toBeVisible();
  });

  test('leaving a changed form asks first', async ({ app }) => {
    await app.tapButton('Log ride');
    await app.fillForm({ Distance: '7' });
    await app.tapButton('Close');
    await app.answerDialog('Keep editing');
    await expect(app.getField('Distance')).toHaveValue('7');
    await app.tapButton('Close');
    await app.answerDialog('Discard');
    await expect(app.getGroup('Odometer')).toContainText('1,220 km');
  });

  test('leaving a changed form by the back button asks first', async ({ app, page }) => {
    await app.tapButton('Log ride');
    await app.fillForm({ Distance: '7' });
    await pressBackButton(page);
    await app.answerDialog('Keep editing');
    await app.saveForm();
    await expect(app.getGroup('Odometer')).toContainText('1,227 km');
  });

  test('leaving a form with only prefilled values asks nothing', async ({ app }) => {
    await app.getRow('20.0 km').click();
    await app.tapButton('Repeat');
    await app.getField('End odometer').click();
    await app.tapButton('Close');
    await expect(app.getGroup('Overview')).toBeVisible();
  });

  test('an implausible ride is queried before it is saved', async ({ app }) => {
    await app.tapButton('Log ride');
    await app.fillForm({ Distance: '200', 'End battery': '20' });
    await app.tapButton('Save');
    await expect(app.getDialog()).toContainText(
      'It works out at 1.0 Wh/km, and this vehicle usually does about 10.0 Wh/km',
    );
    await app.answerDialog('Save anyway');
    await expect(app.getRow('200.0 km')).toBeVisible();
  });
});

test('a bar gauge stores the middle of a bar, and 100 after a full charge', async ({ app }) => {
  await app.startWithVehicle({ ...EBIKE, 'Display shows': '5 bars' });
  await app.logRide({ Distance: '20', 'End battery': '3' });
  await expect(app.getRow('20.0 km')).toContainText('250 Wh · 5 → 3 bars');
  await expect(app.getGroup('Overview')).toContainText('3 of 5 bars');
  await app.logCharge({ 'End battery': '5' });
  await app.logRide({ Distance: '4', 'End battery': '5' });
  await expect(app.getRow('4.0 km')).toContainText('50 Wh · 5 → 5 bars');
});

test.describe('a list of charges', () => {
  test.beforeEach(async ({ app }) => {
    await app.startWithVehicle(CAR);
    await app.logCharge({ Energy: '10', Location: 'Büro', Date: '2026-05-03' });
    await app.logCharge({ Energy: '20', Location: 'Ring road', Date: '2026-05-20' });
    await app.logCharge({ Energy: '5', Location: 'Ring road' });
    await app.openTab('Charges');
  });

  test('is grouped by month with totals', async ({ page }) => {
    await expect(page.getByRole('heading', { name: 'June 2026' })).toContainText('5.00 kWh');
    await expect(page.getByRole('heading', { name: 'May 2026' })).toContainText('30.00 kWh');
  });

  test('can be searched by place', async ({ app }) => {
    await app.tapButton('Search');
    await typeIntoFocused(app, 'Search', 'BÜR');
    await expect(app.getRow('kWh')).toHaveText([/10.00 kWh.*Büro/]);
  });
});
