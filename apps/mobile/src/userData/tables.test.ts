import { getTableColumns, getTableName, isTable } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { settings } from '@/db/schema/settings';
import { backupSettingsSchema } from './settingsSchema';
import { ALL_TABLES, USER_TABLES } from './tables';

const schemaModules = Object.values(import.meta.glob('../db/schema/*.ts', { eager: true }));
const schemaTables = schemaModules.flatMap((module) => Object.values(module)).filter(isTable);

test('each table in db/schema is listed once, in USER_TABLES or CACHE_TABLES', () => {
  expect(ALL_TABLES.map(getTableName).sort()).toEqual(schemaTables.map(getTableName).sort());
});

test('each JSON column in a backup has an entry in columnSchemas', () => {
  const backupTables = [...USER_TABLES, { table: settings, rowSchema: backupSettingsSchema }];
  // The default schema of a JSON column accepts any value, a bare boolean included.
  const unvalidatedColumns = backupTables.flatMap(({ table, rowSchema }) =>
    Object.values(getTableColumns(table))
      .filter(({ dataType }) => dataType === 'json')
      .filter(({ name }) => rowSchema.shape[name]?.safeParse(true).success)
      .map(({ name }) => `${getTableName(table)}.${name}`),
  );
  expect(unvalidatedColumns).toEqual([]);
});
