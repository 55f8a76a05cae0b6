export const DIAL_SIZE = 264;
export const DIAL_CENTRE = DIAL_SIZE / 2;
/** Leaves room for the thumb's touch target, which is centred on the ring. */
export const RING_RADIUS = DIAL_CENTRE - 22;
export const HUB_RADIUS = 40;

/** To a whole degree from 0 to 359. */
export function roundAzimuthDeg(azimuthDeg: number): number {
  'worklet';
  return ((Math.round(azimuthDeg) % 360) + 360) % 360;
}

/** The point at `radius` from the dial's centre. North is up. */
export function getDialPoint(azimuthDeg: number, radius: number) {
  'worklet';
  const angleRad = (azimuthDeg * Math.PI) / 180;
  return {
    x: DIAL_CENTRE + radius * Math.sin(angleRad),
    y: DIAL_CENTRE - radius * Math.cos(angleRad),
  };
}

export function getDialAzimuthDeg(x: number, y: number): number {
  'worklet';
  return roundAzimuthDeg((Math.atan2(x - DIAL_CENTRE, DIAL_CENTRE - y) * 180) / Math.PI);
}

/** As an SVG path's coordinate pair. */
export function formatDialPoint(azimuthDeg: number, radius: number): string {
  const { x, y } = getDialPoint(azimuthDeg, radius);
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}
