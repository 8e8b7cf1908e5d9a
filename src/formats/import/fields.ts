export const RECORD_KINDS = ['rides', 'charges', 'readings', 'jobs', 'expenses'] as const;
/** Named after the table that stores the record. */
export type RecordKind = (typeof RECORD_KINDS)[number];

/** In a `mixed` table, each row names its own kind in the `category` column. */
export type TableKind = RecordKind | 'mixed';

/** The fields that an owner can map by hand, the essential ones first. `odometer` and `endPct` hold after the event. */
export const MAPPABLE_FIELDS = {
  rides: [
    'date',
    'distance',
    'time',
    'startOdometer',
    'odometer',
    'startPct',
    'endPct',
    'energy',
    'consumption',
    'temperature',
    'mode',
    'terrain',
    'windOrRain',
    'note',
    'vehicle',
  ],
  charges: [
    'date',
    'energy',
    'time',
    'end',
    'duration',
    'cost',
    'price',
    'currency',
    'startPct',
    'endPct',
    'odometer',
    'location',
    'locationType',
    'fuel',
    'note',
    'vehicle',
  ],
  readings: ['date', 'odometer', 'time', 'endPct', 'vehicle'],
  jobs: ['date', 'title', 'time', 'cost', 'currency', 'odometer', 'category', 'note', 'vehicle'],
  expenses: ['date', 'cost', 'time', 'currency', 'category', 'title', 'odometer', 'note', 'vehicle'],
  mixed: [
    'date',
    'category',
    'time',
    'distance',
    'odometer',
    'startPct',
    'endPct',
    'energy',
    'cost',
    'price',
    'currency',
    'location',
    'title',
    'note',
    'vehicle',
  ],
} as const satisfies Record<TableKind, readonly string[]>;

export type MappableField = (typeof MAPPABLE_FIELDS)[TableKind][number];

/** What a column can mean. Only a declared format uses the fields that are not mappable. */
export type Field = MappableField | 'timestamp' | 'country' | 'activity';

/** Column indexes by field. Several are alternatives in a declared format, and parts of a sum in a guessed table. */
export type ColumnIndexes = Partial<Record<Field, number[]>>;

export interface Mapping {
  /** Null leaves the table out. */
  kind: TableKind | null;
  columns: ColumnIndexes;
}

/** Maps `field` to the column `index`, and takes that column from any other field. Null unmaps `field`. */
export function assignColumn({ kind, columns }: Mapping, field: Field, index: number | null): Mapping {
  const otherColumns = Object.entries(columns)
    .map(([name, indexes]) => [name, indexes.filter((other) => other !== index)] as const)
    .filter(([name, indexes]) => name !== field && indexes.length > 0);
  return { kind, columns: Object.fromEntries(index === null ? otherColumns : [...otherColumns, [field, [index]]]) };
}
