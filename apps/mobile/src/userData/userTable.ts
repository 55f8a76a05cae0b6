import { getTableName } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { z } from 'zod';
import type { settings as settingsCatalogue } from '@/i18n/en/settings';
import { createRowSchema, type ColumnSchemas } from './rowSchema';

export interface UserTable {
  table: SQLiteTable;
  /** The SQL name, which is also the table's key in a backup. */
  name: string;
  rowSchema: z.ZodObject;
  /** With a key of `settings:tables`, confirmation dialogs show the table's row count. */
  labelKey?: keyof typeof settingsCatalogue.tables;
}

interface UserTableOptions<Table extends SQLiteTable> extends Pick<UserTable, 'labelKey'> {
  /** Required for each JSON column, whose shape Drizzle does not know at run time. */
  columnSchemas?: ColumnSchemas<Table>;
}

export function defineUserTable<Table extends SQLiteTable>(
  table: Table,
  { labelKey, columnSchemas }: UserTableOptions<Table> = {},
): UserTable {
  const rowSchema = createRowSchema(table, columnSchemas);
  return { table, name: getTableName(table), rowSchema, labelKey };
}
