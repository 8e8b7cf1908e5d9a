import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { JOB_CATEGORIES } from '@/domain/service/job';
import { joinDetails } from '@/i18n/formatter';
import { readJobContext, type JobContext } from '@/logbook/service/read-job-context';
import { useSnapshot } from '@/state/use-read';
import { Column, Grid } from '@/ui/layout';
import { Caption, Text } from '@/ui/text';

import { ChoiceInput } from '../form/choice-inputs';
import { DayInput } from '../form/day-input';
import { FormLoader } from '../form/form-loader';
import { FormShell } from '../form/form-shell';
import { MoneyInput, OdometerInput } from '../form/number-input';
import { NoteInput, TextInput } from '../form/text-input';
import { usePrefill } from '../form/use-prefill';
import { useRecordId } from '../form/use-record-id';
import { useFormEnvironment, useZodForm } from '../form/use-zod-form';
import { usePriorState } from '../shared/use-prior-state';
import { describeDueValues, describeInterval } from './describe-task';
import { createJobSchema, getJobValues } from './job-schema';
import { useJobActions, useSaveJob } from './use-job-handlers';

function JobForm({ title, context }: { title: string; context: JobContext }): ReactNode {
  const { vehicle, stored, task } = context;
  const environment = useFormEnvironment();
  const { t, formatter } = environment;
  const { priorState, setMoment } = usePriorState(context);
  const priorOdometerKm = priorState.odometerKm;
  const schema = useMemo(
    () => createJobSchema(environment, context, priorOdometerKm),
    [environment, context, priorOdometerKm],
  );
  const form = useZodForm(schema, getJobValues(context, formatter));
  const { control } = form;
  const submitJob = useSaveJob(context);
  const actions = useJobActions(context);
  usePrefill(form, 'odometerKm', stored ? undefined : formatter.formatDistanceInput(priorOdometerKm));

  const categoryOptions = JOB_CATEGORIES.map((value) => ({ value, label: t(`categories.${value}`) }));
  return (
    <FormShell form={form} title={title} subtitle={vehicle.name} onSubmit={submitJob} actions={actions}>
      {task && !stored ? (
        <Column gap="none">
          <Text variant="heading">{task.title}</Text>
          <Caption>{joinDetails(describeDueValues(task, environment), describeInterval(task, environment))}</Caption>
        </Column>
      ) : (
        <TextInput control={control} name="title" label={t('service.title')} autoFocus={!stored} />
      )}
      <Grid>
        <DayInput control={control} name="moment" stored={stored} isPastOnly onChange={setMoment} />
        <OdometerInput control={control} name="odometerKm" label={t('common.odometer')} />
      </Grid>
      <MoneyInput control={control} name="cost" label={t('common.cost')} isOptional />
      <ChoiceInput control={control} name="category" label={t('job.category')} options={categoryOptions} />
      <NoteInput control={control} name="note" />
    </FormShell>
  );
}

/** Edits the job `id`. Without one, it marks the task `taskId` done, or records work that had no task. */
export function JobScreen(): ReactNode {
  const { t } = useTranslation();
  const { vehicleId, taskId } = useLocalSearchParams<{ vehicleId: string; taskId?: string }>();
  const { id, isNew } = useRecordId();
  const newJobTitle = t(taskId === undefined ? 'job.add' : 'job.markDone');
  const title = isNew ? newJobTitle : t('job.edit');
  return (
    <FormLoader title={title} result={useSnapshot(readJobContext, { id, vehicleId, taskId })}>
      {(context) => <JobForm title={title} context={context} />}
    </FormLoader>
  );
}
