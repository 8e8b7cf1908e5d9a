import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getMonthKey, type LocalDate } from '@/domain/calendar';
import { getCalendarStart, type CalendarPeriod } from '@/domain/period';
import { useFormatter } from '@/state/settings';
import { IconButton } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { MIN_TOUCH_SIZE } from '@/ui/theme';
import { useAnnouncement } from '@/ui/use-announcement';

interface CalendarStepperProps {
  period: CalendarPeriod;
  today: LocalDate;
  onChange(period: CalendarPeriod): void;
}

/** Steps through months or years, up to the current one. */
export function CalendarStepper({ period, today, onChange }: CalendarStepperProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMonth } = useFormatter();
  const { kind, date } = period;
  const periodName = kind === 'month' ? formatMonth(getMonthKey(date)) : formatDate(date, { year: 'numeric' });
  useAnnouncement(periodName);
  const shiftPeriod = (offset: number): void => onChange({ kind, date: getCalendarStart(period, offset) });
  return (
    <Row justify="space-between">
      <IconButton label={t(`period.previous.${kind}`)} icon={ChevronLeft} onPress={() => shiftPeriod(-1)} />
      <Text variant="subheading" align="center" aria-live="polite">
        {periodName}
      </Text>
      <View style={styles.buttonSlot}>
        {getCalendarStart(period, 1) <= today && (
          <IconButton label={t(`period.next.${kind}`)} icon={ChevronRight} onPress={() => shiftPeriod(1)} />
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ buttonSlot: { width: MIN_TOUCH_SIZE } });
