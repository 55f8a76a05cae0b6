import { roughDistanceM } from '@fellglow/core/geo/geodesy';
import type { LatLon } from '@fellglow/core/geo/place';
import { toTileSpace } from '@fellglow/core/geo/tiles';
import type { Feature } from 'geojson';
import type { Settlement } from '../sources/geonames';
import { MAX_ZOOM, TILE_SIZE_PX } from './vectorTiles';

/** The semi-axes of the ellipse that a label keeps clear of other labels. */
const SPACING_PX = { x: 72, y: 40 };
/** The minimum weight of a labelled town, by zoom. Higher zooms have no minimum. */
const MIN_WEIGHTS = [Infinity, Infinity, 190, 165, 142, 122, 102, 84];
const ALL_TOWNS_ZOOM = 11;
/** A country with towns in this many 1° cells is labelled from zoom 2, and a quarter of it from 3. */
const LARGE_COUNTRY_CELL_COUNT = 120;
const NEIGHBOUR_OFFSETS = [-1, 0, 1];

function createPoint({ lat, lon }: LatLon, properties: object): Feature {
  return { type: 'Feature', properties, geometry: { type: 'Point', coordinates: [lon, lat] } };
}

function getCellKey(x: number, y: number): string {
  return `${Math.floor(x)} ${Math.floor(y)}`;
}

/** A spatial hash of the labels at `zoom`, in units of `SPACING_PX`. */
function createCollisionGrid(zoom: number) {
  const cells = new Map<string, { x: number; y: number }[]>();
  function projectPosition(position: LatLon) {
    const { x, y } = toTileSpace(position, zoom);
    return { x: (x * TILE_SIZE_PX) / SPACING_PX.x, y: (y * TILE_SIZE_PX) / SPACING_PX.y };
  }
  return {
    addLabel(position: LatLon) {
      const point = projectPosition(position);
      const key = getCellKey(point.x, point.y);
      cells.set(key, [...(cells.get(key) ?? []), point]);
    },
    hasCollision(position: LatLon) {
      const { x, y } = projectPosition(position);
      return NEIGHBOUR_OFFSETS.flatMap((dx) =>
        NEIGHBOUR_OFFSETS.flatMap((dy) => cells.get(getCellKey(x + dx, y + dy)) ?? []),
      ).some((other) => Math.hypot(other.x - x, other.y - y) < 1);
    },
  };
}

/** In order of weight, each town is assigned the lowest zoom at which its label does not collide. */
export function createTownLabels(settlements: Settlement[]): Feature[] {
  const byWeight = [...settlements].sort((a, b) => b.weight - a.weight);
  const firstZooms = new Map<Settlement, number>();
  for (let zoom = 0; zoom < ALL_TOWNS_ZOOM; zoom++) {
    const grid = createCollisionGrid(zoom);
    for (const town of firstZooms.keys()) grid.addLabel(town);
    for (const town of byWeight) {
      if (town.weight < (MIN_WEIGHTS[zoom] ?? 0)) break;
      if (firstZooms.has(town) || grid.hasCollision(town)) continue;
      grid.addLabel(town);
      firstZooms.set(town, zoom);
    }
  }
  return byWeight.map((town) => {
    const fromZoom = firstZooms.get(town) ?? ALL_TOWNS_ZOOM;
    const magnitude = Math.floor(Math.log10(Math.max(town.population, 1000)));
    return createPoint(town, {
      ...town.names,
      magnitude,
      fromZoom,
      minZoom: Math.min(fromZoom, MAX_ZOOM),
    });
  });
}

function getMedian(values: number[]): number {
  return values.sort((a, b) => a - b)[Math.floor(values.length / 2)];
}

/** Each label lies at the town nearest to the median of its country's inhabited 1° cells. */
export function createCountryLabels(settlements: Settlement[]): Feature[] {
  const countries = new Map<string, Map<string, Settlement>>();
  for (const town of settlements) {
    const cells = countries.get(town.country.name) ?? new Map<string, Settlement>();
    cells.set(getCellKey(town.lon, town.lat), town);
    countries.set(town.country.name, cells);
  }
  return [...countries.values()]
    .map((cells) => [...cells.values()])
    .sort((a, b) => b.length - a.length)
    .map((towns) => {
      const median = {
        lat: getMedian(towns.map(({ lat }) => lat)),
        lon: getMedian(towns.map(({ lon }) => lon)),
      };
      const [central] = towns.sort((a, b) => roughDistanceM(a, median) - roughDistanceM(b, median));
      const minZoom = Math.round(2 + Math.log2(LARGE_COUNTRY_CELL_COUNT / towns.length) / 2);
      return createPoint(central, { ...central.country, minZoom });
    });
}
