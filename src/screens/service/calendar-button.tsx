import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';

import type { LocalDate } from '@/domain/calendar';
import { getLocalDate } from '@/domain/moment';
import { getPlannedDate, type TaskForecast } from '@/domain/service/forecast';
import type { Vehicle } from '@/domain/vehicle';
import type { CalendarEvent } from '@/formats/calendar';
import { joinDetails } from '@/i18n/formatter';
import { usePorts } from '@/state/ports';
import { useExport } from '@/state/use-export';
import { Button } from '@/ui/button';
import { useDialog } from '@/ui/dialog';

import type { TextContext } from '../shared/use-text-context';
import { useTextContext } from '../shared/use-text-context';
import { describeDueValues, describeEstimate } from './describe-task';

interface CalendarButtonProps {
  vehicle: Vehicle;
  forecasts: readonly TaskForecast[];
}

function buildEvents(
  { vehicle, forecasts }: CalendarButtonProps,
  today: LocalDate,
  context: TextContext,
): CalendarEvent[] {
  return forecasts.flatMap((forecast) => {
    const { task } = forecast;
    const date = getPlannedDate(forecast, today);
    if (date === null) return [];
    return {
      id: task.id,
      date,
      title: context.t('service.calendarEvent', { task: task.title, vehicle: vehicle.name }),
      description: joinDetails(describeDueValues(task, context), describeEstimate(forecast, context), task.note),
    };
  });
}

export function CalendarButton(props: CalendarButtonProps): ReactNode {
  const context = useTextContext();
  const { t } = context;
  const { getNow } = usePorts();
  const { exportFile } = useExport();
  const showDialog = useDialog();

  async function shareCalendar(): Promise<void> {
    const events = buildEvents(props, getLocalDate(getNow()), context);
    if (events.length === 0) {
      const text = { title: t('service.noDatesTitle'), message: t('service.noDatesMessage') };
      await showDialog({ ...text, actions: [], cancelLabel: t('common.close') });
      return;
    }
    await exportFile(async () => {
      const { buildCalendar } = await import('@/formats/calendar');
      const baseName = t('service.calendarFileName', { vehicle: props.vehicle.name });
      return { baseName, extension: 'ics', chunks: [buildCalendar(events, getNow())] };
    });
  }

  return <Button label={t('service.addToCalendar')} icon={CalendarPlus} variant="plain" onPress={shareCalendar} />;
}
