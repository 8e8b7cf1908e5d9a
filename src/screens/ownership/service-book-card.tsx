import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';

import type { Report } from '@/formats/report/report';
import { readServiceBook } from '@/logbook/ownership/read-service-book';
import { useLogbook } from '@/state/logbook';
import { useExport } from '@/state/use-export';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { SwitchRow } from '@/ui/switch-row';
import { Caption } from '@/ui/text';

import { useTextContext } from '../shared/use-text-context';

export function ServiceBookCard({ vehicleId }: { vehicleId: string }): ReactNode {
  const context = useTextContext();
  const { t } = context;
  const logbook = useLogbook();
  const { exportPdf, isExporting } = useExport();
  const [includesCosts, setIncludesCosts] = useState(false);

  async function buildReport(): Promise<Report> {
    const { buildServiceBookReport } = await import('./service-book-report');
    return buildServiceBookReport(await readServiceBook(logbook, vehicleId), { ...context, includesCosts });
  }

  return (
    <Card title={t('serviceBook.title')}>
      <Caption>{t('serviceBook.hint')}</Caption>
      <SwitchRow label={t('serviceBook.showCosts')} value={includesCosts} onChange={setIncludesCosts} />
      <Button
        label={t('serviceBook.export')}
        icon={Share}
        variant="tonal"
        isDisabled={isExporting}
        onPress={() => exportPdf(buildReport)}
      />
    </Card>
  );
}
