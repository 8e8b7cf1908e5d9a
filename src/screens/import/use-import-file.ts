import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReportProgress } from '@/domain/progress';
import { ImportError } from '@/formats/import/import-error';
import { checkFileSize } from '@/formats/import/limits';
import type { Table } from '@/formats/import/tables/table';
import type { PickedFile } from '@/logbook/ports';
import { usePorts } from '@/state/ports';
import { useProgress } from '@/ui/progress';

import { useExclusiveAction } from '../shared/use-exclusive-action';

export interface ImportFile {
  id: string;
  name: string;
  tables: Table[];
}

interface ImportFileState {
  file?: ImportFile;
  errorMessage?: string;
}

async function parseFile(picked: PickedFile, reportProgress: ReportProgress): Promise<Table[]> {
  const [{ readTables }, bytes] = await Promise.all([
    import('@/formats/import/tables/read-tables'),
    picked.readBytes(),
  ]);
  await reportProgress(0.2);
  const tables = await readTables({ name: picked.name, bytes });
  await reportProgress(1);
  return tables;
}

export function useImportFile(): ImportFileState & { chooseFile(): Promise<void> } {
  const { t } = useTranslation();
  const { files, createId } = usePorts();
  const runWithProgress = useProgress();
  const [state, setState] = useState<ImportFileState>({});

  async function loadFile(): Promise<void> {
    const picked = await files.pickFile();
    if (!picked) return;
    checkFileSize(picked.sizeBytes);
    const tables = await runWithProgress(t('importing.reading'), (report) => parseFile(picked, report));
    if (tables) setState({ file: { id: createId(), name: picked.name, tables } });
  }

  function showError(error: unknown): void {
    const refusal = error instanceof ImportError ? error : null;
    setState({ errorMessage: t(`importErrors.${refusal?.code ?? 'unreadable'}`, { line: refusal?.line ?? '' }) });
  }

  const chooseFile = useExclusiveAction(() => loadFile().catch(showError));
  return { ...state, chooseFile };
}
