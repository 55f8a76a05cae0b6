import { CONDITION_IDS } from '@fellglow/core/conditions/ids';
import type { Place } from '@fellglow/core/geo/place';
import { DEMO_PLACE } from './demoRegion';
import { SAMPLE_SPOTS } from './sampleSpots';

export const SCENARIO_IDS = ['default', 'greyWeek', ...CONDITION_IDS] as const;
export type ScenarioId = (typeof SCENARIO_IDS)[number];

export interface Scenario {
  /** Where it shows. Its weather covers the whole world. */
  place: Place;
  /** When it shows, for those that need a season or a dark moon. */
  now?: string;
}

function sampleSpot(name: (typeof SAMPLE_SPOTS)[number]['name']): Place {
  const [{ lat, lon }] = SAMPLE_SPOTS.filter((spot) => spot.name === name);
  return { ...DEMO_PLACE, name, lat, lon };
}

const ridge = { place: DEMO_PLACE };
const lakeShore = { place: sampleSpot('San Luis Lakes') };
const arcticBeach = {
  place: { name: 'Uttakleiv', lat: 68.209, lon: 13.507, elevationM: null, zone: 'Europe/Oslo' },
};

export const SCENARIOS: Record<ScenarioId, Scenario> = {
  default: ridge,
  greyWeek: ridge,
  colourfulDawn: ridge,
  afterglow: ridge,
  goldenLight: ridge,
  alpenglow: lakeShore,
  cloudInversion: ridge,
  groundFog: lakeShore,
  steamFog: lakeShore,
  reflectingWater: lakeShore,
  hoarfrost: lakeShore,
  freshSnow: ridge,
  lenticularClouds: ridge,
  brockenSpectre: ridge,
  rainbow: lakeShore,
  bigSurf: arcticBeach,
  milkyWay: { ...ridge, now: '2027-07-02T21:40:00Z' },
  aurora: { ...arcticBeach, now: '2027-11-27T14:00:00Z' },
};
