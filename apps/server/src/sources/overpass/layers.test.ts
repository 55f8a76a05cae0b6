import { describe, expect, it } from 'vitest';
import { buildingLayer } from './buildings';
import { landLayer } from './land';
import { poiLayer } from './pois';
import { readPolygons } from './polygons';

const BOUNDS = { west: 0, south: 0, east: 1, north: 1 };

const toGeometry = (points) => points.map((point) => point && { lon: point[0], lat: point[1] });
const createSquare = (min, max) => [
  [min, min],
  [max, min],
  [max, max],
  [min, max],
  [min, min],
];
const createWay = (points, tags) => ({ type: 'way', id: 1, geometry: toGeometry(points), tags });
const createNode = (id, lat, tags) => ({ type: 'node', id, lat, lon: 0.5, tags });

function createRelation(members) {
  const toMember = ([role, points]) => ({ role, geometry: toGeometry(points) });
  return { type: 'relation', id: 1, members: members.map(toMember), tags: {} };
}

describe('readPolygons', () => {
  it('joins ways of either direction into a ring', () => {
    const relation = createRelation([
      [
        'outer',
        [
          [0, 0],
          [1, 0],
        ],
      ],
      [
        'outer',
        [
          [0, 0],
          [0, 1],
          [1, 1],
        ],
      ],
      [
        'outer',
        [
          [1, 0],
          [1, 1],
        ],
      ],
    ]);
    expect(readPolygons(relation)).toEqual([[createSquare(0, 1)]]);
  });

  it('assigns a hole to the outer ring that contains it', () => {
    const [small, large, hole] = [createSquare(0, 1), createSquare(2, 5), createSquare(3, 4)];
    const relation = createRelation([
      ['inner', hole],
      ['outer', small],
      ['outer', large],
    ]);
    expect(readPolygons(relation)).toEqual([[small], [large, hole]]);
  });

  it('discards a ring that does not close', () => {
    expect(readPolygons(createWay(createSquare(0, 1).slice(0, 4), {}))).toEqual([]);
  });
});

describe('landLayer', () => {
  const readWay = (points, tags) => landLayer.readElements([createWay(points, tags)], BOUNDS);

  it('clips water to the tile', () => {
    const [{ polygons }] = readWay(createSquare(0.9, 1.1), { natural: 'water' }).water;
    expect(new Set(polygons.flat(3))).toEqual(new Set([0.9, 1]));
  });

  it('gives the area of the whole water body', () => {
    const [{ areaKm2 }] = readWay(createSquare(0.9, 1.1), { natural: 'water' }).water;
    expect(areaKm2).toBeCloseTo((0.2 * 111.19) ** 2, 0);
  });

  it('classifies flowing water as a river', () => {
    const { water } = readWay(createSquare(0.1, 0.2), { natural: 'water', water: 'river' });
    expect(water).toMatchObject([{ kind: 'river' }]);
  });

  it('omits swimming pools', () => {
    const { water } = readWay(createSquare(0.1, 0.2), {
      natural: 'water',
      leisure: 'swimming_pool',
    });
    expect(water).toEqual([]);
  });

  it('keeps the direction of a clipped coastline', () => {
    const { coastlines } = readWay(
      [
        [2, 0.5],
        [-1, 0.5],
      ],
      { natural: 'coastline' },
    );
    expect(coastlines).toEqual([
      [
        [1, 0.5],
        [0, 0.5],
      ],
    ]);
  });

  it('splits a path at null points', () => {
    const first = [
      [0.1, 0.1],
      [0.2, 0.1],
    ];
    const second = [
      [0.2, 0.3],
      [0.1, 0.3],
    ];
    expect(readWay([...first, null, ...second], { highway: 'path' }).paths).toEqual([
      { kind: 'trail', line: first },
      { kind: 'trail', line: second },
    ]);
  });
});

it('puts a building on a tile boundary in exactly one tile, unclipped', () => {
  const outline = createSquare(0.9999, 1.0001);
  const elements = [createWay(outline, { building: 'yes' })];
  expect(buildingLayer.readElements(elements, BOUNDS).buildings).toMatchObject([{ outline }]);
  expect(buildingLayer.readElements(elements, { ...BOUNDS, west: 1, east: 2 }).buildings).toEqual(
    [],
  );
});

describe('poiLayer', () => {
  const readIds = (elements) => poiLayer.readElements(elements, BOUNDS).map(({ osmId }) => osmId);

  it('reads a relation at its centre', () => {
    const center = { lat: 0.5, lon: 0.5 };
    const castle = { type: 'relation', id: 7, center, members: [], tags: { historic: 'castle' } };
    expect(poiLayer.readElements([castle], BOUNDS)).toMatchObject([
      { osmId: 'relation/7', type: 'castle', ...center },
    ]);
  });

  it('prefers bridge:name to the name of the railway', () => {
    const bridge = createNode(1, 0.5, {
      bridge: 'yes',
      name: 'Main Line',
      'bridge:name': 'High Viaduct',
    });
    expect(poiLayer.readElements([bridge], BOUNDS)).toMatchObject([{ name: 'High Viaduct' }]);
  });

  it('keeps the named one of two viewpoints 1 m apart', () => {
    const unnamed = createNode(1, 0.5, { tourism: 'viewpoint' });
    const named = createNode(2, 0.50001, { tourism: 'viewpoint', name: 'Tower' });
    expect(readIds([unnamed, named])).toEqual(['node/2']);
  });

  it('keeps two unnamed viewpoints 100 m apart', () => {
    const tags = { tourism: 'viewpoint' };
    expect(readIds([createNode(1, 0.5, tags), createNode(2, 0.5009, tags)])).toEqual([
      'node/1',
      'node/2',
    ]);
  });
});
