import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getEfficiencyUnit, LANGUAGES } from '@/domain/settings';
import { EFFICIENCY_UNITS } from '@/domain/units';
import { updateSettings } from '@/logbook/settings';
import { useSettings } from '@/state/settings';
import { useWrite } from '@/state/use-write';
import { Card } from '@/ui/card';
import { Field } from '@/ui/field';
import { Grid } from '@/ui/layout';
import { SegmentedControl } from '@/ui/segmented-control';
import { Select } from '@/ui/select';

import { getDistanceUnitOptions } from '../shared/options';

export function PreferencesCard(): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings();
  const runWrite = useWrite();
  return (
    <Card title={t('settings.preferences')}>
      <Field label={t('settings.distanceUnit')}>
        <SegmentedControl
          label={t('settings.distanceUnit')}
          options={getDistanceUnitOptions(t)}
          value={settings.distanceUnit}
          onChange={(distanceUnit) => runWrite(updateSettings, { distanceUnit })}
        />
      </Field>
      <Grid minColumnWidth={150}>
        <Select
          label={t('settings.efficiencyUnit')}
          options={EFFICIENCY_UNITS.map((value) => ({ value, label: t(`units.${value}`) }))}
          value={getEfficiencyUnit(settings)}
          onChange={(efficiencyUnit) => runWrite(updateSettings, { efficiencyUnit })}
        />
        <Select
          label={t('settings.language')}
          options={[null, ...LANGUAGES].map((value) => ({
            value,
            label: t(`settings.languages.${value ?? 'device'}`),
          }))}
          value={settings.language}
          onChange={(language) => runWrite(updateSettings, { language })}
        />
      </Grid>
    </Card>
  );
}
