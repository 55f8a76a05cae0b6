import { featureTileSchema } from '@fellglow/core/api/features';
import { forecastSchema } from '@fellglow/core/api/forecast';
import { poisSchema } from '@fellglow/core/api/pois';
import { tileAt } from '@fellglow/core/geo/tiles';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { startFixture } from '../test/fixture';
import { AI_REQUEST, RIDGE } from '../test/sourceBodies';
import { SourceError } from './sources/sourceError';
import { createSources } from './sources/sources';

const RUN_OPTIONS = { seed: 2027, numRuns: 150 };

const JSON_TOKEN = /"[^"]*"|-?[\d.]+|null/g;
const tokenEdits = fc.array(
  fc.record({
    index: fc.nat(),
    text: fc.oneof(
      fc.json({ maxDepth: 1 }),
      fc.constantFrom('null', 'nan', '1e999', '-1', '"__proto__"', ''),
    ),
  }),
  { maxLength: 3 },
);

function applyTokenEdits(json, edits) {
  const tokenCount = json.match(JSON_TOKEN).length;
  const textByIndex = new Map(edits.map(({ index, text }) => [index % tokenCount, text]));
  let tokenIndex = 0;
  return json.replace(JSON_TOKEN, (token) => textByIndex.get(tokenIndex++) ?? token);
}

describe('routes never respond with 5xx to fuzzed input', () => {
  const segment = fc.oneof(
    { arbitrary: fc.nat(15).map(String), weight: 6 },
    fc.double().map(String),
    fc.string().map(encodeURIComponent),
    fc.constantFrom('%', '%00', '0.png', '..%2F'),
  );

  async function checkRequests(arbitrary, sendRequest) {
    const { api } = await startFixture({ env: { QUESTIONS_PER_MINUTE: '0' } });
    const property = fc.asyncProperty(arbitrary, async (input) => {
      expect((await sendRequest(api, input)).status).toBeLessThan(500);
    });
    await fc.assert(property, RUN_OPTIONS);
  }

  it.each([
    ['/forecast', RIDGE],
    ['/ai', AI_REQUEST],
  ])('the body of POST %s', (path, validBody) =>
    checkRequests(tokenEdits, (api, edits) =>
      api.post(path, null, { body: applyTokenEdits(JSON.stringify(validBody), edits) }),
    ),
  );

  it('the headers of POST /forecast', () => {
    const headers = fc.dictionary(
      fc.constantFrom(
        'Content-Type',
        'Content-Encoding',
        'Accept-Encoding',
        'Origin',
        'X-Forwarded-For',
      ),
      fc.oneof(fc.string(), fc.constantFrom('gzip', 'br', 'application/json; charset=utf-7')),
    );
    return checkRequests(headers, (api, input) => api.post('/forecast', RIDGE, { headers: input }));
  });

  it.each(['/terrain', '/features'])('the tile of GET %s', (path) =>
    checkRequests(fc.tuple(segment, segment, segment), (api, tile) =>
      api.get(`${path}/${tile.join('/')}`),
    ),
  );

  it('the bbox of GET /pois', () => {
    const degrees = fc.oneof(segment, fc.constantFrom('-180', '180', '-90', '90'));
    return checkRequests(fc.tuple(degrees, degrees, degrees, degrees), (api, bbox) =>
      api.get(`/pois?bbox=${bbox}`),
    );
  });
});

describe('adapters turn a fuzzed response into valid data or a SourceError', () => {
  const { shape } = forecastSchema;
  const ring = [
    [0, 0],
    [0, 1],
    [1, 1],
    [1, 0],
    [0, 0],
  ].map(([north, east]) => ({
    lat: RIDGE.lat + north / 1000,
    lon: RIDGE.lon + east / 1000,
  }));
  const overpassJson = JSON.stringify({
    elements: [
      { type: 'node', id: 1, ...RIDGE, tags: { natural: 'peak', name: 'A', ele: '2000' } },
      { type: 'way', id: 2, center: RIDGE, tags: { tourism: 'viewpoint', direction: 'NE' } },
      {
        type: 'way',
        id: 3,
        geometry: ring,
        tags: { building: 'yes', height: '9', highway: 'path' },
      },
      {
        type: 'relation',
        id: 4,
        members: [{ role: 'outer', geometry: ring }],
        tags: { natural: 'water' },
      },
    ],
  });

  async function expectValidOrSourceError(fetchedValue, schema) {
    const outcome = await fetchedValue.catch((error) => error);
    expect(outcome).toEqual(expect.schemaMatching(schema.optional().or(z.instanceof(SourceError))));
  }

  it.each([
    [
      'columns',
      'weather',
      { position: RIDGE, model: 'gfs', levelsHpa: [850] },
      shape.models.element,
    ],
    ['recentMean', 'weather', RIDGE, shape.recentMean],
    ['aerosols', 'aerosols', RIDGE, shape.aerosolOpticalDepth],
    ['sea', 'marine', RIDGE, shape.sea],
    ['metars', 'metar', RIDGE, shape.metars],
    ['kp', 'kp', null, shape.kp],
    ['pois', 'overpass', tileAt(RIDGE, 9), poisSchema],
    ['features', 'overpass', tileAt(RIDGE, 8), featureTileSchema],
    ['features', 'overpass', tileAt(RIDGE, 12), featureTileSchema],
    ['features', 'overpass', tileAt(RIDGE, 14), featureTileSchema],
  ])('%s from %s for %j', async (datasetName, source, query, schema) => {
    const { api, sources } = await startFixture({ env: { METAR_CALLS_PER_MINUTE: '0' } });
    const dataset = createSources(api.dependencies)[datasetName];
    const property = fc.asyncProperty(tokenEdits, (edits) => {
      sources.responders[source] = (response, validBody) =>
        response.end(
          applyTokenEdits(source === 'overpass' ? overpassJson : validBody.toString(), edits),
        );
      return expectValidOrSourceError(dataset.fetchValue(query), schema);
    });
    await fc.assert(property, RUN_OPTIONS);
  });

  it('terrain never yields wrong heights from a corrupt PNG', async () => {
    const { api, sources } = await startFixture();
    const { terrain } = createSources(api.dependencies);
    const tile = tileAt(RIDGE, 9);
    const expected = await terrain.fetchValue(tile);
    const schema = z
      .instanceof(Int16Array)
      .refine((heights) => heights.every((heightM, index) => heightM === expected[index]));
    const property = fc.asyncProperty(fc.nat(), fc.nat(255), (index, byte) => {
      sources.responders.terrain = (response, validBody) => {
        validBody[index % validBody.length] = byte;
        response.end(validBody);
      };
      return expectValidOrSourceError(terrain.fetchValue(tile), schema);
    });
    await fc.assert(property, RUN_OPTIONS);
  });
});
