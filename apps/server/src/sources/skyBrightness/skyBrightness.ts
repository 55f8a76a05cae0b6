import type { Forecast } from '@fellglow/core/api/forecast';
import type { LatLon } from '@fellglow/core/geo/place';
import { roundTo } from '@fellglow/core/math/scalar';
import type { Dependencies } from '../../dependencies';
import { estimateGlowRatio } from './townGlow';
import { toSqm } from './units';

/** No night sky is brighter or darker: such a cell is a fill value, or in another unit. */
const MIN_SQM = 14;
const MAX_SQM = 22.5;

export type SkyBrightness = NonNullable<Forecast['skyBrightness']>;

async function readRasterSqm({ skyRaster, config, logger }: Dependencies, position: LatLon) {
  if (!skyRaster || !config.SKY_RASTER_UNIT) return null;
  try {
    const sqm = toSqm((await skyRaster.readValue(position)) ?? NaN, config.SKY_RASTER_UNIT);
    return sqm >= MIN_SQM && sqm <= MAX_SQM ? sqm : null;
  } catch (error) {
    logger.warn({ error }, 'sky raster read failed');
    return null;
  }
}

/** From the operator's raster where it has a value, otherwise estimated from nearby towns. */
export async function getSkyBrightness(
  dependencies: Dependencies,
  position: LatLon,
): Promise<SkyBrightness> {
  const rasterSqm = await readRasterSqm(dependencies, position);
  const sqm = rasterSqm ?? toSqm(estimateGlowRatio(position), 'ratio');
  return { sqm: roundTo(sqm, 2), isEstimate: rasterSqm === null };
}
