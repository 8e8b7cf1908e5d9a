import { groupBy } from '@/domain/collections';
import { pickEntry } from '@/domain/entry';
import { TABLE_NAMES } from '@/domain/tables';
import { createChargeEvent, createRideEvent } from '@/domain/timeline/event';

const FOREIGN_KEYS = [
  { column: 'vehicleId', parent: 'vehicles', isCascade: true },
  { column: 'chargeId', parent: 'charges', isCascade: true },
  { column: 'jobId', parent: 'jobs', isCascade: true },
  { column: 'taskId', parent: 'tasks', isCascade: false },
  { column: 'recurrenceId', parent: 'recurrences', isCascade: false },
];

const OPERATORS = {
  not: (value, operand) => value !== operand,
  in: (value, operand) => value !== null && operand.includes(value),
  gt: (value, operand) => value !== null && value > operand,
  gte: (value, operand) => value !== null && value >= operand,
  lt: (value, operand) => value !== null && value < operand,
  lte: (value, operand) => value !== null && value <= operand,
};

const AGGREGATES = {
  count: (values) => values.length,
  sum: (values) => values.reduce((sum, value) => sum + value, 0),
  min: (values) => values.reduce((min, value) => (min === null || value < min ? value : min), null),
  max: (values) => values.reduce((max, value) => (max === null || value > max ? value : max), null),
};

const cloneRow = (row) => JSON.parse(JSON.stringify(row));
const pickColumns = (row, columns) => Object.fromEntries(columns.map((column) => [column, row[column]]));

function matchesFilter(row, filter = {}) {
  return Object.entries(filter).every(([column, condition]) => {
    if (condition === undefined) return true;
    if (condition === null || typeof condition !== 'object') return row[column] === condition;
    return Object.entries(condition).every(
      ([operator, operand]) => operand === undefined || OPERATORS[operator](row[column], operand),
    );
  });
}

function matchesSearch(row, search) {
  return !search || search.columns.some((column) => row[column]?.toLowerCase().includes(search.text.toLowerCase()));
}

/** Null sorts first, as in SQLite. */
function compareRows(left, right, columns) {
  const column = columns.find((candidate) => left[candidate] !== right[candidate]);
  if (!column) return 0;
  if (left[column] === null || right[column] === null) return left[column] === null ? -1 : 1;
  return left[column] < right[column] ? -1 : 1;
}

function createPointEvent(row, kind) {
  const { odometerKm, batteryPct = null } = row;
  return { ...pickEntry(row), kind, startOdometerKm: null, odometerKm, distanceKm: 0, batteryPct };
}

function listTimeline({ rides, charges, readings, jobs }) {
  return [
    ...[...rides.values()].map(createRideEvent),
    ...[...charges.values()].map(createChargeEvent),
    ...[...readings.values()].map((reading) => createPointEvent(reading, reading.kind)),
    ...[...jobs.values()].filter((job) => job.isOdometerReading).map((job) => createPointEvent(job, 'job')),
  ];
}

function createWriter(tables) {
  function selectRows(source, { where, search = undefined }) {
    const rows = source === 'timeline' ? listTimeline(tables) : [...tables[source].values()];
    return rows.filter((row) => matchesFilter(row, where) && matchesSearch(row, search));
  }

  const findDanglingKeys = (row) =>
    FOREIGN_KEYS.filter(({ column, parent }) => row[column] && !tables[parent].has(row[column]));

  return {
    async listRows(source, query = {}) {
      const { orderBy = [], isDescending, after, limit, columns } = query;
      const compareInOrder = (left, right) => compareRows(left, right, orderBy) * (isDescending ? -1 : 1);
      const rows = selectRows(source, query).filter((row) => !after || compareInOrder(row, after) > 0);
      return rows
        .sort(compareInOrder)
        .slice(0, limit)
        .map((row) => cloneRow(columns ? pickColumns(row, columns) : row));
    },

    async aggregateRows(source, query) {
      const { groupBy: columns = [], measures } = query;
      const rows = selectRows(source, query).sort((left, right) => compareRows(left, right, columns));
      const groups = columns.length > 0 ? [...groupBy(rows, (row) => JSON.stringify(row, columns)).values()] : [rows];
      return groups.map((group) => {
        const result = pickColumns(group[0], columns);
        for (const [name, [operation, column, where]] of Object.entries(measures)) {
          const measuredRows = group.filter((row) => row[column] !== null && matchesFilter(row, where));
          result[name] = AGGREGATES[operation](measuredRows.map((row) => row[column]));
        }
        return result;
      });
    },

    async putRows(table, rows) {
      for (const row of rows) {
        if (findDanglingKeys(row).length > 0) throw new Error('FOREIGN KEY constraint failed');
        tables[table].set(row.id, cloneRow(row));
      }
    },

    async deleteRows(table, where) {
      for (const row of selectRows(table, { where })) tables[table].delete(row.id);
      for (const children of Object.values(tables)) {
        for (const row of children.values()) {
          const danglingKeys = findDanglingKeys(row);
          if (danglingKeys.some((key) => key.isCascade)) children.delete(row.id);
          else for (const { column } of danglingKeys) children.set(row.id, { ...row, [column]: null });
        }
      }
    },
  };
}

export function createMemoryRepository() {
  let committed = Object.fromEntries(TABLE_NAMES.map((name) => [name, new Map()]));
  let queueTail = Promise.resolve();
  function enqueueOperation(operation) {
    const result = queueTail.then(operation);
    queueTail = result.catch(() => undefined);
    return result;
  }

  return {
    runRead: (operation) => enqueueOperation(() => operation(createWriter(committed))),
    runTransaction: (operation) =>
      enqueueOperation(async () => {
        const draft = Object.fromEntries(TABLE_NAMES.map((name) => [name, new Map(committed[name])]));
        const result = await operation(createWriter(draft));
        committed = draft;
        return result;
      }),
  };
}
