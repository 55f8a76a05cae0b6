import type { ConditionId } from '../conditions/ids';
import type { Prediction } from '../conditions/prediction';
import { courseBetween } from '../geo/geodesy';
import type { Place } from '../geo/place';
import { azimuthGapDeg } from '../math/angles';

export type ViewFit = 'inView' | 'neutral' | 'behind';

/** Half the horizontal field of an 18 mm lens on a full-frame sensor. */
const MAX_IN_VIEW_OFFSET_DEG = 45;
const MIN_BEHIND_OFFSET_DEG = 110;

/** These change the whole landscape, so they suit any viewing direction. */
const OMNIDIRECTIONAL_CONDITIONS: ConditionId[] = [
  'goldenLight',
  'cloudInversion',
  'groundFog',
  'hoarfrost',
  'freshSnow',
];

/** The saved viewing direction, or else the bearing of the subject. Null if `place` has neither. */
export function getViewAzimuthDeg(place: Place): number | null {
  return (
    place.viewAzimuthDeg ?? (place.subject ? courseBetween(place, place.subject).azimuthDeg : null)
  );
}

export function getViewFit(
  viewAzimuthDeg: number | null,
  { condition, direction }: Prediction,
): ViewFit {
  const hasDirection =
    !OMNIDIRECTIONAL_CONDITIONS.includes(condition) && direction.target !== 'overhead';
  if (viewAzimuthDeg === null || !hasDirection) return 'neutral';
  const offsetDeg = azimuthGapDeg(viewAzimuthDeg, direction.azimuthDeg);
  if (offsetDeg <= MAX_IN_VIEW_OFFSET_DEG) return 'inView';
  return offsetDeg >= MIN_BEHIND_OFFSET_DEG ? 'behind' : 'neutral';
}
