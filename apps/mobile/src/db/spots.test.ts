import { describe, expect, test } from 'vitest';
import { memoryDatabase } from '../../test/memoryDatabase';
import { createSpot } from '../../test/spotFixtures';
import { deleteSpots, findSpot, insertSpots, listSpots, restoreSpots, upsertSpot } from './spots';

const SAVED_SPOT = createSpot({ id: 'saved', note: 'Park at the gate', viewAzimuthDeg: 0 });

function createImportedSpots(count) {
  return Array.from({ length: count }, (_, index) => createSpot({ id: `imported-${index}` }));
}

async function createDatabaseWithSpot(options) {
  const database = await memoryDatabase(options);
  await upsertSpot(database.db, SAVED_SPOT);
  return database;
}

describe('insertSpots', () => {
  test('inserts 10,000 spots', async () => {
    const { db } = await memoryDatabase();
    await insertSpots(db, createImportedSpots(10_000));
    expect(await listSpots(db)).toHaveLength(10_000);
  });

  test('changes nothing when the disk fills up after some batches', async () => {
    const { db, sqlite } = await createDatabaseWithSpot();
    const [[pageCount]] = sqlite.exec('PRAGMA page_count')[0].values;
    sqlite.exec(`PRAGMA max_page_count = ${pageCount + 20}`);

    await expect(insertSpots(db, createImportedSpots(5000))).rejects.toThrow();
    expect(await listSpots(db)).toEqual([SAVED_SPOT]);
  });
});

test('upsertSpot updates the spot with the same id', async () => {
  const { db } = await createDatabaseWithSpot();
  const editedSpot = { ...SAVED_SPOT, name: 'Renamed', note: null };
  await upsertSpot(db, editedSpot);
  expect(await listSpots(db)).toEqual([editedSpot]);
});

test('deleteSpots removes a whole import and nothing else', async () => {
  const { db } = await createDatabaseWithSpot();
  const importedSpots = createImportedSpots(10_000);
  await insertSpots(db, importedSpots);
  await deleteSpots(
    db,
    importedSpots.map(({ id }) => id),
  );
  expect(await listSpots(db)).toEqual([SAVED_SPOT]);
});

test('restoreSpots restores every field', async () => {
  const { db } = await createDatabaseWithSpot();
  await restoreSpots(db, await deleteSpots(db, [SAVED_SPOT.id]));
  expect(await listSpots(db)).toEqual([SAVED_SPOT]);
});

describe('findSpot', () => {
  const { lat, lon } = SAVED_SPOT;

  test.each([
    ['its id after it was moved', { spotId: 'saved', lat: 1, lon: 1 }],
    ['its exact position', { lat, lon }],
    ['its position when the id was deleted', { spotId: 'deleted', lat, lon }],
  ])('finds a spot by %s', async (_, place) => {
    const { db } = await createDatabaseWithSpot();
    expect(await findSpot(db, place)).toEqual(SAVED_SPOT);
  });

  test('returns null for a position a few metres away', async () => {
    const { db } = await createDatabaseWithSpot();
    expect(await findSpot(db, { lat: lat + 0.0001, lon })).toBeNull();
  });
});
