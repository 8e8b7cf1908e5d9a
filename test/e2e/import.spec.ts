import { readFileSync } from 'node:fs';

import { CAR } from './support/app';
import { expect, test } from './support/fixtures';

function getExamplePath(name) {
  return `test/fixtures/import/${name}`;
}

function createCsvFile(lines) {
  return { name: 'log.csv', mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) };
}

function chooseImportFile(app, file) {
  return app.chooseFile(app.getButton('Choose file'), file);
}

async function openImport(app) {
  await app.openTab('Settings');
  await app.getRow('Import from a file').click();
}

async function startImport(app, file) {
  await app.startWithVehicle(CAR);
  await app.tapButton('Import from a file');
  await chooseImportFile(app, file);
}

test('a recognised file is previewed, imported in one tap, and undone', async ({ app }) => {
  await startImport(app, getExamplePath('myskoda-trips.csv'));
  await expect(app.getScreen()).toContainText('Recognised: MyŠkoda');
  await expect(app.getGroup('To be added')).toContainText(/3 Feb – 18 Feb 2026.*403\.0 km · 69\.40 kWh/);
  await expect(app.getGroup('First records')).toContainText('9.0 km · 1.30 kWh');
  await expect(app.getGroup('No distance')).toContainText('Line 6');

  await app.tapButton('Import 5 records');
  await expect(app.getRow('310.0 km')).toBeVisible();
  await app.tapButton('Undo');
  await expect(app.getButton('Import from a file')).toBeVisible();
});

test('the vehicles of a file are created, chosen or left out, and a second import adds nothing', async ({ app }) => {
  const leftOut = { 'Vehicle for “Grey Van”': 'Do not import', 'Vehicle for rows that name none': 'Blue Hatch' };
  await app.startFresh();
  await openImport(app);
  await chooseImportFile(app, getExamplePath('evcc-de.csv'));
  await expect(app.getButton('Import 6 records')).toBeDisabled();
  await app.fillForm({ 'Vehicle for “Blue Hatch”': 'New vehicle' });
  await app.saveForm({ Type: 'Car', 'Battery capacity': '60' });
  await app.fillForm(leftOut);
  await app.tapButton('Import 5 records');
  await app.openTab('Garage');
  await expect(app.getGroup('Blue Hatch')).toContainText('34,215 km');

  await openImport(app);
  await expect(app.getRow('Undo the last import')).toContainText('5 records');
  await chooseImportFile(app, getExamplePath('evcc-de.csv'));
  await app.fillForm(leftOut);
  await expect(app.getGroup('Already in the logbook')).toContainText('Lines 2–5, 7');
  await expect(app.getButton('Nothing to import')).toBeDisabled();
});

test('an unknown table is mapped and its questions answered, with a live preview', async ({ app }) => {
  await startImport(app, createCsvFile(['When,Odometer,Juice,Paid', '2/3/2026,1000,30,CHF 10']));
  await app.fillForm({ 'The rows are': 'Charges', Energy: 'Juice · 30' });
  await expect(app.getButton('Import 1 record')).toBeDisabled();

  await app.fillForm({ 'Dates start with': 'The month', 'Distances are in': 'Miles (mi)', '1 CHF in EUR': '1,075' });
  await expect(app.getGroup('First records')).toContainText(/30\.00 kWh · €10\.75.*3 Feb 2026 · 1,609\.3 km/);
  await app.tapButton('Import 1 record');
  await app.openTab('Charges');
  await expect(app.getRow('30.00 kWh')).toContainText('€10.75');
});

test('a refused file names its cause, and a cancelled import stores nothing', async ({ app }) => {
  await startImport(app, createCsvFile(['Just some notes']));
  await expect(app.getScreen()).toContainText('No table with dates was found');

  await chooseImportFile(app, createCsvFile(['Date,km', ...Array(60_000).fill('2026-03-01,1')]));
  await app.tapButton('Import 60,000 records');
  await expect(app.page.getByRole('progressbar', { name: 'Importing' })).toBeVisible();
  await app.answerDialog('Cancel');
  await app.tapButton('Back');
  await expect(app.page).toHaveURL(/\/vehicle\?/);
  await app.page.reload();
  await expect(app.getButton('Import from a file')).toBeVisible();
});

test('an export restores an import that was undone later', async ({ app, page }) => {
  await startImport(app, getExamplePath('drivvo-electric.csv'));
  const expectedTotals = await app.getGroup('To be added').textContent();
  await app.tapButton('Import 8 records');
  await expect(app.getGroup('Overview')).toBeVisible();
  await page.goto('/settings');
  await app.getRow('Export as CSV').click();
  const [download] = await Promise.all([page.waitForEvent('download'), app.tapButton('Export')]);
  await app.tapButton('Back');

  await openImport(app);
  await app.getRow('Undo the last import').click();
  await app.answerDialog('Undo import');
  await expect(app.getRow('Undo the last import')).toBeHidden();
  await chooseImportFile(app, {
    name: download.suggestedFilename(),
    mimeType: 'application/zip',
    buffer: readFileSync(await download.path()),
  });
  await expect(app.getGroup('To be added')).toHaveText(expectedTotals);
});
