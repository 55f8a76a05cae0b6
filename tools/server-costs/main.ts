// Counts the source calls and cache bytes that one hour of forecasts costs, on synthetic sources.
import { destination } from '@fellglow/core/geo/geodesy';
import type { LatLon } from '@fellglow/core/geo/place';
import { sumBy } from '@fellglow/core/math/arrays';
import { seededRandom } from '@fellglow/core/math/random';
import type { CacheRow } from '@fellglow/server/cache/store';
import { startInstance } from '@fellglow/server/test/instance';
import { createMemoryStore } from '@fellglow/server/test/memoryStore';
import { RIDGE, VALLEY } from '@fellglow/server/test/sourceBodies';
import { startSourceServer } from '@fellglow/server/test/sourceServer';

const getNowMs = () => Date.UTC(2027, 9, 21, 12);

function createRandomPositions(count: number, squareSideKm: number): LatLon[] {
  const random = seededRandom('positions');
  const getOffsetM = () => random() * squareSideKm * 1000;
  return Array.from({ length: count }, () =>
    destination(destination(RIDGE, 180, getOffsetM()), 90, getOffsetM()),
  );
}

async function measureCosts(positions: LatLon[]) {
  const rowByKey = new Map<string, CacheRow>();
  const sources = await startSourceServer(getNowMs);
  const api = await startInstance({
    getNowMs,
    store: createMemoryStore(rowByKey),
    env: { ...sources.env, FORECASTS_PER_MINUTE: '0', METAR_CALLS_PER_MINUTE: '0' },
  });
  let valleyCount = 0;
  for (const position of positions) {
    if ((await api.getForecast(position)).valley) valleyCount += 1;
  }
  const { weather, aerosols, marine, metar } = (await api.getHealth()).sources;
  await Promise.all([api.close(), sources.close()]);

  const weatherRows = [...rowByKey.values()].filter(({ key }) => !key.includes(':terrain.'));
  return {
    withValley: valleyCount,
    openMeteoCalls: weather.billedCallCount + aerosols.billedCallCount + marine.billedCallCount,
    rayCells: weatherRows.filter(({ key }) => key.includes(':rayCell.')).length,
    metarCalls: metar.billedCallCount,
    storedKilobytes: Math.round(sumBy(weatherRows, ({ payload }) => payload.length) / 1000),
  };
}

console.table({
  '1 place on a valley floor': await measureCosts([VALLEY]),
  '1 place on a ridge': await measureCosts([RIDGE]),
  '30 places in 100 × 100 km': await measureCosts(createRandomPositions(30, 100)),
  '300 places in 500 × 500 km': await measureCosts(createRandomPositions(300, 500)),
});
