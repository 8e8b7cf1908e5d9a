import { settingsSchema, type Settings } from '@/domain/settings';

import type { Logbook } from './logbook';
import { loadSettings } from './rows';

export function readSettings(logbook: Logbook): Promise<Settings> {
  return logbook.runRead(loadSettings);
}

export function updateSettings(logbook: Logbook, changes: Partial<Omit<Settings, 'id'>>): Promise<void> {
  return logbook.runTransaction(async (writer) => {
    const stored = await loadSettings(writer);
    const settings = settingsSchema.parse({ ...stored, ...changes });
    if (settings.defaultPricePerKwh !== stored.defaultPricePerKwh) settings.defaultPriceChangedAt = logbook.getNow();
    await writer.putRows('settings', [settings]);
  });
}

/** True when a change of currency would relabel stored amounts. */
export function readHasAmounts(logbook: Logbook): Promise<boolean> {
  return logbook.runRead(async (reader) => {
    const samples = [
      await reader.listRows('expenses', { limit: 1 }),
      await reader.listRows('charges', { limit: 1 }),
      await reader.listRows('recurrences', { limit: 1 }),
      await reader.listRows('vehicles', { where: { purchasePrice: { not: null } }, limit: 1 }),
    ];
    return samples.some((rows) => rows.length > 0);
  });
}
