import type { LatLon } from '@fellglow/core/geo/place';
import { findMaxBy } from '@fellglow/core/math/arrays';
import { mix } from '@fellglow/core/math/scalar';

function getRange(values: number[]) {
  return { min: Math.min(...values), max: Math.max(...values) };
}

/** The stretches of the parallel at `lat` that lie inside the closed `ring`. */
function listChords(ring: LatLon[], lat: number) {
  const crossingLons: number[] = [];
  for (let index = 1; index < ring.length; index++) {
    const start = ring[index - 1];
    const end = ring[index];
    if (start.lat > lat === end.lat > lat) continue;
    crossingLons.push(mix(start.lon, end.lon, (lat - start.lat) / (end.lat - start.lat)));
  }
  crossingLons.sort((a, b) => a - b);
  return crossingLons.flatMap((west, index) =>
    index % 2 === 0 ? { west, east: crossingLons[index + 1] } : [],
  );
}

export function filterInsideRing<Item extends LatLon>(items: Item[], ring: LatLon[]): Item[] {
  const lats = getRange(ring.map(({ lat }) => lat));
  const lons = getRange(ring.map(({ lon }) => lon));
  return items
    .filter(({ lat, lon }) => lat > lats.min && lat < lats.max && lon > lons.min && lon < lons.max)
    .filter(({ lat, lon }) =>
      listChords(ring, lat).some(({ west, east }) => west < lon && lon < east),
    );
}

/** The middle of the longest chord at the middle latitude. A centroid can lie outside the ring. */
export function findInteriorPosition(ring: LatLon[]): LatLon {
  const { min, max } = getRange(ring.map((position) => position.lat));
  const lat = (min + max) / 2;
  const { west, east } = findMaxBy(listChords(ring, lat), (chord) => chord.east - chord.west);
  return { lat, lon: (west + east) / 2 };
}
