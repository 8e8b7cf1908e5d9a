import { sumBy } from '@/domain/collections';

import { parseNumberCell } from '../cells/number';
import type { Format, Layout } from '../format';
import type { Row } from '../sheets/sheet';
import type { Header } from '../tables/header';
import { sampleColumn } from '../tables/table';

/** Distance appears twice: in the athlete's unit, and in metres, which gives the larger numbers. */
function findMetresColumn(headers: Header[], rows: Row[]): number {
  const [first, second] = headers.flatMap(({ name }, index) => (/^(?:distance|distanz)\d?$/.test(name) ? index : []));
  if (first === undefined || second === undefined) return -1;
  const sumColumn = (index: number): number =>
    sumBy(sampleColumn(rows, index), (cell) => parseNumberCell(cell)?.values['.'] ?? 0);
  return sumColumn(first) > sumColumn(second) * 100 && sumColumn(second) > 0 ? first : second;
}

const DATE = 'Activity Date|Aktivitätsdatum|Datum der Aktivität';
const TYPE = 'Activity Type|Aktivitätsart|Aktivitätstyp|Art der Aktivität';
const COLUMNS: Layout['columns'] = {
  date: DATE,
  activity: TYPE,
  vehicle: 'Activity Gear|Aktivitätsausrüstung|Ausrüstung für Aktivität',
  note: 'Activity Name|Name der Aktivität|Aktivitätsname',
};

export const strava: Format = {
  id: 'strava',
  name: 'Strava',
  getDefaults: () => ({ isUtc: true }),
  layouts: [
    {
      kind: 'rides',
      signature: [DATE, TYPE, findMetresColumn],
      columns: { ...COLUMNS, distance: findMetresColumn },
      factors: { distance: 0.001 },
    },
    { kind: 'rides', signature: [DATE, TYPE], columns: { ...COLUMNS, distance: 'Distance|Distanz' } },
  ],
};
