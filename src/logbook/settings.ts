import { settingsSchema, type Settings } from '@/domain/settings';

import type { Logbook } from './logbook';
import { loadSettings } from './rows';

export function readSettings(logbook: Logbook): Promise<Settings> {
  return logbook.runRead(loadSettings);
}

export function updateSettings(logbook: Logbook, changes: Partial<Omit<Settings, 'id'>>): Promise<void> {
  return logbook.runTransaction(async (writer) => {
    await writer.putRows('settings', [settingsSchema.parse({ ...(await loadSettings(writer)), ...changes })]);
  });
}
