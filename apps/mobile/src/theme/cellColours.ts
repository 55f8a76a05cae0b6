import { mixColours } from './colour';
import { PALETTES, type ThemeName } from './tokens';

/** The largest share of each accent in a table cell. Text keeps a contrast of 4.5 on it. */
const MAX_ACCENT_SHARES = {
  light: { blue: 0.75, amber: 0.8, green: 0.25 },
  dark: { blue: 0.48, amber: 0.45, green: 0.25 },
  red: { blue: 0.16, amber: 0.16, green: 0.1 },
};

export type CellAccent = keyof typeof MAX_ACCENT_SHARES.light;

/** The background of a shaded table cell. `intensity` runs from 0 to 1. */
export function getCellColour(theme: ThemeName, accent: CellAccent, intensity: number): string {
  const palette = PALETTES[theme];
  const share = intensity * MAX_ACCENT_SHARES[theme][accent];
  return mixColours(palette.well, palette[accent].fill, share);
}
