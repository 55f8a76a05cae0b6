import type { Language, UnitSystem } from '@fellglow/core/api/ai';
import type { LatLon } from '@fellglow/core/geo/place';
import { wrapAzimuthDeg } from '@fellglow/core/math/angles';
import { roundTo } from '@fellglow/core/math/scalar';
import { i18n } from './i18n';
import { UNITS, type Unit } from './units';

export const NO_BREAK_SPACE = '\u00A0';
const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

// Building an Intl format costs far more than using one.
const intlFormats = new Map<string, Intl.NumberFormat>();

function intlFormat(
  language: Language,
  minDecimals: number,
  maxDecimals: number,
  useGrouping: boolean,
) {
  const key = `${language} ${minDecimals} ${maxDecimals} ${useGrouping}`;
  let format = intlFormats.get(key);
  if (!format) {
    format = new Intl.NumberFormat(language, {
      minimumFractionDigits: minDecimals,
      maximumFractionDigits: maxDecimals,
      useGrouping,
    });
    intlFormats.set(key, format);
  }
  return format;
}

export function numberFormats(language: Language, system: UnitSystem) {
  const t = i18n.getFixedT(language, 'common');
  const units = UNITS[system];
  const percentSign = t('percentSign');

  const number = (value: number, decimals = 0) =>
    intlFormat(language, decimals, decimals, true)
      .format(roundTo(value, decimals))
      .replace('-', '−');
  const measure = ({ symbol, fromMetric }: Unit, value: number, decimals = 0) =>
    number(fromMetric(value), decimals) + NO_BREAK_SPACE + symbol;
  const degrees = (angleDeg: number, decimals = 0) => `${number(angleDeg, decimals)}°`;
  const azimuth = (azimuthDeg: number, decimals = 0) =>
    degrees(wrapAzimuthDeg(roundTo(azimuthDeg, decimals)), decimals);
  const pointOf = (azimuthDeg: number) =>
    COMPASS_POINTS[Math.round(wrapAzimuthDeg(azimuthDeg) / 45) % 8];
  const compassPoint = (azimuthDeg: number): string => t(`compass.${pointOf(azimuthDeg)}`);

  return {
    /** For forms and chart axes, which convert by themselves. */
    units,
    number,
    /** As it would be typed into a field: no grouping and no trailing zeros. */
    typed: (value: number, maxDecimals = 2) =>
      intlFormat(language, 0, maxDecimals, false).format(roundTo(value, maxDecimals)),
    percent: (valuePct: number, decimals = 0) => number(valuePct, decimals) + percentSign,
    band: (lowPct: number, highPct: number) => `${number(lowPct)}–${number(highPct)}${percentSign}`,
    degrees,
    azimuth,
    compassPoint,
    compassWord: (azimuthDeg: number): string => t(`compassWord.${pointOf(azimuthDeg)}`),
    /** "259° W" */
    bearing: (azimuthDeg: number) =>
      azimuth(azimuthDeg) + NO_BREAK_SPACE + compassPoint(azimuthDeg),
    position: ({ lat, lon }: LatLon, decimals = 4) =>
      [
        degrees(Math.abs(lat), decimals) + compassPoint(lat < 0 ? 180 : 0),
        degrees(Math.abs(lon), decimals) + compassPoint(lon < 0 ? 270 : 90),
      ].join(' '),
    height: (heightM: number, decimals = 0) => measure(units.height, heightM, decimals),
    distance(distanceKm: number) {
      const shown = units.distance.fromMetric(distanceKm);
      if (distanceKm > 0 && shown < (system === 'metric' ? 1 : 0.2)) {
        return measure(units.height, distanceKm * 1000);
      }
      const needsDecimal = shown < 30 && !Number.isInteger(roundTo(shown, 1));
      return measure(units.distance, distanceKm, needsDecimal ? 1 : 0);
    },
    temperature: (valueC: number, decimals = 0) => measure(units.temperature, valueC, decimals),
    /** A difference, such as the dew-point spread: 2 K is 3.6 °F. */
    temperatureChange: (valueK: number, decimals = 1) =>
      measure(units.temperatureChange, valueK, decimals),
    speed: (speedMps: number, decimals = 0) => measure(units.speed, speedMps, decimals),
    rain: (depthMm: number) => measure(units.rain, depthMm, system === 'metric' ? 1 : 2),
    snow: (depthCm: number) => measure(units.snow, depthCm, system === 'metric' ? 0 : 1),
    focalLength: (focalMm: number) => `${number(focalMm)}${NO_BREAK_SPACE}mm`,
  };
}
