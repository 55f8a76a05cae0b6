import type { CloudTopEvidence } from '@fellglow/core/conditions/evidence/evidence';

export const SCENE_HEIGHT = 212;
const TOP_Y = 48;
const MAX_RANGE_Y = 140;
const MAX_FLOOR_Y = 176;
const MAX_POINTS_PER_M = 0.19;
const SUMMIT_SHARE = 0.72;

/** Fits the spot and the cloud top. A valley floor that does not fit is drawn at a fixed depth. */
export function createLayout(evidence: CloudTopEvidence, width: number) {
  const { spotM, valleyFloorM, range, climbAboveM } = evidence;
  const maxM = Math.max(spotM, climbAboveM ?? spotM);
  const minM = Math.min(spotM, range?.lowM ?? valleyFloorM);
  const availableHeight = (range ? MAX_RANGE_Y : MAX_FLOOR_Y) - TOP_Y;
  const pointsPerM = Math.min(MAX_POINTS_PER_M, availableHeight / (maxM - minM));
  const getY = (heightM: number) => TOP_Y + (maxM - heightM) * pointsPerM;
  return {
    width,
    getY,
    spotX: SUMMIT_SHARE * width,
    spotY: getY(spotM),
    floorY: Math.min(MAX_FLOOR_Y, getY(valleyFloorM)),
    isFloorCut: getY(valleyFloorM) > MAX_FLOOR_Y + 1,
  };
}

export type Layout = ReturnType<typeof createLayout>;
