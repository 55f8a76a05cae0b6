import { clamp } from '../math/scalar';
import { separationDeg } from './direction';
import type { SkyPosition } from './track';

export type EclipseKind = 'none' | 'partial' | 'annular' | 'total';

/** How the moon's disc lies on the sun's at one instant. */
export interface Overlap {
  kind: EclipseKind;
  /** The fraction of the sun's area that is covered, 0 to 1. */
  coverage: number;
  /** Between the two centres. */
  separationDeg: number;
  sunDiameterDeg: number;
  moonDiameterDeg: number;
}

/** The area of a disc that lies beyond the chord in which it meets another. */
function getSegmentArea(radius: number, otherRadius: number, distance: number): number {
  const cosine = (distance ** 2 + radius ** 2 - otherRadius ** 2) / (2 * distance * radius);
  const halfAngle = Math.acos(clamp(cosine, -1, 1));
  return radius ** 2 * (halfAngle - Math.sin(2 * halfAngle) / 2);
}

function classifyOverlap(
  sunRadius: number,
  moonRadius: number,
  distance: number,
): Pick<Overlap, 'kind' | 'coverage'> {
  if (distance >= sunRadius + moonRadius) return { kind: 'none', coverage: 0 };
  if (distance <= moonRadius - sunRadius) return { kind: 'total', coverage: 1 };
  if (distance <= sunRadius - moonRadius)
    return { kind: 'annular', coverage: (moonRadius / sunRadius) ** 2 };
  const intersectionArea =
    getSegmentArea(sunRadius, moonRadius, distance) +
    getSegmentArea(moonRadius, sunRadius, distance);
  return { kind: 'partial', coverage: intersectionArea / (Math.PI * sunRadius ** 2) };
}

/** `sun` and `moon` must come from precise tracks. Refraction affects both equally and is ignored. */
export function computeOverlap(sun: SkyPosition, moon: SkyPosition): Overlap {
  const distanceDeg = separationDeg(
    { azimuthDeg: sun.azimuthDeg, elevationDeg: sun.airlessDeg },
    { azimuthDeg: moon.azimuthDeg, elevationDeg: moon.airlessDeg },
  );
  return {
    ...classifyOverlap(sun.diameterDeg / 2, moon.diameterDeg / 2, distanceDeg),
    separationDeg: distanceDeg,
    sunDiameterDeg: sun.diameterDeg,
    moonDiameterDeg: moon.diameterDeg,
  };
}
