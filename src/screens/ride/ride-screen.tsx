import { router, useLocalSearchParams } from 'expo-router';
import Repeat from 'lucide-react-native/icons/repeat';
import { useMemo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getRideWhPerKm } from '@/domain/ride';
import { getRideStartPct } from '@/domain/timeline/state';
import { readRideContext, type RideContext } from '@/logbook/rides/read-ride-context';
import { useFormatter } from '@/state/settings';
import { useSnapshot } from '@/state/use-read';
import { Button } from '@/ui/button';

import { FormLoader } from '../form/form-loader';
import { FormShell } from '../form/form-shell';
import { FormSummary } from '../form/form-summary';
import { usePrefill } from '../form/use-prefill';
import { useRecordId } from '../form/use-record-id';
import { useFormEnvironment, useZodForm, type Form } from '../form/use-zod-form';
import { useDeleteAction } from '../shared/use-delete-action';
import { usePriorState } from '../shared/use-prior-state';
import { RideFields } from './ride-fields';
import {
  createRideSchema,
  getInitialRideValues,
  type RideOutput,
  type RideSchema,
  type RideValues,
} from './ride-schema';
import { previewRide, useSaveRide } from './use-save-ride';
import { useShiftOffer } from './use-shift-offer';

interface RideSummaryProps {
  form: Form<RideValues, RideOutput>;
  schema: RideSchema;
  context: RideContext;
}

function RideSummary({ form, schema, context }: RideSummaryProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const output = schema.safeParse(useWatch({ control: form.control })).data;
  const ride = output && previewRide(output, context);
  if (ride && ride.energyWh !== null) {
    return (
      <FormSummary
        primary={formatter.formatWh(ride.energyWh)}
        secondary={formatter.formatEfficiency(getRideWhPerKm(ride))}
      />
    );
  }
  const hasBatteryRisen = output !== undefined && output.startPct !== null && output.endPct !== null;
  return (
    <FormSummary
      primary={formatter.formatNumber(null)}
      qualifier="Wh"
      secondary={hasBatteryRisen ? t('ride.noEfficiency') : formatter.formatNumber(null)}
    />
  );
}

function RideForm({ title, context }: { title: string; context: RideContext }): ReactNode {
  const { id, vehicle, stored, repeatedRide } = context;
  const environment = useFormEnvironment();
  const { t, formatter } = environment;
  const { priorState, setMoment } = usePriorState(context);
  const initialStartKm = stored ? stored.startOdometerKm : priorState.odometerKm;
  const schema = useMemo(
    () => createRideSchema(environment, initialStartKm, stored ?? repeatedRide),
    [environment, initialStartKm, stored, repeatedRide],
  );
  const form = useZodForm(schema, getInitialRideValues(context, formatter));
  const startPct = getRideStartPct(priorState);
  usePrefill(form, 'startOdometerKm', stored ? undefined : formatter.formatDistanceInput(priorState.odometerKm));
  usePrefill(form, 'startPct', stored ? undefined : formatter.formatInput(startPct));

  const submitRide = useSaveRide(context);
  const offerShift = useShiftOffer();
  const deleteAction = useDeleteAction(
    'rides',
    id,
    t('ride.deleted'),
    stored ? () => offerShift({ previous: stored, current: null }) : undefined,
  );
  const repeatButton = (
    <Button
      label={t('ride.repeat')}
      icon={Repeat}
      variant="pill"
      onPress={() => router.replace({ pathname: '/ride', params: { vehicleId: vehicle.id, repeatedId: id } })}
    />
  );

  return (
    <FormShell
      form={form}
      title={title}
      subtitle={stored ? undefined : vehicle.name}
      headerAction={stored && repeatButton}
      summary={<RideSummary form={form} schema={schema} context={context} />}
      onSubmit={submitRide}
      actions={stored ? [deleteAction] : []}
    >
      <RideFields form={form} context={context} isAfterFullCharge={startPct === 100} onMomentChange={setMoment} />
    </FormShell>
  );
}

export function RideScreen(): ReactNode {
  const { t } = useTranslation();
  const { vehicleId, repeatedId } = useLocalSearchParams<{ vehicleId: string; repeatedId?: string }>();
  const { id, isNew } = useRecordId();
  const title = t(isNew ? 'ride.log' : 'ride.edit');
  return (
    <FormLoader title={title} result={useSnapshot(readRideContext, { id, vehicleId }, repeatedId)}>
      {(context) => <RideForm title={title} context={context} />}
    </FormLoader>
  );
}
