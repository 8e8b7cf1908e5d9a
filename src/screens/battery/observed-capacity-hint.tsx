import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Vehicle } from '@/domain/vehicle';
import { readCapacityHint } from '@/logbook/battery/read-capacity-hint';
import { useFormatter } from '@/state/settings';
import { useRead } from '@/state/use-read';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Caption, Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

import { openScreen } from '../shared/routes';
import { formatCapacity } from './describe-capacity';

export function ObservedCapacityHint({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const hint = useRead(readCapacityHint, vehicle.id).data;
  if (hint === undefined || hint.observations.length === 0) return null;
  const { observations, suggestedLossPct } = hint;
  return (
    <Card aria-label={t('battery.observed')}>
      <Touchable onPress={() => openScreen('/battery', { vehicleId: vehicle.id })}>
        <Row>
          <Column gap="xs" fills>
            <Caption>{t('battery.hintTitle')}</Caption>
            {observations.map(({ source, current }) => (
              <Text key={source} variant="strong">
                {t(`battery.hintValues.${source}`, { capacity: formatCapacity(formatter, current.capacityKwh) })}
              </Text>
            ))}
            {suggestedLossPct !== null && (
              <Text variant="label" color="accent">
                {t('battery.lossTitle', { loss: formatter.formatPercent(suggestedLossPct) })}
              </Text>
            )}
          </Column>
          <Icon icon={ChevronRight} color="muted" />
        </Row>
      </Touchable>
    </Card>
  );
}
