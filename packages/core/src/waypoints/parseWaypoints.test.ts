import fc from 'fast-check';
import { zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { parseFile } from '../../test/waypoints';
import { isValidPosition } from '../geo/coordinates';
import { ImportError } from './importError';
import { parseWaypoints } from './parseWaypoints';

describe.each([
  ['CSV', (count) => `lat,lon\n${'1,2\n'.repeat(count)}`],
  ['GPX', (count) => `<gpx>${'<wpt lat="1" lon="2"/>'.repeat(count)}</gpx>`],
])('the point limit for %s', (_, createFile) => {
  test('accepts 10,000 points', () => {
    expect(parseFile(createFile(10_000)).waypoints).toHaveLength(10_000);
  });

  test('rejects 10,001 points', () => {
    expect(() => parseFile(createFile(10_001))).toThrow(/tooManyPoints/);
  });
});

describe('the size limit', () => {
  const oversized = new Uint8Array(20 * 2 ** 20 + 1);

  test('rejects a file over 20 MB in the first step', () => {
    expect(() => parseWaypoints(oversized).next()).toThrow(/tooLarge/);
  });

  test('rejects an archive over 20 MB uncompressed in the first step', () => {
    const kmz = zipSync({ 'doc.kml': oversized }, { level: 1 });
    expect(() => parseWaypoints(kmz).next()).toThrow(/tooLarge/);
  });
});

test.each(['Dear diary', '<html></html>', '{"version": 1}'])('rejects the content %s', (file) => {
  expect(() => parseFile(file)).toThrow(/unknownFormat/);
});

test('rejects a blank file', () => {
  expect(() => parseFile(' \r\n')).toThrow(/empty/);
});

test.each([
  ['CSV', 'name;lat;lon;ele\n"A";47,5;10,7;940\nB;-3,5;151,2;'],
  ['GPX', '<gpx><wpt lat="47.5" lon="10.7"><name>A &amp; B</name></wpt></gpx>'],
  ['KML', '<kml><Placemark><Point><coordinates>10.7,47.5</coordinates></Point></Placemark></kml>'],
  ['GeoJSON', '{"features":[{"geometry":{"type":"Point","coordinates":[10.7,47.5]}}]}'],
])('corrupted %s gives valid positions or an ImportError', (_, text) => {
  const index = fc.nat(text.length);
  const property = fc.property(index, fc.nat(5), fc.string(), (start, length, replacement) => {
    try {
      const corrupted = text.slice(0, start) + replacement + text.slice(start + length);
      return parseFile(corrupted).waypoints.every(isValidPosition);
    } catch (error) {
      return error instanceof ImportError;
    }
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
