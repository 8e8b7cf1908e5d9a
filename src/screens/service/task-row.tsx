import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { TaskForecast } from '@/domain/service/forecast';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Caption, Text } from '@/ui/text';
import { MIN_TOUCH_SIZE, SPACE } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

import { openScreen } from '../shared/routes';
import { useTextContext } from '../shared/use-text-context';
import { describeDueValues, describeEstimate, describeInterval, describeUrgency } from './describe-task';
import { UrgencyBadge } from './urgency-badge';

export function TaskRow({ forecast }: { forecast: TaskForecast }): ReactNode {
  const context = useTextContext();
  const { t } = context;
  const { task, urgency } = forecast;
  const { id, vehicleId } = task;
  const dueText = describeDueValues(task, context);
  const urgencyText = describeUrgency(forecast, context);
  const estimateText = describeEstimate(forecast, context);
  const intervalText = describeInterval(task, context);
  const isDue = urgency !== 'notDue';
  const isOverdue = urgency === 'overdue';

  return (
    <Column role="group" aria-label={task.title} gap="none" style={styles.row}>
      <Touchable onPress={() => openScreen('/task', { id, vehicleId })} style={styles.summary}>
        <Row justify="space-between" wraps style={styles.line}>
          <Text variant="strong" color={isOverdue ? 'danger' : 'text'}>
            {task.title}
          </Text>
          {isDue && urgencyText !== null && <UrgencyBadge label={urgencyText} isOverdue={isOverdue} />}
        </Row>
        <Text>{isDue || urgencyText === null ? dueText : `${dueText} (${urgencyText})`}</Text>
      </Touchable>
      <Row gap="none" justify="flex-end" wraps style={styles.footer}>
        <Column gap="none" style={styles.details}>
          {estimateText !== null && <Caption>{estimateText}</Caption>}
          {intervalText !== undefined && <Caption>{intervalText}</Caption>}
          {task.note !== null && <Caption numberOfLines={2}>{task.note}</Caption>}
        </Column>
        <Button
          label={t('job.markDone')}
          icon={Check}
          variant="plain"
          onPress={() => openScreen('/job', { taskId: id, vehicleId })}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: SPACE.sm },
  summary: { minHeight: MIN_TOUCH_SIZE, gap: 2, paddingTop: SPACE.md },
  line: { rowGap: SPACE.xs },
  // Cancels the padding of the plain button, so that its label aligns with the edge of the content.
  footer: { marginRight: -SPACE.sm },
  // The button moves to its own line when it would leave the details less than flexBasis.
  details: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
});
