import { chooseAim, chooseFocalMm } from '../camera/composition';
import type { Camera } from '../camera/lens';
import type { Terrain } from '../terrain/terrain';
import type { SkyState } from './passes';
import { getSubjectSight, type Endpoints, type Shot } from './shot';
import { getSkylineElevationDeg } from './visibility';

/**
 * Frames the disc together with the subject, or with the skyline below it if there is no subject.
 * Whatever `cameraChoices` leaves open is chosen to fit.
 */
export function composeShot(
  { photographer, subject }: Endpoints,
  { timeMs, position, moon }: SkyState & { timeMs: number },
  cameraChoices: Partial<Camera>,
  terrain: Terrain | null,
): Shot {
  const { azimuthDeg } = position;
  const landmark = getSubjectSight({ photographer, subject }) ?? {
    azimuthDeg,
    elevationDeg: (terrain && getSkylineElevationDeg(terrain, photographer, azimuthDeg)) ?? 0,
  };
  const { sensor = 'fullFrame', orientation = 'landscape' } = cameraChoices;
  const focalMm =
    cameraChoices.focalMm ?? chooseFocalMm({ sensor, orientation }, position, landmark);
  const camera = { sensor, orientation, focalMm };
  const aim = chooseAim(camera, position, landmark);
  return { photographer, subject, timeMs, body: moon ? 'moon' : 'sun', camera, aim };
}
