import { describe, expect, test } from 'vitest';
import { forecastCache } from '@/db/schema/forecastCache';
import { memoryDatabase } from '../../test/memoryDatabase';
import { createSampleUserData, SAMPLE_SPOT } from '../../test/sampleUserData';
import { testRuntime } from '../../test/testRuntime';
import { readBackup } from './readBackup';
import { serializeBackup } from './serializeBackup';
import { clearDatabase, readUserData, replaceUserData } from './userData';

const CONSENT = { aiConsent: true, aiConsentRecipient: 'own-1', aiProvider: 'own-1' };
const NO_CONSENT = { aiConsent: false, aiConsentRecipient: null, aiProvider: 'builtin' };

async function createPopulatedRuntime(databaseOptions) {
  const { db, sqlite } = await memoryDatabase(databaseOptions);
  const runtime = await testRuntime({}, db);
  await replaceUserData(runtime, createSampleUserData());
  return { runtime, db, sqlite };
}

/** The stored data after it was written to a backup file and read again. */
async function createBackup(db) {
  const text = await serializeBackup({ createdAt: 0, ...(await readUserData(db)) });
  return readBackup({ sizeBytes: text.length, readText: async () => text });
}

function createOtherUserData(spotCount) {
  const spots = Array.from({ length: spotCount }, (_, index) => ({
    ...SAMPLE_SPOT,
    id: `other-${index}`,
  }));
  return createSampleUserData({ settings: { language: 'fr' }, tables: { Spot: spots, Plan: [] } });
}

test('backup, clear and restore give equal data', async () => {
  const { runtime, db } = await createPopulatedRuntime();
  const backup = await createBackup(db);
  await clearDatabase(runtime);
  await replaceUserData(runtime, backup);
  expect(await readUserData(db)).toMatchObject(createSampleUserData());
});

describe('replaceUserData', () => {
  test('replaces the stored rows, also with 5,000 spots', async () => {
    const { runtime, db } = await createPopulatedRuntime();
    const userData = createOtherUserData(5000);
    await replaceUserData(runtime, userData);
    expect((await readUserData(db)).tables).toEqual(userData.tables);
  });

  test('applies the settings at once', async () => {
    const { runtime } = await createPopulatedRuntime();
    await replaceUserData(runtime, createOtherUserData(1));
    expect(runtime.settings.getState().language).toBe('fr');
  });

  test('does not grant the AI consent of the device that made the backup', async () => {
    const { runtime, db } = await createPopulatedRuntime();
    await runtime.settings.update(CONSENT);
    const otherRuntime = await testRuntime({});
    await replaceUserData(otherRuntime, await createBackup(db));
    expect(otherRuntime.settings.getState()).toMatchObject(NO_CONSENT);
  });

  test('keeps the AI consent and provider of this device', async () => {
    const { runtime, db } = await createPopulatedRuntime();
    const backup = await createBackup(db);
    await runtime.settings.update(CONSENT);
    await replaceUserData(runtime, backup);
    expect(runtime.settings.getState()).toMatchObject(CONSENT);
  });

  test('changes nothing when SQLite runs out of space', async () => {
    const { runtime, db } = await createPopulatedRuntime();
    const expected = await readUserData(db);
    // SQLite raises a limit below the current size to that size.
    await db.run('pragma max_page_count = 1');
    await expect(replaceUserData(runtime, createOtherUserData(500))).rejects.toThrow();
    expect(await readUserData(db)).toEqual(expected);
  });

  test.each(['delete from "Plan"', 'insert into "Spot"', 'update "Settings"', 'commit'])(
    'changes nothing when %s fails',
    async (failingStatement) => {
      let isFailureEnabled = false;
      const { runtime, db } = await createPopulatedRuntime({
        beforeStatement(sql) {
          if (isFailureEnabled && sql.startsWith(failingStatement)) throw new Error('I/O error');
        },
      });
      const expected = await readUserData(db);
      isFailureEnabled = true;
      await expect(replaceUserData(runtime, createOtherUserData(1))).rejects.toThrow();
      isFailureEnabled = false;
      expect(await readUserData(db)).toEqual(expected);
    },
  );
});

describe('clearDatabase', () => {
  test('leaves the data of a fresh install', async () => {
    const { runtime, db } = await createPopulatedRuntime();
    await clearDatabase(runtime);
    expect(await readUserData(db)).toEqual(await readUserData((await testRuntime({})).db));
  });

  test('withdraws AI consent', async () => {
    const { runtime } = await createPopulatedRuntime();
    await runtime.settings.update(CONSENT);
    await clearDatabase(runtime);
    expect(runtime.settings.getState()).toMatchObject(NO_CONSENT);
  });

  test('empties the caches', async () => {
    const { runtime, db } = await createPopulatedRuntime();
    await db
      .insert(forecastCache)
      .values({ key: '47.56,10.75', fetchedAt: 0, expiresAt: 0, payload: '{}' });
    await clearDatabase(runtime);
    expect(await db.select().from(forecastCache)).toEqual([]);
  });

  test('leaves no deleted text in the database file', async () => {
    const { runtime, sqlite } = await createPopulatedRuntime();
    await replaceUserData(runtime, createOtherUserData(500));
    await clearDatabase(runtime);
    expect(Buffer.from(sqlite.export()).includes(SAMPLE_SPOT.name)).toBe(false);
  });
});
