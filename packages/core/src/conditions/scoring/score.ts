import type { FactorCode, InputCode } from '../codes';
import type { MissingInput, Unavailable } from '../prediction';

export interface ScoredFactor {
  code: FactorCode;
  value: number | null;
  /** 0 to 1. */
  score: number;
  /** Set when the score rests on an assumption in place of this input. */
  missing?: MissingInput;
}

export interface BandMember {
  chance: number;
  weight: number;
}

/** One model's result for one time. */
export interface Score {
  /** 0 to 1. */
  chance: number;
  /** Most telling first. */
  factors: ScoredFactor[];
  /** The chance under each value of an uncertain input. The weights sum to 1. */
  members?: BandMember[];
}

/** A model that lacks a required field gives no score. */
export type ScoreResult<Result extends Score = Score> = Result | Unavailable;

/** Factors multiply. In a sum, good humidity would outvote an overcast sky. */
export function multiplyFactors(maxChance: number, factors: ScoredFactor[]): Score {
  let chance = maxChance;
  for (let index = 0; index < factors.length; index++) chance *= factors[index].score;
  return { chance, factors };
}

export function markMinor(input: InputCode): MissingInput {
  return { input, severity: 'minor' };
}

export function markMajor(input: InputCode): MissingInput {
  return { input, severity: 'major' };
}

/** A factor whose input is missing, at the score assumed in its place. */
export function assumeFactor(code: FactorCode, score: number, missing: MissingInput): ScoredFactor {
  return { code, value: null, score, missing };
}
