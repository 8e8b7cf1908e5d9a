import Plus from 'lucide-react-native/icons/plus';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getNextDate, type Recurrence } from '@/domain/recurrence';
import type { Vehicle } from '@/domain/vehicle';
import { joinDetails } from '@/i18n/formatter';
import { readRecurrences } from '@/logbook/expenses/recurrences';
import { useFormatter } from '@/state/settings';
import { useRead } from '@/state/use-read';
import { AsyncContent } from '@/ui/async-content';
import { Button } from '@/ui/button';
import { Card, Divider } from '@/ui/card';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Caption } from '@/ui/text';
import { SPACE } from '@/ui/theme';

import { openScreen } from '../shared/routes';

function RecurrenceRow({ recurrence, isPaused }: { recurrence: Recurrence; isPaused: boolean }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const date = formatter.formatDate(getNextDate(recurrence));
  return (
    <ListRow
      title={t(`categories.${recurrence.category}`)}
      subtitle={joinDetails(isPaused ? t('expense.paused') : t('expense.nextOn', { date }), recurrence.note)}
      value={formatter.formatMoney(recurrence.amount)}
      detail={t(`expense.frequencies.${recurrence.frequency}`)}
      onPress={() => openScreen('/recurrence', { id: recurrence.id })}
    />
  );
}

function RecurrenceList({ recurrences, isPaused }: { recurrences: Recurrence[]; isPaused: boolean }): ReactNode {
  const { t } = useTranslation();
  if (recurrences.length === 0) return null;
  return (
    <Column gap="sm">
      <Caption variant="label" role="heading" aria-level={2}>
        {t('expense.recurrences')}
      </Caption>
      <Card aria-label={t('expense.recurrences')} style={styles.card}>
        {recurrences.map((recurrence, index) => (
          <Fragment key={recurrence.id}>
            {index > 0 && <Divider />}
            <RecurrenceRow recurrence={recurrence} isPaused={isPaused} />
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}

/** The repeating expenses, shown above the list of expenses. */
export function ExpensePanel({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { t } = useTranslation();
  const vehicleId = vehicle.id;
  return (
    <>
      <Button
        label={t('expense.add')}
        icon={Plus}
        variant="pill"
        onPress={() => openScreen('/expense', { vehicleId })}
      />
      <AsyncContent result={useRead(readRecurrences, vehicleId)}>
        {(recurrences) => <RecurrenceList recurrences={recurrences} isPaused={vehicle.isArchived} />}
      </AsyncContent>
    </>
  );
}

// A ListRow has its own vertical padding.
const styles = StyleSheet.create({ card: { gap: 0, paddingVertical: SPACE.xs } });
