import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ServiceLife, TaskHistory } from '@/domain/service/history';
import { joinDetails } from '@/i18n/formatter';
import { useFormatter } from '@/state/settings';
import { Card, Divider } from '@/ui/card';
import { Disclosure } from '@/ui/disclosure';
import { Column, Row } from '@/ui/layout';
import { Caption, Text } from '@/ui/text';

const INITIAL_ROW_COUNT = 8;

function ServiceLifeRow({ life: { job, isOngoing, distanceKm, dayCount } }: { life: ServiceLife }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const days = t('service.days', { count: dayCount, total: formatter.formatNumber(dayCount) });
  const span = distanceKm === null ? days : formatter.formatDistance(distanceKm, 0);
  return (
    <Column accessible gap="none">
      <Row justify="space-between" wraps>
        <Text variant="control">{formatter.formatDate(job.localDate)}</Text>
        <Text variant="strong">{t(isOngoing ? 'service.soFar' : 'service.lasted', { span })}</Text>
      </Row>
      <Row justify="space-between" wraps>
        <Caption>
          {joinDetails(
            job.odometerKm !== null && formatter.formatOdometer(job.odometerKm),
            job.cost !== null && formatter.formatMoney(job.cost),
            job.note,
          )}
        </Caption>
        {distanceKm !== null && <Caption>{days}</Caption>}
      </Row>
    </Column>
  );
}

export function TaskHistoryCard({ history: { lives, averageKm } }: { history: TaskHistory }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const rows = lives.map((life) => (
    <Fragment key={life.job.id}>
      <Divider />
      <ServiceLifeRow life={life} />
    </Fragment>
  ));
  const average = t('service.average', { distance: formatter.formatDistance(averageKm, 0) });
  return (
    <Card title={t('service.history')} detail={averageKm === null ? undefined : average}>
      {rows.slice(0, INITIAL_ROW_COUNT)}
      {rows.length > INITIAL_ROW_COUNT && <Disclosure>{rows.slice(INITIAL_ROW_COUNT)}</Disclosure>}
    </Card>
  );
}
