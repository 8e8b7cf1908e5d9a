import type { TFunction } from 'i18next';

import { MAX_ENTRY_COUNT } from '@/domain/entry';
import { BackupError } from '@/formats/backup/backup-error';
import { MAX_BACKUP_BYTES } from '@/formats/backup/format';
import type { Formatter } from '@/i18n/formatter';
import { LogbookError } from '@/logbook/errors';

const BYTES_PER_MEGABYTE = 1e6;

export function describeBackupError({ code, record }: BackupError, t: TFunction, formatter: Formatter): string {
  const fault = t(`restore.faults.${code}`, {
    column: record?.column ?? '',
    maxEntries: formatter.formatNumber(MAX_ENTRY_COUNT),
    maxMegabytes: formatter.formatNumber(MAX_BACKUP_BYTES / BYTES_PER_MEGABYTE),
  });
  if (!record) return fault;
  const position = { table: t(`backup.tables.${record.table}`), number: formatter.formatNumber(record.index + 1) };
  const location =
    record.localDate === null
      ? t('restore.record', position)
      : t('restore.datedRecord', { ...position, date: formatter.formatDate(record.localDate) });
  return `${location} ${fault}`;
}

export function describeRestoreError(error: unknown, t: TFunction, formatter: Formatter): string {
  if (error instanceof BackupError) return `${describeBackupError(error, t, formatter)} ${t('restore.unchanged')}`;
  if (error instanceof LogbookError && error.code === 'diskFull') return t('errors.diskFull');
  return `${t('restore.failed')} ${t('restore.unchanged')}`;
}
