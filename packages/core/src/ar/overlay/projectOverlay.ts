import {
  getCameraAxes,
  getCameraPose,
  type Attitude,
  type CameraPose,
} from '../orientation/attitude';
import { getElevationLabels } from '../scene/gridLayer';
import type { Scene, TargetId } from '../scene/scene';
import { createLabelLayout, type LabelSizes } from './labelLayout';
import { traceShape } from './pathData';
import { createProjector } from './projector';
import { containsPoint, type ScreenPoint, type ScreenRect } from './screen';
import { projectSprite, type SpritePlacement } from './sprites';
import { layOutTargets, type Guide } from './targets';
import type { Viewport } from './viewport';

/** The vertical component of the screen's right axis above which the phone is in landscape. */
const LANDSCAPE_THRESHOLD = 0.72;
const ELEVATION_LABEL_INSET_PX = 2;

export interface OverlayLayout {
  viewport: Viewport;
  /** The part of the viewport that no control covers. */
  labelBounds: ScreenRect;
  labelSizes: LabelSizes;
}

/** One frame in screen coordinates. Sprites, labels and guides that are not visible are absent. */
export interface OverlayFrame {
  pose: CameraPose;
  /** SVG path data by shape id. */
  paths: Partial<Record<string, string>>;
  sprites: Partial<Record<string, SpritePlacement>>;
  labels: Partial<Record<string, ScreenPoint>>;
  labelRotationDeg: number;
  guides: Partial<Record<TargetId, Guide>>;
}

/** The screen is locked to portrait, so labels turn when the phone is held in landscape. */
function getLabelRotationDeg(attitude: Attitude): number {
  const { up } = getCameraAxes(attitude).right;
  return Math.abs(up) > LANDSCAPE_THRESHOLD ? 90 * Math.sign(up) : 0;
}

export function projectOverlay(
  scene: Scene,
  attitude: Attitude,
  { viewport, labelBounds, labelSizes }: OverlayLayout,
): OverlayFrame {
  const projector = createProjector(attitude, viewport);
  const pose = getCameraPose(attitude);

  const paths: OverlayFrame['paths'] = {};
  for (const [id, shape] of Object.entries(scene.shapes)) paths[id] = traceShape(shape, projector);

  const sprites: OverlayFrame['sprites'] = {};
  for (const sprite of scene.sprites) {
    const placement = projectSprite(sprite, projector, viewport.focalPx);
    if (placement) sprites[sprite.id] = placement;
  }

  const labelRotationDeg = getLabelRotationDeg(attitude);
  const layout = createLabelLayout(labelBounds, labelSizes, labelRotationDeg);
  const guides = layOutTargets(scene.targets, projector, labelBounds, layout);
  const edgeTangent = (labelBounds.width / 2 - ELEVATION_LABEL_INSET_PX) / viewport.focalPx;
  for (const anchor of [...scene.labels, ...getElevationLabels(pose, edgeTangent)]) {
    const point = projector.projectVector(anchor.vector);
    if (point && containsPoint(labelBounds, point)) layout.addBesidePoint(anchor, point);
  }

  return { pose, paths, sprites, labels: layout.positions, labelRotationDeg, guides };
}
