import type { LatLon } from '@fellglow/core/geo/place';
import { RAD_PER_DEG } from '@fellglow/core/math/angles';
import { noise2D } from '../noise';

const KM_PER_DEG = 111.2;
const KM_PER_DEG_EAST = KM_PER_DEG * Math.cos(37.5 * RAD_PER_DEG);
const OUTLINE_POINTS = 72;

/** Real lakes at estimated positions, with made-up shores. The sizes are half-widths. */
export const DEMO_LAKES = [
  { name: 'San Luis Lake', lat: 37.676, lon: -105.72, eastKm: 0.85, northKm: 1.3 },
  { name: 'Head Lake', lat: 37.712, lon: -105.738, eastKm: 0.5, northKm: 0.6 },
  { name: 'Smith Reservoir', lat: 37.393, lon: -105.53, eastKm: 1.1, northKm: 0.8 },
  { name: 'Mountain Home Reservoir', lat: 37.394, lon: -105.385, eastKm: 0.8, northKm: 0.55 },
  { name: 'Sanchez Reservoir', lat: 37.09, lon: -105.415, eastKm: 0.9, northKm: 2.8 },
  { name: 'Lake Como', lat: 37.5697, lon: -105.514, eastKm: 0.13, northKm: 0.08 },
  { name: 'North Lake', lat: 37.2445, lon: -105.044, eastKm: 0.4, northKm: 0.3 },
  { name: 'Monument Lake', lat: 37.21, lon: -105.047, eastKm: 0.25, northKm: 0.45 },
  { name: 'Martin Lake', lat: 37.607, lon: -104.843, eastKm: 0.6, northKm: 0.4 },
  { name: 'Trinidad Lake', lat: 37.138, lon: -104.567, eastKm: 1.4, northKm: 0.5 },
];
type Lake = (typeof DEMO_LAKES)[number];

function getShoreRadius({ lat }: Lake, angleRad: number): number {
  const [east, north] = [Math.cos(angleRad), Math.sin(angleRad)];
  const getBayNoise = (scale: number) => noise2D(lat * 100 + east * scale, north * scale);
  return 1 + 0.18 * getBayNoise(0.7) + 0.05 * getBayNoise(2.4);
}

export function getLakeOutline(lake: Lake): LatLon[] {
  return Array.from({ length: OUTLINE_POINTS + 1 }, (_, index) => {
    const angleRad = ((index % OUTLINE_POINTS) / OUTLINE_POINTS) * 2 * Math.PI;
    const radius = getShoreRadius(lake, angleRad);
    return {
      lon: lake.lon + (radius * Math.cos(angleRad) * lake.eastKm) / KM_PER_DEG_EAST,
      lat: lake.lat + (radius * Math.sin(angleRad) * lake.northKm) / KM_PER_DEG,
    };
  });
}

/** 0 in the middle of the lake and 1 on its shore. Infinite well away from it. */
export function getDistanceInShoreRadii(lake: Lake, lat: number, lon: number): number {
  const east = ((lon - lake.lon) * KM_PER_DEG_EAST) / lake.eastKm;
  const north = ((lat - lake.lat) * KM_PER_DEG) / lake.northKm;
  if (Math.abs(east) > 3 || Math.abs(north) > 3) return Infinity;
  return Math.hypot(east, north) / getShoreRadius(lake, Math.atan2(north, east));
}
