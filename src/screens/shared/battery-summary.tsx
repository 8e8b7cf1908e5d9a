import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { convertPctToBars } from '@/domain/gauge';
import type { VehicleSummary } from '@/logbook/vehicles/read-garage';
import { useFormatter } from '@/state/settings';
import { HeroFigure } from '@/ui/figures';
import { Column, Row } from '@/ui/layout';
import { Meter } from '@/ui/meter';

const LOW_BATTERY_PCT = 20;

export function BatterySummary({ summary }: { summary: VehicleSummary }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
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
      </Row>
      <Meter fraction={(batteryPct ?? 0) / 100} tone={(batteryPct ?? 0) < LOW_BATTERY_PCT ? 'warning' : 'accent'} />
    </Column>
  );
}
