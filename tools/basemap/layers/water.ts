import type { LonLat } from '@fellglow/core/api/features';
import { toTileSpace } from '@fellglow/core/geo/tiles';
import type { Feature } from 'geojson';
import clipperLib, { type PolyNode } from 'js-angusj-clipper';
import type { Archive } from '../pmtiles';
import { readShorelines, type Shoreline } from '../sources/shorelines';
import {
  BUFFER,
  EXTENT,
  createLayer,
  TILE_SIZE_PX,
  buildVectorArchive,
  type Layer,
} from './vectorTiles';

type Ring = [x: number, y: number][];

const MIN_ISLAND_AREA_PX2 = 3;
const MIN_LAKE_AREA_PX2 = 12;
const TILE_RING: Ring = [
  [-BUFFER, -BUFFER],
  [EXTENT + BUFFER, -BUFFER],
  [EXTENT + BUFFER, EXTENT + BUFFER],
  [-BUFFER, EXTENT + BUFFER],
];

const clipper = await clipperLib.loadNativeClipperLibInstanceAsync(
  clipperLib.NativeClipperLibRequestedFormat.WasmOnly,
);

function getZoomZeroAreaPx2(ring: LonLat[]): number {
  const points = ring.map(([lon, lat]) => toTileSpace({ lat, lon }, 0));
  const doubleArea = points
    .slice(1)
    .reduce((sum, { x, y }, last) => sum + (x - points[last].x) * (y + points[last].y), 0);
  return (Math.abs(doubleArea) / 2) * TILE_SIZE_PX ** 2;
}

function createShoreFeature({ isCoast, ring }: Shoreline): Feature {
  const minAreaPx2 = isCoast ? MIN_ISLAND_AREA_PX2 : MIN_LAKE_AREA_PX2;
  return {
    type: 'Feature',
    properties: { minZoom: Math.log2(minAreaPx2 / getZoomZeroAreaPx2(ring)) / 2 },
    geometry: { type: 'Polygon', coordinates: [ring] },
  };
}

/** Each outer ring, then its holes, then whatever lies inside those holes. */
function flattenPolyTree({ childs: outers }: PolyNode): Ring[] {
  const toClosedRing = ({ contour }: PolyNode): Ring =>
    [...contour, contour[0]].map(({ x, y }) => [x, y]);
  return outers.flatMap((outer) => [
    toClosedRing(outer),
    ...outer.childs.map(toClosedRing),
    ...outer.childs.flatMap(flattenPolyTree),
  ]);
}

/** Every shoreline separates land from water, so the water is the even-odd fill of all rings. */
function createWaterLayer(shorelines: Shoreline[], frame: Ring[]): Layer {
  const outlines = createLayer(shorelines.map(createShoreFeature));
  return (tile) => {
    const rings = [...frame, ...outlines(tile).flatMap(({ geometry }) => geometry as Ring[])];
    const paths = rings
      .map((ring) => ring.map(([x, y]) => ({ x, y })))
      .filter((path) => clipper.area(path) !== 0);
    if (paths.length === 0) return [];
    const geometry = flattenPolyTree(
      clipper.clipToPolyTree({
        clipType: clipperLib.ClipType.Union,
        subjectFillType: clipperLib.PolyFillType.EvenOdd,
        subjectInputs: [{ data: paths, closed: true }],
      }),
    );
    return geometry.length > 0 ? [{ type: 3, tags: {}, geometry }] : [];
  };
}

/** GSHHG is under the LGPL, so it is kept in a separate, replaceable archive. */
export async function buildWaterArchive(sourceDirectory: string): Promise<Archive> {
  const shorelines = await readShorelines(sourceDirectory);
  const coasts = shorelines.filter(({ isCoast }) => isCoast);
  const lakeShores = shorelines.filter(({ isCoast }) => !isCoast);
  return buildVectorArchive(
    { sea: createWaterLayer(coasts, [TILE_RING]), lakes: createWaterLayer(lakeShores, []) },
    'GSHHG 2.3.7 by Paul Wessel and Walter H. F. Smith, LGPL 3 or later',
  );
}
