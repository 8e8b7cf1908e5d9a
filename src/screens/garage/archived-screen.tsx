import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Vehicle } from '@/domain/vehicle';
import { setVehicleArchived } from '@/logbook/vehicles/archive-vehicle';
import { readVehicles } from '@/logbook/vehicles/read-vehicles';
import { useRead } from '@/state/use-read';
import { useWrite } from '@/state/use-write';
import { AsyncContent } from '@/ui/async-content';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { MenuRow } from '@/ui/menu-row';
import { Screen, ScrollContent } from '@/ui/screen';
import { showToast } from '@/ui/toast';

import { openScreen } from '../shared/routes';
import { VEHICLE_ICONS } from '../shared/vehicle-icons';

function ArchivedList({ vehicles }: { vehicles: Vehicle[] }): ReactNode {
  const { t } = useTranslation();
  const runWrite = useWrite();

  async function restoreVehicle(vehicleId: string): Promise<void> {
    if (await runWrite(setVehicleArchived, vehicleId, false)) showToast(t('vehicle.restored'));
  }

  if (vehicles.length === 0)
    return <EmptyState icon={Archive} title={t('garage.noArchivedTitle')} message={t('garage.noArchivedMessage')} />;
  return vehicles.map(({ id, name, type }) => (
    <Card key={id} aria-label={name}>
      <MenuRow
        label={name}
        detail={t(`vehicle.types.${type}`)}
        icon={VEHICLE_ICONS[type]}
        onPress={() => openScreen('/vehicle', { vehicleId: id })}
      />
      <Button label={t('vehicle.restore')} icon={ArchiveRestore} variant="tonal" onPress={() => restoreVehicle(id)} />
    </Card>
  ));
}

export function ArchivedScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen kind="detail" title={t('garage.archived')}>
      <ScrollContent>
        <AsyncContent result={useRead(readVehicles)}>
          {(vehicles) => <ArchivedList vehicles={vehicles.filter((vehicle) => vehicle.isArchived)} />}
        </AsyncContent>
      </ScrollContent>
    </Screen>
  );
}
