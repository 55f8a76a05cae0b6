import { describe, expect, test } from 'vitest';
import { createCone, createSite } from '../../test/syntheticTerrain';
import { createPreciseTrack, createTrack } from '../sky/track';
import { MINUTE_MS } from '../time/durations';
import { localDaySpan } from '../time/zoned';
import { runToEnd } from '../work/steps';
import { frameAround } from './grid';
import { traceBodyPath } from './panorama/bodyPath';
import { buildPanorama, traceTerrainView } from './panorama/panorama';
import { surveyRelief } from './relief';
import { castShadows, SUNLIT_LEVEL } from './shadows/castShadows';
import { tracePointSkyline } from './shadows/pointSkyline';
import { buildShadowScene } from './shadows/scene';
import { traceSector } from './skyline';
import { findSkylineEvents } from './skylineEvents';

const SLIDER_STEP_MS = 5 * MINUTE_MS;
const ZONE = 'Europe/Zurich';

const site = createSite({ lat: 46.5, lon: 9.8 });
const cones = [
  createCone({ eastM: 2500, northM: 900, baseM: 800, heightM: 700, radiusM: 2200 }),
  createCone({ eastM: 21_000, northM: -3000, baseM: 800, heightM: 2600, radiusM: 9000 }),
  createCone({ eastM: 4000, northM: -4500, baseM: 800, heightM: 1200, radiusM: 3500 }),
];
const terrain = site.createTerrain((eastM, northM) =>
  Math.max(cones[0](eastM, northM), cones[1](eastM, northM), cones[2](eastM, northM)),
);
const view = runToEnd(traceTerrainView(terrain, site.origin));
const panorama = runToEnd(buildPanorama(view, { buildings: [] }));

function findFirstStepMs(day, isSunlit) {
  let timeMs = day.startMs;
  while (timeMs < day.endMs && !isSunlit(timeMs)) timeMs += SLIDER_STEP_MS;
  return timeMs;
}

function findShadowMapFirstLightMs(day, widthM, buildings) {
  const scene = runToEnd(
    buildShadowScene(terrain, frameAround(site.origin, widthM, 511), buildings),
  );
  const track = createTrack('sun', view.observer);
  return findFirstStepMs(day, (timeMs) => {
    const levels = runToEnd(castShadows(scene, track.at(timeMs)));
    return levels[levels.length >> 1] === SUNLIT_LEVEL;
  });
}

describe.each(['2027-03-20', '2027-06-21', '2027-10-22', '2027-12-21'])(
  'first light on %s',
  (date) => {
    const day = localDaySpan(date, ZONE);
    const horizonChartMs = traceBodyPath('sun', panorama, day, ZONE).skyline.clearsMs;

    test.each([1000, 15_000, 60_000])(
      'a Shadow Map %d m wide agrees with the Horizon Chart',
      (widthM) => {
        const shadowMapMs = findShadowMapFirstLightMs(day, widthM);
        const chartStepMs = findFirstStepMs(day, (timeMs) => timeMs >= horizonChartMs);
        expect(Math.abs(shadowMapMs - chartStepMs)).toBeLessThanOrEqual(SLIDER_STEP_MS);
      },
    );

    test('the precise sun over the skyline of a camera frame agrees with the Horizon Chart', () => {
      const track = createPreciseTrack('sun', view.observer);
      const cameraMs = findFirstStepMs(day, (timeMs) => {
        const { azimuthDeg, elevationDeg, diameterDeg } = track.at(timeMs);
        const sector = { azimuthDeg, widthDeg: diameterDeg, rayCount: 3 };
        return (
          elevationDeg + diameterDeg / 2 >
          runToEnd(traceSector(terrain, view.eye, sector)).horizonDeg[1]
        );
      });
      expect(Math.abs(cameraMs - horizonChartMs)).toBeLessThanOrEqual(SLIDER_STEP_MS);
    });

    test('the stored surroundings agree with the Horizon Chart within 10 s', () => {
      const { horizonDeg } = runToEnd(surveyRelief(terrain, site.origin));
      const { clearsMs } = findSkylineEvents('sun', view.observer, horizonDeg, day);
      expect(Math.abs(clearsMs - horizonChartMs)).toBeLessThan(10_000);
    });

    test('a tapped point behind a building agrees with the shadow image', () => {
      const buildings = [{ outline: site.createRectangle(30, -80, 45, 80), heightM: 12 }];
      const { observer, horizonDeg } = runToEnd(tracePointSkyline(terrain, site.origin, buildings));
      const { clearsMs } = findSkylineEvents('sun', observer, horizonDeg, day);
      const tapStepMs = findFirstStepMs(day, (timeMs) => timeMs >= clearsMs);
      const shadowMapMs = findShadowMapFirstLightMs(day, 300, buildings);
      expect(Math.abs(shadowMapMs - tapStepMs)).toBeLessThanOrEqual(SLIDER_STEP_MS);
    });
  },
);
