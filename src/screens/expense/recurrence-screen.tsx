import { useLocalSearchParams } from 'expo-router';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import { useMemo, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getNextDate, type Recurrence } from '@/domain/recurrence';
import {
  deleteRecurrence,
  readRecurrence,
  updateRecurrence,
  type RecurrenceChanges,
} from '@/logbook/expenses/recurrences';
import { useSnapshot } from '@/state/use-read';
import { useWrite } from '@/state/use-write';
import { Caption } from '@/ui/text';
import { showToast } from '@/ui/toast';

import { ChoiceInput } from '../form/choice-inputs';
import { DateTimeInput } from '../form/date-time-inputs';
import { FormLoader } from '../form/form-loader';
import { FormShell, type FormAction } from '../form/form-shell';
import { useFormEnvironment, useZodForm } from '../form/use-zod-form';
import { useUndoableWrite } from '../shared/use-undoable-write';
import { createRecurrenceSchema, getFrequencyOptions, getPaymentValues } from './expense-schema';
import { PaymentFields } from './payment-fields';

function RecurrenceForm({ title, stored }: { title: string; stored: Recurrence }): ReactNode {
  const environment = useFormEnvironment();
  const { t, formatter } = environment;
  const runWrite = useWrite();
  const runUndoableWrite = useUndoableWrite();
  const schema = useMemo(() => createRecurrenceSchema(environment, stored), [environment, stored]);
  const form = useZodForm(schema, {
    ...getPaymentValues(stored, formatter),
    frequency: stored.frequency,
    nextDate: getNextDate(stored),
  });
  const { control } = form;

  async function submitChanges(changes: RecurrenceChanges): Promise<boolean> {
    if (!(await runWrite(updateRecurrence, stored.id, changes))) return false;
    showToast(t('expense.saved'));
    return true;
  }

  const stopAction: FormAction = {
    label: t('expense.stop'),
    icon: CircleStop,
    variant: 'danger',
    onPress: () => runUndoableWrite(t('expense.stopped'), deleteRecurrence, stored.id),
  };
  const dateInput = <DateTimeInput control={control} name="nextDate" mode="date" label={t('expense.nextDate')} />;
  return (
    <FormShell form={form} title={title} onSubmit={submitChanges} actions={[stopAction]}>
      <Caption>{t('expense.recurrenceHint')}</Caption>
      <FormProvider {...form}>
        <PaymentFields dateInput={dateInput} />
      </FormProvider>
      <ChoiceInput control={control} name="frequency" label={t('expense.repeats')} options={getFrequencyOptions(t)} />
    </FormShell>
  );
}

export function RecurrenceScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const title = t('expense.editRecurrence');
  return (
    <FormLoader title={title} result={useSnapshot(readRecurrence, id)}>
      {(stored) => <RecurrenceForm title={title} stored={stored} />}
    </FormLoader>
  );
}
