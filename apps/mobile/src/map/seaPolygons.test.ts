import { expect, it } from 'vitest';
import { buildSeaPolygons } from './seaPolygons';

const bounds = { west: 0, south: 0, east: 10, north: 10 };

function parseLine(text) {
  return text.split(' ').map((point) => point.split(',').map(Number));
}

function getRingArea(ring) {
  const terms = ring.slice(1).map(([x, y], index) => (x - ring[index][0]) * (y + ring[index][1]));
  return Math.abs(terms.reduce((sum, term) => sum + term)) / 2;
}

/** The area of each ring of each sea polygon. */
function getSeaAreas(...lines) {
  return (
    buildSeaPolygons(lines.map(parseLine), bounds)?.map((rings) => rings.map(getRingArea)) ?? null
  );
}

it('puts the sea east of a northbound coastline', () => {
  expect(getSeaAreas('3,0 3,10')).toEqual([[70]]);
});

it('puts the sea west of a southbound coastline', () => {
  expect(getSeaAreas('3,10 3,0')).toEqual([[30]]);
});

it('joins pieces given in any order', () => {
  expect(getSeaAreas('3,7 3,10', '3,0 3,4', '3,4 3,7')).toEqual([[70]]);
});

it('makes one polygon of a strait', () => {
  expect(getSeaAreas('4,0 4,10', '6,10 6,0')).toEqual([[20]]);
});

it('surrounds a peninsula that enters and leaves by the same side', () => {
  expect(getSeaAreas('6,0 6,5 4,5 4,0')).toEqual([[90]]);
});

it('surrounds a lone island', () => {
  expect(getSeaAreas('7,1 9,1 9,3 7,3 7,1')).toEqual([[100, 4]]);
});

it('cuts an island only from the polygon that contains it', () => {
  expect(getSeaAreas('2,10 2,0', '6,0 6,10', '7,1 9,1 9,3', '9,3 7,3 7,1')).toEqual([
    [20],
    [40, 4],
  ]);
});

it('returns null for a coastline with a gap', () => {
  expect(getSeaAreas('3,0 3,4', '3,5 3,10')).toBeNull();
});

it('returns null without a coastline', () => {
  expect(getSeaAreas()).toBeNull();
});
