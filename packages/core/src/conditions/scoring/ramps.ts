/** 0 up to `from`, rising linearly to 1 at `to`. */
export function rampUp(value: number, from: number, to: number): number {
  return value <= from ? 0 : value >= to ? 1 : (value - from) / (to - from);
}

/** 1 up to `from`, falling linearly to 0 at `to`. */
export function rampDown(value: number, from: number, to: number): number {
  return value <= from ? 1 : value >= to ? 0 : (to - value) / (to - from);
}

/** Rescales a score so that it removes at most the share `maxCost` of a chance. */
export function softenScore(score: number, maxCost: number): number {
  return 1 - maxCost * (1 - score);
}

export function toLogOdds(probability: number): number {
  return Math.log(probability / (1 - probability));
}

export function fromLogOdds(logOdds: number): number {
  return 1 / (1 + Math.exp(-logOdds));
}
