import { expect, test } from 'vitest';
import { memoryDatabase } from '../../test/memoryDatabase';
import { migrate, NewerDatabaseError } from './migrate';
import { spots } from './schema/spots';

const spot = (id) => ({
  id,
  name: id,
  lat: 47,
  lon: 11,
  type: 'other',
  zone: 'Europe/Vienna',
  createdAt: 0,
});
const storedIds = async (db) => (await db.select().from(spots)).map(({ id }) => id);

test('a write made during a transaction that fails is not rolled back with it', async () => {
  const { db } = await memoryDatabase();
  let otherWrite;
  const failing = db.transaction(async (tx) => {
    await tx.insert(spots).values(spot('imported'));
    otherWrite = db.insert(spots).values(spot('typed')).run();
    await new Promise((resolve) => setTimeout(resolve));
    throw new Error('disk full');
  });
  await expect(failing).rejects.toThrow('disk full');
  await otherWrite;
  expect(await storedIds(db)).toEqual(['typed']);
});

test("a newer release's database is refused and left as it was", async () => {
  const { db, sqlite } = await memoryDatabase();
  await db.insert(spots).values(spot('kept'));
  sqlite.run('pragma user_version = 999');
  const before = Buffer.from(sqlite.export());
  await expect(migrate(db)).rejects.toThrow(NewerDatabaseError);
  expect(before.equals(sqlite.export())).toBe(true);
});

test('opening a database again keeps its rows', async () => {
  const { db, sqlite } = await memoryDatabase();
  await db.insert(spots).values(spot('kept'));
  expect(await storedIds((await memoryDatabase({ bytes: sqlite.export() })).db)).toEqual(['kept']);
});
