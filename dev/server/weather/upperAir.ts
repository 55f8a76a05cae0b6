import { clamp, mix } from '@fellglow/core/math/scalar';
import { STANDARD_LAPSE_K_PER_M, ZERO_CELSIUS_K } from '@fellglow/core/weather/thermo';
import { applySmoothstep } from '../noise';
import type { Situation } from './situation';

const SEA_LEVEL_HPA = 1016;
const BAROMETRIC_EXPONENT = 5.256;
/** How much colder the valley air is than the lid that holds it down. */
const INVERSION_K = 6;
const STABLE_LAYER_K = 5;

const getAbsoluteZeroHeightM = ({ seaLevelC }: Situation) =>
  (seaLevelC + ZERO_CELSIUS_K) / STANDARD_LAPSE_K_PER_M;

export function getPressureHpa(situation: Situation, heightM: number): number {
  return SEA_LEVEL_HPA * (1 - heightM / getAbsoluteZeroHeightM(situation)) ** BAROMETRIC_EXPONENT;
}

/** 1 inside the cloud that fills the valleys. */
export function getDeckFraction({ deck, deckTopM }: Situation, heightM: number): number {
  return deck * applySmoothstep(heightM, deckTopM + 60, deckTopM - 60);
}

export function getAirTemperatureC(situation: Situation, heightM: number): number {
  const { seaLevelC, wave, groundM } = situation;
  return (
    seaLevelC -
    STANDARD_LAPSE_K_PER_M * heightM -
    INVERSION_K * getDeckFraction(situation, heightM) +
    STABLE_LAYER_K * wave * applySmoothstep(heightM - groundM, 0, 4000)
  );
}

/** Like a real model, it also answers for levels under the ground. */
export function computeLevelWeather(situation: Situation, pressureHpa: number) {
  const { groundM, lowPct, midPct, highPct, wave } = situation;
  const heightM =
    getAbsoluteZeroHeightM(situation) *
    (1 - (pressureHpa / SEA_LEVEL_HPA) ** (1 / BAROMETRIC_EXPONENT));
  const getLayerWeight = (middleM: number, halfDepthM: number) =>
    applySmoothstep(Math.abs(heightM - middleM), halfDepthM + 400, halfDepthM);
  const cloudPct = Math.max(
    100 * getDeckFraction(situation, heightM),
    lowPct * getLayerWeight(groundM + 1400, 500),
    midPct * getLayerWeight(Math.max(4500, groundM + 3200), 800),
    highPct * getLayerWeight(Math.max(9000, groundM + 6000), 1000),
  );
  const aloft = clamp((heightM - groundM) / 600, 0, 1);
  return {
    heightM,
    cloudPct,
    temperatureC: getAirTemperatureC(situation, heightM),
    humidityPct: mix(
      32,
      99,
      Math.max(cloudPct / 100, 0.62 * wave * getLayerWeight(groundM + 3000, 1200)),
    ),
    windMps: mix(situation.windMps, situation.windAloftMps * (0.3 + (0.7 * heightM) / 4000), aloft),
    windFromDeg: situation.windFromDeg + heightM / 1000,
  };
}

export type LevelWeather = ReturnType<typeof computeLevelWeather>;
