import { expect, test, vi } from 'vitest';
import { createSampleUserData, SAMPLE_SPOT } from '../../test/sampleUserData';
import { BACKUP_VERSION, MAX_BACKUP_BYTES } from './backupFormat';
import { readBackup } from './readBackup';
import { serializeBackup } from './serializeBackup';

const createBackup = (overrides) => ({
  createdAt: 1_824_154_900_000,
  ...createSampleUserData(overrides),
});
const readText = (text) => readBackup({ sizeBytes: text.length, readText: async () => text });
const getFailure = (text) =>
  readText(text).then(
    () => null,
    (error) => error.failure,
  );

const BACKUP_TEXT = await serializeBackup(createBackup());

test('a backup reads back equal', async () => {
  expect(await readText(BACKUP_TEXT)).toEqual(createBackup());
});

test('indentation, CRLF line endings and a byte order mark are accepted', async () => {
  const indentedText = JSON.stringify(JSON.parse(BACKUP_TEXT), null, 2);
  const windowsText = `\uFEFF${indentedText.replaceAll('\n', '\r\n')}\r\n`;
  expect(await readText(windowsText)).toEqual(createBackup());
});

test('a table that the backup predates is read as empty', async () => {
  const text = await serializeBackup({ ...createBackup(), tables: { Spot: [SAMPLE_SPOT] } });
  expect((await readText(text)).tables.Plan).toEqual([]);
});

test('a nullable column that the backup predates may be absent', async () => {
  const olderSpot = { ...SAMPLE_SPOT, travelMinutes: undefined };
  const text = await serializeBackup(createBackup({ tables: { Spot: [olderSpot] } }));
  expect((await readText(text)).tables.Spot).toEqual([olderSpot]);
});

test('a backup that ends at any earlier index is truncated', async () => {
  for (let length = 0; length < BACKUP_TEXT.length; length++) {
    expect(await getFailure(BACKUP_TEXT.slice(0, length)), `length ${length}`).toBe('truncated');
  }
});

test('a flipped bit at any index of the data is corrupt', async () => {
  const endIndex = BACKUP_TEXT.lastIndexOf('"checksum"');
  for (let index = BACKUP_TEXT.indexOf('"settings"'); index < endIndex; index++) {
    const flipped = String.fromCharCode(BACKUP_TEXT.charCodeAt(index) ^ 1);
    const text = BACKUP_TEXT.slice(0, index) + flipped + BACKUP_TEXT.slice(index + 1);
    expect(await getFailure(text), `index ${index}`).toBe('corrupt');
  }
});

test.each([
  ['a missing name', { name: undefined }],
  ['a latitude out of range', { lat: 91 }],
  ['a subject longitude out of range', { subjectLon: 181 }],
  ['a number as text', { elevationM: '800' }],
  ['an unknown type', { type: 'volcano' }],
  ['an unknown zone', { zone: 'Alps/Summit' }],
  ['an unknown column', { colour: 'red' }],
])('a spot with %s is corrupt despite a valid checksum', async (_, changes) => {
  const tables = { Spot: [{ ...SAMPLE_SPOT, ...changes }] };
  expect(await getFailure(await serializeBackup(createBackup({ tables })))).toBe('corrupt');
});

test.each([
  ['AI consent', { settings: { aiConsent: true } }],
  ['an entitlement', { tables: { Entitlement: [{ id: 1, status: 'active', trialStart: 0 }] } }],
  ['an unknown language', { settings: { language: 'xx' } }],
  ['a place without a position', { settings: { selectedPlace: { name: 'Ridge' } } }],
  ['a null row', { tables: { Spot: [null] } }],
])('a backup with %s is corrupt despite a valid checksum', async (_, overrides) => {
  expect(await getFailure(await serializeBackup(createBackup(overrides)))).toBe('corrupt');
});

test('a newer version is reported as such, whatever its other fields are', async () => {
  const text = JSON.stringify({ format: 'fellglow-backup', version: BACKUP_VERSION + 1, data: [] });
  expect(await getFailure(text)).toBe('newerVersion');
});

test.each(['<?xml version="1.0"?><gpx/>', '{"type":"FeatureCollection"}', '[]', 'null'])(
  '%s is not a backup',
  async (text) => expect(await getFailure(text)).toBe('notBackup'),
);

test('an oversized file is refused without being read', async () => {
  const file = { sizeBytes: MAX_BACKUP_BYTES + 1, readText: vi.fn() };
  await expect(readBackup(file)).rejects.toMatchObject({ failure: 'tooLarge' });
  expect(file.readText).not.toHaveBeenCalled();
});

test('a failed read is reported as unreadable', async () => {
  const file = { sizeBytes: 1, readText: vi.fn().mockRejectedValue(new Error('No such file')) };
  await expect(readBackup(file)).rejects.toMatchObject({ failure: 'unreadable' });
});

test('a backup whose UTF-8 size is over the limit is not written', async () => {
  const tables = { Spot: [{ ...SAMPLE_SPOT, note: 'ö'.repeat(MAX_BACKUP_BYTES / 2) }] };
  await expect(serializeBackup(createBackup({ tables }))).rejects.toMatchObject({
    failure: 'tooLarge',
  });
});
