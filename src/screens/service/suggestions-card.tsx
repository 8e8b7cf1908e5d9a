import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { selectTaskSuggestions } from '@/domain/service/suggestions';
import type { Vehicle } from '@/domain/vehicle';
import type { ServicePlan } from '@/logbook/service/read-service-plan';
import { Card } from '@/ui/card';
import { MenuRow } from '@/ui/menu-row';
import { Caption } from '@/ui/text';

import { openScreen } from '../shared/routes';
import { useTextContext } from '../shared/use-text-context';
import { describeInterval } from './describe-task';

/** Each suggestion opens the task form prefilled, so none is added without Save. */
export function SuggestionsCard({ vehicle, plan }: { vehicle: Vehicle; plan: ServicePlan }): ReactNode {
  const context = useTextContext();
  const { t } = context;
  const suggestions = selectTaskSuggestions({
    type: vehicle.type,
    unit: context.settings.distanceUnit,
    taskTitles: plan.forecasts.map(({ task }) => task.title),
    hasJobs: plan.hasJobs,
    getTitle: (name) => t(`service.suggestions.${name}`),
  });
  if (suggestions.length === 0) return null;
  return (
    <Card title={t('service.suggestionsTitle')}>
      <Caption>{t('service.suggestionsHint')}</Caption>
      {suggestions.map(({ name, ...interval }) => (
        <MenuRow
          key={name}
          label={t(`service.suggestions.${name}`)}
          detail={describeInterval(interval, context)}
          icon={Plus}
          onPress={() => openScreen('/task', { vehicleId: vehicle.id, suggestionName: name })}
        />
      ))}
    </Card>
  );
}
