import { strFromU8 } from 'fflate';
import type { Language } from '../api/ai';
import { roughDistanceM } from '../geo/geodesy';
import type { LatLon } from '../geo/place';
import { findPartitionPoint } from './binarySearch';
import { getCellIndex, NAME_LANGUAGES, UNITS_PER_DEG, type Gazetteer } from './gazetteerFile';
import { getBoundsAround } from './proximity';

export interface Town extends LatLon {
  name: string;
  region: string;
  country: string;
  zone: string;
}

/** As a landmark, a town may be twice as far away as one with this much less weight. */
const WEIGHT_PER_DOUBLED_DISTANCE = 40;

function readText({ texts, textOffsets }: Gazetteer, index: number, language: Language): string {
  const forms = strFromU8(texts.subarray(textOffsets[index], textOffsets[index + 1])).split('\t');
  return forms[1 + NAME_LANGUAGES.indexOf(language)] || forms[0];
}

export function getTownPosition({ lats, lons }: Gazetteer, townIndex: number): LatLon {
  return { lat: lats[townIndex] / UNITS_PER_DEG, lon: lons[townIndex] / UNITS_PER_DEG };
}

export function readTown(gazetteer: Gazetteer, townIndex: number, language: Language): Town {
  const { lats, regions, countries, zones } = gazetteer;
  const { lat, lon } = getTownPosition(gazetteer, townIndex);
  return {
    lat,
    lon,
    name: readText(gazetteer, townIndex, language),
    region: readText(gazetteer, lats.length + regions[townIndex], language),
    country: readText(gazetteer, lats.length + countries[townIndex], language),
    zone: readText(gazetteer, lats.length + zones[townIndex], language),
  };
}

/** The indices of the towns in every cell that the circle touches. */
function* listCandidateTowns({ lats, lons }: Gazetteer, position: LatLon, radiusM: number) {
  const getTownCell = (index: number) =>
    getCellIndex(lats[index] / UNITS_PER_DEG, lons[index] / UNITS_PER_DEG);
  const { west, south, east, north } = getBoundsAround(position, radiusM);
  for (let lat = Math.floor(south); lat <= north; lat++) {
    for (let lon = Math.floor(west); lon <= (east < west ? east + 360 : east); lon++) {
      const cell = getCellIndex(lat, lon);
      const end = findPartitionPoint(lats.length, (index) => getTownCell(index) > cell);
      const start = findPartitionPoint(end, (index) => getTownCell(index) === cell);
      for (let index = start; index < end; index++) yield index;
    }
  }
}

/** The town within `radiusM` that best describes `position`: the nearest, weighted by size. */
export function findLandmarkTown(
  gazetteer: Gazetteer,
  position: LatLon,
  radiusM: number,
  language: Language,
): Town | null {
  let bestIndex: number | null = null;
  let bestCost = Infinity;
  for (const index of listCandidateTowns(gazetteer, position, radiusM)) {
    const distanceM = roughDistanceM(position, getTownPosition(gazetteer, index));
    const cost = distanceM / 2 ** (gazetteer.weights[index] / WEIGHT_PER_DOUBLED_DISTANCE);
    if (distanceM <= radiusM && cost < bestCost) {
      bestIndex = index;
      bestCost = cost;
    }
  }
  return bestIndex === null ? null : readTown(gazetteer, bestIndex, language);
}
