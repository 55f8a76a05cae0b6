import { sql } from 'drizzle-orm';
import type { Database } from './database';
import migrations from './migrations/statements.json';

export class NewerDatabaseError extends Error {}

/** Applies each missing migration whole or not at all. A newer release's database stays untouched. */
export async function migrate(db: Database): Promise<void> {
  const [[applied]] = await db.values<[number]>(sql`pragma user_version`);
  if (applied > migrations.length) throw new NewerDatabaseError();

  for (let version = applied; version < migrations.length; version++) {
    await db.transaction(async (tx) => {
      for (const statement of migrations[version]) await tx.run(sql.raw(statement));
      await tx.run(sql.raw(`pragma user_version = ${version + 1}`));
    });
  }
  await db.run(sql`pragma foreign_keys = on`);
}
