import type { SkyMoment } from '@fellglow/core/diorama/skyMoment';
import { clamp } from '@fellglow/core/math/scalar';
import { colourOnScale, mixColours, type ColourScale } from './colour';
import { MOON_COLOURS } from './discs';
import { interpolateRow, type ColourTable } from './terrainColours';

const LIGHT_COLOUR_NAMES = [
  'zenith',
  'upperSky',
  'sunwardSky',
  'sunwardHorizon',
  'oppositeSky',
  'oppositeHorizon',
  'direct',
  'ambient',
  'haze',
  'glow',
] as const;

type LightColours = Record<(typeof LIGHT_COLOUR_NAMES)[number], string>;

// prettier-ignore
const LIGHT_TABLE: ColourTable = [
  [-18, '#070A20', '#0E1434', '#1A2050', '#34376A', '#181E4C', '#30346A', '#000000', '#323A72', '#1A1E48', '#000000'],
  [-12, '#0B1130', '#161F4E', '#2A3474', '#5E5490', '#1E2860', '#363E78', '#000000', '#3A4280', '#242A5C', '#1E1630'],
  [-7,  '#131C4C', '#24347A', '#5A54A0', '#D88478', '#324288', '#585A9C', '#000000', '#464C90', '#3C407E', '#5A3040'],
  [-4,  '#1B2860', '#3A4890', '#9A6AA8', '#FF9C6C', '#7C6AAC', '#5E64A8', '#FF7880', '#565AA0', '#5A5294', '#A85048'],
  [-1,  '#22326F', '#545CA4', '#E58A96', '#FFC47C', '#D89AB4', '#8486BC', '#FF8C74', '#6464A6', '#7A64A2', '#F08048'],
  [2,   '#263C7C', '#5A6CB0', '#EDA496', '#FFD78E', '#C4A4C4', '#F0B8A8', '#FFAC70', '#6A6CAE', '#8C78AC', '#FFA050'],
  [7,   '#274486', '#587CBC', '#DDB8AC', '#FFE2A8', '#A4B0D6', '#F2D0B8', '#FFD092', '#7076B4', '#9290BC', '#FFC478'],
  [15,  '#244A8E', '#4A80C2', '#9CBCDC', '#F6EAD0', '#8CB2DC', '#DCE2E0', '#FFEAC0', '#7480BA', '#8CA2CA', '#FFE2B0'],
  [35,  '#204C94', '#3F7EC6', '#86B6E4', '#DEEAEE', '#7EB0E2', '#D2E4EE', '#FFF8E2', '#7888BC', '#8AAAD2', '#FFF2D6'],
];

/** Deep twilight overhead, with the glow of the sunlit land beyond the shadow all round. */
// prettier-ignore
const TOTALITY_ROW =
  ['#080C28', '#131C4C', '#3C3F84', '#F0A064', '#3C3F84', '#F0A064', '#E4DCE4', '#484E90', '#363870', '#141830'];

// prettier-ignore
const FULL_MOON_ROW =
  ['#0C1438', '#172458', '#2A3C7C', '#4C5C98', '#2A3C7C', '#4C5C98', '#8CA0E4', '#323C76', '#2C3872', '#000000'];

const MATERIAL_COLOURS = {
  lowland: '#DDCB98',
  foothill: '#A9B874',
  upland: '#86A06C',
  rock: '#CDBBA4',
  summit: '#FFF8EC',
  water: '#3C7CA8',
  cloud: '#FFFFFF',
  building: '#FFF4E2',
  roof: '#E08E68',
  plinth: '#9C7048',
  backdrop: '#1B1720',
  mark: '#FFF8EC',
  sunDisc: '#FFFAE8',
  sunMark: '#FFE2A0',
  corona: '#E4ECFF',
  prominence: '#FF5C7C',
  moonLit: MOON_COLOURS.lit,
  moonSea: MOON_COLOURS.seas,
  moonDark: MOON_COLOURS.dark,
};

export const DIORAMA_MARK_COLOURS = {
  sun: '#FFD98A',
  moon: '#D2E6FF',
  sight: '#FFFFFF',
  photographer: '#2F8FE0',
  subject: '#E2A04A',
  peak: '#1B1738',
};

export const ECLIPSE_THUMBNAIL_COLOURS = {
  sky: '#1C2454',
  sun: MATERIAL_COLOURS.sunMark,
  corona: MATERIAL_COLOURS.corona,
};

/** The colours from which shaders learn what a theme's `paint` does. */
export const PAINT_BASIS = { black: '#000000', primaries: ['#FF0000', '#00FF00', '#0000FF'] };

const COVERAGE_SCALE: ColourScale = [
  [0, '#FBDA9C'],
  [0.35, '#B89C98'],
  [0.7, '#6A6090'],
  [0.97, '#34346C'],
  [1, '#10122E'],
];

export function getCoverageColour(coverage: number): string {
  return colourOnScale(COVERAGE_SCALE, coverage);
}

/** From 0 to 1. The eye notices little until the last tenth of the sun is covered. */
export function getEclipseDarkness({ coverage, sun }: SkyMoment): number {
  return (0.4 * coverage ** 1.5 + 0.6 * coverage ** 40) * clamp(1 + sun.airlessDeg / 6, 0, 1);
}

/** From 0 to 1: how much the moon brightens the night. */
export function getMoonlight({ sun, moon, moonLitFraction }: SkyMoment): number {
  const darkness = clamp((-5 - sun.airlessDeg) / 8, 0, 1);
  return darkness * moonLitFraction * clamp((moon.elevationDeg + 2) / 7, 0, 1);
}

export function getSceneColours(moment: SkyMoment) {
  const moonlight = getMoonlight(moment);
  const eclipseDarkness = getEclipseDarkness(moment);
  const entries = interpolateRow(LIGHT_TABLE, moment.sun.airlessDeg).map((colour, column) => {
    const moonlit = mixColours(colour, FULL_MOON_ROW[column], moonlight);
    return [LIGHT_COLOUR_NAMES[column], mixColours(moonlit, TOTALITY_ROW[column], eclipseDarkness)];
  });
  const lightColours = Object.fromEntries(entries) as LightColours;
  const direct =
    moment.lightSource === 'moon'
      ? FULL_MOON_ROW[LIGHT_COLOUR_NAMES.indexOf('direct')]
      : lightColours.direct;
  return { ...MATERIAL_COLOURS, ...lightColours, direct };
}

export const SCENE_COLOUR_NAMES = [...LIGHT_COLOUR_NAMES, ...Object.keys(MATERIAL_COLOURS)];
