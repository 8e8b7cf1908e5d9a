import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DateRange, LocalDate } from '@/domain/calendar';
import { getLocalDate } from '@/domain/moment';
import { getCalendarStart, isCalendarPeriod, type Period } from '@/domain/period';
import { usePorts } from '@/state/ports';
import { Column, Grid } from '@/ui/layout';
import { SegmentedControl } from '@/ui/segmented-control';

import { DateField } from '../form/date-time-fields';
import { CalendarStepper } from './calendar-stepper';

const MAIN_CHOICES = ['days30', 'days90', 'days365', 'all', 'other'] as const;
const OTHER_KINDS = ['month', 'year', 'custom'] as const;

type Choice = Period['kind'] | 'other';

function createPeriod(choice: Choice, today: LocalDate): Period {
  switch (choice) {
    case 'other':
      return { kind: 'month', date: today };
    case 'month':
    case 'year':
      return { kind: choice, date: today };
    case 'custom':
      return { kind: choice, range: { from: getCalendarStart({ kind: 'month', date: today }), to: today } };
    default:
      return { kind: choice };
  }
}

/** Moving one end past the other moves both, so the range is never reversed. */
function DateRangeFields({ range, onChange }: { range: DateRange; onChange(range: DateRange): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Grid>
      <DateField
        label={t('period.from')}
        value={range.from}
        onChange={(from) => onChange({ from, to: from > range.to ? from : range.to })}
      />
      <DateField
        label={t('period.to')}
        value={range.to}
        onChange={(to) => onChange({ from: to < range.from ? to : range.from, to })}
      />
    </Grid>
  );
}

/** The four usual periods. "Other" unfolds a month, a calendar year and any two dates. */
export function PeriodPicker({ period, onChange }: { period: Period; onChange(period: Period): void }): ReactNode {
  const { t } = useTranslation();
  const today = getLocalDate(usePorts().getNow());
  const isOther = isCalendarPeriod(period) || period.kind === 'custom';

  function renderChoices(label: string, choices: readonly Choice[], value: Choice): ReactNode {
    return (
      <SegmentedControl
        label={label}
        options={choices.map((choice) => ({ value: choice, label: t(`period.kinds.${choice}`) }))}
        value={value}
        onChange={(choice) => choice !== value && onChange(createPeriod(choice, today))}
      />
    );
  }

  return (
    <Column gap="sm">
      {renderChoices(t('period.label'), MAIN_CHOICES, isOther ? 'other' : period.kind)}
      {isOther && renderChoices(t('period.otherLabel'), OTHER_KINDS, period.kind)}
      {isCalendarPeriod(period) && <CalendarStepper period={period} today={today} onChange={onChange} />}
      {period.kind === 'custom' && (
        <DateRangeFields range={period.range} onChange={(range) => onChange({ kind: 'custom', range })} />
      )}
    </Column>
  );
}
