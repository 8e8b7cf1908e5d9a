import { useTranslation } from 'react-i18next';

import type { SafetyCopy } from '@/domain/metadata';
import { getLocalDate } from '@/domain/moment';
import type { ReportProgress } from '@/domain/progress';
import type { RestoreSource } from '@/logbook/backup/read-backup';
import { summarizeBackup, type ContentSummary } from '@/logbook/backup/summarize-contents';
import { usePorts } from '@/state/ports';
import { useFormatter } from '@/state/settings';
import { useDialog } from '@/ui/dialog';
import { useProgress } from '@/ui/progress';
import { hideToast, showToast } from '@/ui/toast';

import { ContentComparison } from './content-comparison';
import { describeRestoreError } from './describe-errors';
import { useExclusiveAction } from '../shared/use-exclusive-action';

/** What a restore replaces: an open logbook, or a database that cannot be opened. */
interface RestoreTarget {
  readSummary(): Promise<ContentSummary | null>;
  replaceData(source: RestoreSource, reportProgress: ReportProgress): Promise<void>;
  onReplaced(): Promise<unknown>;
}

export interface RestoreFlow {
  restoreFile(): Promise<void>;
  restoreSafetyCopy(safetyCopy: SafetyCopy): Promise<void>;
}

const TEXT_KEYS = {
  file: { title: 'restore.confirmTitle', confirm: 'restore.confirm', done: 'restore.restored' },
  safetyCopy: { title: 'restore.revertTitle', confirm: 'restore.revertConfirm', done: 'restore.reverted' },
} as const;

/** Checks a source, shows what will replace what, and replaces the data of `target` once the owner confirms. */
export function useRestoreFlow(target: RestoreTarget): RestoreFlow {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { database, files } = usePorts();
  const runWithProgress = useProgress();
  const showDialog = useDialog();

  async function restoreSource(
    kind: keyof typeof TEXT_KEYS,
    readSource: (reportProgress: ReportProgress) => Promise<RestoreSource>,
  ): Promise<void> {
    const source = await runWithProgress(t('restore.reading'), readSource);
    if (!source) return;
    const current = await target.readSummary();
    const isConfirmed = await showDialog({
      title: t(TEXT_KEYS[kind].title, { date: formatter.formatDate(getLocalDate(source.createdAt)) }),
      message: t(current ? 'restore.confirmMessage' : 'restore.confirmFirstMessage'),
      content: <ContentComparison current={current} incoming={summarizeBackup(source.tables)} />,
      actions: [{ value: true, label: t(TEXT_KEYS[kind].confirm) }],
    });
    if (!isConfirmed) return;
    // An earlier toast's Undo refers to the data that is about to be replaced.
    hideToast();
    const result = await runWithProgress(t('restore.restoring'), (report) => target.replaceData(source, report));
    if (result === null) return;
    await target.onReplaced();
    showToast(t(TEXT_KEYS[kind].done));
  }

  async function restoreFile(): Promise<void> {
    const file = await files.pickFile();
    if (!file) return;
    const { readBackupFile } = await import('@/logbook/backup/read-backup');
    await restoreSource('file', (report) => readBackupFile(file, report));
  }

  async function restoreSafetyCopy(safetyCopy: SafetyCopy): Promise<void> {
    const { readSafetyCopy } = await import('@/logbook/backup/read-backup');
    await restoreSource('safetyCopy', (report) => readSafetyCopy(database, safetyCopy, report));
  }

  async function showFailure(error: unknown): Promise<void> {
    await showDialog({
      title: t('restore.failedTitle'),
      message: describeRestoreError(error, t, formatter),
      actions: [],
      cancelLabel: t('common.close'),
    });
  }

  return {
    restoreFile: useExclusiveAction(() => restoreFile().catch(showFailure)),
    restoreSafetyCopy: useExclusiveAction((safetyCopy: SafetyCopy) => restoreSafetyCopy(safetyCopy).catch(showFailure)),
  };
}
