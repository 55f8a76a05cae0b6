import { getMeanGroundM } from '../land/meanGround';
import { computeSituation } from '../weather/situation';
import type { SourceContext } from './sourceContext';
import { createOpenMeteoReply, createSeries } from './openMeteo';

const CELL_DEG = 0.4;

export function createAirQualityReply({ searchParams }: URL, { scenario, nowMs }: SourceContext) {
  return createOpenMeteoReply(searchParams, nowMs, (position, timesMs) => {
    const site = {
      ...position,
      scenario,
      groundM: getMeanGroundM(position, CELL_DEG),
      errorSeed: 0,
    };
    const hours = timesMs.map((timeMs) => computeSituation(site, timeMs));
    return {
      elevationM: site.groundM,
      series: [
        createSeries('aerosol_optical_depth', hours, ['', 2, (hour) => hour.aerosolOpticalDepth]),
      ],
    };
  });
}
