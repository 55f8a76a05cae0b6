import { azimuthGapDeg, DEG_PER_RAD } from '../../math/angles';
import { unitVectorOf } from '../../sky/direction';
import type { Target, TargetId } from '../scene/scene';
import type { LabelLayout } from './labelLayout';
import type { CameraVector, Projector } from './projector';
import { containsPoint, createCentredRect, type ScreenRect } from './screen';

export const MARKER_SIZE_PX = 36;
const MARKER_SIZE = { width: MARKER_SIZE_PX, height: MARKER_SIZE_PX };
const CALLOUT_LAYOUT = {
  sides: ['above', 'right', 'left', 'below'],
  gapPx: MARKER_SIZE_PX / 2 + 3,
  shiftPx: MARKER_SIZE_PX,
} as const;
/** A viewing direction this close to the subject's bearing needs no guide beside the subject's. */
const SHARED_GUIDE_DEG = 5;

/** Points to a target that is off screen. */
export interface Guide {
  /** Clockwise from the top of the screen. */
  arrowDeg: number;
  /** The angle between the optical axis and the target. */
  turnDeg: number;
}

export const getCalloutLabelId = (targetId: TargetId) => `callout-${targetId}`;
export const getGuideLabelId = (targetId: TargetId) => `guide-${targetId}`;

/** The arrow combines pan and tilt, so it leads around to a target behind and not overhead. */
export function createGuide({ x, y, depth }: CameraVector): Guide {
  const panRad = Math.atan2(x, depth);
  const tiltRad = Math.atan2(-y, Math.hypot(x, depth));
  return {
    arrowDeg: Math.atan2(panRad, tiltRad) * DEG_PER_RAD,
    turnDeg: Math.atan2(Math.hypot(x, y), depth) * DEG_PER_RAD,
  };
}

function sharesSubjectGuide({ id, azimuthDeg }: Target, offScreenTargets: Target[]): boolean {
  return (
    id === 'viewDirection' &&
    offScreenTargets.some(
      (other) =>
        other.id === 'subject' && azimuthGapDeg(other.azimuthDeg, azimuthDeg) < SHARED_GUIDE_DEG,
    )
  );
}

/** Adds a callout to `layout` for each target inside `bounds`, and a guide for each other one. */
export function layOutTargets(
  targets: Target[],
  projector: Projector,
  bounds: ScreenRect,
  layout: LabelLayout,
): Partial<Record<TargetId, Guide>> {
  const markers = [];
  const offScreenTargets = [];
  for (const target of targets) {
    const point = projector.projectVector(unitVectorOf(target));
    if (point && containsPoint(bounds, point)) markers.push({ id: target.id, point });
    else offScreenTargets.push(target);
  }

  for (const { point } of markers) layout.reserveRect(createCentredRect(point, MARKER_SIZE));
  for (const { id, point } of markers)
    layout.addBesidePoint({ ...CALLOUT_LAYOUT, id: getCalloutLabelId(id) }, point);

  const guides: Partial<Record<TargetId, Guide>> = {};
  for (const target of offScreenTargets) {
    if (sharesSubjectGuide(target, offScreenTargets)) continue;
    const guide = createGuide(projector.transformVector(unitVectorOf(target)));
    guides[target.id] = guide;
    layout.addAtEdge(getGuideLabelId(target.id), guide.arrowDeg);
  }
  return guides;
}
