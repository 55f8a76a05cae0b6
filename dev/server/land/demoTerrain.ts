import { mix } from '@fellglow/core/math/scalar';
import { applySmoothstep } from '../noise';
import { DEMO_LAKES, getDistanceInShoreRadii } from './demoLakes';
import { openHeightGrid } from './heightGrid';

const BOUNDS = { west: -106, south: 37, east: -104, north: 38 };
const BLEND_DEG = 0.25;
const LEVELLED_SHORE_RADII = 1.9;

const surveyedM = openHeightGrid('sangre-de-cristo.br', BOUNDS, 1200);
const lakes = DEMO_LAKES.map((lake) => ({ lake, levelM: surveyedM(lake.lat, lake.lon) }));

const getDistanceOutside = (value: number, min: number, max: number) =>
  Math.max(0, value - max) - Math.max(0, min - value);

/** 1 inside the demo region, fading to 0 around it. */
export function getDemoWeight(lat: number, lon: number): number {
  return (
    applySmoothstep(Math.abs(getDistanceOutside(lat, BOUNDS.south, BOUNDS.north)), BLEND_DEG, 0) *
    applySmoothstep(Math.abs(getDistanceOutside(lon, BOUNDS.west, BOUNDS.east)), BLEND_DEG, 0)
  );
}

/** Levelled under the lakes, and mirrored past its edges, where repeating the edge would smear. */
export function getDemoHeightM(lat: number, lon: number): number {
  let heightM = surveyedM(
    lat - 2 * getDistanceOutside(lat, BOUNDS.south, BOUNDS.north),
    lon - 2 * getDistanceOutside(lon, BOUNDS.west, BOUNDS.east),
  );
  for (const { lake, levelM } of lakes) {
    heightM = mix(
      levelM,
      heightM,
      applySmoothstep(getDistanceInShoreRadii(lake, lat, lon), 1, LEVELLED_SHORE_RADII),
    );
  }
  return heightM;
}
