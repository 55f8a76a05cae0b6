import type { Poi, PoiType } from '@fellglow/core/api/pois';
import { roughDistanceM } from '@fellglow/core/geo/geodesy';
import { containsPosition } from '../bounds';
import { getElementId, getElementPosition, type OsmElement, type Tags } from './elements';
import type { OverpassLayer } from './layer';
import { readDirectionDeg, readElevationM } from './tags';

/** One object mapped twice, such as a tower's node and its outline. */
const DUPLICATE_DISTANCE_M = 15;
/** One object mapped in parts, such as the carriageways of a bridge. */
const SAME_NAME_DUPLICATE_DISTANCE_M = 300;

function getPoiType(tags: Tags): PoiType | null {
  if (tags.historic === 'castle') return 'castle';
  if (tags.waterway === 'waterfall') return 'waterfall';
  if (tags.tourism === 'viewpoint') return 'viewpoint';
  if (tags.man_made === 'bridge' || (tags.bridge && tags.bridge !== 'no')) return 'bridge';
  return null;
}

function readPoi(element: OsmElement): Poi | null {
  const { tags } = element;
  const type = getPoiType(tags);
  const position = getElementPosition(element);
  if (!type || !position) return null;
  return {
    osmId: getElementId(element),
    // The `name` of a bridge way is often that of the road or railway.
    name: tags['bridge:name'] ?? tags.name ?? null,
    ...position,
    type,
    elevationM: readElevationM(tags) ?? undefined,
    viewAzimuthDeg: type === 'viewpoint' ? readDirectionDeg(tags) : undefined,
  };
}

function isDuplicate(a: Poi, b: Poi): boolean {
  if (a.type !== b.type) return false;
  const hasSameName = a.name !== null && a.name === b.name;
  return (
    roughDistanceM(a, b) < (hasSameName ? SAME_NAME_DUPLICATE_DISTANCE_M : DUPLICATE_DISTANCE_M)
  );
}

/** Prefers a named point to its unnamed duplicate. */
function removeDuplicates(pois: Poi[]): Poi[] {
  const namedFirst = pois.toSorted((a, b) => Number(a.name === null) - Number(b.name === null));
  const unique: Poi[] = [];
  for (const poi of namedFirst) {
    if (!unique.some((other) => isDuplicate(poi, other))) unique.push(poi);
  }
  return unique;
}

export const poiLayer: OverpassLayer<Poi[]> = {
  // Most `bridge` ways are culverts and overpasses, so only the notable ones are requested.
  buildStatements: (bbox) => `(
    nwr[tourism=viewpoint](${bbox});
    nwr[waterway=waterfall](${bbox});
    nwr[historic=castle](${bbox});
    nwr[man_made=bridge](${bbox});
    way[bridge][bridge!=no]["bridge:name"](${bbox});
    way[bridge][bridge!=no][wikidata](${bbox});
    way[bridge=covered](${bbox});
  ); out tags center;`,
  readElements: (elements, bounds) =>
    removeDuplicates(
      elements
        .flatMap((element) => readPoi(element) ?? [])
        .filter((poi) => containsPosition(bounds, poi)),
    ),
};
