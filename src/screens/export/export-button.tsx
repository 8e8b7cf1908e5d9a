import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { EntryTableName } from '@/domain/tables';
import type { ExportQuery } from '@/logbook/export/export-scope';
import type { OutgoingFile } from '@/logbook/ports';
import { useLogbook } from '@/state/logbook';
import { usePorts } from '@/state/ports';
import { useExport } from '@/state/use-export';
import { Button } from '@/ui/button';
import { useProgress } from '@/ui/progress';
import { Caption } from '@/ui/text';

interface ExportButtonProps {
  query: ExportQuery;
  tables: EntryTableName[];
  /** True while `tables` still belongs to the previous `query`. */
  isStale: boolean;
}

export function ExportButton({ query, tables, isStale }: ExportButtonProps): ReactNode {
  const { t } = useTranslation();
  const logbook = useLogbook();
  const { decimalMark } = usePorts().locale;
  const runWithProgress = useProgress();
  const { exportFile, isExporting } = useExport();

  function buildFile(): Promise<OutgoingFile | null> {
    return runWithProgress(t('exporting.title'), async (reportProgress) => {
      const { exportRecords } = await import('@/logbook/export/export-records');
      return exportRecords(logbook, { ...query, tables, decimalMark }, reportProgress);
    });
  }

  return (
    <>
      <Button
        label={t('exporting.submit')}
        icon={Share}
        isDisabled={tables.length === 0 || isStale || isExporting}
        onPress={() => exportFile(buildFile)}
      />
      {tables.length > 0 && (
        <Caption align="center">
          {tables.length === 1 ? t('exporting.asCsv') : t('exporting.asZip', { value: tables.length })}
        </Caption>
      )}
    </>
  );
}
