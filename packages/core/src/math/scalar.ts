export function clamp(value: number, min: number, max: number): number {
  return value < min ? min : value > max ? max : value;
}

/** The value `share` of the way from `from` to `to`. Not clamped. */
export function mix(from: number, to: number, share: number): number {
  return from + (to - from) * share;
}

export function roundTo(value: number, decimals: number): number {
  const scale = 10 ** decimals;
  // Adding zero turns -0 into 0, which would otherwise print as "-0".
  return Math.round(value * scale) / scale + 0;
}
