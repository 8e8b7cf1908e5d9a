import { z } from 'zod';

import { localDateSchema, type LocalDate } from '@/domain/calendar';
import { MAX_LABEL_LENGTH } from '@/domain/fields';
import { addInterval, type ServicePoint } from '@/domain/service/schedule';
import { isRepeating, MAX_INTERVAL_MONTHS, MAX_WARNING_DAYS } from '@/domain/service/task';
import { isAlwaysDueByDate, isAlwaysDueByDistance } from '@/domain/service/urgency';
import type { Formatter } from '@/i18n/formatter';
import type { TaskInput } from '@/logbook/service/save-task';

import { createFieldSchemas, rejectField, type FormEnvironment } from '../form/field-schemas';

export const DUE_BASES = ['distance', 'date', 'either'] as const;

export type TaskOutput = Omit<TaskInput, 'id' | 'vehicleId'>;

export interface TaskValues {
  title: string;
  basis: (typeof DUE_BASES)[number];
  dueOdometerKm: string;
  intervalKm: string;
  warningKm: string;
  dueDate: LocalDate | null;
  intervalMonths: string;
  warningDays: string;
  isRepeating: boolean;
  note: string;
}

export const BLANK_TASK: TaskOutput = {
  title: '',
  dueOdometerKm: null,
  dueDate: null,
  repeatKm: null,
  repeatMonths: null,
  warningKm: null,
  warningDays: null,
  note: null,
};

function getBasis(task: TaskOutput): TaskValues['basis'] {
  if (task.dueDate === null && task.repeatMonths === null) return 'distance';
  return task.dueOdometerKm === null && task.repeatKm === null ? 'date' : 'either';
}

export function getTaskValues(task: TaskOutput, formatter: Formatter): TaskValues {
  return {
    title: task.title,
    basis: getBasis(task),
    dueOdometerKm: formatter.formatDistanceInput(task.dueOdometerKm),
    intervalKm: formatter.formatDistanceInput(task.repeatKm),
    warningKm: formatter.formatDistanceInput(task.warningKm),
    dueDate: task.dueDate,
    intervalMonths: formatter.formatInput(task.repeatMonths),
    warningDays: formatter.formatInput(task.warningDays),
    isRepeating: isRepeating(task),
    note: task.note ?? '',
  };
}

/** A hidden field keeps its text, which must be neither validated nor saved. */
function clearHiddenFields(values: TaskValues): TaskValues {
  if (values.basis === 'distance') return { ...values, dueDate: null, intervalMonths: '', warningDays: '' };
  return values.basis === 'date' ? { ...values, dueOdometerKm: '', intervalKm: '', warningKm: '' } : values;
}

export function createTaskSchema(
  environment: FormEnvironment,
  initial: TaskOutput,
  current: ServicePoint,
): z.ZodType<TaskOutput, TaskValues> {
  const { t } = environment;
  const fields = createFieldSchemas(environment);
  const fieldsSchema = z.object({
    title: fields.required(fields.text(MAX_LABEL_LENGTH)),
    basis: z.enum(DUE_BASES),
    dueOdometerKm: fields.distance({ initialKm: initial.dueOdometerKm }),
    intervalKm: fields.distance({ initialKm: initial.repeatKm, isPositive: true }),
    warningKm: fields.distance({ initialKm: initial.warningKm }),
    dueDate: localDateSchema.nullable(),
    intervalMonths: fields.number({ min: 1, max: MAX_INTERVAL_MONTHS, isInteger: true }),
    warningDays: fields.number({ max: MAX_WARNING_DAYS, isInteger: true }),
    isRepeating: z.boolean(),
    note: fields.note(),
  });

  return z.preprocess(clearHiddenFields, fieldsSchema).transform((values, context) => {
    const { basis, intervalKm, intervalMonths, isRepeating: shouldRepeat, ...entered } = values;
    const interval = { repeatKm: intervalKm, repeatMonths: intervalMonths };
    const dueAfterInterval = addInterval(current, interval);
    const task: TaskOutput = {
      ...BLANK_TASK,
      ...entered,
      ...(shouldRepeat && interval),
      dueOdometerKm: entered.dueOdometerKm ?? dueAfterInterval.dueOdometerKm,
      dueDate: entered.dueDate ?? dueAfterInterval.dueDate,
    };

    if (basis !== 'date' && entered.dueOdometerKm === null) {
      if (current.odometerKm === null) rejectField(context, t('service.odometerUnknown'), 'dueOdometerKm');
      else if (intervalKm === null) rejectField(context, t('service.dueOdometerRequired'), 'dueOdometerKm');
    }
    if (basis !== 'distance' && task.dueDate === null) rejectField(context, t('service.dueDateRequired'), 'dueDate');
    if (shouldRepeat && !isRepeating(task)) {
      rejectField(context, t('service.intervalRequired'), basis === 'date' ? 'intervalMonths' : 'intervalKm');
    }
    if (isAlwaysDueByDistance(task)) rejectField(context, t('service.warningTooEarly'), 'warningKm');
    if (isAlwaysDueByDate(task)) rejectField(context, t('service.warningTooEarly'), 'warningDays');
    return task;
  });
}
