import type { Building } from '@fellglow/core/api/features';
import { roundTo } from '@fellglow/core/math/scalar';
import { containsPosition } from '../bounds';
import { getElementId, type OsmElement } from './elements';
import type { OverpassLayer } from './layer';
import { readPolygons } from './polygons';
import { readBuildingHeight } from './tags';

/** About 0.1 m. */
const COORDINATE_DECIMALS = 6;

/** One building per outer ring. Courtyards do not affect a skyline, so holes are dropped. */
function readBuildings(element: OsmElement): Building[] {
  const { tags } = element;
  if (!tags.building || tags.building === 'no' || tags.location === 'underground') return [];
  const id = getElementId(element);
  return readPolygons(element).map(([outerRing], index) => ({
    id: index === 0 ? id : `${id}/${index}`,
    outline: outerRing.map(([lon, lat]) => [
      roundTo(lon, COORDINATE_DECIMALS),
      roundTo(lat, COORDINATE_DECIMALS),
    ]),
    ...readBuildingHeight(tags),
  }));
}

/** A building is not clipped. It belongs to the tile that contains its first vertex. */
export const buildingLayer: OverpassLayer<{ buildings: Building[] }> = {
  buildStatements: (bbox) => `(
    way[building][building!=no](${bbox});
    rel[building][building!=no][type=multipolygon](${bbox});
  ); out geom;`,
  readElements: (elements, bounds) => ({
    buildings: elements.flatMap(readBuildings).filter(({ outline }) => {
      const [lon, lat] = outline[0];
      return containsPosition(bounds, { lat, lon });
    }),
  }),
};
