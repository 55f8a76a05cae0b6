import { FEATURE_ZOOMS } from '@fellglow/core/api/features';
import type { LatLon } from '@fellglow/core/geo/place';
import { tileAt } from '@fellglow/core/geo/tiles';
import { getBoxCentre, parseBox, intersectsBox } from '../features/box';
import { DEMO_BUILDINGS, generateBuildings } from '../features/buildings';
import { DEMO_LAND } from '../features/demoLand';
import { DEMO_PEAKS, DEMO_PHOTO_POINTS } from '../features/demoPoints';
import { getElementPoints, type Element } from '../features/elements';
import { generateRoutes, mappedWater } from '../features/generatedRoutes';
import { generatePeaks, generatePhotoPoints } from '../features/generatedPoints';
import { landTile } from '../land/landTile';
import { WATER_MAX_ZOOM } from '../land/waterBodies';

/** It tells the server's four queries apart by a word of each; it does not run them. */
async function findElements(centre: LatLon, query: string): Promise<Element[]> {
  const findLandElements = (z: number) => landTile(tileAt(centre, z));
  if (query.includes('viewpoint')) {
    return [
      ...DEMO_PHOTO_POINTS,
      ...generatePhotoPoints(await findLandElements(FEATURE_ZOOMS.peaks)),
    ];
  }
  if (query.includes('peak')) {
    return [...DEMO_PEAKS, ...generatePeaks(await findLandElements(FEATURE_ZOOMS.peaks))];
  }
  if (query.includes('coastline')) {
    const water = await mappedWater(tileAt(centre, WATER_MAX_ZOOM));
    return [...DEMO_LAND, ...water, ...generateRoutes(await findLandElements(FEATURE_ZOOMS.land))];
  }
  if (query.includes('building')) {
    return [
      ...DEMO_BUILDINGS,
      ...(await generateBuildings(tileAt(centre, FEATURE_ZOOMS.buildings))),
    ];
  }
  throw new Error(`Unknown Overpass query: ${query}`);
}

export async function createOverpassReply(request: Request): Promise<Response> {
  const query = new URLSearchParams(await request.text()).get('data') ?? '';
  const box = parseBox(query);
  const nearby = await findElements(getBoxCentre(box), query);
  const elements = nearby.filter((element) => intersectsBox(getElementPoints(element), box));
  return Response.json({ version: 0.6, generator: 'Sample data', elements });
}
