import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { joinDetails } from '@/i18n/formatter';
import type { VehicleSummary } from '@/logbook/vehicles/read-garage';
import { useFormatter } from '@/state/settings';
import { Card } from '@/ui/card';
import { IconTile } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Caption, Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

import { UrgencyBadge } from '../service/urgency-badge';
import { BatterySummary } from '../shared/battery-summary';
import { LogButtons } from '../shared/log-buttons';
import { openScreen } from '../shared/routes';
import { VEHICLE_ICONS } from '../shared/vehicle-icons';

/** The icon and the badge take lines of their own when they would leave the name less than this. */
const MIN_NAME_WIDTH = 140;

export const VehicleCard = memo(function VehicleCard({ summary }: { summary: VehicleSummary }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { fontScale } = useWindowDimensions();
  const { vehicle, state, dueTasks } = summary;
  return (
    <Card aria-label={vehicle.name}>
      <Touchable onPress={() => openScreen('/vehicle', { vehicleId: vehicle.id })}>
        <Column gap="xs">
          <Row gap="md" wraps>
            <IconTile icon={VEHICLE_ICONS[vehicle.type]} />
            <Column gap="none" style={[styles.name, { flexBasis: MIN_NAME_WIDTH * fontScale }]}>
              <Text variant="subheading">{vehicle.name}</Text>
              <Caption>
                {joinDetails(
                  state.odometerKm !== null && formatter.formatOdometer(state.odometerKm),
                  t('garage.health', { percent: formatter.formatPercent(vehicle.healthPct) }),
                )}
              </Caption>
            </Column>
            {dueTasks.length > 0 && (
              <UrgencyBadge
                label={t('service.dueCount', { count: dueTasks.length })}
                isOverdue={dueTasks.some((status) => status.urgency === 'overdue')}
              />
            )}
          </Row>
          <BatterySummary summary={summary} />
        </Column>
      </Touchable>
      <Row wraps>
        <LogButtons vehicleId={vehicle.id} rideVariant="tonal" />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({ name: { flexGrow: 1, flexShrink: 1 } });
