import FileUp from 'lucide-react-native/icons/file-up';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RECORD_KINDS, type RecordKind } from '@/formats/import/fields';
import { readExportScope, type ExportQuery } from '@/logbook/export/export-scope';
import { readVehicles } from '@/logbook/vehicles/read-vehicles';
import { useFormatter } from '@/state/settings';
import { useRead } from '@/state/use-read';
import { AsyncContent } from '@/ui/async-content';
import { Card } from '@/ui/card';
import { CheckboxRow } from '@/ui/checkbox-row';
import { EmptyState } from '@/ui/empty-state';
import { Screen, ScrollContent } from '@/ui/screen';
import { Select } from '@/ui/select';

import { useCountOptions } from '../shared/use-count-options';
import { PeriodPicker } from '../period/period-picker';
import { getVehicleOptions } from '../shared/options';
import { ExportButton } from './export-button';

export function ExportScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
  const getCountOptions = useCountOptions();
  const [query, setQuery] = useState<ExportQuery>({ vehicleId: null, period: { kind: 'all' } });
  const [isExcluded, setIsExcluded] = useState<Partial<Record<RecordKind, boolean>>>({});
  const { data: vehicles = [] } = useRead(readVehicles);
  const result = useRead(readExportScope, query);

  return (
    <Screen kind="detail" title={t('exporting.title')}>
      <ScrollContent>
        {vehicles.length > 1 && (
          <Select
            label={t('common.vehicle')}
            options={[{ value: null, label: t('statistics.allVehicles') }, ...getVehicleOptions(vehicles)]}
            value={query.vehicleId}
            onChange={(vehicleId) => setQuery({ ...query, vehicleId })}
          />
        )}
        <PeriodPicker period={query.period} onChange={(period) => setQuery({ ...query, period })} />
        <AsyncContent result={result}>
          {({ range, rowCounts }) => {
            const kinds = RECORD_KINDS.filter((kind) => rowCounts[kind] > 0);
            if (kinds.length === 0) {
              return (
                <EmptyState icon={FileUp} title={t('exporting.emptyTitle')} message={t('exporting.emptyMessage')} />
              );
            }
            return (
              <>
                <Card title={t('exporting.records')} detail={range ? formatDateRange(range) : undefined}>
                  {kinds.map((kind) => (
                    <CheckboxRow
                      key={kind}
                      label={t(`transfer.kinds.${kind}`)}
                      detail={t('transfer.recordCount', getCountOptions(rowCounts[kind]))}
                      value={!isExcluded[kind]}
                      onChange={(isIncluded) => setIsExcluded({ ...isExcluded, [kind]: !isIncluded })}
                    />
                  ))}
                </Card>
                <ExportButton
                  query={query}
                  tables={kinds.filter((kind) => !isExcluded[kind])}
                  isStale={result.isPlaceholderData}
                />
              </>
            );
          }}
        </AsyncContent>
      </ScrollContent>
    </Screen>
  );
}
