import path from 'node:path';

import { chromium, type Locator } from '@playwright/test';

import { getLaunchOptions, PHONE_CONTEXT } from './chromium';
import { runWithPreview } from './preview-server';

const OUTPUT_DIRECTORY = path.join(__dirname, '../docs/screenshots');
/** A fixed date, so that the sample garage is the same on every run. */
const SAMPLE_TIME = new Date('2026-10-15T17:30:00Z');
/** A canvas gives no sign when it has been drawn. */
const SETTLE_DELAY_MS = 3000;

async function takeScreenshots(url: string): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage({ ...PHONE_CONTEXT, deviceScaleFactor: 1.5 });
  const getButton = (name: string): Locator => page.getByRole('button', { name, exact: true }).first();

  async function saveScreenshot(name: string): Promise<void> {
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`) });
  }

  try {
    await page.clock.setSystemTime(SAMPLE_TIME);
    await page.goto(url);
    await getButton('Load sample garage').click();
    await getButton('Log charge').waitFor();
    await saveScreenshot('garage');

    await page.getByRole('group', { name: 'Family car' }).getByRole('button', { name: 'Log charge' }).click();
    await page.getByRole('radio', { name: '80%' }).click();
    await saveScreenshot('charge');
    await getButton('Close').click();
    await getButton('Discard').click();

    await page.getByRole('button', { name: 'Family car' }).click();
    await getButton('Range').click();
    await page.getByRole('textbox', { name: 'Trip' }).fill('90');
    await page.getByRole('textbox', { name: 'Trip' }).blur();
    await saveScreenshot('range');

    await page.emulateMedia({ colorScheme: 'dark' });
    await page.goto(`${url}/statistics`);
    await page.getByRole('radio', { name: '90 days' }).click();
    await saveScreenshot('statistics');
  } finally {
    await browser.close();
  }
}

void runWithPreview(takeScreenshots);
