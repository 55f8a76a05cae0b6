import { expect, test } from 'vitest';
import { listPoints, parseFile } from '../../test/waypoints';

const GPX = `\uFEFF<?xml version="1.0"?><gpx xmlns="https://www.topografix.com/GPX/1/1">
  <wpt lat="47.5" lon="10.7"><ele>940</ele><name>Lake</name><desc>Lake</desc><cmt>Calm</cmt>
    <extensions><x:gpx><name>Nested</name></x:gpx></extensions></wpt>
  <wpt lat="58.9" lon="-3.4"><name>Sea &amp; Stack</name><sym>Scenic Area</sym></wpt>
  <wpt lat="1" lon="2"><name><![CDATA[007 <b>]]></name></wpt>
  <wpt lat="" lon="2"><name>Lost</name></wpt>
  <rte><name>Drive</name><rtept lat="47.5" lon="10.7"/></rte>
  <trk><trkseg><trkpt lat="1" lon="2"/></trkseg></trk></gpx>`;

test('parses every waypoint, also after a name with an entity', () => {
  expect(listPoints(GPX)).toEqual([
    ['Lake', 47.5, 10.7],
    ['Sea & Stack', 58.9, -3.4],
    ['007 <b>', 1, 2],
  ]);
});

test('lists a waypoint without a position, a route and a track as skipped', () => {
  expect(parseFile(GPX).skipped).toEqual([
    { reason: 'noPosition', name: 'Lost' },
    { reason: 'line', name: 'Drive' },
    { reason: 'line', name: null },
  ]);
});

test('a description that repeats the name is not part of the note', () => {
  expect(parseFile(GPX).waypoints[0].note).toBe('Calm');
});

test('the symbol determines the spot type', () => {
  expect(parseFile(GPX).waypoints[1].type).toBe('viewpoint');
});

test('a missing elevation is null', () => {
  expect(parseFile(GPX).waypoints.map(({ elevationM }) => elevationM)).toEqual([940, null, null]);
});

test('one elevation near zero on all points is treated as unknown', () => {
  const gpx = `<gpx>${'<wpt lat="45" lon="14"><ele>-0.2</ele></wpt>'.repeat(2)}</gpx>`;
  expect(parseFile(gpx).waypoints.map(({ elevationM }) => elevationM)).toEqual([null, null]);
});

test('rejects a file truncated at any length', () => {
  for (let length = 2; length < GPX.length - 1; length++) {
    const truncated = GPX.slice(0, length);
    expect(() => parseFile(truncated), `length ${length}`).toThrow(/malformed|unknownFormat/);
  }
});
