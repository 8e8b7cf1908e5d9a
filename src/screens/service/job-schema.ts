import { z } from 'zod';

import { MAX_LABEL_LENGTH } from '@/domain/fields';
import { JOB_CATEGORIES } from '@/domain/service/job';
import type { Formatter } from '@/i18n/formatter';
import type { JobContext } from '@/logbook/service/read-job-context';
import type { JobInput } from '@/logbook/service/save-job';

import { createFieldSchemas, type FormEnvironment } from '../form/field-schemas';

export type JobOutput = Omit<JobInput, 'id' | 'vehicleId'>;
export type JobValues = Pick<JobInput, 'moment' | 'category'> &
  Record<'title' | 'odometerKm' | 'cost' | 'note', string>;

export function getJobValues(context: JobContext, formatter: Formatter): JobValues {
  const { stored, task, priorState, latestCompletion } = context;
  return {
    title: stored?.title ?? task?.title ?? '',
    moment: null,
    odometerKm: formatter.formatDistanceInput((stored ?? priorState).odometerKm),
    cost: formatter.formatMoneyInput(stored?.cost ?? null),
    category: (stored ?? latestCompletion)?.category ?? 'maintenance',
    note: stored?.note ?? '',
  };
}

/** `priorOdometerKm` is the odometer at the chosen date, which prefills a new job. */
export function createJobSchema(
  environment: FormEnvironment,
  { stored, task }: Pick<JobContext, 'stored' | 'task'>,
  priorOdometerKm: number | null,
): z.ZodType<JobOutput, JobValues> {
  const fields = createFieldSchemas(environment);
  const initialKm = stored ? stored.odometerKm : priorOdometerKm;
  const odometerSchema = fields.distance({ initialKm });
  // The next due odometer is counted from a new completion.
  const isOdometerRequired = stored === null && task !== null && task.repeatKm !== null;
  return z
    .object({
      title: fields.required(fields.text(MAX_LABEL_LENGTH)),
      moment: fields.pastMoment(),
      odometerKm: isOdometerRequired ? fields.required(odometerSchema) : odometerSchema,
      cost: fields.money(),
      category: z.enum(JOB_CATEGORIES),
      note: fields.note(),
    })
    .transform((job) => ({
      ...job,
      isOdometerReading:
        job.odometerKm !== null && (job.odometerKm !== initialKm || stored?.isOdometerReading === true),
    }));
}
