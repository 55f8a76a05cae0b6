import { latitudeSchema, longitudeSchema } from '@fellglow/core/api/position';
import { getTableColumns, type Column } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { createInsertSchema } from 'drizzle-zod';
import { z } from 'zod';
import { zoneSchema } from './columnSchemas';

export type ColumnSchemas<Table extends SQLiteTable> = Partial<
  Record<keyof Table['$inferSelect'], z.ZodType>
>;

/** The rules that hold for a column in any table. Undefined keeps the schema of drizzle-zod. */
function getConventionalSchema({ name, dataType }: Column): z.ZodType | undefined {
  if (name === 'lat' || name.endsWith('Lat')) return latitudeSchema;
  if (name === 'lon' || name.endsWith('Lon')) return longitudeSchema;
  if (name === 'zone') return zoneSchema;
  // SQLite keeps a fraction in an integer column, and a computed time can have one.
  if (dataType === 'number') return z.number();
  return undefined;
}

/**
 * Validates a row of `table`. A column that is nullable or has a default may be absent, as it is in
 * a backup that predates it. An unknown column is an error, so that no value is silently dropped.
 */
export function createRowSchema(
  table: SQLiteTable,
  columnSchemas: Partial<Record<string, z.ZodType>> = {},
): z.ZodObject {
  // Given as functions, refinements keep the column's nullability.
  const refinements: Record<string, () => z.ZodType> = {};
  for (const [name, column] of Object.entries(getTableColumns(table))) {
    const schema = columnSchemas[name] ?? getConventionalSchema(column);
    if (schema) refinements[name] = () => schema;
  }
  return createInsertSchema(table, refinements).strict();
}
