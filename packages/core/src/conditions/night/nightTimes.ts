import { SUNRISE_AIRLESS_DEG } from '../../sky/light';
import type { Context } from '../engine/context';
import { listScanTimes } from '../engine/scanTimes';
import type { SolarDay } from '../engine/solarDay';

/** The scanned times from sunset on `day` to the next sunrise. */
export function listNightTimes(context: Context, day: SolarDay): number[] {
  return listScanTimes(day.night).filter(
    (timeMs) => context.getSun(timeMs).airlessDeg < SUNRISE_AIRLESS_DEG,
  );
}
