import assert from 'node:assert/strict';
import type { Metar } from '@fellglow/core/api/forecast';
import type { RecordingChecker } from './recording';
import { assertClose, expectSourceError, getExpectedErrorCode, runWithReplay } from './replay';

const parseCelsius = (text: string) => Number(text.replace('M', '-'));

function readVisibilityKm(report: string): number | undefined {
  if (/ (CAVOK|9999) /.test(report)) return 10;
  const [, metres] = / (\d{4}) /.exec(report) ?? [];
  if (metres) return Number(metres) / 1000;
  const [match, whole = 0, numerator = 0, denominator = 1] =
    / (\d+)? ?M?(?:(\d)\/(\d+))?SM /.exec(report) ?? [];
  return match ? 1.609 * (Number(whole) + Number(numerator) / Number(denominator)) : undefined;
}

/** The adapter reads the decoded JSON fields, so the report's own text is an independent reference. */
function compareWithRawText(metar: Metar) {
  const report = `${metar.raw?.split(/ (?:RMK|TEMPO|BECMG)/)[0]} `;
  const { stationId } = metar;

  const [, direction, knots] = / (\d{3}|VRB)(\d{2,3})(?:G\d+)?KT /.exec(report) ?? [];
  if (knots) {
    assertClose(`${stationId} windMps`, metar.windMps, Number(knots) * 0.5144, 0.06);
    assertClose(
      `${stationId} windFromDeg`,
      metar.windFromDeg,
      Number(direction) ? Number(direction) % 360 : null,
      0,
    );
  }
  const [, temperature, dewPoint] = / (M?\d\d)\/(M?\d\d) /.exec(report) ?? [];
  if (temperature) {
    assertClose(`${stationId} temperatureC`, metar.temperatureC, parseCelsius(temperature), 1);
    assertClose(`${stationId} dewPointC`, metar.dewPointC, parseCelsius(dewPoint), 1);
  }
  const visibilityKm = readVisibilityKm(report);
  if (visibilityKm)
    assertClose(`${stationId} visibilityKm`, metar.visibilityKm, visibilityKm, 0.05);
  const [, hundredsOfFeet] = / (?:FEW|SCT|BKN|OVC|VV)(\d{3})/.exec(report) ?? [];
  if (hundredsOfFeet && metar.clouds) {
    assertClose(`${stationId} baseM`, metar.clouds[0]?.baseM, Number(hundredsOfFeet) * 30.48, 0.5);
  }
}

export const metarChecker: RecordingChecker = {
  acceptsRecording: ({ source }) => source === 'metar',
  checkRecording({ status, body }) {
    const options = { status, getBody: () => body, getEnv: (url: string) => ({ METAR_URL: url }) };
    return runWithReplay(options, async ({ sources }) => {
      const request = sources.metars.fetchValue({ lat: 0, lon: 0 });
      const errorCode = getExpectedErrorCode(status);
      if (errorCode) return expectSourceError(request, errorCode);

      const metars = (await request) ?? [];
      const reports: { icaoId: string }[] = status === 204 ? [] : JSON.parse(body.toString());
      assert.deepEqual(
        new Set(metars.map(({ stationId }) => stationId)),
        new Set(reports.map(({ icaoId }) => icaoId)),
      );
      metars.forEach(compareWithRawText);
      const fogCount = metars.filter(({ weather }) =>
        weather.some((group) => group.endsWith('FG')),
      ).length;
      return `${metars.length} stations match their raw reports, ${fogCount} with fog`;
    });
  },
};
