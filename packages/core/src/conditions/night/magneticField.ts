import { DAY_MS } from '../../time/durations';

/** Earth-fixed, in units of `REFERENCE_RADIUS_KM`: x toward 0° E on the equator, z toward the north pole. */
export interface Vector {
  x: number;
  y: number;
  z: number;
}

export const REFERENCE_RADIUS_KM = 6371.2;
const MAX_DEGREE = 5;
const EPOCH_MS = Date.UTC(2025, 0, 1);
const YEAR_MS = 365.25 * DAY_MS;

/**
 * IGRF-14 at 2025.0 in nT, as [g, h, g per year, h per year]. The outer index is the order m, and
 * each list runs over the degree n from max(1, m) to 5. The yearly change is published until 2030.
 */
const IGRF_COEFFICIENTS = [
  [
    [-29350.0, 0, 12.6, 0],
    [-2556.2, 0, -11.2, 0],
    [1360.9, 0, -1.5, 0],
    [894.7, 0, -1.7, 0],
    [-232.9, 0, 0.6, 0],
  ],
  [
    [-1410.3, 4545.5, 10.0, -21.5],
    [2950.9, -3133.6, -5.3, -27.3],
    [-2404.2, -56.9, -4.4, 3.8],
    [799.6, 278.6, -2.3, -1.3],
    [369.0, 45.3, 1.3, -0.5],
  ],
  [
    [1648.7, -814.2, -8.3, -11.1],
    [1243.8, 237.6, 0.4, -0.2],
    [55.8, -134.0, -5.8, 4.1],
    [187.2, 220.0, 0.0, 2.1],
  ],
  [
    [453.4, -549.6, -15.6, -3.9],
    [-281.1, 212.0, 5.4, 1.6],
    [-138.7, -122.9, 0.7, 0.5],
  ],
  [
    [12.0, -375.4, -6.8, -4.1],
    [-141.9, 42.9, 2.3, 1.7],
  ],
  [[20.9, 106.2, 1.0, 1.9]],
];

type Coefficients = { g: number; h: number }[][];

export interface MagneticField {
  /** The unit vector toward the dipole's northern pole. */
  dipoleAxis: Vector;
  /** The field's unit vector at a position. */
  getDirection(position: Vector): Vector;
}

export function getLength({ x, y, z }: Vector): number {
  return Math.sqrt(x * x + y * y + z * z);
}

function createUnitVector(x: number, y: number, z: number): Vector {
  const length = Math.sqrt(x * x + y * y + z * z);
  return { x: x / length, y: y / length, z: z / length };
}

/** The negative gradient of the spherical harmonic potential, with Schmidt semi-normalisation. */
function computeDirection(coefficients: Coefficients, position: Vector): Vector {
  const radius = getLength(position);
  const cosTheta = position.z / radius;
  // Clamped, because the east component divides by it.
  const sinTheta = Math.max(1e-9, Math.sqrt(position.x ** 2 + position.y ** 2) / radius);
  const lonRad = Math.atan2(position.y, position.x);
  let outward = 0;
  let south = 0;
  let east = 0;
  let diagonal = 1;

  for (let m = 0; m <= MAX_DEGREE; m++) {
    if (m > 0) diagonal *= sinTheta * (m === 1 ? 1 : Math.sqrt((2 * m - 1) / (2 * m)));
    const cosLon = Math.cos(m * lonRad);
    const sinLon = Math.sin(m * lonRad);
    // P(n, m), and P(n − 1, m) times √(n² − m²), which both recurrences below use.
    let legendre = diagonal;
    let scaledPrevious = 0;
    let falloff = radius ** -m;
    for (let n = m; n <= MAX_DEGREE; n++) {
      if (n > 0) {
        const { g, h } = coefficients[m][m === 0 ? n - 1 : n - m];
        const amplitude = falloff * (g * cosLon + h * sinLon);
        outward += (n + 1) * amplitude * legendre;
        south -= (amplitude * (n * cosTheta * legendre - scaledPrevious)) / sinTheta;
        east += (falloff * m * (g * sinLon - h * cosLon) * legendre) / sinTheta;
      }
      const scale = Math.sqrt((n + 1) * (n + 1) - m * m);
      const next = ((2 * n + 1) * cosTheta * legendre - scaledPrevious) / scale;
      scaledPrevious = scale * legendre;
      legendre = next;
      falloff /= radius;
    }
  }

  const fromAxis = outward * sinTheta + south * cosTheta;
  return createUnitVector(
    fromAxis * Math.cos(lonRad) - east * Math.sin(lonRad),
    fromAxis * Math.sin(lonRad) + east * Math.cos(lonRad),
    outward * cosTheta - south * sinTheta,
  );
}

export function createMagneticField(timeMs: number): MagneticField {
  const years = (timeMs - EPOCH_MS) / YEAR_MS;
  const coefficients = IGRF_COEFFICIENTS.map((terms) =>
    terms.map(([g, h, gPerYear, hPerYear]) => ({
      g: g + years * gPerYear,
      h: h + years * hPerYear,
    })),
  );
  const [[axial], [equatorial]] = coefficients;
  return {
    dipoleAxis: createUnitVector(-equatorial.g, -equatorial.h, -axial.g),
    getDirection: (position) => computeDirection(coefficients, position),
  };
}
