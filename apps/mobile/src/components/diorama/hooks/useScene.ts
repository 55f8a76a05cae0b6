import type { Shot } from '@fellglow/core/alignment/shot';
import type { ScreenRect } from '@fellglow/core/ar/overlay/screen';
import { fieldOfView } from '@fellglow/core/camera/lens';
import { composeLensPicture } from '@fellglow/core/diorama/lensPicture';
import { getCut } from '@fellglow/core/diorama/orbit';
import { composeOrbitPicture } from '@fellglow/core/diorama/orbitPicture';
import { createLensCamera, getLensFrame } from '@fellglow/core/diorama/sceneCamera';
import type { SkyMoment } from '@fellglow/core/diorama/skyMoment';
import type { DioramaView } from '@fellglow/core/diorama/view';
import type { Sector } from '@fellglow/core/terrain/blocks';
import type { TimeSpan } from '@fellglow/core/time/zoned';
import { useMemo } from 'react';
import type { Scene } from '@/diorama/scene';
import type { DioramaLocation } from './useDioramaLocation';
import type { Region } from './useGround';
import { useLandmarks } from './useLandmarks';
import { useScenery } from './useScenery';

const MAX_TELEPHOTO_WIDTH_DEG = 16;
/** The lens's region moves in steps, so that a small turn loads and computes nothing. */
const SECTOR_STEP_DEG = { telephoto: 4, wide: 20 };

export interface SceneInputs {
  location: DioramaLocation;
  view: DioramaView;
  shot: Shot;
  moment: SkyMoment;
  cloudTopM: number | null;
  /** The eclipse in progress. */
  eclipseSpan: TimeSpan | null;
  /** Null until it is measured. */
  viewport: ScreenRect | null;
}

function useLensRegion(lensSector: Sector): Region {
  const isTelephoto = lensSector.widthDeg <= MAX_TELEPHOTO_WIDTH_DEG;
  const stepDeg = isTelephoto ? SECTOR_STEP_DEG.telephoto : SECTOR_STEP_DEG.wide;
  const azimuthDeg = Math.round(lensSector.azimuthDeg / stepDeg) * stepDeg;
  return useMemo(
    () => ({ cut: null, sector: { azimuthDeg, isTelephoto } }),
    [azimuthDeg, isTelephoto],
  );
}

/** `scene` keeps its identity until something in it changes, so only a change draws a frame. */
export function useScene(inputs: SceneInputs): { scene: Scene | null; isPending: boolean } {
  const { location, view, shot, moment, cloudTopM, eclipseSpan, viewport } = inputs;
  const { sky, subjectCourse } = location;
  const { photographer, camera, aim } = shot;
  const { orbit } = view;
  const body = shot.body ?? (moment.moon.elevationDeg > 0 ? moment.lightSource : 'sun');

  const lensSector = useMemo(
    () => ({ azimuthDeg: aim.azimuthDeg, widthDeg: fieldOfView(camera).widthDeg }),
    [aim, camera],
  );
  const lensRegion = useLensRegion(lensSector);
  const orbitRegion = useMemo(
    () => ({ cut: getCut(orbit.diameterM, subjectCourse) }),
    [orbit.diameterM, subjectCourse],
  );
  const region = view.mode === 'orbit' ? orbitRegion : lensRegion;
  const light = moment[moment.lightSource];
  const { scenery, isPending } = useScenery(photographer, region, light, cloudTopM);
  const surface = scenery?.surface ?? null;
  const landmarks = useLandmarks(location.endpoints, surface);

  // After a switch of view, the previous one stays until the next one's surface is built.
  const picture = useMemo(() => {
    if (!surface || !viewport) return null;
    const pictureInputs = { surface, sky, moment, body, landmarks };
    const { zone } = photographer;
    return surface.cut
      ? composeOrbitPicture(pictureInputs, { ...orbitRegion, orbit, viewport, zone, eclipseSpan })
      : composeLensPicture(
          pictureInputs,
          createLensCamera(camera, aim, getLensFrame(camera, viewport)),
        );
  }, [
    surface,
    viewport,
    sky,
    moment,
    body,
    landmarks,
    photographer,
    orbitRegion,
    orbit,
    eclipseSpan,
    camera,
    aim,
  ]);

  const scene = useMemo(
    () =>
      scenery &&
      picture &&
      viewport && { ...scenery, picture, moment, body, cloudTopM, lensSector, viewport },
    [scenery, picture, moment, body, cloudTopM, lensSector, viewport],
  );
  return { scene, isPending: isPending || !scene || !location.panorama };
}
