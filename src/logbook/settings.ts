import { settingsSchema, type Settings } from '@/domain/settings';

import type { Logbook } from './logbook';
import { hasRows, loadSettings } from './rows';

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
    const results = await Promise.all([
      hasRows(reader, 'expenses'),
      hasRows(reader, 'charges'),
      hasRows(reader, 'recurrences'),
      hasRows(reader, 'tariffs'),
      hasRows(reader, 'vehicles', { purchasePrice: { not: null } }),
      hasRows(reader, 'vehicles', { salePrice: { not: null } }),
      hasRows(reader, 'vehicles', { alternative: { not: null } }),
    ]);
    return results.includes(true);
  });
}
