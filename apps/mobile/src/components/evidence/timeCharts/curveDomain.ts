import type { Curve } from '@fellglow/core/conditions/evidence/evidence';

/** The share of the data's range kept around the threshold, so that both of its sides show. */
const THRESHOLD_MARGIN = 0.15;
const TEMPERATURE_MARGIN_K = 1;

/** Whole-number bounds that contain every point and the threshold. */
export function getCurveDomain({ points, good, quantity }: Curve): [min: number, max: number] {
  if (quantity === 'percent') return [0, 100];
  const values = points.flatMap((point) => (point ? [point.min, point.max] : []));
  const minValue = Math.min(...values);
  if (good) {
    const range = Math.max(...values, good.value) - Math.min(minValue, good.value);
    values.push(good.value - THRESHOLD_MARGIN * range, good.value + THRESHOLD_MARGIN * range);
  }
  if (quantity === 'temperature') {
    return [
      Math.floor(Math.min(...values) - TEMPERATURE_MARGIN_K),
      Math.ceil(Math.max(...values) + TEMPERATURE_MARGIN_K),
    ];
  }
  return [Math.floor(Math.min(0, minValue)), Math.ceil(Math.max(1, ...values))];
}
