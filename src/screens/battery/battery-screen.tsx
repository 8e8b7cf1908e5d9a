import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getLocalDate } from '@/domain/moment';
import { getUsableKwh } from '@/domain/vehicle';
import { readBatteryReport, type BatteryReport } from '@/logbook/battery/read-battery';
import { useFormatter } from '@/state/settings';
import { useRead } from '@/state/use-read';
import { AsyncContent } from '@/ui/async-content';
import { Card } from '@/ui/card';
import { FigureRow, HeroFigure } from '@/ui/figures';
import { Column } from '@/ui/layout';
import { Meter } from '@/ui/meter';
import { Screen, ScrollContent } from '@/ui/screen';
import { Caption } from '@/ui/text';

import { formatCapacity } from './describe-capacity';
import { CapacitySection } from './capacity-section';
import { Suggestions } from './suggestions';

function HealthCard({ report: { vehicle, cycleCount } }: { report: BatteryReport }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const replacedAt = vehicle.formerBatteries.at(-1)?.replacedAt;
  return (
    <Card>
      <Column role="group" aria-label={t('common.health')} gap="xs">
        <HeroFigure value={formatter.formatNumber(vehicle.healthPct, 0, 1)} unit="%" />
        <Meter fraction={vehicle.healthPct / 100} />
        <Caption>{t('battery.enteredHealth')}</Caption>
      </Column>
      <Column gap="sm">
        <FigureRow label={t('battery.cycles')} value={formatter.formatNumber(cycleCount, 0, 1)} />
        <FigureRow label={t('battery.usableWhenNew')} value={formatCapacity(formatter, getUsableKwh(vehicle))} />
        <FigureRow label={t('vehicle.chargingLoss')} value={formatter.formatPercent(vehicle.chargingLossPct)} />
      </Column>
      {replacedAt !== undefined && (
        <Caption>{t('battery.sinceReplacement', { date: formatter.formatDate(getLocalDate(replacedAt)) })}</Caption>
      )}
    </Card>
  );
}

export function BatteryScreen(): ReactNode {
  const { t } = useTranslation();
  const { vehicleId } = useLocalSearchParams<{ vehicleId: string }>();
  const result = useRead(readBatteryReport, vehicleId);
  const vehicleName = <Caption numberOfLines={1}>{result.data?.vehicle.name}</Caption>;
  return (
    <Screen kind="detail" title={t('common.battery')} actions={vehicleName}>
      <AsyncContent result={result}>
        {(report) => (
          <ScrollContent>
            <HealthCard report={report} />
            <Suggestions report={report} />
            <CapacitySection report={report} />
          </ScrollContent>
        )}
      </AsyncContent>
    </Screen>
  );
}
