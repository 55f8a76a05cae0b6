import type { TimeSpan } from '../time/zoned';
import type { Steps } from '../work/steps';
import { collectPasses, createPass, createSearchSky, type Pass, type PassList } from './passes';
import { getSearchSpan, type PassQuery, type Site } from './query';
import { findWindows, type SkyBox } from './skyBox';

/** Above 20°, the photographer is so close that the disc is tiny beside the subject. */
const LOW_SKY = { elMin: -1, elMax: 20 };
// Split at the meridian, so that a body culminating below `elMax` gives two monotonic passes.
const RISING_BOX: SkyBox = { ...LOW_SKY, azMin: 0, azMax: 180 };
const SETTING_BOX: SkyBox = { ...LOW_SKY, azMin: 180, azMax: 360 };

/** `bestMs` is the midpoint of the pass. */
export interface LowPass extends Pass {
  isRising: boolean;
}

/** Every rising and setting of the body as seen from `site`, in time order. */
export function* searchLowPasses(query: PassQuery, site: Site): Steps<PassList<LowPass>> {
  const span = getSearchSpan(query, site.zone);
  const sky = createSearchSky(query.body, site);

  function describeWindow(window: TimeSpan): LowPass {
    const pass = createPass(sky, window, Math.round((window.startMs + window.endMs) / 2));
    return { ...pass, isRising: pass.position.azimuthDeg < 180 };
  }

  const risings = yield* findWindows(sky.track, RISING_BOX, span);
  const settings = yield* findWindows(sky.track, SETTING_BOX, span);
  const windows = [...risings, ...settings]
    // A page can start on the meridian, exactly where the previous pass ends.
    .filter(({ startMs, endMs }) => endMs - startMs > 1)
    .sort((a, b) => a.startMs - b.startMs);
  return yield* collectPasses(sky, windows, query, describeWindow);
}
