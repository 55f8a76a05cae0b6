import { describe, expect, test } from 'vitest';
import { ground, photographer } from '../../test/dioramaScene';
import { gridPointOf } from '../terrain/grid';
import { traceTerrainView } from '../terrain/panorama/panorama';
import { SUNLIT_LEVEL } from '../terrain/shadows/castShadows';
import { findSkylineEvents } from '../terrain/skylineEvents';
import { MINUTE_MS } from '../time/durations';
import { localDaySpan } from '../time/zoned';
import { runToEnd } from '../work/steps';
import { getCut } from './orbit';
import {
  buildShadowScenes,
  castShadowMasks,
  listLensShadowFrames,
  listOrbitShadowFrames,
  MAX_SHADOW_MASK_COUNT,
} from './shadowMasks';
import { createSceneSky } from './skyMoment';

const TOLERANCE_MS = 2 * MINUTE_MS;
const TELEPHOTO_SECTOR = { azimuthDeg: 130, isTelephoto: true };

const sky = createSceneSky(photographer);
const { observer, horizonDeg } = runToEnd(traceTerrainView(ground.terrain, photographer));
const buildFirstScene = (frames) => runToEnd(buildShadowScenes(ground, frames.slice(0, 1), []));
const scenesByView = {
  orbit: buildFirstScene(listOrbitShadowFrames(ground, getCut(10_000, null), false)),
  lens: buildFirstScene(listLensShadowFrames(ground, TELEPHOTO_SECTOR, false)),
};

function isPhotographerLit(scenes, timeMs, cloudTopM = null) {
  const [{ frame, values }] = runToEnd(
    castShadowMasks(scenes, sky.getDiscs(timeMs).sun, cloudTopM),
  );
  const { column, row } = gridPointOf(frame, photographer);
  return values[Math.round(row) * frame.columns + Math.round(column)] === SUNLIT_LEVEL;
}

// In December the sun rises behind the mountain, which lies outside both frames.
describe.each(['2027-03-20', '2027-06-21', '2027-12-21'])('first light on %s', (date) => {
  const day = localDaySpan(date, photographer.zone);
  const { clearsMs } = findSkylineEvents('sun', observer, horizonDeg, day);

  test.each(['orbit', 'lens'])('the %s view is within 2 min of the Horizon Chart', (view) => {
    expect(isPhotographerLit(scenesByView[view], clearsMs - TOLERANCE_MS)).toBe(false);
    expect(isPhotographerLit(scenesByView[view], clearsMs + TOLERANCE_MS)).toBe(true);
  });
});

test('a cloud top is lit while the ground under it is in shade', () => {
  const timeMs = Date.parse('2027-03-20T06:00:00Z');
  expect(isPhotographerLit(scenesByView.orbit, timeMs)).toBe(false);
  expect(isPhotographerLit(scenesByView.orbit, timeMs, 1400)).toBe(true);
});

test('a telephoto among buildings needs no more masks than the shader reads', () => {
  expect(listLensShadowFrames(ground, TELEPHOTO_SECTOR, true)).toHaveLength(MAX_SHADOW_MASK_COUNT);
});
