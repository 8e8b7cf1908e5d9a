import { useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { readVehicle } from '@/logbook/vehicles/read-vehicles';
import { useRead } from '@/state/use-read';
import { AsyncContent } from '@/ui/async-content';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';

import { HistoryList } from '../history/history-list';
import { openScreen } from '../shared/routes';

export function ReadingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { vehicleId } = useLocalSearchParams<{ vehicleId: string }>();
  const addButton = (
    <Button
      label={t('reading.add')}
      icon={Plus}
      variant="tonal"
      onPress={() => openScreen('/reading', { vehicleId })}
    />
  );
  return (
    <Screen kind="detail" title={t('history.readings.title')}>
      <AsyncContent result={useRead(readVehicle, vehicleId)}>
        {(vehicle) => <HistoryList table="readings" vehicle={vehicle} header={addButton} />}
      </AsyncContent>
    </Screen>
  );
}
