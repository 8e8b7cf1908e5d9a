import { TABLE_NAMES, TABLE_SCHEMAS, type TableName } from './tables';

interface Link {
  column: string;
  parent: TableName;
}

/** The foreign keys of `table`. Each is named after its parent: `vehicleId` references `vehicles`. */
export function listLinks(table: TableName): Link[] {
  const candidates = TABLE_NAMES.map((parent) => ({ column: parent.replace(/s$/, 'Id'), parent }));
  return candidates.filter(({ column }) => column in TABLE_SCHEMAS[table].shape);
}
