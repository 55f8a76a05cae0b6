import { describe, expect, it } from 'vitest';
import { createResponse } from '../../../test/fixture';
import { parseMetars } from './parse';

const REPORT = { icaoId: 'LOWI', lat: 47.26, lon: 11.34, obsTime: 1000 };

describe('parseMetars', () => {
  it.each([
    ['knots', { wspd: 10 }, { windMps: 5.1 }],
    ['a north wind', { wdir: 360 }, { windFromDeg: 0 }],
    ['calm', { wdir: 0, wspd: 0 }, { windFromDeg: null, windMps: 0 }],
    ['a variable wind', { wdir: 'VRB' }, { windFromDeg: null }],
    ['statute miles', { visib: 4.97 }, { visibilityKm: 8, visibilityIsAtLeast: false }],
    ['"10+"', { visib: '10+' }, { visibilityKm: 16.09, visibilityIsAtLeast: true }],
    ['"6+"', { visib: '6+' }, { visibilityKm: 10, visibilityIsAtLeast: true }],
    ['weather groups', { wxString: '+SN FZFG' }, { weather: ['+SN', 'FZFG'] }],
    [
      'an obscured sky',
      { clouds: [{ cover: 'OVX', base: 1200 }] },
      { clouds: [{ coverPct: 100, baseM: 366 }] },
    ],
    ['a clear sky', { clouds: [{ cover: 'CLR' }] }, { clouds: [] }],
    ['absent fields', {}, { clouds: null, visibilityKm: null, windMps: null, temperatureC: null }],
    ['an impossible temperature', { temp: 999 }, { temperatureC: null }],
  ])('reads %s', (_name, fields, expected) => {
    expect(parseMetars(createResponse([{ ...REPORT, ...fields }]))).toMatchObject([expected]);
  });

  it("keeps only a station's newest report", () => {
    const reports = [{ ...REPORT, obsTime: 2000 }, REPORT];
    expect(parseMetars(createResponse(reports))).toMatchObject([{ observedAtMs: 2_000_000 }]);
  });

  it('skips a report without a position', () => {
    expect(parseMetars(createResponse([{ icaoId: 'XXXX' }, REPORT]))).toHaveLength(1);
  });

  it('reads 204 as no stations', () => {
    expect(parseMetars(createResponse('', 204))).toEqual([]);
  });
});
