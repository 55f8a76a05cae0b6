import { clamp } from '@fellglow/core/math/scalar';

/** Fits "ECMWF 100" in the 11-point mono font, with a gap. */
const LABEL_WIDTH = 64;

/**
 * Places the labels of up to three markers on a track `width` wide, so that none overlap.
 * The second from the left goes above the track, and the outer two go below it.
 */
export function placeModelLabels<Marker extends { x: number }>(markers: Marker[], width: number) {
  const sorted = [...markers].sort((a, b) => a.x - b.x);
  const [minX, maxX] = [LABEL_WIDTH / 2, width - LABEL_WIDTH / 2];
  const labelsX = sorted.map(({ x }) => clamp(x, minX, maxX));
  if (labelsX.length === 3 && labelsX[2] - labelsX[0] < LABEL_WIDTH) {
    const middleX = clamp((labelsX[0] + labelsX[2]) / 2, LABEL_WIDTH, width - LABEL_WIDTH);
    labelsX[0] = middleX - LABEL_WIDTH / 2;
    labelsX[2] = middleX + LABEL_WIDTH / 2;
  }
  return sorted.map((marker, index) => ({
    ...marker,
    labelX: labelsX[index],
    isAbove: index === 1,
  }));
}
