import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { TaskForecast } from '@/domain/service/forecast';
import { joinDetails } from '@/i18n/formatter';
import { useFormatter } from '@/state/settings';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Caption, Text } from '@/ui/text';
import { MIN_TOUCH_SIZE, SPACE } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

import { openScreen } from '../shared/routes';
import { describeDueValues, describeEstimate, describeInterval, describeUrgency } from './describe-task';
import { UrgencyBadge } from './urgency-badge';

export function TaskRow({ forecast }: { forecast: TaskForecast }): ReactNode {
  const { t } = useTranslation();
  const context = { t, formatter: useFormatter() };
  const { task, urgency } = forecast;
  const { id, vehicleId } = task;
  const dueText = describeDueValues(task, context);
  const urgencyText = describeUrgency(forecast, context);
  const details = joinDetails(describeEstimate(forecast, context), describeInterval(task, context));
  const isDue = urgency !== 'notDue';

  return (
    <Row role="group" aria-label={task.title} wraps>
      <Touchable onPress={() => openScreen('/task', { id, vehicleId })} style={styles.summary}>
        <Text variant="strong" color={urgency === 'overdue' ? 'danger' : 'text'}>
          {task.title}
        </Text>
        {isDue && urgencyText !== null && <UrgencyBadge label={urgencyText} isOverdue={urgency === 'overdue'} />}
        <Caption color="text">{isDue || urgencyText === null ? dueText : `${dueText} (${urgencyText})`}</Caption>
        {details !== '' && <Caption>{details}</Caption>}
        {task.note !== null && <Caption numberOfLines={2}>{task.note}</Caption>}
      </Touchable>
      <Button
        label={t('job.markDone')}
        icon={Check}
        variant="plain"
        onPress={() => openScreen('/job', { taskId: id, vehicleId })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  // The button moves to its own line when it would leave the text less than flexBasis.
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 180,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'flex-start',
    gap: SPACE.xs,
  },
});
