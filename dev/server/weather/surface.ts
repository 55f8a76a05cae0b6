import { RAD_PER_DEG } from '@fellglow/core/math/angles';
import { mix } from '@fellglow/core/math/scalar';
import { applySmoothstep } from '../noise';
import type { Situation } from './situation';
import { getAirTemperatureC, getDeckFraction, getPressureHpa } from './upperAir';

const CLEAR_DAY_RANGE_K = 12;
const FOG_VISIBILITY_KM = 0.4;

export type PresentWeather = 'snow' | 'showers' | 'rain' | 'fog' | null;

/** 0 at sunrise and 1 in mid-afternoon. */
function getDiurnalFraction(hour: number): number {
  return hour >= 6 && hour < 14.5
    ? applySmoothstep(hour, 6.5, 14.5)
    : applySmoothstep(hour < 6 ? hour + 24 : hour, 27, 14.5);
}

/** Meinel's clear-sky beam. */
function getClearBeamWPerM2(sunElevationDeg: number): number {
  if (sunElevationDeg <= 0) return 0;
  return 1353 * 0.7 ** (Math.sin(sunElevationDeg * RAD_PER_DEG) ** -0.678);
}

function getPresentWeather(
  situation: Situation,
  temperatureC: number,
  visibilityKm: number,
): PresentWeather {
  if (situation.precipitationMm < 0.05) return visibilityKm < 1 ? 'fog' : null;
  if (temperatureC < 1) return 'snow';
  return situation.showerShare > 0.5 ? 'showers' : 'rain';
}

export function computeSurfaceWeather(situation: Situation) {
  const { groundM, midPct, highPct, windMps, precipitationMm, showerShare } = situation;
  const inDeck = getDeckFraction(situation, groundM);
  const lowPct = mix(situation.lowPct, 100, inDeck);
  const clearFraction = (1 - lowPct / 100) * (1 - midPct / 100);

  const rangeK = CLEAR_DAY_RANGE_K * (1 - (0.7 * Math.max(situation.lowPct, midPct)) / 100);
  const sinceDawnK = rangeK * getDiurnalFraction(situation.hour);
  const meanC = getAirTemperatureC(situation, groundM);
  const temperatureC = meanC - rangeK / 2 + sinceDawnK;
  // Above the deck, the sinking air that makes its lid is dry.
  const spreadK =
    situation.dawnSpreadK + 0.9 * sinceDawnK * (1 - inDeck) + 9 * (situation.deck - inDeck);

  const hazeKm = 1 / (0.01 + situation.aerosolOpticalDepth / 6 + precipitationMm / 8);
  const visibilityKm = hazeKm * (FOG_VISIBILITY_KM / hazeKm) ** applySmoothstep(spreadK, 1.4, 0.1);
  return {
    temperatureC,
    dewPointC: temperatureC - spreadK,
    pressureHpa: getPressureHpa(situation, groundM),
    lowPct,
    midPct,
    highPct,
    totalPct: 100 - clearFraction * (100 - highPct),
    visibilityKm,
    windMps,
    windFromDeg: situation.windFromDeg - 20,
    gustMps: windMps * (1.7 + showerShare),
    precipitationMm,
    showersMm: precipitationMm * showerShare,
    snowDepthM: 0.4 * applySmoothstep(meanC - situation.warmthK, 0, -10),
    capeJPerKg: 450 * showerShare,
    directSunWPerM2:
      getClearBeamWPerM2(situation.sunElevationDeg) * clearFraction * (1 - highPct / 200),
    present: getPresentWeather(situation, temperatureC, visibilityKm),
  };
}

export type SurfaceWeather = ReturnType<typeof computeSurfaceWeather>;
