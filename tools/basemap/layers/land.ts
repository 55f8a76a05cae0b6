import type { Archive } from '../pmtiles';
import { readSettlements } from '../sources/geonames';
import { readBorders, readIce, readRivers, readStateLines } from '../sources/naturalEarth';
import { createCountryLabels, createTownLabels } from './labels';
import { buildVectorArchive, createLayer, type Layer } from './vectorTiles';

/** Above this zoom, the ice outlines are too coarse and the country labels are not drawn. */
const MAX_OVERVIEW_ZOOM = 5;

function limitToOverview(layer: Layer): Layer {
  return (tile) => (tile.z <= MAX_OVERVIEW_ZOOM ? layer(tile) : []);
}

export async function buildLandArchive(sourceDirectory: string): Promise<Archive> {
  const settlements = readSettlements(sourceDirectory);
  return buildVectorArchive(
    {
      ice: limitToOverview(createLayer(readIce(sourceDirectory))),
      rivers: createLayer(await readRivers(sourceDirectory)),
      states: createLayer(await readStateLines(sourceDirectory)),
      borders: createLayer(await readBorders(sourceDirectory)),
      countries: limitToOverview(createLayer(createCountryLabels(settlements), 0)),
      towns: createLayer(createTownLabels(settlements), 0),
    },
    'Natural Earth, public domain; GeoNames, CC BY 4.0',
  );
}
