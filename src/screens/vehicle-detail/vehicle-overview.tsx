import Archive from 'lucide-react-native/icons/archive';
import Gauge from 'lucide-react-native/icons/gauge';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { VehicleDetail } from '@/logbook/vehicles/read-vehicle-detail';
import { useFormatter } from '@/state/settings';
import { Button } from '@/ui/button';
import { Card, Divider } from '@/ui/card';
import { Stat, StatRow } from '@/ui/figures';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Caption } from '@/ui/text';

import { BatterySummary } from '../shared/battery-summary';
import { LogButtons } from '../shared/log-buttons';
import { openScreen } from '../shared/routes';

export function VehicleOverview({ detail }: { detail: VehicleDetail }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { vehicle, state, recentEfficiency } = detail;
  const vehicleId = vehicle.id;
  return (
    <>
      {vehicle.isArchived && <Notice message={t('vehicle.archivedNotice')} icon={Archive} tone="warning" />}
      <Card aria-label={t('vehicle.overview')} style={styles.card}>
        <BatterySummary summary={detail} />
        <StatRow>
          <Stat label={t('common.odometer')} value={formatter.formatOdometer(state.odometerKm)} />
          <Stat label={t('common.health')} value={formatter.formatPercent(vehicle.healthPct)} />
          <Stat
            label={t('vehicle.recentEfficiency', { unit: formatter.efficiencyUnit })}
            value={formatter.formatEfficiencyValue(recentEfficiency?.whPerKm ?? null)}
          >
            {recentEfficiency?.source === 'plug' && <Caption>{t('common.atThePlug')}</Caption>}
          </Stat>
        </StatRow>
        <Column gap="none">
          <Divider />
          <Button
            label={t('reading.add')}
            icon={RefreshCw}
            variant="plain"
            onPress={() => openScreen('/reading', { vehicleId })}
          />
        </Column>
      </Card>
      <Row wraps>
        <LogButtons vehicleId={vehicleId} rideVariant="primary" />
        <Button
          label={t('vehicle.range')}
          icon={Gauge}
          variant="tonal"
          grows
          onPress={() => openScreen('/range', { vehicleId })}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: 0 } });
