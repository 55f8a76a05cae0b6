import { getWetBulbC } from '../../weather/thermo';
import { rampDown } from './ramps';

/** The share of precipitation that falls as snow, 0 to 1. The wet bulb decides it. */
export function getSnowShare(
  temperatureC: number,
  dewPointC: number | null,
  pressureHpa: number,
): number {
  const wetBulbC =
    dewPointC === null ? temperatureC - 1 : getWetBulbC(temperatureC, dewPointC, pressureHpa);
  return rampDown(wetBulbC, 0, 1.5);
}
