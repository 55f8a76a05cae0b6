import type { Rgba, ShadowColours, ToneRamp } from '@fellglow/core/terrain/shadows/shadowImage';
import { channelsOf, colourOnScale, mixColours } from './colour';
import type { Theme } from './ThemeProvider';
import { PALETTES } from './tokens';

/** Each row is a sun elevation in degrees, in rising order, and the colours that apply there. */
export type ColourTable = readonly (readonly [sunElevationDeg: number, ...colours: string[]])[];

export function interpolateRow(table: ColourTable, sunElevationDeg: number): string[] {
  const [, ...firstColours] = table[0];
  return firstColours.map((_, column) => {
    const scale = table.map(([rowDeg, ...colours]) => [rowDeg, colours[column]] as const);
    return colourOnScale(scale, sunElevationDeg);
  });
}

/** Zenith, upper sky, lower sky, horizon, far ridge, near ridge. */
const PANORAMA_TABLE: ColourTable = [
  [-15, '#0B1030', '#161C46', '#2A336C', '#565E9C', '#2A2F5A', '#08091A'],
  [-6, '#19214F', '#34448A', '#7A62A0', '#DE8E80', '#5A4C84', '#110E26'],
  [-1, '#27326B', '#5C5FA4', '#E3939A', '#FFCB8A', '#9471A6', '#1A142E'],
  [7, '#2A3A76', '#626EB2', '#F0B6A6', '#FFE7B2', '#A68CBC', '#1E1836'],
  [20, '#2B4F94', '#5588C8', '#A5C9E8', '#FAF0D6', '#A3A6CE', '#20213F'],
];

/** `red` replaces `colour` in the red theme, where a dimmed line would vanish against the sky. */
const PANORAMA_MARKS = {
  sunPath: { colour: '#F7B545', red: PALETTES.red.ink },
  sunCasing: { colour: '#8A4E16', red: PALETTES.red.page },
  sunDisc: { colour: '#FFFCF0', red: PALETTES.red.ink },
  sunGlow: { colour: '#FFF1C2', red: PALETTES.red.contour },
  moonPath: { colour: '#D2E6FF', red: PALETTES.red.quiet },
  moonCasing: { colour: '#245B8D', red: PALETTES.red.page },
  building: { colour: '#171229', red: PALETTES.red.card },
  buildingEdge: { colour: '#E4D6F2', red: PALETTES.red.contour },
  marker: { colour: '#2F8FE0', red: PALETTES.red.ink },
  labelHalo: { colour: '#1B1738', red: PALETTES.red.page },
};

export function getPanoramaMarkColour(theme: Theme, name: keyof typeof PANORAMA_MARKS): string {
  return PANORAMA_MARKS[name][theme.name === 'red' ? 'red' : 'colour'];
}

export function getPanoramaColours({ paint }: Theme, sunElevationDeg: number) {
  const colours = interpolateRow(PANORAMA_TABLE, sunElevationDeg).map(paint);
  const [zenith, upperSky, lowerSky, horizon, farRidge, nearRidge] = colours;
  const midSky = mixColours(upperSky, lowerSky, 0.4);
  const midRidge = mixColours(farRidge, nearRidge, 0.35);
  return { zenith, upperSky, midSky, lowerSky, horizon, farRidge, midRidge, nearRidge };
}

export type PanoramaColours = ReturnType<typeof getPanoramaColours>;

/** Ground that faces away from the sun, lies level, and faces the sun. */
const GROUND_TABLES: Record<'light' | 'dark', Record<keyof ShadowColours, ColourTable>> = {
  light: {
    sunlit: [
      [0, '#D9764C', '#F3A468', '#FFDDB0'],
      [10, '#BE7838', '#F2C57C', '#FFFBE4'],
      [35, '#94793F', '#F0DCA4', '#FFFDEC'],
    ],
    shade: [
      [-12, '#1E2250', '#33396E', '#4C548C'],
      [0, '#2E2F62', '#666BA2', '#9CA0D0'],
    ],
  },
  dark: {
    sunlit: [
      [0, '#A8502E', '#E08A4E', '#FFCC96'],
      [10, '#8E5628', '#E0A65E', '#FFF0C8'],
      [35, '#75602F', '#CDB26E', '#FFF4CC'],
    ],
    shade: [
      [-12, '#080A1E', '#161A3C', '#2A305E'],
      [0, '#0E1028', '#2E3264', '#5C63A6'],
    ],
  },
};
const GROUND_OPACITY = { light: { sunlit: 0.64, shade: 0.8 }, dark: { sunlit: 0.8, shade: 0.84 } };

export function getShadowColours({ isDark, paint }: Theme, sunElevationDeg: number): ShadowColours {
  const scheme = isDark ? 'dark' : 'light';
  function getRamp(light: keyof ShadowColours): ToneRamp {
    const table = GROUND_TABLES[scheme][light];
    const [away, level, toward] = interpolateRow(table, sunElevationDeg).map((colour): Rgba => [
      ...channelsOf(paint(colour)),
      255 * GROUND_OPACITY[scheme][light],
    ]);
    return [away, level, toward];
  }
  return { sunlit: getRamp('sunlit'), shade: getRamp('shade') };
}

export const SUNLIGHT_BAR_COLOURS = { shade: '#7074A4', sunlit: '#E2A04A' };
