import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { readExpenseContext, type ExpenseContext } from '@/logbook/expenses/read-expense-context';
import { saveExpense } from '@/logbook/expenses/save-expense';
import { useSnapshot } from '@/state/use-read';
import { useWrite } from '@/state/use-write';
import { Caption } from '@/ui/text';
import { showToast } from '@/ui/toast';

import { ChoiceInput } from '../form/choice-inputs';
import { DayInput } from '../form/day-input';
import { FormLoader } from '../form/form-loader';
import { FormShell } from '../form/form-shell';
import { useRecordId } from '../form/use-record-id';
import { useFormEnvironment, useZodForm } from '../form/use-zod-form';
import { getVehicleOptions } from '../shared/options';
import { useDeleteAction } from '../shared/use-delete-action';
import { createExpenseSchema, getPaymentValues, type ExpenseOutput } from './expense-schema';
import { FrequencyInput } from './frequency-input';
import { PaymentFields } from './payment-fields';

function ExpenseForm({ title, context }: { title: string; context: ExpenseContext }): ReactNode {
  const { id, vehicleId, stored, vehicles } = context;
  const environment = useFormEnvironment();
  const { t, formatter } = environment;
  const runWrite = useWrite();
  const deleteAction = useDeleteAction('expenses', id, t('expense.deleted'));
  const schema = useMemo(() => createExpenseSchema(environment), [environment]);
  const form = useZodForm(schema, { ...getPaymentValues(stored, formatter), vehicleId, moment: null, frequency: null });
  const { control } = form;
  const onlyVehicle = vehicles.length === 1 ? vehicles[0] : undefined;

  async function submitExpense(output: ExpenseOutput): Promise<boolean> {
    if (!(await runWrite(saveExpense, { ...output, id }))) return false;
    showToast(t('expense.saved'));
    return true;
  }

  return (
    <FormShell
      form={form}
      title={title}
      subtitle={onlyVehicle?.name}
      onSubmit={submitExpense}
      actions={stored ? [deleteAction] : []}
    >
      <FormProvider {...form}>
        <PaymentFields dateInput={<DayInput control={control} name="moment" stored={stored} />} autoFocus={!stored} />
      </FormProvider>
      {!onlyVehicle && (
        <ChoiceInput
          control={control}
          name="vehicleId"
          label={t('common.vehicle')}
          options={getVehicleOptions(vehicles)}
          appearance="select"
        />
      )}
      {stored?.recurrenceId ? (
        <Caption>{t('expense.occurrenceHint')}</Caption>
      ) : (
        <FrequencyInput control={control} context={context} />
      )}
    </FormShell>
  );
}

export function ExpenseScreen(): ReactNode {
  const { t } = useTranslation();
  const { vehicleId } = useLocalSearchParams<{ vehicleId: string }>();
  const { id, isNew } = useRecordId();
  const title = t(isNew ? 'expense.add' : 'expense.edit');
  return (
    <FormLoader title={title} result={useSnapshot(readExpenseContext, { id, vehicleId })}>
      {(context) => <ExpenseForm title={title} context={context} />}
    </FormLoader>
  );
}
