import { readFileSync } from 'node:fs';
import path from 'node:path';

/** Holds Commuter, with 3 rides, and Zoë. */
export const STORED_BACKUP = readFileSync(path.join(__dirname, '../../fixtures/version-1/backup.json'), 'utf8');

export async function pickBackup(app, text) {
  const file = { name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) };
  await app.chooseFile(app.getRow('Restore a backup'), file);
}

export async function restoreBackup(app, text = STORED_BACKUP) {
  await pickBackup(app, text);
  await app.answerDialog('Restore');
  await app.page.getByText('Backup restored').waitFor();
}

/** Restores `text` from onboarding, and ends on the Garage. */
export async function startWithBackup(app, text = STORED_BACKUP) {
  await app.page.goto('/');
  await restoreBackup(app, text);
  await app.page.getByRole('heading', { name: 'Garage' }).waitFor();
}

export async function downloadFile(app, rowText) {
  const download = app.page.waitForEvent('download');
  await app.getRow(rowText).click();
  return readFileSync(await (await download).path());
}
