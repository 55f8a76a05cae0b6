import { FEATURE_ZOOMS } from '@fellglow/core/api/features';
import { destination } from '@fellglow/core/geo/geodesy';
import { positionKey, type LatLon } from '@fellglow/core/geo/place';
import { fromTileSpace, tileKey, tileWidthM, type TileId } from '@fellglow/core/geo/tiles';
import { seededRandom } from '@fellglow/core/math/random';
import { mix } from '@fellglow/core/math/scalar';
import { sampleLand } from '../land/landTile';
import { getElementPoints, createWay, type Element, type Tags } from './elements';

const PLOT_M = 42;
const HAMLETS_PER_TILE = 0.6;
const MAX_SETTLED_RISE = 0.2;
const CHURCH = { building: 'church', height: '24' };
const CORNERS = [
  [-1, -1],
  [1, -1],
  [1, 1],
  [-1, 1],
  [-1, -1],
];

/** As on the real map, few have a height. */
function createHouseTags(chance: number): Tags {
  if (chance < 0.15) return { building: 'yes', height: `${Math.round(6 + chance * 60)} m` };
  return chance < 0.4 ? { building: 'house', 'building:levels': '2' } : { building: 'yes' };
}

/** Houses on a street grid around a church, thinning toward the edge. */
function generateVillage(centre: LatLon, radiusM: number): Element[] {
  const random = seededRandom(positionKey(centre));
  const streetDeg = random() * 90;
  const plots = Math.floor(radiusM / PLOT_M);
  const buildings: Element[] = [];
  for (let along = -plots; along <= plots; along++) {
    for (let across = -plots; across <= plots; across++) {
      if (Math.hypot(along, across) * PLOT_M > radiusM * Math.sqrt(random())) continue;
      const [halfLengthM, halfWidthM] = [mix(6, 14, random()), mix(4, 9, random())];
      const outline = CORNERS.map(([forward, right]) => {
        const onStreet = destination(centre, streetDeg, along * PLOT_M + forward * halfLengthM);
        return destination(onStreet, streetDeg + 90, across * PLOT_M + right * halfWidthM);
      });
      buildings.push(
        createWay(
          outline,
          along === 0 && across === 0 && plots > 2 ? CHURCH : createHouseTags(random()),
        ),
      );
    }
  }
  return buildings;
}

const DEMO_SETTLEMENTS = {
  Alamosa: [37.4675, -105.873, 620],
  Blanca: [37.4405, -105.514, 240],
  'Fort Garland': [37.4305, -105.436, 300],
  'San Luis': [37.2008, -105.4225, 260],
  'La Veta': [37.5065, -105.0055, 400],
  Cuchara: [37.379, -105.0995, 150],
  Walsenburg: [37.6242, -104.7835, 520],
  Trinidad: [37.1695, -104.5035, 620],
  Crestone: [37.9945, -105.6995, 200],
  Uptop: [37.5935, -105.2045, 100],
  'La Veta Pass depot': [37.6138, -105.1905, 80],
  'Dunes visitor centre': [37.7328, -105.5125, 80],
  'San Luis Lakes campground': [37.6748, -105.7335, 110],
  'Smith Reservoir ranch': [37.3818, -105.5365, 100],
};

export const DEMO_BUILDINGS = Object.values(DEMO_SETTLEMENTS).flatMap(([lat, lon, radiusM]) =>
  generateVillage({ lat, lon }, radiusM),
);

/** Perhaps a hamlet, which keeps to the low, dry ground of its tile. */
export async function generateBuildings(tile: TileId): Promise<Element[]> {
  const random = seededRandom(tileKey(tile));
  if (random() > HAMLETS_PER_TILE) return [];
  const centre = fromTileSpace(
    tile.x + mix(0.25, 0.75, random()),
    tile.y + mix(0.25, 0.75, random()),
    tile.z,
  );
  const buildings: Element[] = [];
  for (const building of generateVillage(
    centre,
    tileWidthM(centre.lat, tile.z) * mix(0.06, 0.18, random()),
  )) {
    const { riseShare } = await sampleLand(getElementPoints(building)[0], FEATURE_ZOOMS.land);
    if (riseShare > 0 && riseShare < MAX_SETTLED_RISE) buildings.push(building);
  }
  return buildings;
}
