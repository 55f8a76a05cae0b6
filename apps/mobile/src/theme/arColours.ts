import { colourOnScale, mixColours, withAlpha, type ColourScale } from './colour';
import { skyColourAt } from './skyScale';
import { PALETTES, type ThemeName } from './tokens';

const OVERLAY_COLOURS = {
  neutral: PALETTES.light.art,
  sun: '#FFC95E',
  moon: '#C4E0FF',
  galacticCentre: '#E6CCFF',
  viewDirection: '#8FE3C4',
  subject: '#8FE3C4',
  /** Under light lines, so that they show against a bright sky. */
  casing: withAlpha('#151028', 0.45),
  label: withAlpha('#151028', 0.72),
  cameraTint: withAlpha('#151028', 0),
  glow: { band: '#B9B8F0', core: '#FFE2C4', dust: '#161433', sun: '#FFF4DC' },
};

export type OverlayColours = typeof OVERLAY_COLOURS;

const RED_OVERLAY_COLOURS: OverlayColours = {
  neutral: PALETTES.red.art,
  sun: PALETTES.red.art,
  moon: PALETTES.red.art,
  galacticCentre: PALETTES.red.art,
  viewDirection: PALETTES.red.art,
  subject: PALETTES.red.art,
  casing: withAlpha(PALETTES.red.page, 0.45),
  label: withAlpha(PALETTES.red.page, 0.8),
  cameraTint: withAlpha('#3A0000', 0.86),
  glow: { band: '#A81C15', core: '#D8352A', dust: PALETTES.red.page, sun: '#A81C15' },
};

export function getOverlayColours(themeName: ThemeName): OverlayColours {
  return themeName === 'red' ? RED_OVERLAY_COLOURS : OVERLAY_COLOURS;
}

const UPPER_SKY_BY_SUN_ELEVATION: ColourScale = [
  [-18, '#080B20'],
  [-12, '#0E1436'],
  [-6, '#1F2A58'],
  [-1, '#35467F'],
  [6, '#4F7BB0'],
  [30, '#3E74B4'],
];
const FAR_RIDGE_BY_SUN_ELEVATION: ColourScale = [
  [-18, '#171838'],
  [-6, '#282C5A'],
  [-1, '#6B548A'],
  [6, '#8F7488'],
  [14, '#7F92B4'],
];
const FOREGROUND_BY_SUN_ELEVATION: ColourScale = [
  [-18, '#07081A'],
  [-1, '#221B3A'],
  [6, '#33232A'],
  [14, '#2A3D3C'],
];
const AIRGLOW_COLOUR = '#4A4574';
const AIRGLOW_FRACTION = 0.5;
const AIRGLOW_BELOW_DEG = -6;

export function getLandscapeColours(sunElevationDeg: number) {
  const airglowFraction = sunElevationDeg < AIRGLOW_BELOW_DEG ? AIRGLOW_FRACTION : 0;
  return {
    upperSky: colourOnScale(UPPER_SKY_BY_SUN_ELEVATION, sunElevationDeg),
    lowerSky: mixColours(skyColourAt(sunElevationDeg), AIRGLOW_COLOUR, airglowFraction),
    farRidge: colourOnScale(FAR_RIDGE_BY_SUN_ELEVATION, sunElevationDeg),
    foreground: colourOnScale(FOREGROUND_BY_SUN_ELEVATION, sunElevationDeg),
  };
}
