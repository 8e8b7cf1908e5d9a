import type { LucideIcon } from 'lucide-react-native';
import Gauge from 'lucide-react-native/icons/gauge';
import Receipt from 'lucide-react-native/icons/receipt';
import Route from 'lucide-react-native/icons/route';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';

import { castToMoney } from '@/domain/money';
import type { EntryTableName } from '@/domain/tables';
import type { Formatter } from '@/i18n/formatter';
import type { Sources } from '@/logbook/repository';
import type { ListRowProps } from '@/ui/list-row';

import {
  describeCharge,
  describeExpense,
  describeJob,
  describeReading,
  describeRide,
  type RowContext,
} from './describe-entry';

interface HistoryKind<Row> {
  icon: LucideIcon;
  describeEntry(entry: Row, context: RowContext): ListRowProps;
  formatTotal?(total: number, formatter: Formatter): string;
}

function formatMoneyTotal(total: number, formatter: Formatter): string {
  return formatter.formatMoney(castToMoney(total));
}

export const HISTORY_KINDS: { [Name in EntryTableName]: HistoryKind<Sources[Name]> } = {
  rides: {
    icon: Route,
    describeEntry: describeRide,
    formatTotal: (total, formatter) => formatter.formatOdometer(total),
  },
  charges: { icon: Zap, describeEntry: describeCharge, formatTotal: (total, formatter) => formatter.formatKwh(total) },
  jobs: { icon: Wrench, describeEntry: describeJob, formatTotal: formatMoneyTotal },
  expenses: { icon: Receipt, describeEntry: describeExpense, formatTotal: formatMoneyTotal },
  readings: { icon: Gauge, describeEntry: describeReading },
};
