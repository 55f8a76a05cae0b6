import { readdirSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { memoryDatabase } from '../../test/memoryDatabase';
import { testRuntime } from '../../test/testRuntime';
import { BACKUP_VERSION } from './backupFormat';
import { readBackup } from './readBackup';
import { readUserData, replaceUserData } from './userData';

/** One subdirectory per version, whose database and backup hold the same data. Never edit one. */
const FIXTURE_DIRECTORY = new URL('../../test/releasedFormats/', import.meta.url);
const versions = readdirSync(FIXTURE_DIRECTORY);

test('the current version has fixtures', () => {
  expect(versions).toContain(String(BACKUP_VERSION));
});

describe.each(versions)('version %s', (version) => {
  const readFixture = (name) => readFileSync(new URL(`${version}/${name}`, FIXTURE_DIRECTORY));
  const backupText = readFixture('backup.json').toString();
  const { settings, tables } = JSON.parse(backupText);

  test('its database opens with every value', async () => {
    const { db } = await memoryDatabase({ bytes: readFixture('database.sqlite') });
    expect(await readUserData(db)).toMatchObject({ settings, tables });
  });

  test('its backup restores every value', async () => {
    const runtime = await testRuntime({});
    const file = { sizeBytes: backupText.length, readText: async () => backupText };
    await replaceUserData(runtime, await readBackup(file));
    expect(await readUserData(runtime.db)).toMatchObject({ settings, tables });
  });
});
