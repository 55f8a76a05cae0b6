import type { Profile, ProfileLevel } from '../../weather/profile';
import { fromLogOdds } from '../scoring/ramps';

export const MIN_VALLEY_DEPTH_M = 150;
const MIN_DECK_HUMIDITY_PCT = 90;
/** Cloud whose base is higher over the floor, and above the spot, is no valley cloud. */
export const MAX_BASE_ABOVE_FLOOR_M = 2000;
const BASE_SIGMA_M = 100;
const MIN_CLEARANCE_M = 30;
/** Scales the logistic curve to a normal distribution's. */
const LOGISTIC_SCALE = 1.7;
const CLEARLY_ABOVE_CHANCE = 0.8;
const VALLEY_FOG_DEPTH_M = 150;

/** Heights are above sea level. */
export interface DeckTop {
  topM: number;
  /** The standard deviation of `topM`. */
  sigmaM: number;
  /** The cloud is certain to reach this height. */
  minTopM: number;
  /** True when the heights come from another model with more levels. */
  isBorrowed?: boolean;
}

/** The lowest run of moist pressure levels over a valley. */
export interface CloudDeck extends DeckTop {
  maxHumidityPct: number;
  /** The run's highest level. */
  moistLevel: ProfileLevel;
  /** The level above it. Null when the run reaches the top of the profile. */
  dryLevel: ProfileLevel | null;
}

/** The levels at which a deck can have its base. */
export function listValleyLevels(profile: Profile, floorM: number, spotM: number): Profile {
  const maxBaseM = Math.max(spotM, floorM + MAX_BASE_ABOVE_FLOOR_M);
  return profile.filter(({ heightM }) => heightM <= maxBaseM);
}

/** The 2 m values are not used: with them, every dewy morning would count as a sea of cloud. */
export function findCloudDeck(profile: Profile, floorM: number, spotM: number): CloudDeck | null {
  const isMoist = (level?: ProfileLevel) => (level?.humidityPct ?? 0) >= MIN_DECK_HUMIDITY_PCT;
  const baseIndex = listValleyLevels(profile, floorM, spotM).findIndex(isMoist);
  if (baseIndex < 0) return null;
  let topIndex = baseIndex;
  while (isMoist(profile[topIndex + 1])) topIndex++;

  const run = profile.slice(baseIndex, topIndex + 1);
  const moistLevel = profile[topIndex];
  const dryLevel = profile[topIndex + 1] ?? null;
  const gapM = dryLevel ? dryLevel.heightM - moistLevel.heightM : 0;
  return {
    topM: moistLevel.heightM + gapM / 2,
    // The top is uniformly distributed between the two levels.
    sigmaM: Math.sqrt(BASE_SIGMA_M ** 2 + gapM ** 2 / 12),
    minTopM: moistLevel.heightM,
    maxHumidityPct: Math.max(...run.map(({ humidityPct }) => humidityPct)),
    moistLevel,
    dryLevel,
  };
}

/** A coarse model only brackets the top. Where a finer model's top lies in that bracket, it is used. */
export function refineDeck(coarse: CloudDeck | null, fine: CloudDeck | null): CloudDeck | null {
  if (!coarse || !fine) return coarse ?? fine;
  const { topM, sigmaM, minTopM } = fine;
  const isInBracket = topM > coarse.minTopM && topM < (coarse.dryLevel?.heightM ?? Infinity);
  return isInBracket ? { ...coarse, topM, sigmaM, minTopM, isBorrowed: true } : coarse;
}

/** The top of fog that is too shallow for the pressure levels to show. */
export function getValleyFogTop(floorM: number): DeckTop {
  return { topM: floorM + VALLEY_FOG_DEPTH_M, sigmaM: BASE_SIGMA_M, minTopM: floorM };
}

/** The chance that a spot at `spotM` stands clear of the cloud, 0 to 1. */
export function getAboveChance({ topM, sigmaM, minTopM }: DeckTop, spotM: number): number {
  if (spotM <= minTopM) return 0;
  return fromLogOdds((LOGISTIC_SCALE * (spotM - topM - MIN_CLEARANCE_M)) / sigmaM);
}

export function isClearlyAbove(top: DeckTop, spotM: number): boolean {
  return getAboveChance(top, spotM) >= CLEARLY_ABOVE_CHANCE;
}
