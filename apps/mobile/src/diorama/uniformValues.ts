import type { ScreenSize } from '@fellglow/core/ar/overlay/screen';
import { rampDown, rampUp } from '@fellglow/core/conditions/scoring/ramps';
import { getCutCentre } from '@fellglow/core/diorama/orbit';
import type { SceneCamera } from '@fellglow/core/diorama/sceneCamera';
import type { SkyMoment } from '@fellglow/core/diorama/skyMoment';
import type { Surface } from '@fellglow/core/diorama/surface';
import { addScaled, scaleVector, ZERO_VECTOR } from '@fellglow/core/diorama/vectors';
import { RAD_PER_DEG } from '@fellglow/core/math/angles';
import { clamp, mix } from '@fellglow/core/math/scalar';
import { unitVectorOf, type LocalVector } from '@fellglow/core/sky/direction';
import { seaHorizonDeg } from '@fellglow/core/terrain/curvature';
import { getMercatorScale } from '@fellglow/core/terrain/ray';
import { Matrix3 } from 'three';
import { channelsOf } from '@/theme/colour';
import {
  getEclipseDarkness,
  getMoonlight,
  getSceneColours,
  PAINT_BASIS,
} from '@/theme/dioramaColours';
import type { Theme } from '@/theme/ThemeProvider';
import type { Scene } from './scene';
import { UNKNOWN_HEIGHT_M } from './shaders/terrain';

/** A region with less relief gets only the lower, green part of the colour scale. */
const MOUNTAIN_RELIEF_M = 1700;
const MIN_TINT_RANGE_M = 150;
/** A region that is higher throughout is drawn without the cost of testing for sea. */
const MAX_COASTAL_PLAIN_M = 300;
const CONTOURS_PER_RADIUS = 60;
/** The red theme keeps only brightness, of which a night scene has too little to be read. */
const RED_NIGHT_EXPOSURE = 2.6;

export function toVectorArray({ east, north, up }: LocalVector): number[] {
  return [east, north, up];
}

export function toColourArray(hex: string): number[] {
  return channelsOf(hex).map((channel) => channel / 255);
}

/** `paint` is affine, so its effect on black and the primaries defines it. Column-major. */
function getPaintMatrix(paint: Theme['paint']): number[] {
  const black = toColourArray(paint(PAINT_BASIS.black));
  const columns = PAINT_BASIS.primaries.map((primary) =>
    toColourArray(paint(primary)).map((channel, index) => channel - black[index]),
  );
  return [...columns.flatMap((column) => [...column, 0]), ...black, 1];
}

/** Turns (x, y, 1) in clip space into the direction that `camera` sees there. */
function getClipToSky(camera: SceneCamera, { width, height }: ScreenSize): Matrix3 {
  const { right, up, forward, focalPx, principalPoint } = camera;
  const centre = addScaled(
    addScaled(forward, right, (width / 2 - principalPoint.x) / focalPx),
    up,
    (principalPoint.y - height / 2) / focalPx,
  );
  const columns = [
    scaleVector(right, width / 2 / focalPx),
    scaleVector(up, height / 2 / focalPx),
    centre,
  ];
  return new Matrix3().fromArray(columns.flatMap(toVectorArray));
}

function getLightValues(moment: SkyMoment) {
  const { sun, lightSource, moonLight } = moment;
  const moonlight = getMoonlight(moment);
  const eclipseDarkness = getEclipseDarkness(moment);
  const sunlight = rampUp(sun.airlessDeg, -4, -1) * (1 - moment.coverage ** 6);
  const colours = Object.entries(getSceneColours(moment));
  return {
    ...Object.fromEntries(colours.map(([name, hex]) => [`${name}Colour`, toColourArray(hex)])),
    sunDirection: toVectorArray(unitVectorOf(sun)),
    lightDirection: toVectorArray(unitVectorOf(moonlight > 0 ? moment[lightSource] : sun)),
    lightStrength: lightSource === 'sun' ? sunlight : Math.sqrt(moonlight),
    starStrength: Math.max(
      rampDown(sun.airlessDeg, -16, -4) * (1 - 0.25 * moonlight),
      0.35 * eclipseDarkness ** 8,
    ),
    milkyWayStrength: rampDown(sun.airlessDeg, -18, -13) * rampDown(moonlight, 0, 0.6),
    galacticAxes: moment.galacticAxes.flatMap(toVectorArray),
    moonLight: [moonLight.right, moonLight.up, -moonLight.forward],
    moonNorthRad: moment.moonNorthRad,
  };
}

function getSurfaceValues({ ground, cut, datumM, heightScale, slopeScale, fallPerM2 }: Surface) {
  const { minM, maxM } = ground.regionRange;
  const reliefM = maxM - minM;
  const tintRangeM = Math.max(reliefM, clamp(2 * reliefM, MIN_TINT_RANGE_M, MOUNTAIN_RELIEF_M));
  const cutCentre = cut ? getCutCentre(cut) : ZERO_VECTOR;
  return {
    datumM,
    heightScale,
    slopeScale,
    fallPerM2,
    isOrbitView: cut !== null,
    cutCircle: [cutCentre.east, cutCentre.north, cut?.radiusM ?? 0],
    mapGrowthPerM: cut ? 0 : getMercatorScale(ground.eye).growth,
    horizonSine: Math.sin(seaHorizonDeg(ground.eye.altitudeM) * RAD_PER_DEG),
    tintRangeM: [minM, minM + tintRangeM],
    contourIntervalM: (cut?.radiusM ?? 1) / slopeScale / CONTOURS_PER_RADIUS,
    hasSea: !ground.isLevel && minM < MAX_COASTAL_PLAIN_M,
  };
}

/** The values of the uniforms that all shaders share, apart from the masks. */
export function getUniformValues(scene: Scene, size: ScreenSize, theme: Theme) {
  const { picture, lensSector, viewport } = scene;
  const clipToSky = getClipToSky(picture.skyCamera, size);
  const lensAxis = unitVectorOf({ azimuthDeg: lensSector.azimuthDeg, elevationDeg: 0 });
  return {
    ...getLightValues(scene.moment),
    ...getSurfaceValues(scene.surface),
    paintMatrix: getPaintMatrix(theme.paint),
    exposure:
      theme.name === 'red'
        ? mix(1, RED_NIGHT_EXPOSURE, rampDown(scene.moment.sun.airlessDeg, -12, 0))
        : 1,
    clipToSky,
    skyToClip: clipToSky.clone().invert(),
    viewportClipY: [viewport.y + viewport.height, viewport.y].map((y) => 1 - (2 * y) / size.height),
    focalPx: picture.camera.focalPx,
    cloudTopM: scene.cloudTopM ?? UNKNOWN_HEIGHT_M,
    lensSector: [lensAxis.east, lensAxis.north, (lensSector.widthDeg / 2) * RAD_PER_DEG],
  };
}
