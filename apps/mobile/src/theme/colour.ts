type Channels = [red: number, green: number, blue: number];

export function channelsOf(hex: string): Channels {
  const value = parseInt(hex.slice(1, 7), 16);
  return [value >> 16, (value >> 8) & 255, value & 255];
}

const toHexByte = (value: number) => Math.round(value).toString(16).padStart(2, '0');

export function withAlpha(hex: string, opacity: number): string {
  return hex.slice(0, 7) + toHexByte(opacity * 255);
}

export function mixColours(from: string, to: string, share: number): string {
  const target = channelsOf(to);
  const mixed = channelsOf(from).map((value, index) => value + (target[index] - value) * share);
  return `#${mixed.map(toHexByte).join('')}`;
}

export type ColourScale = readonly (readonly [at: number, colour: string])[];

/** Mixes linearly between rising stops, and clamps at the ends. */
export function colourOnScale(scale: ColourScale, value: number): string {
  const next = scale.findIndex(([at]) => at >= value);
  if (next <= 0) return scale[next === 0 ? 0 : scale.length - 1][1];
  const [fromAt, from] = scale[next - 1];
  const [toAt, to] = scale[next];
  return mixColours(from, to, (value - fromAt) / (toAt - fromAt));
}
