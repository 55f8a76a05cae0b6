import { DEMO_PLACE } from './demoRegion';

const blancaPeak = {
  subjectName: 'Blanca Peak',
  subjectLat: 37.5767,
  subjectLon: -105.4858,
  subjectHeightM: 0,
};

/** Real places of the demo region. Positions and travel times are estimates. */
export const SAMPLE_SPOTS = [
  {
    name: 'North Ridge',
    lat: DEMO_PLACE.lat,
    lon: DEMO_PLACE.lon,
    type: 'viewpoint',
    viewAzimuthDeg: 266,
    travelMinutes: 95,
    ...blancaPeak,
  },
  {
    name: 'San Luis Lakes',
    lat: 37.6729,
    lon: -105.7275,
    type: 'viewpoint',
    viewAzimuthDeg: 116,
    travelMinutes: 35,
    ...blancaPeak,
  },
  {
    name: 'Zapata Falls',
    lat: 37.6193,
    lon: -105.5531,
    type: 'waterfall',
    viewAzimuthDeg: 127,
    travelMinutes: 40,
    ...blancaPeak,
  },
  {
    name: 'High Dune',
    lat: 37.75,
    lon: -105.53,
    type: 'viewpoint',
    viewAzimuthDeg: 60,
    travelMinutes: 80,
  },
  {
    name: 'La Veta Pass',
    lat: 37.6158,
    lon: -105.1875,
    type: 'viewpoint',
    viewAzimuthDeg: 220,
    travelMinutes: 25,
  },
  {
    name: 'Smith Reservoir',
    lat: 37.3845,
    lon: -105.5335,
    type: 'other',
    viewAzimuthDeg: 10,
    travelMinutes: 15,
  },
  {
    name: 'Cucharas Pass',
    lat: 37.3242,
    lon: -105.0692,
    type: 'viewpoint',
    viewAzimuthDeg: 50,
    travelMinutes: 65,
  },
] as const;
