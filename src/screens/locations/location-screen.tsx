import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { isSameLabel } from '@/domain/charging/location';
import { readLocationContext, type LocationContext } from '@/logbook/locations/read-locations';
import { updateLocation } from '@/logbook/locations/update-location';
import { useSnapshot } from '@/state/use-read';
import { useWrite } from '@/state/use-write';
import { useDialog } from '@/ui/dialog';
import { Caption } from '@/ui/text';
import { showToast } from '@/ui/toast';

import { ChoiceInput, SwitchInput } from '../form/choice-inputs';
import { FormLoader } from '../form/form-loader';
import { FormShell } from '../form/form-shell';
import { TextInput } from '../form/text-input';
import { useFormEnvironment, useZodForm } from '../form/use-zod-form';
import { getHomeOptions } from '../shared/options';
import { createLocationSchema, getInitialLocationValues, type LocationOutput } from './location-schema';
import { TariffEditor } from './tariff-editor';

/** A less used location is merged into by typing its name. */
const MAX_MERGE_OPTION_COUNT = 30;

function LocationForm({ context: { location, others } }: { context: LocationContext }): ReactNode {
  const environment = useFormEnvironment();
  const { t, formatter } = environment;
  const showDialog = useDialog();
  const runWrite = useWrite();
  const schema = useMemo(() => createLocationSchema(environment), [environment]);
  const form = useZodForm(schema, getInitialLocationValues(location, formatter));
  const { control } = form;
  const hasTariff = useWatch({ control, name: 'tariff.isEnabled' });

  function confirmMerge(targetLabel: string): Promise<true | null> {
    const labels = { from: location.label, to: targetLabel };
    return showDialog({
      title: t('places.mergeTitle', labels),
      message: t('places.mergeMessage', labels),
      actions: [{ value: true, label: t('places.merge') }],
    });
  }

  async function submitLocation({ name, isHome, mergeLabel, tariff }: LocationOutput): Promise<boolean> {
    const isRenamed = name !== location.label;
    const target = others.find((other) =>
      mergeLabel === null ? isRenamed && isSameLabel(other.label, name) : other.label === mergeLabel,
    );
    if (target && !(await confirmMerge(target.label))) return false;

    const newIsHome = target?.isHome ?? isHome;
    const update = {
      label: location.label,
      newLabel: target?.label ?? name,
      isHome: newIsHome === location.isHome ? undefined : newIsHome,
      prices: tariff,
    };
    if (!(await runWrite(updateLocation, update))) return false;
    showToast(t('places.saved'));
    return true;
  }

  const mergeOptions = [
    { value: null, label: t('places.noMerge') },
    ...others.slice(0, MAX_MERGE_OPTION_COUNT).map(({ label }) => ({ value: label, label })),
  ];
  return (
    <FormShell form={form} title={t('places.edit')} onSubmit={submitLocation}>
      <TextInput control={control} name="name" label={t('places.name')} />
      <ChoiceInput
        control={control}
        name="isHome"
        label={t('charge.homeOrPublic')}
        hint={t('places.homeHint')}
        options={getHomeOptions(t)}
      />
      {others.length > 0 && (
        <ChoiceInput
          control={control}
          name="mergeLabel"
          label={t('places.mergeWith')}
          options={mergeOptions}
          appearance="select"
        />
      )}
      <SwitchInput control={control} name="tariff.isEnabled" label={t('tariff.title')} />
      <Caption>{t('tariff.hint')}</Caption>
      {hasTariff && <TariffEditor control={control} />}
    </FormShell>
  );
}

export function LocationScreen(): ReactNode {
  const { t } = useTranslation();
  const { index } = useLocalSearchParams<{ index: string }>();
  return (
    <FormLoader title={t('places.edit')} result={useSnapshot(readLocationContext, Number(index))}>
      {(context) => <LocationForm context={context} />}
    </FormLoader>
  );
}
