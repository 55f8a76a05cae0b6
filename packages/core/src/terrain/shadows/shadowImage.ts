import { encodePng } from '../../image/png';
import { RAD_PER_DEG } from '../../math/angles';
import { mix } from '../../math/scalar';
import type { SkyPosition } from '../../sky/track';
import { portion } from '../../work/portion';
import type { Steps } from '../../work/steps';
import { castShadows, SUNLIT_LEVEL } from './castShadows';
import { NORMAL_LENGTH, UNKNOWN_NORMAL, type Normals } from './normals';
import type { ShadowScene } from './scene';

/** A palette index is `lightLevel * TONE_COUNT + tone`. Index 0 is transparent: unknown ground. */
const TONE_COUNT = 64;
const LEVEL_GROUND_TONE = 32;
const MAX_TONE_OFFSET = 31;
const CELLS_PER_STEP = 32_768;

export type Rgba = readonly [red: number, green: number, blue: number, alpha: number];

/** The colours of ground that faces away from the sun, lies level, and faces the sun. */
export type ToneRamp = readonly [away: Rgba, level: Rgba, toward: Rgba];

export interface ShadowColours {
  shade: ToneRamp;
  sunlit: ToneRamp;
}

function sampleRamp([away, level, toward]: ToneRamp, tone: number, channel: number): number {
  const share = (tone - LEVEL_GROUND_TONE) / MAX_TONE_OFFSET;
  return mix(level[channel], (share < 0 ? away : toward)[channel], Math.abs(share));
}

function buildPalette({ shade, sunlit }: ShadowColours): Uint8Array {
  const palette = new Uint8Array((SUNLIT_LEVEL + 1) * TONE_COUNT * 4);
  for (let byte = 4; byte < palette.length; byte++) {
    const index = byte >> 2;
    const tone = index % TONE_COUNT;
    const sunShare = Math.floor(index / TONE_COUNT) / SUNLIT_LEVEL;
    const channel = byte % 4;
    palette[byte] = mix(
      sampleRamp(shade, tone, channel),
      sampleRamp(sunlit, tone, channel),
      sunShare,
    );
  }
  return palette;
}

/** Replaces each light level in `cells` with its palette index. */
function* applyTones(cells: Uint8Array, { east, north }: Normals, azimuthDeg: number): Steps<void> {
  const toneScale = MAX_TONE_OFFSET / NORMAL_LENGTH;
  const sunEast = Math.sin(azimuthDeg * RAD_PER_DEG) * toneScale;
  const sunNorth = Math.cos(azimuthDeg * RAD_PER_DEG) * toneScale;
  // Storing truncates, so the half rounds to the nearest tone.
  const baseTone = LEVEL_GROUND_TONE + 0.5;
  for (let start = 0; start < cells.length; start += CELLS_PER_STEP) {
    const end = Math.min(cells.length, start + CELLS_PER_STEP);
    for (let index = start; index < end; index++) {
      const normalEast = east[index];
      cells[index] =
        normalEast === UNKNOWN_NORMAL
          ? 0
          : cells[index] * TONE_COUNT + baseTone + normalEast * sunEast + north[index] * sunNorth;
    }
    yield end / cells.length;
  }
}

/** Cast shadows over sun-facing relief, as a PNG with one pixel for each cell of the scene. */
export function* renderShadowImage(
  scene: ShadowScene,
  sun: SkyPosition,
  colours: ShadowColours,
): Steps<Uint8Array<ArrayBuffer>> {
  const pixels = yield* portion(castShadows(scene, sun), 0, 0.6);
  yield* portion(applyTones(pixels, scene.normals, sun.azimuthDeg), 0.6, 0.8);
  const { columns, rows } = scene.surface;
  return encodePng({ width: columns, height: rows, pixels, palette: buildPalette(colours) });
}
