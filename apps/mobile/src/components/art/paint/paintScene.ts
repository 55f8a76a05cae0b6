import { seededRandom } from '@fellglow/core/math/random';
import { clamp, mix } from '@fellglow/core/math/scalar';
import { SCENE_PALETTES, type Scene } from '@/theme/scenePalettes';
import { crestOf, type Canvas } from './canvas';
import { captionGround } from './land';
import type { Mark } from './marks';
import { COMPOSITIONS } from './scenes';
import { skylineOf, type View } from './skyline';

export interface Frame {
  width: number;
  height: number;
  /** How much of the foot lies under light text. */
  captionHeight: number;
}

const CARD_WIDTH = 320;
const POINTS_PER_SAMPLE = 2;

function canvasFor(scene: Scene, { width, height, captionHeight }: Frame, view: View): Canvas {
  const { horizon = 0.74, rise: riseShare = 0.28 } = COMPOSITIONS[scene];
  const palette = SCENE_PALETTES[scene];
  // A bank hides what is behind it, so such a scene moves further up than one that is only shaded.
  const sceneHeight = height - captionHeight * (palette.bank ? 0.9 : 0.3);
  const horizonY = Math.round(Math.min(sceneHeight * horizon, (height - captionHeight) * 0.94));
  const rise = Math.min(sceneHeight * riseShare, width * riseShare * 0.95);
  const breadth = clamp(width / (rise * 7), 0.5, 1.2);
  const skyline = skylineOf(view, Math.max(48, width / POINTS_PER_SAMPLE), breadth);
  const crest = crestOf(skyline.far, width, horizonY, rise);
  return {
    width,
    height,
    horizonY,
    rise,
    depth: sceneHeight - horizonY,
    crest,
    summitY: horizonY - Math.max(1, rise * Math.max(...skyline.far)),
    detail: mix(0.4, 1, Math.min(1, width / CARD_WIDTH)),
    palette,
    skyline,
    random: seededRandom(`${scene} ${view.seed}`),
  };
}

export function paintScene(scene: Scene, frame: Frame, view: View): Mark[] {
  const canvas = canvasFor(scene, frame, view);
  const marks = COMPOSITIONS[scene].layers(canvas).flat();
  return frame.captionHeight > 0
    ? [...marks, ...captionGround(canvas, frame.captionHeight)]
    : marks;
}
