import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getChargeCost } from '@/domain/charge';
import { isTimeDependent } from '@/domain/charging/tariff';
import { getChargeStartPct } from '@/domain/timeline/state';
import { readChargeContext, type ChargeContext } from '@/logbook/charges/read-charge-context';
import { saveCharge } from '@/logbook/charges/save-charge';
import { useFormatter, useSettings } from '@/state/settings';
import { useSnapshot } from '@/state/use-read';
import { useWrite } from '@/state/use-write';
import { Disclosure } from '@/ui/disclosure';
import { Grid } from '@/ui/layout';
import { showToast } from '@/ui/toast';

import { DateTimeInput, MomentInput } from '../form/date-time-inputs';
import { FormLoader } from '../form/form-loader';
import { FormShell } from '../form/form-shell';
import { FormSummary } from '../form/form-summary';
import { MoneyInput, NumberInput, OdometerInput, PriceInput } from '../form/number-input';
import { NoteInput } from '../form/text-input';
import { usePrefill } from '../form/use-prefill';
import { useRecordId } from '../form/use-record-id';
import { useFormEnvironment, useZodForm } from '../form/use-zod-form';
import { useDeleteAction } from '../shared/use-delete-action';
import { useOdometerWarning } from '../shared/use-odometer-warning';
import { usePriorState } from '../shared/use-prior-state';
import { createChargeSchema, getInitialChargeValues, type ChargeOutput } from './charge-schema';
import { LevelFields } from './level-fields';
import { LocationFields } from './location-fields';
import { CostBreakdown, RateChips } from './tariff-fields';
import { useLocation } from './use-location';

function ChargeSummary({ output }: { output: ChargeOutput | undefined }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { currency } = useSettings();
  if (!output)
    return <FormSummary primary={formatter.formatKwh(null)} qualifier="kWh" secondary={formatter.formatMoney(null)} />;
  return (
    <FormSummary
      primary={formatter.formatKwh(output.energyKwh)}
      qualifier={output.facts.meteredKwh === null ? t('charge.estimated') : undefined}
      secondary={formatter.formatMoney(getChargeCost(output.facts, output.energyKwh, currency))}
    />
  );
}

function ChargeForm({ title, context }: { title: string; context: ChargeContext }): ReactNode {
  const { id, vehicle, stored } = context;
  const environment = useFormEnvironment();
  const { t, formatter } = environment;
  const runWrite = useWrite();
  const confirmOdometer = useOdometerWarning();
  const deleteAction = useDeleteAction('charges', id, t('charge.deleted'));
  const schema = useMemo(() => createChargeSchema(environment, context), [environment, context]);
  const form = useZodForm(schema, getInitialChargeValues(context, environment));
  const { control } = form;
  const values = useWatch({ control });
  const output = schema.safeParse(values).data;
  const location = useLocation(form, context);
  const { priorState, setMoment } = usePriorState(context);
  usePrefill(form, 'startPct', stored ? undefined : formatter.formatInput(getChargeStartPct(priorState)));

  async function submitCharge({ moment, facts }: ChargeOutput): Promise<boolean> {
    const input = { ...facts, moment, id, vehicleId: vehicle.id };
    if (!(await confirmOdometer(input, stored?.odometerKm)) || !(await runWrite(saveCharge, input))) return false;
    showToast(t('charge.saved'));
    return true;
  }

  const { tariff } = location;
  const hasTimes = (tariff !== null && isTimeDependent(tariff)) || Boolean(values.endTime);
  const isSplitByTime = output !== undefined && output.quote.shares.length > 0;
  return (
    <FormShell
      form={form}
      title={title}
      subtitle={vehicle.name}
      summary={<ChargeSummary output={output} />}
      onSubmit={submitCharge}
      actions={stored ? [deleteAction] : []}
    >
      <LevelFields form={form} context={context} />
      <LocationFields form={form} history={context.history} location={location} />
      <Grid>
        <NumberInput control={control} name="meteredKwh" label={t('common.energy')} isOptional kind="kwh" unit="kWh" />
        <OdometerInput control={control} name="odometerKm" label={t('common.odometer')} isOptional />
      </Grid>
      <Grid>
        {!isSplitByTime && (
          <PriceInput
            control={control}
            name="pricePerKwh"
            label={t('charge.price')}
            onChangeText={() => form.setValue('isPriceTyped', true)}
          />
        )}
        <MoneyInput control={control} name="statedTotal" label={t('charge.totalCost')} />
      </Grid>
      {tariff && !isSplitByTime && <RateChips form={form} tariff={tariff} />}
      <MomentInput control={control} name="moment" stored={stored} isStartTime={hasTimes} onChange={setMoment} />
      {hasTimes && (
        <DateTimeInput control={control} name="endTime" mode="time" label={t('common.endTime')} isOptional />
      )}
      {output && <CostBreakdown output={output} />}
      <Disclosure isInitiallyOpen={Boolean(stored?.note)}>
        <NoteInput control={control} name="note" />
      </Disclosure>
    </FormShell>
  );
}

export function ChargeScreen(): ReactNode {
  const { t } = useTranslation();
  const { vehicleId } = useLocalSearchParams<{ vehicleId: string }>();
  const { id, isNew } = useRecordId();
  const title = t(isNew ? 'charge.log' : 'charge.edit');
  return (
    <FormLoader title={title} result={useSnapshot(readChargeContext, { id, vehicleId })}>
      {(context) => <ChargeForm title={title} context={context} />}
    </FormLoader>
  );
}
