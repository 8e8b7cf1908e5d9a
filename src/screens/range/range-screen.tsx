import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { readRangeContext } from '@/logbook/range/read-range-context';
import { useRead } from '@/state/use-read';
import { AsyncContent } from '@/ui/async-content';
import { Screen } from '@/ui/screen';
import { Select } from '@/ui/select';

import { getVehicleOptions } from '../shared/options';
import { RangeCalculator } from './range-calculator';

export function RangeScreen(): ReactNode {
  const { t } = useTranslation();
  const { vehicleId } = useLocalSearchParams<{ vehicleId: string }>();
  const result = useRead(readRangeContext, vehicleId);
  const vehicleSelect = result.data && (
    <Select
      isCompact
      label={t('common.vehicle')}
      options={getVehicleOptions(result.data.vehicles)}
      value={vehicleId}
      onChange={(selectedId) => router.setParams({ vehicleId: selectedId })}
    />
  );
  return (
    <Screen kind="detail" title={t('range.title')} actions={vehicleSelect}>
      <AsyncContent result={result}>
        {(context) => <RangeCalculator key={`${context.model.vehicle.id} ${context.batteryPct}`} context={context} />}
      </AsyncContent>
    </Screen>
  );
}
