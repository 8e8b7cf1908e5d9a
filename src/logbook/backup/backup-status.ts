import { isBackupReminderDue, type Metadata } from '@/domain/metadata';
import type { Instant } from '@/domain/moment';

import type { Logbook } from '../logbook';
import { hasRows, loadMetadata } from '../rows';

export function readBackupStatus(logbook: Logbook): Promise<Metadata & { isReminderDue: boolean }> {
  return logbook.runRead(async (reader) => {
    const metadata = await loadMetadata(reader);
    const hasVehicles = await hasRows(reader, 'vehicles');
    return { ...metadata, isReminderDue: hasVehicles && isBackupReminderDue(metadata, logbook.getNow()) };
  });
}

export function recordBackup(logbook: Logbook, createdAt: Instant): Promise<void> {
  return logbook.runTransaction(async (writer) => {
    const metadata = await loadMetadata(writer);
    await writer.putRows('metadata', [{ ...metadata, lastBackupAt: createdAt, unbackedSince: null }]);
  });
}

export function dismissBackupReminder(logbook: Logbook): Promise<void> {
  return logbook.runTransaction(async (writer) => {
    const metadata = await loadMetadata(writer);
    await writer.putRows('metadata', [{ ...metadata, reminderDismissedAt: logbook.getNow() }]);
  });
}
