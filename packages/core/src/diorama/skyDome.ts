import { unitVectorOf, type Direction, type LocalVector } from '../sky/direction';
import { getCutCentre, type Cut } from './orbit';
import { addScaled, getDotProduct, getViewAxes, subtractVectors, toViewSpace } from './vectors';

/** In radii of the cut. The dome is narrow to fit a phone, and reaches far behind the model. */
const HALF_AXES = { right: 1.04, forward: 1.5, up: 1.45 };
const FORWARD_OFFSET = 0.42;

export interface SkyDome {
  cut: Cut;
  /** The direction in which the viewer faces. */
  viewAzimuthDeg: number;
  /** The photographer's lens, in scene space. */
  eye: LocalVector;
  heightScale: number;
}

/**
 * Returns the point at which a ray from the photographer meets an ellipsoid over the model. The ray
 * is exaggerated like the terrain, so it clears a summit of the model exactly when the real one does.
 */
export function createDomeProjector({ cut, viewAzimuthDeg, eye, heightScale }: SkyDome) {
  const axes = getViewAxes({ azimuthDeg: viewAzimuthDeg, elevationDeg: 0 });
  const offsetCentre = addScaled(getCutCentre(cut), axes.forward, FORWARD_OFFSET * cut.radiusM);
  const centre = { ...offsetCentre, up: eye.up };
  // A photographer on a summit gets a lower dome, so that its top stays on the screen.
  const heightM = Math.max(cut.radiusM / 2, HALF_AXES.up * cut.radiusM - eye.up);

  /** Into the space in which the ellipsoid is the unit sphere. */
  function normalize(vector: LocalVector): LocalVector {
    const { right, forward, up } = toViewSpace(axes, vector);
    return {
      east: right / (HALF_AXES.right * cut.radiusM),
      north: forward / (HALF_AXES.forward * cut.radiusM),
      up: up / heightM,
    };
  }

  const origin = normalize(subtractVectors(eye, centre));
  return (direction: Direction): LocalVector => {
    const unit = unitVectorOf(direction);
    const ray = { ...unit, up: unit.up * heightScale };
    const step = normalize(ray);
    const a = getDotProduct(step, step);
    const b = getDotProduct(origin, step);
    const c = getDotProduct(origin, origin) - 1;
    return addScaled(eye, ray, (Math.sqrt(b * b - a * c) - b) / a);
  };
}
