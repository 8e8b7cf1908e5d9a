import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import type { Vehicle } from '@/domain/vehicle';
import { setVehicleArchived } from '@/logbook/vehicles/archive-vehicle';
import { deleteVehicle, readVehicleRecordCount } from '@/logbook/vehicles/delete-vehicle';
import { useLogbook } from '@/state/logbook';
import { useFormatter } from '@/state/settings';
import { useWrite } from '@/state/use-write';
import { useDialog } from '@/ui/dialog';
import { showToast } from '@/ui/toast';

import type { FormAction } from '../form/form-shell';
import { returnToGarage } from '../shared/routes';

export function useVehicleActions(vehicle: Vehicle | undefined): FormAction[] {
  const { t } = useTranslation();
  const logbook = useLogbook();
  const formatter = useFormatter();
  const showDialog = useDialog();
  const runWrite = useWrite();
  if (!vehicle) return [];
  const { id, name, isArchived } = vehicle;

  async function toggleArchived(): Promise<boolean> {
    if (!(await runWrite(setVehicleArchived, id, !isArchived))) return false;
    showToast(t(isArchived ? 'vehicle.restored' : 'vehicle.archived'));
    return true;
  }

  async function confirmDeletion(): Promise<boolean> {
    const count = await readVehicleRecordCount(logbook, id);
    const archiveAction = { value: 'archive', label: t('vehicle.archiveInstead'), variant: 'tonal' } as const;
    const deleteAction = { value: 'delete', label: t('common.delete'), variant: 'danger' } as const;
    const choice = await showDialog({
      title: t('vehicle.deleteTitle', { name }),
      message: t('vehicle.deleteMessage', { count, total: formatter.formatNumber(count) }),
      actions: isArchived ? [deleteAction] : [archiveAction, deleteAction],
    });
    if (choice === 'archive') return toggleArchived();
    if (choice === null || !(await runWrite(deleteVehicle, id))) return false;
    showToast(t('vehicle.deleted'));
    return true;
  }

  return [
    {
      label: t(isArchived ? 'vehicle.restore' : 'vehicle.archive'),
      icon: isArchived ? ArchiveRestore : Archive,
      variant: 'tonal',
      onPress: toggleArchived,
      onClose: returnToGarage,
    },
    { label: t('common.delete'), icon: Trash, variant: 'danger', onPress: confirmDeletion, onClose: returnToGarage },
  ];
}
