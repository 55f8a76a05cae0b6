import { HOUR_MS } from '@fellglow/core/time/durations';
import { getNearestValue } from '@fellglow/core/weather/series';
import { describe, expect, it } from 'vitest';
import { mergeModels } from './merge';

const NOW_MS = Date.UTC(2027, 9, 21, 12);

const createSeries = (value) => ({ startMs: NOW_MS, values: [value] });
const createModel = (surface, levels = []) => ({ groundM: 700, surface, levels });
const getCurrentValue = (series) => getNearestValue(series, NOW_MS);

function mergeLowCloud(...valuesPct) {
  return mergeModels(
    valuesPct.map((value) => createModel({ cloudLowPct: createSeries(value) })),
    NOW_MS,
  );
}

function createWindModel(heightM, fromDeg) {
  const level = {
    pressureHpa: 925,
    heightM: createSeries(heightM),
    windMps: createSeries(10),
    windFromDeg: createSeries(fromDeg),
  };
  return createModel({}, [level]);
}

describe('mergeModels', () => {
  it('merges null and 80 to 80', () => {
    expect(getCurrentValue(mergeLowCloud(null, 80).cloudLowPct)).toBe(80);
  });

  it('has no agreement when only one model has a value', () => {
    expect(mergeLowCloud(null, 80).agreementPct).toBeUndefined();
  });

  it.each([
    [[60, 60, 60], 100],
    [[40, 60], 80],
    [[0, 100], 0],
  ])('gives cloud of %j an agreement of %i', (valuesPct, expectedPct) => {
    expect(getCurrentValue(mergeLowCloud(...valuesPct).agreementPct)).toBe(expectedPct);
  });

  it('joins models by timestamp when their series start at different hours', () => {
    const older = createModel({ cloudLowPct: { startMs: NOW_MS - HOUR_MS, values: [0, 40] } });
    const newer = createModel({ cloudLowPct: createSeries(60) });
    expect(getCurrentValue(mergeModels([older, newer], NOW_MS).cloudLowPct)).toBe(50);
  });

  it('takes the dew-point spread only from models that have both fields', () => {
    const complete = createModel({ temperatureC: createSeries(5), dewPointC: createSeries(3) });
    const partial = createModel({ temperatureC: createSeries(15) });
    expect(getCurrentValue(mergeModels([complete, partial], NOW_MS).dewPointSpreadK)).toBe(2);
  });

  it('averages winds from 350° and 10° to 0°', () => {
    const { windsAloft } = mergeModels(
      [createWindModel(800, 350), createWindModel(800, 10)],
      NOW_MS,
    );
    expect(getCurrentValue(windsAloft[0].windFromDeg)).toBe(0);
  });

  it('omits the wind of a level below the ground', () => {
    expect(mergeModels([createWindModel(650, 270)], NOW_MS).windsAloft).toEqual([]);
  });
});
