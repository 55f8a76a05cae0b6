import type { Curve } from '@fellglow/core/conditions/evidence/evidence';

/** The share of the domain kept beyond the threshold, so that the favourable side stays visible. */
const THRESHOLD_MARGIN = 0.15;

/** Whole-number bounds that contain every point and the threshold. */
export function getCurveDomain({ points, good, quantity }: Curve): [min: number, max: number] {
  const values = points.flatMap((point) => (point ? [point.min, point.max] : []));
  if (good) values.push(good.value);
  const isSigned = quantity === 'temperature';
  if (!isSigned) values.push(0);

  if (good && (isSigned || good.side === 'above')) {
    const margin = THRESHOLD_MARGIN * (Math.max(...values) - Math.min(...values));
    values.push(good.value + (good.side === 'above' ? margin : -margin));
  }
  const min = Math.floor(Math.min(...values));
  const max = quantity === 'percent' ? 100 : Math.ceil(Math.max(...values));
  return [min, Math.max(max, min + 1)];
}
