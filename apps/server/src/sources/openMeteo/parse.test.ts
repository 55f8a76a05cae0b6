import { describe, expect, it } from 'vitest';
import { createResponse } from '../../../test/fixture';
import { parseLocation, parseLocations, readSeries } from './parse';
import { RAY_CELL_VARIABLES, SURFACE_VARIABLES } from './variables';

const time = [3600, 7200, 10_800];

function readValues(field, hourly, filter) {
  const location = parseLocation(createResponse({ latitude: 47, longitude: 11, hourly }));
  return readSeries(location, SURFACE_VARIABLES[field], filter)?.values;
}

describe('readSeries', () => {
  it('converts visibility from metres to kilometres', () => {
    expect(readValues('visibilityKm', { time, visibility: [24_140, 300, 0] })).toEqual([
      24.1, 0.3, 0,
    ]);
  });

  it('turns physically impossible values into null', () => {
    expect(readValues('cloudLowPct', { time, cloud_cover_low: [-1, 100, 101] })).toEqual([
      null,
      100,
      null,
    ]);
  });

  it('never rounds low cloud on a sun path up to the blocking 70 %', () => {
    const hourly = { time, cloud_cover_low: [64, 69, 71] };
    const location = parseLocation(createResponse({ latitude: 47, longitude: 11, hourly }));
    expect(readSeries(location, RAY_CELL_VARIABLES.cloudLowPct).values).toEqual([65, 65, 70]);
  });

  it('omits a series that is all null', () => {
    expect(readValues('visibilityKm', { time, visibility: [null, null, null] })).toBeUndefined();
  });

  it('fills a missing hour with null', () => {
    expect(readValues('temperatureC', { time: [3600, 10_800], temperature_2m: [1, 3] })).toEqual([
      1,
      null,
      3,
    ]);
  });

  it("selects the series with the model's suffix", () => {
    const hourly = {
      time: [3600],
      temperature_2m_gfs_seamless: [1],
      temperature_2m_icon_seamless: [2],
    };
    expect(readValues('temperatureC', hourly, { model: 'icon' })).toEqual([2]);
  });
});

describe('parseLocations', () => {
  it('reads nan and -nan as null', () => {
    const body = '{"latitude":nan,"longitude":nan,"hourly":{"time":[0,3600],"cape":[-nan,20]}}';
    expect(parseLocation(createResponse(body))).toMatchObject({
      latitude: null,
      hourly: { cape: [null, 20] },
    });
  });

  it.each([
    ['local times', { time: ['2027-10-21T12:00'] }],
    ['descending times', { time: [7200, 3600] }],
    ['a series shorter than the time axis', { time, cape: [1] }],
  ])('rejects %s', (_name, hourly) => {
    expect(() => parseLocation(createResponse({ latitude: 47, longitude: 11, hourly }))).toThrow();
  });

  it('rejects a response with fewer locations than requested', () => {
    expect(() => parseLocations(createResponse([{ latitude: 47, longitude: 11 }]), 2)).toThrow();
  });
});
