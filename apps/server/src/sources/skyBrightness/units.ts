const NATURAL_SKY_SQM = 22;
const NATURAL_SKY_MCD_PER_M2 = 0.171_168;

/** Artificial luminance in mcd/m², artificial ÷ natural brightness, or total mag/arcsec². */
export const RASTER_UNITS = ['mcd', 'ratio', 'sqm'] as const;
export type RasterUnit = (typeof RASTER_UNITS)[number];

/** To zenith brightness in mag/arcsec². */
export function toSqm(value: number, unit: RasterUnit): number {
  if (unit === 'sqm') return value;
  const ratio = unit === 'mcd' ? value / NATURAL_SKY_MCD_PER_M2 : value;
  return NATURAL_SKY_SQM - 2.5 * Math.log10(1 + ratio);
}
