import type { Endpoint } from '../src/alignment/shot';
import type { Camera } from '../src/camera/lens';
import { createGround } from '../src/diorama/ground';
import { createCone, createSite } from './syntheticTerrain';

export const VIEWPORT = { x: 0, y: 60, width: 390, height: 480 };
export const TELEPHOTO: Camera = { focalMm: 600, sensor: 'fullFrame', orientation: 'landscape' };

export const site = createSite({ lat: 46.5, lon: 9.8 });
export const photographer: Endpoint = {
  ...site.origin,
  name: null,
  elevationM: 800,
  heightM: 1.7,
  zone: 'Europe/Zurich',
};

const getHillM = createCone({ eastM: 3000, baseM: 800, heightM: 700, radiusM: 2200 });
const getMountainM = createCone({
  eastM: 17_000,
  northM: -14_000,
  baseM: 800,
  heightM: 2600,
  radiusM: 9000,
});

/** A plain at 800 m, with a hill 3 km east and a mountain 22 km south-east. */
export const ground = createGround(
  site.createTerrain((eastM, northM) =>
    Math.max(getHillM(eastM, northM), getMountainM(eastM, northM)),
  ),
  photographer,
);
