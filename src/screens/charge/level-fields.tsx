import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ChargeContext } from '@/logbook/charges/read-charge-context';
import { useFormatter } from '@/state/settings';
import { ChipGroup } from '@/ui/chip-group';

import { BatteryGrid, BatteryInput } from '../form/battery-input';
import type { Form } from '../form/use-zod-form';
import type { ChargeOutput, ChargeValues } from './charge-schema';

export function LevelFields({
  form,
  context,
}: {
  form: Form<ChargeValues, ChargeOutput>;
  context: ChargeContext;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { control, getValues, setValue } = form;
  const { gaugeBars } = context.vehicle;
  const endPct = formatter.parseInput(useWatch({ control, name: 'endPct' }));
  const [firstEmptyField] = useState(getValues('startPct') === '' ? 'startPct' : 'endPct');
  const focusedField = context.stored ? null : firstEmptyField;

  return (
    <>
      <BatteryGrid gaugeBars={gaugeBars}>
        <BatteryInput
          control={control}
          name="startPct"
          label={t('common.startBattery')}
          gaugeBars={gaugeBars}
          autoFocus={focusedField === 'startPct'}
        />
        <BatteryInput
          control={control}
          name="endPct"
          label={t('common.endBattery')}
          gaugeBars={gaugeBars}
          isAfterCharge
          autoFocus={focusedField === 'endPct'}
        />
      </BatteryGrid>
      {gaugeBars === null && (
        <ChipGroup
          label={t('charge.usualLevels')}
          justify="flex-end"
          options={context.usualEndLevels.map((value) => ({ value, label: formatter.formatPercent(value) }))}
          value={endPct}
          onChange={(level) => setValue('endPct', formatter.formatInput(level), { shouldDirty: true })}
        />
      )}
    </>
  );
}
