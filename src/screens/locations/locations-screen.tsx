import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '@/i18n/formatter';
import { readLocations, type LocationSummary } from '@/logbook/locations/read-locations';
import { useFormatter } from '@/state/settings';
import { useRead } from '@/state/use-read';
import { AsyncStatus } from '@/ui/async-content';
import { CardList } from '@/ui/card-list';
import { EmptyState } from '@/ui/empty-state';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';

import { getHomeOptions } from '../shared/options';
import { openScreen } from '../shared/routes';

function LocationRow({ location }: { location: LocationSummary & { id: string } }): ReactNode {
  const { id, label, chargeCount, energyKwh, lastDate, tariff } = location;
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <ListRow
      title={label}
      subtitle={joinDetails(
        t('places.chargeCount', { count: chargeCount, total: formatter.formatNumber(chargeCount) }),
        tariff && t('tariff.title'),
      )}
      value={formatter.formatKwh(energyKwh)}
      detail={lastDate === null ? undefined : t('places.lastUsed', { date: formatter.formatDay(lastDate) })}
      onPress={() => openScreen('/location', { index: id })}
    />
  );
}

export function LocationsScreen(): ReactNode {
  const { t } = useTranslation();
  const result = useRead(readLocations);
  // The route takes an index, because the router would decode a label such as "50%25" twice.
  const locations = result.data?.map((location, index) => ({ ...location, id: String(index) })) ?? [];
  const emptyState = <EmptyState icon={MapPin} title={t('places.emptyTitle')} message={t('places.emptyMessage')} />;
  return (
    <Screen kind="detail" title={t('places.title')}>
      <CardList
        sections={getHomeOptions(t).map(({ value, label }) => ({
          title: label,
          items: locations.filter((location) => location.isHome === value),
        }))}
        renderRow={(location) => <LocationRow location={location} />}
        footer={result.isSuccess && locations.length === 0 ? emptyState : <AsyncStatus result={result} />}
      />
    </Screen>
  );
}
