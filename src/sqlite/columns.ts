import { z } from 'zod';

import { TABLE_SCHEMAS, type TableName } from '@/domain/tables';
import type { SourceName } from '@/logbook/repository';

import type { SqlRow } from './driver';

export function getColumnNames(table: TableName): string[] {
  return Object.keys(TABLE_SCHEMAS[table].shape);
}

/** SQLite stores a boolean as 0 or 1, and an array or object as JSON text. */
function getDecoder(schema: z.core.$ZodType): ((value: string | number) => unknown) | null {
  if (schema instanceof z.ZodNullable) return getDecoder(schema.unwrap());
  if (schema instanceof z.ZodBoolean) return Boolean;
  const isJson = schema instanceof z.ZodArray || schema instanceof z.ZodObject || schema instanceof z.ZodUnion;
  return isJson ? (value) => JSON.parse(String(value)) : null;
}

/** Converts the columns of `source` to their domain types, in place. */
export function decodeRows<Row>(source: SourceName, rows: SqlRow[]): Row[] {
  const shape: z.ZodRawShape = source === 'timeline' ? {} : TABLE_SCHEMAS[source].shape;
  for (const [column, schema] of Object.entries(shape)) {
    const decodeValue = getDecoder(schema);
    if (!decodeValue) continue;
    for (const row of rows) {
      const value = row[column];
      if (value !== null && value !== undefined) (row as Record<string, unknown>)[column] = decodeValue(value);
    }
  }
  return rows as Row[];
}
