import Archive from 'lucide-react-native/icons/archive';
import Plus from 'lucide-react-native/icons/plus';
import Warehouse from 'lucide-react-native/icons/warehouse';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { readGarage, type Garage } from '@/logbook/vehicles/read-garage';
import { useRead } from '@/state/use-read';
import { AsyncContent } from '@/ui/async-content';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen, ScrollContent } from '@/ui/screen';
import { CONTROL_HEIGHT, SPACE } from '@/ui/theme';

import { BackupReminder } from '../backup/backup-reminder';
import { openScreen } from '../shared/routes';
import { VehicleCard } from './vehicle-card';

function GarageContent({ garage: { summaries, archivedCount } }: { garage: Garage }): ReactNode {
  const { t } = useTranslation();
  const addButton = <Button label={t('vehicle.add')} icon={Plus} onPress={() => openScreen('/vehicle-form')} />;
  return (
    <>
      <ScrollContent extraBottomPadding={CONTROL_HEIGHT + SPACE.lg}>
        <BackupReminder />
        {summaries.length === 0 && (
          <EmptyState icon={Warehouse} title={t('garage.emptyTitle')} message={t('garage.emptyMessage')}>
            {addButton}
          </EmptyState>
        )}
        {summaries.map((summary) => (
          <VehicleCard key={summary.vehicle.id} summary={summary} />
        ))}
        {archivedCount > 0 && (
          <Button
            label={t('garage.archivedCount', { count: archivedCount })}
            icon={Archive}
            variant="plain"
            onPress={() => openScreen('/archived')}
          />
        )}
      </ScrollContent>
      {summaries.length > 0 && <View style={styles.floatingButton}>{addButton}</View>}
    </>
  );
}

export function GarageScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen kind="tab" title={t('garage.title')}>
      <AsyncContent result={useRead(readGarage)}>{(garage) => <GarageContent garage={garage} />}</AsyncContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ floatingButton: { position: 'absolute', right: SPACE.lg, bottom: SPACE.lg } });
