import type { LatLon } from '@fellglow/core/geo/place';
import { mix } from '@fellglow/core/math/scalar';
import { DEMO_LAKES, getLakeOutline } from '../land/demoLakes';
import { createWay } from './elements';

// Real routes through estimated points, each `latitude,longitude`.
const ROUTES: [name: string, highway: string, points: string][] = [
  [
    'US 160',
    'primary',
    '37.51,-106 37.469,-105.88 37.474,-105.8 37.474,-105.6 37.438,-105.516 37.428,-105.434 37.44,-105.37 37.48,-105.33 37.53,-105.295 37.575,-105.26 37.607,-105.23 37.618,-105.2 37.609,-105.185 37.585,-105.183 37.557,-105.155 37.545,-105.1 37.55,-105 37.585,-104.88 37.624,-104.78',
  ],
  [
    'Interstate 25',
    'motorway',
    '38,-104.74 37.93,-104.82 37.8,-104.84 37.7,-104.825 37.63,-104.765 37.53,-104.69 37.41,-104.61 37.27,-104.53 37.17,-104.51 37.11,-104.52 37,-104.48',
  ],
  [
    'CO 150',
    'secondary',
    '37.474,-105.602 37.56,-105.602 37.64,-105.595 37.685,-105.555 37.715,-105.52 37.745,-105.504',
  ],
  ['CO 17', 'secondary', '37.474,-105.85 37.6,-105.862 37.75,-105.877 38,-105.905'],
  [
    'CO 159',
    'secondary',
    '37.428,-105.434 37.35,-105.44 37.27,-105.43 37.2,-105.425 37.13,-105.5 37,-105.54',
  ],
  [
    'Highway of Legends',
    'secondary',
    '37.556,-104.98 37.508,-105.008 37.45,-105.045 37.38,-105.1 37.34,-105.095 37.321,-105.072 37.27,-105.04 37.24,-105.03 37.2,-105.04 37.15,-105.02 37.135,-104.85 37.12,-104.68 37.155,-104.59 37.17,-104.51',
  ],
  [
    'CO 69',
    'secondary',
    '37.65,-104.8 37.69,-104.92 37.729,-105.02 37.783,-105.165 37.87,-105.28 38,-105.37',
  ],
  ['Lane 6 North', 'tertiary', '37.66,-105.868 37.659,-105.72 37.66,-105.62 37.667,-105.571'],
  [
    'Smith Reservoir Road',
    'unclassified',
    '37.438,-105.516 37.41,-105.51 37.382,-105.51 37.382,-105.535',
  ],
  ['San Luis Lake Road', 'track', '37.659,-105.733 37.67,-105.733 37.688,-105.736'],
  [
    'Old La Veta Pass Road',
    'track',
    '37.613,-105.215 37.6,-105.212 37.5928,-105.2036 37.585,-105.194 37.575,-105.173',
  ],
  [
    'Zapata Falls Road',
    'track',
    '37.638,-105.592 37.632,-105.578 37.625,-105.577 37.628,-105.566 37.6218,-105.5597',
  ],
  [
    'Lake Como Road',
    'track',
    '37.52,-105.602 37.54,-105.572 37.552,-105.558 37.564,-105.545 37.568,-105.516',
  ],
  [
    'Medano Pass Road',
    'track',
    '37.745,-105.504 37.78,-105.505 37.805,-105.49 37.825,-105.45 37.856,-105.432',
  ],
  [
    'North Ridge Trail',
    'path',
    '37.611,-105.188 37.609,-105.179 37.603,-105.177 37.602,-105.17 37.597,-105.171 37.5921,-105.1655 37.588,-105.158 37.583,-105.1474',
  ],
  [
    'Zapata Falls Trail',
    'path',
    '37.6218,-105.5597 37.6193,-105.5531 37.613,-105.543 37.606,-105.523 37.593,-105.506',
  ],
  [
    'Blanca Peak Trail',
    'path',
    '37.568,-105.516 37.5675,-105.511 37.574,-105.503 37.578,-105.493 37.5767,-105.4858',
  ],
  ['High Dune Route', 'path', '37.739,-105.508 37.741,-105.519 37.746,-105.523 37.75,-105.53'],
  ['Mosca Pass Trail', 'path', '37.734,-105.51 37.73,-105.49 37.734,-105.47 37.7325,-105.4545'],
  [
    'West Peak Trail',
    'path',
    '37.321,-105.072 37.335,-105.05 37.3485,-105.0247 37.364,-105.012 37.3767,-104.9933',
  ],
];

/** Chaikin's corner cutting. */
function roundCorners(line: LatLon[]): LatLon[] {
  const between = line.slice(1).flatMap((to, index) =>
    [0.25, 0.75].map((share) => ({
      lat: mix(line[index].lat, to.lat, share),
      lon: mix(line[index].lon, to.lon, share),
    })),
  );
  return [line[0], ...between, line[line.length - 1]];
}

function parsePoint(text: string): LatLon {
  const [lat, lon] = text.split(',').map(Number);
  return { lat, lon };
}

export const DEMO_LAND = [
  ...DEMO_LAKES.map((lake) =>
    createWay(getLakeOutline(lake), { natural: 'water', water: 'lake', name: lake.name }),
  ),
  ...ROUTES.map(([name, highway, points]) =>
    createWay(roundCorners(roundCorners(roundCorners(points.split(' ').map(parsePoint)))), {
      highway,
      name,
    }),
  ),
];
