import { channelsOf, mixColours, withAlpha } from './colour';

export type ThemeName = 'light' | 'dark' | 'red';

/** Green is action, amber weather or attention, blue "yours", gold best, earth modest, red bad. */
export const ACCENT_NAMES = ['green', 'amber', 'blue', 'red', 'gold', 'earth'] as const;
export type AccentName = (typeof ACCENT_NAMES)[number];

/** `text` reaches a contrast of 4.5 on every surface and on `tint`; `on` does so on `fill`. */
function accent(fill: string, text: string, on: string) {
  return {
    fill,
    text,
    on,
    wash: withAlpha(fill, 0.08),
    tint: withAlpha(fill, 0.13),
    soft: withAlpha(fill, 0.24),
    line: withAlpha(fill, 0.38),
  };
}

const light = {
  page: '#EDE5D8',
  card: '#E8E1D4',
  well: '#E0D9CE',
  field: '#E5DFD4',
  track: '#D5CDBF',
  outline: '#CFC7B9',
  contour: '#8B7355',
  edge: withAlpha('#FFFFFF', 0.35),
  scrim: withAlpha('#000000', 0.55),
  shadow: '#000000',
  ink: '#3D3428',
  quiet: '#5F584D',
  inactive: '#A9A196',
  brand: '#B4532F',
  /** Text and marks on painted skies. */
  art: '#FFF8EC',
  /** Behind controls on painted skies. */
  glass: withAlpha('#151028', 0.6),
  green: accent('#047857', '#036449', '#F5F2ED'),
  amber: accent('#C9915A', '#784F27', '#2E2418'),
  blue: accent('#5B9BD5', '#245B8D', '#0C1929'),
  red: accent('#C44536', '#9A362B', '#FAF8F5'),
  gold: accent('#C9A66B', '#6F5428', '#2E2418'),
  earth: accent('#8B7355', '#685640', '#050301'),
};

export type Palette = typeof light;

const dark: Palette = {
  ...light,
  page: '#1A1816',
  card: '#1C1814',
  well: '#2D2A26',
  field: '#3D3833',
  track: '#37342F',
  outline: '#47423A',
  contour: '#C4B8A8',
  edge: withAlpha('#FFFFFF', 0.12),
  scrim: withAlpha('#000000', 0.72),
  ink: '#F5F0E6',
  quiet: '#B8AFA3',
  inactive: '#7C756B',
  brand: '#FFD795',
  green: accent('#16A34A', '#19BB55', '#0A1F0F'),
  amber: accent('#F59E0B', '#F59E0B', '#1A1408'),
  blue: accent('#38BDF8', '#38BDF8', '#0C1929'),
  red: accent('#EF4444', '#F48080', '#1A1816'),
  gold: accent('#FBBF24', '#FBBF24', '#1A1408'),
  earth: accent('#D97706', '#F48607', '#1A1408'),
};

const NIGHT_RED = '#FF453A';
const NIGHT_BLACK = '#0A0101';
const nightAccent = accent(NIGHT_RED, NIGHT_RED, NIGHT_BLACK);

/** Red light alone, which keeps eyes adapted to the dark. */
const red: Palette = {
  page: NIGHT_BLACK,
  card: '#140202',
  well: '#240504',
  field: '#240504',
  track: '#380907',
  outline: '#5C1410',
  contour: '#B02A22',
  edge: withAlpha(NIGHT_RED, 0.12),
  scrim: dark.scrim,
  shadow: '#000000',
  ink: NIGHT_RED,
  quiet: '#E83C32',
  inactive: '#8A211B',
  brand: NIGHT_RED,
  art: NIGHT_RED,
  glass: withAlpha(NIGHT_BLACK, 0.75),
  green: nightAccent,
  amber: nightAccent,
  blue: nightAccent,
  red: nightAccent,
  gold: nightAccent,
  earth: nightAccent,
};

export const PALETTES: Record<ThemeName, Palette> = { light, dark, red };

/** A picture's colour as the red theme shows it: dim enough for red text to stand out on it. */
export function inRedLight(hex: string): string {
  const [r, g, b] = channelsOf(hex);
  const brightness = (0.3 * r + 0.59 * g + 0.11 * b) / 255;
  return mixColours(NIGHT_BLACK, '#8E1610', brightness) + hex.slice(7);
}

/** Flat names such as `page` and `green-tint`, shared by classes and their CSS variables. */
export function namedColours(palette: Palette): [name: string, colour: string][] {
  return Object.entries(palette).flatMap(([name, value]): [string, string][] =>
    typeof value === 'string'
      ? [[name, value]]
      : Object.entries(value).map(([shade, colour]) => [`${name}-${shade}`, colour]),
  );
}
