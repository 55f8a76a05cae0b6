import { roundTo } from '@fellglow/core/math/scalar';
import { DAY_MS, HOUR_MS } from '@fellglow/core/time/durations';
import { noise2D } from '../noise';
import { SCRIPTS } from '../weather/scripts';
import type { SourceContext } from './sourceContext';

const QUIET_KP = 1.7;
const SLOT_MS = 3 * HOUR_MS;
const SLOTS = 81;
const PAST_DAYS = 7;

/** Like NOAA's file, it ends three days after today's midnight, which is short of 72 hours. */
export function createKpReply({ scenario, nowMs }: SourceContext): Response {
  const todayMs = Math.floor(nowMs / DAY_MS) * DAY_MS;
  const rows = Array.from({ length: SLOTS }, (_, slot) => {
    const timeMs = todayMs - PAST_DAYS * DAY_MS + slot * SLOT_MS;
    const thirds = Math.round(
      3 * ((SCRIPTS[scenario].kp ?? QUIET_KP) + noise2D(timeMs / DAY_MS, 0.5)),
    );
    const stormLevel = Math.round(thirds / 3) - 4;
    const stillToCome = timeMs < todayMs + DAY_MS ? 'estimated' : 'predicted';
    return {
      time_tag: new Date(timeMs).toISOString().slice(0, 19),
      kp: roundTo(thirds / 3, 2),
      observed: timeMs + SLOT_MS <= nowMs ? 'observed' : stillToCome,
      noaa_scale: stormLevel > 0 ? `G${stormLevel}` : null,
    };
  });
  return Response.json(rows);
}
