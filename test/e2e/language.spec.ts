import { expect, test } from './support/fixtures';
import { readExportedPdf } from './support/pdf';

test.use({ locale: 'de-DE' });

test.beforeEach(async ({ app, page }) => {
  await page.goto('/');
  await app.tapButton('Los geht’s');
});

test('a German phone gets its report in German', async ({ app, page }) => {
  await app.openTab('Statistik');
  const { text } = await readExportedPdf(page, () => app.tapButton('Export'));
  expect(text).toContain('Summen Strecke 0,0 km');
});

test('the language chosen in Settings outlasts a restart', async ({ app, page }) => {
  await app.openTab('Einstellungen');
  await app.fillForm({ Sprache: 'English' });
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await page.goto('/');
  await expect(app.getScreen()).toContainText('No vehicles yet');
});
