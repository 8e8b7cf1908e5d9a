import type { ReactNode } from 'react';
import { Trans, useTranslation } from 'react-i18next';

import { convertPctToBars } from '@/domain/gauge';
import type { VehicleSummary } from '@/logbook/vehicles/read-garage';
import { useFormatter } from '@/state/settings';
import { HeroFigure } from '@/ui/figures';
import { Column, Row } from '@/ui/layout';
import { Meter } from '@/ui/meter';
import { Caption, Text } from '@/ui/text';

import { useRangeFormatter } from './use-range-formatter';

const LOW_BATTERY_PCT = 20;

export function BatterySummary({ summary }: { summary: VehicleSummary }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatRange } = useRangeFormatter();
  const { batteryPct } = summary.state;
  const { gaugeBars } = summary.vehicle;
  return (
    <Column gap="xs">
      <Row justify="space-between" align="baseline" wraps>
        {gaugeBars === null || batteryPct === null ? (
          <HeroFigure value={formatter.formatNumber(batteryPct, 0, 1)} unit="%" />
        ) : (
          <HeroFigure
            value={formatter.formatNumber(convertPctToBars(batteryPct, gaugeBars))}
            unit={t('units.ofBars', { total: gaugeBars })}
          />
        )}
        {summary.rangeKm !== null && (
          <Caption>
            <Trans
              t={t}
              i18nKey="range.about"
              values={{ distance: formatRange(summary.rangeKm) }}
              components={{ figure: <Text variant="heading" /> }}
            />
          </Caption>
        )}
      </Row>
      <Meter fraction={(batteryPct ?? 0) / 100} tone={(batteryPct ?? 0) < LOW_BATTERY_PCT ? 'warning' : 'accent'} />
    </Column>
  );
}
