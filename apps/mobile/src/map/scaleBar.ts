import type { Unit } from '@/i18n/units';

const MAX_WIDTH_PT = 84;

export interface ScaleBar {
  value: number;
  symbol: string;
  widthPt: number;
}

/** The largest of 1, 2 or 5 times a power of ten that does not exceed `limit`. */
function floorToRoundNumber(limit: number): number {
  const power = 10 ** Math.floor(Math.log10(limit));
  return power * ([5, 2].find((factor) => factor * power <= limit) ?? 1);
}

/** In kilometres or miles, or in metres or feet when the bar is shorter than one of those. */
export function getScaleBar(
  metresPerPoint: number,
  units: { distance: Unit; height: Unit },
): ScaleBar {
  const maxLengthM = MAX_WIDTH_PT * metresPerPoint;
  const maxDistance = units.distance.fromMetric(maxLengthM / 1000);
  const [limit, symbol] =
    maxDistance >= 1
      ? [maxDistance, units.distance.symbol]
      : [units.height.fromMetric(maxLengthM), units.height.symbol];
  const value = floorToRoundNumber(limit);
  return { value, symbol, widthPt: (MAX_WIDTH_PT * value) / limit };
}
