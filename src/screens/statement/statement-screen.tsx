import { useLocalSearchParams } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getToday } from '@/logbook/logbook';
import { readStatement, type StatementQuery } from '@/logbook/statistics/read-statement';
import { readVehicles } from '@/logbook/vehicles/read-vehicles';
import { useLogbook } from '@/state/logbook';
import { useRead } from '@/state/use-read';
import { AsyncContent } from '@/ui/async-content';
import { EmptyState } from '@/ui/empty-state';
import { Screen, ScrollContent } from '@/ui/screen';
import { Select } from '@/ui/select';

import { PeriodPicker } from '../period/period-picker';
import { getVehicleOptions } from '../shared/options';
import { LocationChoices } from './location-choices';
import { StatementSummary } from './statement-summary';

export function StatementScreen(): ReactNode {
  const { t } = useTranslation();
  const logbook = useLogbook();
  const params = useLocalSearchParams<{ vehicleId: string }>();
  const [query, setQuery] = useState<StatementQuery>({
    vehicleId: params.vehicleId,
    period: { kind: 'month', date: getToday(logbook) },
    locationKeys: null,
  });
  const { data: vehicles = [] } = useRead(readVehicles);
  const result = useRead(readStatement, query);

  return (
    <Screen kind="detail" title={t('statement.title')}>
      <ScrollContent>
        {vehicles.length > 1 && (
          <Select
            label={t('common.vehicle')}
            options={getVehicleOptions(vehicles)}
            value={query.vehicleId}
            onChange={(vehicleId) => setQuery({ ...query, vehicleId, locationKeys: null })}
          />
        )}
        <PeriodPicker period={query.period} onChange={(period) => setQuery({ ...query, period })} />
        <AsyncContent result={result}>
          {(statement) =>
            statement.locations.length === 0 ? (
              <EmptyState icon={ReceiptText} title={t('statement.emptyTitle')} message={t('statement.emptyMessage')} />
            ) : (
              <>
                <LocationChoices
                  locations={statement.locations}
                  selectedKeys={query.locationKeys}
                  onChange={(locationKeys) => setQuery({ ...query, locationKeys })}
                />
                <StatementSummary statement={statement} isStale={result.isPlaceholderData} />
              </>
            )
          }
        </AsyncContent>
      </ScrollContent>
    </Screen>
  );
}
