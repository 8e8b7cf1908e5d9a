import { useLocalSearchParams } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getTaskSuggestions } from '@/domain/service/suggestions';
import { deleteTask } from '@/logbook/service/delete-task';
import { readTaskContext, type TaskContext } from '@/logbook/service/read-task-context';
import { saveTask } from '@/logbook/service/save-task';
import { useSnapshot } from '@/state/use-read';
import { useWrite } from '@/state/use-write';
import { Notice } from '@/ui/notice';
import { showToast } from '@/ui/toast';

import type { FormEnvironment } from '../form/field-schemas';
import { FormLoader } from '../form/form-loader';
import { FormShell, type FormAction } from '../form/form-shell';
import { useRecordId } from '../form/use-record-id';
import { useFormEnvironment, useZodForm } from '../form/use-zod-form';
import { useUndoableWrite } from '../shared/use-undoable-write';
import { TaskFields } from './task-fields';
import { TaskHistoryCard } from './task-history-card';
import { BLANK_TASK, createTaskSchema, getTaskValues, type TaskOutput } from './task-schema';

interface TaskFormProps {
  title: string;
  context: TaskContext;
  suggestionName: string | undefined;
}

function getInitialTask(
  { stored, vehicle }: TaskContext,
  suggestionName: string | undefined,
  { t, settings }: FormEnvironment,
): TaskOutput {
  const suggestion = getTaskSuggestions(vehicle.type, settings.distanceUnit).find(
    ({ name }) => name === suggestionName,
  );
  if (!suggestion) return stored ?? BLANK_TASK;
  const { name, ...interval } = suggestion;
  return { ...BLANK_TASK, ...interval, title: t(`service.suggestions.${name}`) };
}

function TaskForm({ title, context, suggestionName }: TaskFormProps): ReactNode {
  const { id, vehicle, stored, current, history } = context;
  const environment = useFormEnvironment();
  const { t, formatter } = environment;
  const runWrite = useWrite();
  const runUndoableWrite = useUndoableWrite();
  const initial = useMemo(
    () => getInitialTask(context, suggestionName, environment),
    [context, suggestionName, environment],
  );
  const schema = useMemo(() => createTaskSchema(environment, initial, current), [environment, initial, current]);
  const form = useZodForm(schema, getTaskValues(initial, formatter));

  async function submitTask(output: TaskOutput): Promise<boolean> {
    if (!(await runWrite(saveTask, { ...output, id, vehicleId: vehicle.id }))) return false;
    showToast(t('service.taskSaved'));
    return true;
  }

  const deleteAction: FormAction = {
    label: t('common.delete'),
    icon: Trash,
    variant: 'danger',
    onPress: () => runUndoableWrite(t('service.taskDeleted'), deleteTask, id),
  };
  return (
    <FormShell
      form={form}
      title={title}
      subtitle={vehicle.name}
      onSubmit={submitTask}
      actions={stored ? [deleteAction] : []}
    >
      {suggestionName !== undefined && <Notice message={t('service.suggestionHint')} icon={BookOpen} tone="accent" />}
      <TaskFields control={form.control} initial={initial} currentOdometerKm={current.odometerKm} />
      {history.lives.length > 0 && <TaskHistoryCard history={history} />}
    </FormShell>
  );
}

export function TaskScreen(): ReactNode {
  const { t } = useTranslation();
  const { vehicleId, suggestionName } = useLocalSearchParams<{ vehicleId: string; suggestionName?: string }>();
  const { id, isNew } = useRecordId();
  const title = t(isNew ? 'service.addTask' : 'service.editTask');
  return (
    <FormLoader title={title} result={useSnapshot(readTaskContext, { id, vehicleId })}>
      {(context) => <TaskForm title={title} context={context} suggestionName={suggestionName} />}
    </FormLoader>
  );
}
