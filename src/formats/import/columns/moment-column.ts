import { addDays, type LocalDate } from '@/domain/calendar';
import { MS_PER_MINUTE } from '@/domain/charging/pricing';
import { createLocalMoment, createMomentAt, type Instant, type Moment } from '@/domain/moment';

import { DATE_ORDERS, findDateOrder, parseDateCell, type DateCell, type DateOrder } from '../cells/date';
import type { Cell } from '../cells/text';
import { formatSeconds, parseOffsetMinutes, parseTime, SECONDS_PER_DAY, type TimeOfDay } from '../cells/time';
import { askQuestion } from '../questions';
import type { Row } from '../sheets/sheet';
import { sampleColumn, type Table } from '../tables/table';
import { memoize } from './memoize';
import { getCell, getHeader, type TableContext } from './table-context';

const MAX_OFFSET_MS = 14.5 * 60 * MS_PER_MINUTE;
// No locale puts the month first in a date with dots.
const DOTTED_DATE = /\d\. ?\d\d?\. ?\d{2}(?:\d\d)?(?:$|[ ,.])/;

export interface MomentReader {
  /** Null when the row has no valid date. */
  readStart(row: Row): Moment | null;
  /** The minutes from `start` to the row's end. Null when either has no time. */
  readElapsedMinutes(row: Row, start: Moment): number | null;
}

/** The order that the dates of `tables` prove. Undefined when none does, or when they contradict each other. */
function findProvenOrder(tables: Table[]): DateOrder | undefined {
  const orders = new Set<DateOrder | null>();
  for (const { rows, mapping } of tables) {
    for (const index of [...(mapping.columns.date ?? []), ...(mapping.columns.end ?? [])]) {
      for (const row of rows) orders.add(findDateOrder(row.cells[index] ?? ''));
    }
  }
  const provenOrders = DATE_ORDERS.filter((order) => orders.has(order));
  return provenOrders.length === 1 ? provenOrders[0] : undefined;
}

/** A spreadsheet writes a date without a time as midnight. */
function hasOnlyMidnights({ rows, mapping: { columns } }: Table): boolean {
  const cells = [...(columns.date ?? []), ...(columns.end ?? [])].flatMap((index) => sampleColumn(rows, index));
  return cells.every((cell) => !parseDateCell(cell)?.time?.secondOfDay);
}

function parseTimeCell(cell: Cell): TimeOfDay | null {
  if (cell === '') return null;
  const isDayFraction = typeof cell === 'number' && cell >= 0 && cell < 1;
  const text = isDayFraction ? formatSeconds(Math.round(cell * SECONDS_PER_DAY)) : String(cell);
  return parseDateCell(text)?.time ?? parseTime(text);
}

function getWallClockMs(date: LocalDate, { secondOfDay }: TimeOfDay): number {
  return Date.parse(date) + secondOfDay * 1000;
}

const formatMinuteOfDay = memoize((minute: number) => formatSeconds(minute * 60).slice(0, 5));

function formatLocalTime({ secondOfDay }: TimeOfDay): string {
  return formatMinuteOfDay(Math.floor(secondOfDay / 60));
}

/** Keeps the date and time as written, unless they are in UTC, which says nothing about where the owner was. */
function createMoment(localDate: LocalDate, time: TimeOfDay, offsetMinutes: number | null): Moment {
  const localTime = formatLocalTime(time);
  if (offsetMinutes === null) {
    // Unlike createLocalMoment, this keeps the seconds, which tell apart two sessions within a minute.
    const [year = 0, month = 1, day] = localDate.split('-').map(Number);
    return { at: new Date(year, month - 1, day, 0, 0, time.secondOfDay).getTime(), localDate, localTime };
  }
  const at = getWallClockMs(localDate, time) - offsetMinutes * MS_PER_MINUTE;
  return offsetMinutes === 0 ? createMomentAt(at) : { at, localDate, localTime };
}

/** Pairs `at` with the wall clock in `written`. The instant settles the order of day and month. */
function createTimestampMoment(at: Instant, written: DateCell | null): Moment {
  const time = written?.time;
  if (!time) return createMomentAt(at);
  const localDate = Object.values(written.dates).find(
    (date) => date !== null && Math.abs(getWallClockMs(date, time) - at) <= MAX_OFFSET_MS,
  );
  return localDate ? { at, localDate, localTime: formatLocalTime(time) } : createMomentAt(at);
}

export function createMomentReader(context: TableContext): MomentReader {
  const { table, sheetTables, defaults, answers } = context;
  const getProvenOrder = memoize(() => findProvenOrder(sheetTables));
  const isMidnightPlaceholder = memoize(() => hasOnlyMidnights(table));
  const headers = [getHeader(table, 'date'), getHeader(table, 'time')].filter((header) => header !== undefined);
  const isUtc = defaults.isUtc || headers.some((header) => /\butc$/.test(header.words));
  const headerOffset = headers.map((header) => parseOffsetMinutes(header.qualifier)).find((offset) => offset !== null);
  const columnOffset = headerOffset ?? (isUtc ? 0 : null);

  function resolveDate({ dates }: DateCell, cell: Cell): LocalDate | null {
    if (dates.dmy === dates.mdy) return dates.dmy;
    const provenOrder = getProvenOrder();
    if (provenOrder) return dates[provenOrder];
    const isDotted = DOTTED_DATE.test(String(cell)) && !/\d[-/]\d+[-/]/.test(String(cell));
    const usualOrder = isDotted ? 'dmy' : defaults.dateOrder && (answers.dateOrder ?? defaults.dateOrder);
    return dates[usualOrder ?? askQuestion(context, 'dateOrder', cell)];
  }

  function readStart(row: Row): Moment | null {
    const cell = getCell(table, row, 'date');
    const written = parseDateCell(cell);
    const timestamp = table.mapping.columns.timestamp && parseDateCell(getCell(table, row, 'timestamp'));
    if (timestamp?.dates.dmy && timestamp.time?.offsetMinutes === 0) {
      return createTimestampMoment(getWallClockMs(timestamp.dates.dmy, timestamp.time), written);
    }

    const date = written && resolveDate(written, cell);
    if (!date) return null;
    const ownTime = written.time?.secondOfDay === 0 && isMidnightPlaceholder() ? null : written.time;
    const time = parseTimeCell(getCell(table, row, 'time')) ?? ownTime;
    return time ? createMoment(date, time, time.offsetMinutes ?? columnOffset) : createLocalMoment(date, null);
  }

  function readElapsedMinutes(row: Row, start: Moment): number | null {
    const cell = getCell(table, row, 'end');
    if (cell === '' || start.localTime === null) return null;
    const written = parseDateCell(cell);
    const time = written ? written.time : parseTimeCell(cell);
    if (!time) return null;
    // The nearest candidate after the start is meant: either order of day and month, or the next day overnight.
    const dates = written ? new Set(Object.values(written.dates)) : [start.localDate, addDays(start.localDate, 1)];
    const candidates = [...dates]
      .filter((date) => date !== null)
      .map((date) => (createMoment(date, time, time.offsetMinutes ?? columnOffset).at - start.at) / MS_PER_MINUTE)
      .filter((minutes) => minutes >= 0);
    return candidates.length > 0 ? Math.min(...candidates) : null;
  }

  return { readStart, readElapsedMinutes };
}
