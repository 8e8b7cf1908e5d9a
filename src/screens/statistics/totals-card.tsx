import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactNode } from 'react';

import type { Statistics } from '@/logbook/statistics/read-statistics';
import { Card, Divider } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';

import { useTextContext } from '../shared/use-text-context';
import { describeTotals, type TotalFigure } from './content/describe-totals';
import { Notes, StatGrid } from './figure-views';

// A change has no colour, because more distance or more energy is neither good nor bad.
function renderChange({ changePct, detail }: TotalFigure): ReactNode {
  if (changePct === null) return null;
  return (
    <Row gap="xs">
      <Text variant="label">{detail}</Text>
      {changePct !== 0 && <Icon icon={changePct > 0 ? ArrowUpRight : ArrowDownRight} size={14} />}
    </Row>
  );
}

export function TotalsCard({ statistics }: { statistics: Statistics }): ReactNode {
  const context = useTextContext();
  const { figures, notes } = describeTotals(statistics, context);
  return (
    <Card aria-label={context.t('statistics.totals')}>
      {/* Two pairs, because one grid would wrap to three and one on a tablet. */}
      <StatGrid figures={figures.slice(0, 2)} renderDetail={renderChange} />
      <StatGrid figures={figures.slice(2)} renderDetail={renderChange} />
      {notes.length > 0 && <Divider />}
      <Notes notes={notes} />
    </Card>
  );
}
