import { readdirSync, readFileSync, statSync } from 'node:fs';
import { findTowns } from '@fellglow/core/search/findTowns';
import { openGazetteer } from '@fellglow/core/search/gazetteerFile';
import { findLandmarkTown } from '@fellglow/core/search/towns';
import { describe, expect, it } from 'vitest';

const assetDirectory = new URL('../../apps/mobile/assets/', import.meta.url);
const { buffer } = new Uint8Array(readFileSync(new URL('gazetteer/towns.bin', assetDirectory)));
const gazetteer = openGazetteer(buffer);
const natureGazetteer = openGazetteer(
  new Uint8Array(readFileSync(new URL('gazetteer/nature.bin', assetDirectory))).buffer,
);

function findBestTown(text, options) {
  return findTowns(gazetteer, { text, language: 'en', limit: 6, ...options })[0];
}

it('keeps the bundled map within 30 MB', () => {
  const mapDirectory = new URL('map/', assetDirectory);
  const sizes = readdirSync(mapDirectory, { recursive: true }).map(
    (name) => statSync(new URL(name, mapDirectory)).size,
  );
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(30_000_000);
});

describe('findTowns on the bundled gazetteer', () => {
  it.each(['munchen', 'MÜNCHEN', 'muenchen', 'Múnich', 'monaco di bav'])(
    'finds Munich as "%s"',
    (text) => {
      expect(findBestTown(text)).toMatchObject({ name: 'Munich', zone: 'Europe/Berlin' });
    },
  );

  it.each([
    ['de', 'München'],
    ['fr', 'Munich'],
    ['es', 'Múnich'],
    ['it', 'Monaco di Baviera'],
  ])('returns the name in language %s', (language, expectedName) => {
    expect(findBestTown('munchen', { language }).name).toBe(expectedName);
  });

  it('matches letters that have no decomposition', () => {
    expect(findBestTown('tromso').name).toBe('Tromsø');
  });

  it('matches a later word of a name', () => {
    expect(findBestTown('chalten').name).toBe('El Chaltén');
  });

  it('ranks a whole name above the last word of a larger town', () => {
    expect(findBestTown('reine')).toMatchObject({ name: 'Reine', country: 'Norway' });
  });

  it('filters by the region after a comma', () => {
    expect(findBestTown('springfield, oreg').region).toBe('Oregon');
  });

  it('ranks a nearby town above a larger namesake', () => {
    expect(findBestTown('portland', { near: { lat: 44, lon: -70 } }).region).toBe('State of Maine');
  });

  it.each(['', ' , ', '%', 'qqqqzz', '🌄'])('finds nothing for "%s"', (text) => {
    expect(findBestTown(text)).toBeUndefined();
  });
});

it.each([
  ['lofoten', { name: 'Lofoten', country: 'Norway', zone: 'Europe/Oslo' }],
  ['tekapo', { name: 'Lake Tekapo', zone: 'Pacific/Auckland' }],
  ['matterhorn', { name: 'Matterhorn', lat: expect.closeTo(45.98, 1) }],
  ['yosemite', { name: 'Yosemite', zone: 'America/Los_Angeles' }],
  ['patagonia', { name: 'Patagonia' }],
])('finds "%s" among the bundled natural features', (text, expected) => {
  expect(findTowns(natureGazetteer, { text, language: 'en', limit: 1 })).toMatchObject([expected]);
});

describe('findLandmarkTown on the bundled gazetteer', () => {
  it('returns the village beside a viewpoint', () => {
    expect(findLandmarkTown(gazetteer, { lat: 47.5646, lon: 13.65 }, 50_000, 'en').name).toBe(
      'Hallstatt',
    );
  });

  it('searches across the date line', () => {
    expect(
      findLandmarkTown(gazetteer, { lat: -16.5, lon: -179.95 }, 150_000, 'en').lon,
    ).toBeGreaterThan(179);
  });

  it.each([
    { lat: -40, lon: -130 },
    { lat: 90, lon: 0 },
  ])('returns null at %o', (position) => {
    expect(findLandmarkTown(gazetteer, position, 150_000, 'en')).toBeNull();
  });
});

it('rejects a truncated gazetteer', () => {
  expect(() => openGazetteer(buffer.slice(0, 1_000_000))).toThrow(RangeError);
});
