import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Vehicle } from '@/domain/vehicle';
import { readServicePlan, type ServicePlan } from '@/logbook/service/read-service-plan';
import { useRead } from '@/state/use-read';
import { AsyncContent } from '@/ui/async-content';
import { Button } from '@/ui/button';
import { Card, Divider } from '@/ui/card';
import { Row } from '@/ui/layout';
import { SPACE } from '@/ui/theme';

import { openScreen } from '../shared/routes';
import { CalendarButton } from './calendar-button';
import { SuggestionsCard } from './suggestions-card';
import { TaskRow } from './task-row';

function PlanCards({ vehicle, plan }: { vehicle: Vehicle; plan: ServicePlan }): ReactNode {
  const { t } = useTranslation();
  const { forecasts } = plan;
  return (
    <>
      {forecasts.length > 0 && (
        <Card aria-label={t('service.openTasks')} style={styles.card}>
          {forecasts.map((forecast, index) => (
            <Fragment key={forecast.task.id}>
              {index > 0 && <Divider />}
              <TaskRow forecast={forecast} />
            </Fragment>
          ))}
          {!vehicle.isArchived && (
            <>
              <Divider />
              <CalendarButton vehicle={vehicle} forecasts={forecasts} />
            </>
          )}
        </Card>
      )}
      {!vehicle.isArchived && <SuggestionsCard vehicle={vehicle} plan={plan} />}
    </>
  );
}

/** The open tasks, shown above the list of completed work. */
export function ServicePanel({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { t } = useTranslation();
  const vehicleId = vehicle.id;
  return (
    <>
      <Row wraps>
        <Button
          label={t('service.addTask')}
          icon={Plus}
          variant="pill"
          grows
          onPress={() => openScreen('/task', { vehicleId })}
        />
        <Button
          label={t('job.add')}
          icon={ClipboardCheck}
          variant="pill"
          grows
          onPress={() => openScreen('/job', { vehicleId })}
        />
      </Row>
      <AsyncContent result={useRead(readServicePlan, vehicleId)}>
        {(plan) => <PlanCards vehicle={vehicle} plan={plan} />}
      </AsyncContent>
    </>
  );
}

// A TaskRow has its own vertical padding.
const styles = StyleSheet.create({ card: { gap: 0, paddingVertical: SPACE.xs } });
