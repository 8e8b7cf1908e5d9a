import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { deleteJob, reopenTask } from '@/logbook/service/delete-job';
import type { JobContext } from '@/logbook/service/read-job-context';
import { completeTask, saveJob } from '@/logbook/service/save-job';
import { useWrite } from '@/state/use-write';
import { showToast } from '@/ui/toast';

import type { FormAction } from '../form/form-shell';
import { useOdometerWarning } from '../shared/use-odometer-warning';
import { useUndoableWrite } from '../shared/use-undoable-write';
import type { JobOutput } from './job-schema';

export function useSaveJob({ id, vehicle, stored, task }: JobContext): (output: JobOutput) => Promise<boolean> {
  const { t } = useTranslation();
  const runWrite = useWrite();
  const runUndoableWrite = useUndoableWrite();
  const confirmOdometer = useOdometerWarning();

  return async (output) => {
    const input = { ...output, id, vehicleId: vehicle.id };
    if (task && !stored) return runUndoableWrite(t('job.markedDone'), completeTask, task.id, input);

    // A task is often marked done some rides later, so a completion below the previous odometer is not queried.
    const needsOdometerCheck = !task && input.isOdometerReading;
    if (needsOdometerCheck && !(await confirmOdometer(input, stored?.odometerKm))) return false;
    if (!(await runWrite(saveJob, input))) return false;
    showToast(t('job.saved'));
    return true;
  };
}

export function useJobActions({ id, stored, task, latestCompletion }: JobContext): FormAction[] {
  const { t } = useTranslation();
  const runUndoableWrite = useUndoableWrite();
  if (!stored) return [];

  const deleteAction: FormAction = {
    label: t('common.delete'),
    icon: Trash,
    variant: 'danger',
    onPress: () => runUndoableWrite(t('job.deleted'), deleteJob, id),
  };
  if (!task || latestCompletion?.id !== id) return [deleteAction];

  const reopenAction: FormAction = {
    label: t('job.markNotDone'),
    icon: RotateCcw,
    variant: 'tonal',
    onPress: () => runUndoableWrite(t('job.reopened'), reopenTask, task.id, id),
  };
  return [reopenAction, deleteAction];
}
