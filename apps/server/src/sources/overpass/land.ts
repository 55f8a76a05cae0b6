import type { FeatureTile, LonLat, Water } from '@fellglow/core/api/features';
import type { Bounds } from '@fellglow/core/geo/tiles';
import { roundTo } from '@fellglow/core/math/scalar';
import { area } from '@turf/area';
import { clipLine, clipPolygons } from './clip';
import { getElementId, type OsmElement } from './elements';
import type { OverpassLayer } from './layer';
import { readPolygons, splitIntoLines } from './polygons';

type Path = FeatureTile['paths'][number];

const HIGHWAY_TYPES: { kind: Path['kind']; values: string[] }[] = [
  {
    kind: 'road',
    values: [
      'motorway',
      'trunk',
      'primary',
      'secondary',
      'tertiary',
      'unclassified',
      'residential',
    ],
  },
  { kind: 'track', values: ['track'] },
  { kind: 'trail', values: ['path', 'footway', 'bridleway', 'steps'] },
];
const HIGHWAY_PATTERN = `^(${HIGHWAY_TYPES.flatMap(({ values }) => values).join('|')})$`;

const RIVER_TYPES = ['river', 'stream', 'rapids', 'canal', 'ditch', 'drain'];
const M2_PER_KM2 = 1e6;

/** Swimming pools, fountains and sewage basins are also tagged `natural=water`. */
function isOpenWater({ tags }: OsmElement): boolean {
  const isFacility =
    tags.leisure === 'swimming_pool' || tags.water === 'wastewater' || 'amenity' in tags;
  return tags.natural === 'water' && !isFacility;
}

function readWater(element: OsmElement, bounds: Bounds): Water {
  const polygons = readPolygons(element);
  return {
    id: getElementId(element),
    name: element.tags.name ?? null,
    kind: RIVER_TYPES.includes(element.tags.water) ? 'river' : 'lake',
    areaKm2: roundTo(area({ type: 'MultiPolygon', coordinates: polygons }) / M2_PER_KM2, 4),
    polygons: clipPolygons(polygons, bounds),
  };
}

function readLines(element: OsmElement, bounds: Bounds): LonLat[][] {
  if (element.type !== 'way') return [];
  return splitIntoLines(element.geometry).flatMap((line) => clipLine(line, bounds));
}

function readPaths(element: OsmElement, bounds: Bounds): Path[] {
  const kind = HIGHWAY_TYPES.find(({ values }) => values.includes(element.tags.highway))?.kind;
  return kind ? readLines(element, bounds).map((line) => ({ kind, line })) : [];
}

export const landLayer: OverpassLayer<Pick<FeatureTile, 'water' | 'coastlines' | 'paths'>> = {
  // Water is requested unclipped: a partial ring gives neither the area nor which side is water.
  buildStatements: (bbox) => `wr[natural=water](${bbox}); out geom;
  (
    way[natural=coastline](${bbox});
    way[highway~"${HIGHWAY_PATTERN}"][footway!~"^(sidewalk|crossing)$"](${bbox});
  ); out geom(${bbox});`,
  readElements: (elements, bounds) => ({
    water: elements
      .filter(isOpenWater)
      .map((element) => readWater(element, bounds))
      .filter(({ polygons }) => polygons.length > 0),
    coastlines: elements
      .filter(({ tags }) => tags.natural === 'coastline')
      .flatMap((element) => readLines(element, bounds)),
    paths: elements.flatMap((element) => readPaths(element, bounds)),
  }),
};
