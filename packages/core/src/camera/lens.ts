import { DEG_PER_RAD } from '../math/angles';

export const SENSORS = ['fullFrame', 'apsC', 'microFourThirds', 'mediumFormat'] as const;
export type Sensor = (typeof SENSORS)[number];

export const ORIENTATIONS = ['landscape', 'portrait'] as const;
export type Orientation = (typeof ORIENTATIONS)[number];

export const MIN_FOCAL_MM = 14;
export const MAX_FOCAL_MM = 600;
/** The focal lengths engraved on common lenses. */
export const FOCAL_STOPS_MM = [
  14, 16, 20, 24, 28, 35, 50, 70, 85, 105, 135, 200, 300, 400, 500, 600,
];

const SENSOR_MM: Record<Sensor, { long: number; short: number }> = {
  fullFrame: { long: 36, short: 24 },
  apsC: { long: 23.5, short: 15.6 },
  microFourThirds: { long: 17.3, short: 13 },
  mediumFormat: { long: 43.8, short: 32.9 },
};

export interface Camera {
  /** The lens's real focal length, not its full-frame equivalent. */
  focalMm: number;
  sensor: Sensor;
  orientation: Orientation;
}

export function frameSizeMm({ sensor, orientation }: Omit<Camera, 'focalMm'>) {
  const { long, short } = SENSOR_MM[sensor];
  return orientation === 'landscape'
    ? { widthMm: long, heightMm: short }
    : { widthMm: short, heightMm: long };
}

export interface FieldOfView {
  widthDeg: number;
  heightDeg: number;
}

/** Of a rectilinear lens focused at infinity. */
export function fieldOfView(camera: Camera): FieldOfView {
  const { widthMm, heightMm } = frameSizeMm(camera);
  const angleDeg = (sideMm: number) => 2 * Math.atan(sideMm / 2 / camera.focalMm) * DEG_PER_RAD;
  return { widthDeg: angleDeg(widthMm), heightDeg: angleDeg(heightMm) };
}
