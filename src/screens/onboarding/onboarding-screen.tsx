import Gauge from 'lucide-react-native/icons/gauge';
import Route from 'lucide-react-native/icons/route';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { getRegionalDistanceUnit } from '@/domain/locale';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import { DISTANCE_UNITS } from '@/domain/units';
import { updateSettings } from '@/logbook/settings';
import { usePorts } from '@/state/ports';
import { useWrite } from '@/state/use-write';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { FormBody } from '@/ui/form-body';
import { IconTile } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Caption, Text } from '@/ui/text';

import { useRestoreLogbook } from '../backup/use-restore-logbook';
import { ChoiceInput } from '../form/choice-inputs';
import { useZodForm } from '../form/use-zod-form';
import { createCurrencySchema, CurrencyInput } from '../shared/currency-input';
import { getDistanceUnitOptions } from '../shared/options';

const FEATURES = [
  { name: 'log', icon: Route },
  { name: 'range', icon: Gauge },
  { name: 'privacy', icon: ShieldCheck },
] as const;

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation();
  const { locale } = usePorts();
  const runWrite = useWrite();
  const { restoreFile } = useRestoreLogbook();
  const { control, handleSubmit } = useZodForm(
    z.object({ distanceUnit: z.enum(DISTANCE_UNITS), currency: createCurrencySchema(t) }),
    {
      distanceUnit: getRegionalDistanceUnit(locale),
      currency: locale.currencyCode ?? DEFAULT_SETTINGS.currency,
    },
  );

  async function finishOnboarding(values: Pick<Settings, 'distanceUnit' | 'currency'>): Promise<void> {
    await runWrite(updateSettings, { ...values, isOnboarded: true });
  }

  const footer = (
    <Column gap="xs">
      <Button label={t('onboarding.start')} onPress={handleSubmit(finishOnboarding)} />
      <Button label={t('restore.action')} variant="plain" onPress={restoreFile} />
    </Column>
  );
  return (
    <Screen kind="tab" title={t('common.appName')}>
      <FormBody footer={footer}>
        <Card>
          {FEATURES.map(({ name, icon }) => (
            <Row key={name} gap="md" align="flex-start">
              <IconTile icon={icon} />
              <Column gap="xs" fills>
                <Text variant="strong">{t(`onboarding.${name}Title`)}</Text>
                <Caption>{t(`onboarding.${name}Message`)}</Caption>
              </Column>
            </Row>
          ))}
        </Card>
        <ChoiceInput
          control={control}
          name="distanceUnit"
          label={t('settings.distanceUnit')}
          options={getDistanceUnitOptions(t)}
        />
        <CurrencyInput control={control} name="currency" />
      </FormBody>
    </Screen>
  );
}
