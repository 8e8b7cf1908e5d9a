import { useLocalSearchParams } from 'expo-router';
import FileInput from 'lucide-react-native/icons/file-input';
import Pencil from 'lucide-react-native/icons/pencil';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { memo, useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { readVehicleDetail, type VehicleDetail } from '@/logbook/vehicles/read-vehicle-detail';
import { useRead } from '@/state/use-read';
import { AsyncStatus } from '@/ui/async-content';
import { Button, IconButton } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { SegmentedControl } from '@/ui/segmented-control';
import { TextField } from '@/ui/text-field';
import { CONTENT_COLUMN, SPACE } from '@/ui/theme';

import { ObservedCapacityHint } from '../battery/observed-capacity-hint';
import { ExpensePanel } from '../expense/expense-panel';
import { HistoryList } from '../history/history-list';
import { ServicePanel } from '../service/service-panel';
import { openScreen } from '../shared/routes';
import { VehicleMenu } from './vehicle-menu';
import { VehicleOverview } from './vehicle-overview';

const TABS = ['rides', 'charges', 'jobs', 'expenses'] as const;

// Memoized, because the screen renders again whenever a form covers or uncovers it.
const VehicleDetailContent = memo(function VehicleDetailContent({ detail }: { detail: VehicleDetail }): ReactNode {
  const { t } = useTranslation();
  const { vehicle } = detail;
  const [tab, setTab] = useState<(typeof TABS)[number]>(detail.isChargeOnly ? 'charges' : 'rides');
  // Null while the search is closed. An open search replaces the overview, so its results stay above the keyboard.
  const [searchText, setSearchText] = useState<string | null>(null);
  const deferredSearchText = useDeferredValue(searchText ?? '');
  const isSearching = searchText !== null;

  const header = (
    <>
      {!isSearching && <VehicleOverview detail={detail} />}
      <SegmentedControl
        isTabList
        label={t('history.title')}
        options={TABS.map((value) => ({ value, label: t(`history.${value}.title`) }))}
        value={tab}
        onChange={setTab}
      />
      {!isSearching && tab === 'charges' && <ObservedCapacityHint vehicle={vehicle} />}
      {!isSearching && tab === 'jobs' && <ServicePanel vehicle={vehicle} />}
      {!isSearching && tab === 'expenses' && <ExpensePanel vehicle={vehicle} />}
    </>
  );
  const actions = isSearching ? (
    <IconButton label={t('history.closeSearch')} icon={X} onPress={() => setSearchText(null)} />
  ) : (
    <>
      <IconButton label={t('history.search')} icon={Search} onPress={() => setSearchText('')} />
      <IconButton
        label={t('vehicle.edit')}
        icon={Pencil}
        onPress={() => openScreen('/vehicle-form', { id: vehicle.id })}
      />
      <VehicleMenu vehicle={vehicle} />
    </>
  );
  const importButton = (
    <Button
      label={t('history.import')}
      icon={FileInput}
      variant="plain"
      onPress={() => openScreen('/import', { vehicleId: vehicle.id })}
    />
  );

  return (
    <Screen kind="detail" title={vehicle.name} actions={actions}>
      {isSearching && (
        <View style={styles.search}>
          <TextField
            label={t('history.search')}
            isLabelHidden
            placeholder={t('history.searchPlaceholder')}
            icon={Search}
            autoFocus
            autoCorrect={false}
            returnKeyType="search"
            value={searchText}
            onChangeText={setSearchText}
          />
        </View>
      )}
      <HistoryList
        // A search starts at the top of the list.
        key={String(isSearching)}
        table={tab}
        vehicle={vehicle}
        searchText={deferredSearchText}
        header={header}
        emptyAction={(tab === 'rides' || tab === 'charges') && importButton}
      />
    </Screen>
  );
});

export function VehicleDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { vehicleId } = useLocalSearchParams<{ vehicleId: string }>();
  const result = useRead(readVehicleDetail, vehicleId);
  if (result.isSuccess) return <VehicleDetailContent detail={result.data} />;
  return (
    <Screen kind="detail" title={t('common.vehicle')}>
      <AsyncStatus result={result} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { ...CONTENT_COLUMN, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
});
