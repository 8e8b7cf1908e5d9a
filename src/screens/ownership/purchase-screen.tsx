import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { localDateSchema } from '@/domain/calendar';
import { getLocalDate } from '@/domain/moment';
import type { OwnershipTerms } from '@/domain/ownership';
import type { Vehicle } from '@/domain/vehicle';
import { setVehicleArchived } from '@/logbook/vehicles/archive-vehicle';
import { readVehicle } from '@/logbook/vehicles/read-vehicles';
import { updateVehicle } from '@/logbook/vehicles/update-vehicle';
import { useSnapshot } from '@/state/use-read';
import { useWrite } from '@/state/use-write';
import { Divider } from '@/ui/card';
import { useDialog } from '@/ui/dialog';
import { Caption } from '@/ui/text';
import { showToast } from '@/ui/toast';

import { DateTimeInput } from '../form/date-time-inputs';
import { createFieldSchemas, type FormEnvironment } from '../form/field-schemas';
import { FormLoader } from '../form/form-loader';
import { FormShell } from '../form/form-shell';
import { MoneyInput, OdometerInput } from '../form/number-input';
import { useFormEnvironment, useZodForm } from '../form/use-zod-form';

type Values = Pick<OwnershipTerms, 'purchaseDate' | 'saleDate'> &
  Record<'purchasePrice' | 'purchaseOdometerKm' | 'salePrice', string>;

function createPurchaseSchema(environment: FormEnvironment, vehicle: Vehicle): z.ZodType<OwnershipTerms, Values> {
  const { t, getNow } = environment;
  const fields = createFieldSchemas(environment);
  const pastDateSchema = localDateSchema
    .refine((date) => date <= getLocalDate(getNow()), t('form.inFuture'))
    .nullable();
  return z
    .object({
      purchasePrice: fields.money({ min: 0 }),
      purchaseDate: pastDateSchema,
      purchaseOdometerKm: fields.distance({ initialKm: vehicle.purchaseOdometerKm }),
      salePrice: fields.money({ min: 0 }),
      saleDate: pastDateSchema,
    })
    .refine(({ purchaseDate, saleDate }) => purchaseDate === null || saleDate === null || saleDate >= purchaseDate, {
      path: ['saleDate'],
      error: t('ownership.saleBeforePurchase'),
    });
}

function PurchaseForm({ title, vehicle }: { title: string; vehicle: Vehicle }): ReactNode {
  const environment = useFormEnvironment();
  const { t, formatter } = environment;
  const runWrite = useWrite();
  const showDialog = useDialog();
  const schema = useMemo(() => createPurchaseSchema(environment, vehicle), [environment, vehicle]);
  const form = useZodForm(schema, {
    purchasePrice: formatter.formatMoneyInput(vehicle.purchasePrice),
    purchaseDate: vehicle.purchaseDate,
    purchaseOdometerKm: formatter.formatDistanceInput(vehicle.purchaseOdometerKm),
    salePrice: formatter.formatMoneyInput(vehicle.salePrice),
    saleDate: vehicle.saleDate,
  });
  const { control } = form;

  async function offerArchiving(): Promise<void> {
    const shouldArchive = await showDialog({
      title: t('ownership.archiveTitle', { name: vehicle.name }),
      message: t('ownership.archiveMessage'),
      actions: [{ value: true, label: t('vehicle.archive') }],
      cancelLabel: t('ownership.archiveDecline'),
    });
    if (shouldArchive && (await runWrite(setVehicleArchived, vehicle.id, true))) showToast(t('vehicle.archived'));
  }

  async function submitTerms(changes: OwnershipTerms): Promise<boolean> {
    if (!(await runWrite(updateVehicle, { id: vehicle.id, changes }))) return false;
    const isNewlySold = vehicle.saleDate === null && changes.saleDate !== null;
    if (isNewlySold && !vehicle.isArchived) await offerArchiving();
    else showToast(t('vehicle.saved'));
    return true;
  }

  const dateProps = { control, mode: 'date', isOptional: true, isPastOnly: true } as const;
  return (
    <FormShell form={form} title={title} subtitle={vehicle.name} onSubmit={submitTerms}>
      <MoneyInput
        control={control}
        name="purchasePrice"
        label={t('ownership.purchasePrice')}
        isSigned={false}
        autoFocus={vehicle.purchasePrice === null}
      />
      <DateTimeInput {...dateProps} name="purchaseDate" label={t('vehicle.purchaseDate')} />
      <OdometerInput control={control} name="purchaseOdometerKm" label={t('ownership.purchaseOdometer')} isOptional />
      <Divider />
      <MoneyInput control={control} name="salePrice" label={t('ownership.salePrice')} isSigned={false} isOptional />
      <DateTimeInput {...dateProps} name="saleDate" label={t('ownership.saleDate')} />
      <Caption>{t('ownership.saleHint')}</Caption>
    </FormShell>
  );
}

export function PurchaseScreen(): ReactNode {
  const { t } = useTranslation();
  const { vehicleId } = useLocalSearchParams<{ vehicleId: string }>();
  const title = t('ownership.purchaseAndSale');
  return (
    <FormLoader title={title} result={useSnapshot(readVehicle, vehicleId)}>
      {(vehicle) => <PurchaseForm title={title} vehicle={vehicle} />}
    </FormLoader>
  );
}
