import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Moment } from '@/domain/moment';
import type { Reading, ReadingValues } from '@/domain/reading';
import type { EntryContext } from '@/logbook/entry-context';
import { readReadingContext } from '@/logbook/readings/read-reading-context';
import { saveReading } from '@/logbook/readings/save-reading';
import { useSnapshot } from '@/state/use-read';
import { useWrite } from '@/state/use-write';
import { Caption } from '@/ui/text';
import { showToast } from '@/ui/toast';

import { BatteryGrid, BatteryInput } from '../form/battery-input';
import { MomentInput } from '../form/date-time-inputs';
import { createFieldSchemas, type FormEnvironment } from '../form/field-schemas';
import { FormLoader } from '../form/form-loader';
import { FormShell } from '../form/form-shell';
import { OdometerInput } from '../form/number-input';
import { useRecordId } from '../form/use-record-id';
import { useFormEnvironment, useZodForm } from '../form/use-zod-form';
import { useDeleteAction } from '../shared/use-delete-action';
import { useOdometerWarning } from '../shared/use-odometer-warning';
import { usePriorState } from '../shared/use-prior-state';

type Values = Record<keyof ReadingValues, string> & { moment: Moment | null };
type Output = ReadingValues & { moment: Moment | null };

function createReadingSchema(environment: FormEnvironment, stored: Reading | null): z.ZodType<Output, Values> {
  const fields = createFieldSchemas(environment);
  return z
    .object({
      moment: fields.pastMoment(),
      odometerKm: fields.distance({ initialKm: stored?.odometerKm }),
      batteryPct: fields.percent(),
    })
    .refine((values) => values.odometerKm !== null || values.batteryPct !== null, {
      path: ['odometerKm'],
      error: environment.t('reading.valueRequired'),
    });
}

function ReadingForm({ title, context }: { title: string; context: EntryContext<Reading> }): ReactNode {
  const { id, vehicle, stored } = context;
  const { priorState, setMoment } = usePriorState(context);
  const environment = useFormEnvironment();
  const { t, formatter } = environment;
  const runWrite = useWrite();
  const confirmOdometer = useOdometerWarning();
  const deleteAction = useDeleteAction('readings', id, t('reading.deleted'));
  const schema = useMemo(() => createReadingSchema(environment, stored), [environment, stored]);
  const form = useZodForm(schema, {
    moment: null,
    odometerKm: formatter.formatDistanceInput(stored?.odometerKm ?? null),
    batteryPct: formatter.formatInput(stored?.batteryPct ?? null),
  });
  const { control } = form;

  async function submitReading(output: Output): Promise<boolean> {
    const input = { ...output, id, vehicleId: vehicle.id, kind: stored?.kind ?? 'update' };
    if (!(await confirmOdometer(input, stored?.odometerKm)) || !(await runWrite(saveReading, input))) return false;
    showToast(t('reading.saved'));
    return true;
  }

  const odometerHint =
    priorState.odometerKm === null
      ? undefined
      : t('reading.before', { value: formatter.formatOdometer(priorState.odometerKm) });
  return (
    <FormShell form={form} title={title} onSubmit={submitReading} actions={stored ? [deleteAction] : []}>
      <Caption>{t('reading.hint', { name: vehicle.name })}</Caption>
      <BatteryGrid gaugeBars={vehicle.gaugeBars}>
        <OdometerInput
          control={control}
          name="odometerKm"
          label={t('common.odometer')}
          hint={odometerHint}
          autoFocus={stored === null}
        />
        <BatteryInput control={control} name="batteryPct" label={t('common.battery')} gaugeBars={vehicle.gaugeBars} />
      </BatteryGrid>
      <MomentInput control={control} name="moment" stored={stored} onChange={setMoment} />
    </FormShell>
  );
}

export function ReadingScreen(): ReactNode {
  const { t } = useTranslation();
  const { vehicleId } = useLocalSearchParams<{ vehicleId: string }>();
  const { id, isNew } = useRecordId();
  const title = t(isNew ? 'reading.add' : 'reading.edit');
  return (
    <FormLoader title={title} result={useSnapshot(readReadingContext, { id, vehicleId })}>
      {(context) => <ReadingForm title={title} context={context} />}
    </FormLoader>
  );
}
