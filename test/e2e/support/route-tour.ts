import { expect } from '@playwright/test';

/** Opens every screen through its controls, on the sample garage, and calls `inspectScreen` on each. */
export async function tourEveryRoute(app, inspectScreen) {
  const { page } = app;

  async function inspectLoaded(expectedText) {
    await expect(app.getScreen().or(app.getDialog()).last()).toContainText(expectedText);
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await inspectScreen();
  }

  async function visitScreen(control, expectedText, visitChildren = undefined) {
    const parentUrl = page.url();
    await control.first().click();
    await inspectLoaded(expectedText);
    await visitChildren?.();
    await app.getButton('Back').or(app.getButton('Close')).click();
    await page.waitForURL(parentUrl);
  }

  async function visitTab(name, expectedText) {
    await app.openTab(name);
    await inspectLoaded(expectedText);
  }

  async function visitMenuItem(detail, expectedText, visitChildren = undefined) {
    await app.tapButton('More');
    await visitScreen(app.getRow(detail), expectedText, visitChildren);
  }

  async function tourVehicle() {
    await visitScreen(app.getRow('Wh/km'), 'Measured energy');
    await visitScreen(app.getButton('Log charge'), 'Total cost');
    await visitScreen(app.getButton('Update odometer and battery'), 'One of the two is enough');
    await visitScreen(app.getButton('Range'), 'Simple estimate');
    await visitTab('Charges', 'Observed capacity');
    await visitTab('Service', 'Mark done');
    await visitScreen(app.getButton('Add task'), 'Due at');
    await visitScreen(app.getButton('Mark done'), 'Book as');
    await visitTab('Expenses', 'Repeating expenses');
    await visitScreen(app.getButton('Add expense'), 'Amount');
    await visitScreen(app.getRow('Next on'), 'Stop repeating');
    await visitMenuItem('Odometer and battery updates', 'Opening reading');
    await visitMenuItem('Health, cycles', 'Equivalent full cycles');
    await visitMenuItem('Total cost, sale', 'Service book', () =>
      visitScreen(app.getRow('Purchase and sale'), 'Sale date'),
    );
    await app.tapButton('More');
    await inspectLoaded('Readings');
    await app.tapButton('Dismiss');
  }

  async function previewImport() {
    await app.chooseFile(app.getButton('Choose file'), 'test/fixtures/import/sheet-uk-charges.csv');
    await inspectLoaded('Columns');
  }

  await page.goto('/onboarding');
  await inspectLoaded('Get started');
  await app.startWithSample();
  await inspectLoaded('Station scooter');
  await visitScreen(app.getButton('Add vehicle'), 'Battery capacity');
  await visitScreen(app.getRow('Family car'), 'Wh/km', tourVehicle);

  await visitTab('Statistics', 'Main places');
  await visitScreen(app.getRow('Charging statement'), 'Export');
  await visitScreen(app.getRow('Instead of'), 'Compare with');

  await visitTab('Settings', 'Backup');
  await visitScreen(app.getRow('Currency and default price'), 'Default price per kWh');
  await visitScreen(app.getRow('Places and tariffs'), 'Driveway', () =>
    visitScreen(app.getRow('Driveway'), 'Rate name'),
  );
  await visitScreen(app.getRow('Import from a file'), 'Choose file', previewImport);
  await visitScreen(app.getRow('Export as CSV'), 'Records');
  await visitScreen(app.getRow('Erase all data'), 'cannot be undone');

  await app.openTab('Garage');
  await app.openVehicle('Station scooter');
  await app.tapButton('Edit vehicle');
  await app.tapButton('Delete');
  await inspectLoaded('Archive instead');
  await app.answerDialog('Archive instead');
  await page.waitForURL('/');
  await visitScreen(app.getButton('Archived (1)'), 'Restore');

  await page.goto('/+not-found');
  await inspectLoaded('There is no such screen');
}
