import assert from 'node:assert/strict';
import { FEATURE_ZOOMS, featureTileSchema } from '@fellglow/core/api/features';
import { POI_TILE_ZOOM, poisSchema } from '@fellglow/core/api/pois';
import { roughDistanceM } from '@fellglow/core/geo/geodesy';
import { tileAt, tileBounds, tileKey, type TileId } from '@fellglow/core/geo/tiles';
import type { Instance } from '@fellglow/server/test/instance';
import { convertElement, listPoints, type RecordedElement } from './overpassRecording';
import type { RecordingChecker } from './recording';
import { assertClose, expectSourceError, getExpectedErrorCode, runWithReplay } from './replay';

const MAX_DUPLICATE_DISTANCE_M = 300;

const getId = ({ type, id }: RecordedElement) => `${type}/${id}`;

function listTiles(elements: RecordedElement[], zoom: number): TileId[] {
  const tiles = elements.flatMap(listPoints).map((point) => tileAt(point, zoom));
  return [...new Map(tiles.map((tile) => [tileKey(tile), tile])).values()];
}

function fetchFeatureTiles(api: Instance, elements: RecordedElement[], zoom: number) {
  return Promise.all(
    listTiles(elements, zoom).map(async (tile) =>
      featureTileSchema.parse(await api.getJson(`/features/${tileKey(tile)}`)),
    ),
  );
}

/** A multi-part building's further parts have an index after the element's id. */
function assertSameIds(features: { id: string }[], expected: RecordedElement[]) {
  const ids = features.map(({ id }) => id.split('/').slice(0, 2).join('/'));
  assert.deepEqual(new Set(ids), new Set(expected.map(getId)));
}

/** Compares only tags in plain metres. Unit tests cover the other formats. */
function assertMetres(label: string, actualM: number | null | undefined, tagValue = '') {
  if (/^[\d.]+ ?m?$/.test(tagValue)) assertClose(label, actualM, parseFloat(tagValue), 0.5);
}

async function checkPeaks(api: Instance, elements: RecordedElement[]): Promise<string> {
  const peaks = (await fetchFeatureTiles(api, elements, FEATURE_ZOOMS.peaks)).flatMap(
    (tile) => tile.peaks,
  );
  const expected = elements.filter(
    ({ tags }) => tags?.name && /^(peak|volcano)$/.test(tags.natural ?? ''),
  );
  assertSameIds(peaks, expected);
  for (const element of expected) {
    const peak = peaks.find(({ id }) => id === getId(element));
    assertMetres(`${getId(element)} elevationM`, peak?.elevationM, element.tags?.ele);
  }
  return `${peaks.length} peaks`;
}

async function checkWater(api: Instance, elements: RecordedElement[]): Promise<string> {
  const water = (await fetchFeatureTiles(api, elements, FEATURE_ZOOMS.land)).flatMap(
    (tile) => tile.water,
  );
  const expected = elements.filter(
    ({ tags }) =>
      tags?.natural === 'water' &&
      tags.leisure !== 'swimming_pool' &&
      tags.water !== 'wastewater' &&
      !tags.amenity,
  );
  assertSameIds(water, expected);
  return `${expected.length} water bodies`;
}

async function checkBuildings(api: Instance, elements: RecordedElement[]): Promise<string> {
  const tiles = await fetchFeatureTiles(api, elements, FEATURE_ZOOMS.buildings);
  const buildings = tiles.flatMap((tile) => tile.buildings);
  const expected = elements.filter(
    ({ tags, geometry, members }) =>
      tags?.building && tags.location !== 'underground' && (geometry || members),
  );
  assertSameIds(buildings, expected);
  for (const element of expected) {
    const building = buildings.find(({ id }) => id === getId(element));
    assertMetres(`${getId(element)} heightM`, building?.heightM, element.tags?.height);
  }
  const taggedCount = buildings.filter(({ heightIsGuess }) => !heightIsGuess).length;
  return `${buildings.length} buildings (${taggedCount} with a height)`;
}

async function checkPois(api: Instance, elements: RecordedElement[]): Promise<string> {
  const requests = listTiles(elements, POI_TILE_ZOOM)
    .map(tileBounds)
    .map(({ west, south, east, north }) => api.getJson(`/pois?bbox=${[west, south, east, north]}`));
  const pois = poisSchema.parse((await Promise.all(requests)).flat());
  const expected = elements.filter(
    ({ tags = {} }) =>
      tags.tourism === 'viewpoint' ||
      tags.waterway === 'waterfall' ||
      tags.historic === 'castle' ||
      tags.man_made === 'bridge' ||
      tags.bridge,
  );
  for (const element of expected) {
    const [position] = listPoints(element);
    const isListed = pois.some((poi) => roughDistanceM(poi, position) < MAX_DUPLICATE_DISTANCE_M);
    assert(isListed, `${getId(element)} is missing from the photo points`);
  }
  assert.deepEqual(
    pois.filter(({ osmId }) => !expected.map(getId).includes(osmId)),
    [],
  );
  return `${pois.length} photo points (${expected.length - pois.length} duplicates merged)`;
}

export const overpassChecker: RecordingChecker = {
  acceptsRecording: ({ source }) => source === 'overpass',
  checkRecording({ status, body }) {
    const getEnv = (url: string) => ({ OVERPASS_URL: url });
    const errorCode =
      getExpectedErrorCode(status) ?? (body.includes('"runtime error') ? 'server_error' : null);
    if (errorCode) {
      return runWithReplay({ status, getBody: () => body, getEnv }, ({ sources }) =>
        expectSourceError(sources.pois.fetchValue({ z: POI_TILE_ZOOM, x: 0, y: 0 }), errorCode),
      );
    }

    const recorded: { elements: RecordedElement[] } = JSON.parse(body.toString());
    const elements = recorded.elements.map(convertElement);
    const getBody = () => JSON.stringify({ ...recorded, elements });
    return runWithReplay({ status, getBody, getEnv }, async ({ api, sources }) => {
      if (elements.length === 0) {
        assert.deepEqual(await sources.pois.fetchValue({ z: POI_TILE_ZOOM, x: 0, y: 0 }), []);
        return 'an empty result, not an outage';
      }
      const checks = [checkPeaks, checkWater, checkBuildings, checkPois];
      return (await Promise.all(checks.map((checkLayer) => checkLayer(api, elements)))).join(', ');
    });
  },
};
