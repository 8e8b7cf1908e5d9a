import FileText from 'lucide-react-native/icons/file-text';
import Table from 'lucide-react-native/icons/table';
import type { ReactNode } from 'react';

import { MAX_PDF_ROW_COUNT } from '@/domain/statistics/statement';
import type { OutgoingFile } from '@/logbook/ports';
import type { VehicleStatement } from '@/logbook/statistics/read-statement';
import { usePorts } from '@/state/ports';
import { useExport } from '@/state/use-export';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Stat, StatRow } from '@/ui/figures';
import { Row } from '@/ui/layout';

import { useTextContext } from '../shared/use-text-context';
import { Notes } from '../statistics/figure-views';
import { buildStatementReport } from './build-statement-report';
import { describeStatementTotals } from './describe-statement';

interface StatementSummaryProps {
  statement: VehicleStatement;
  /** True while `statement` belongs to the previous choices. */
  isStale: boolean;
}

export function StatementSummary({ statement, isStale }: StatementSummaryProps): ReactNode {
  const context = useTextContext();
  const { t, formatter } = context;
  const { locale } = usePorts();
  const { exportPdf, exportFile, isExporting } = useExport();
  const isDisabled = isStale || isExporting || statement.rows.length === 0;
  const isTooLongForPdf = statement.rows.length > MAX_PDF_ROW_COUNT;

  const { figures, notes } = describeStatementTotals(statement, context);
  if (statement.estimatedCount > 0) notes.push(t('statement.estimates', { count: statement.estimatedCount }));
  if (isTooLongForPdf) notes.push(t('statement.tooLong', { limit: formatter.formatNumber(MAX_PDF_ROW_COUNT) }));

  async function buildCsv(): Promise<OutgoingFile> {
    const { buildStatementCsv } = await import('./build-statement-csv');
    return buildStatementCsv(statement, context, locale.decimalMark);
  }

  return (
    <Card title={t('statement.total')} detail={formatter.formatDateRange(statement.range)}>
      <StatRow>
        {figures.map(({ label, value }) => (
          <Stat key={label} label={label} value={value} />
        ))}
      </StatRow>
      <Notes notes={notes} />
      <Row wraps>
        <Button
          label={t('statement.exportPdf')}
          icon={FileText}
          grows
          isDisabled={isDisabled || isTooLongForPdf}
          onPress={() => exportPdf(() => buildStatementReport(statement, context))}
        />
        <Button
          label={t('statement.exportCsv')}
          icon={Table}
          variant="tonal"
          grows
          isDisabled={isDisabled}
          onPress={() => exportFile(buildCsv)}
        />
      </Row>
    </Card>
  );
}
