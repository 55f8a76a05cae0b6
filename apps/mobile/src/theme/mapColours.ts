import { withAlpha } from './colour';
import { inRedLight, PALETTES, type ThemeName } from './tokens';

const light = {
  lowland: '#EBE1CB',
  foothills: '#E2DBBC',
  forest: '#C6CEA6',
  treeLine: '#B8C39E',
  rock: '#DACFB6',
  snow: '#FAF5EA',
  shade: withAlpha('#4A4030', 0.72),
  highlight: withAlpha('#FFFDF4', 0.55),
  water: '#A9C8D8',
  shore: '#7FA8C0',
  border: '#8B7355',
  road: '#FFFDF8',
  roadCasing: '#B5A78D',
  trail: '#6B4A28',
  building: '#B9A88C',
  label: '#3D3428',
  quietLabel: '#5F584D',
  halo: '#F6F0E2',
  spot: '#2F76B8',
  point: '#047857',
  pinRim: '#FFFFFF',
  pinText: '#FFFFFF',
  selectionRing: '#C2822E',
  sun: '#9A5A1C',
  moon: '#245B8D',
};

export type MapColours = typeof light;

const dark: MapColours = {
  lowland: '#302B24',
  foothills: '#322F25',
  forest: '#2C3527',
  treeLine: '#2E3B2B',
  rock: '#443D32',
  snow: '#666055',
  shade: withAlpha('#050403', 0.9),
  highlight: withAlpha('#D8CBB0', 0.3),
  water: '#16283A',
  shore: '#35597A',
  border: '#948872',
  road: '#7C7262',
  roadCasing: '#1A1816',
  trail: '#C4A67C',
  building: '#5E5546',
  label: '#F5F0E6',
  quietLabel: '#C4BBAE',
  halo: '#1A1816',
  spot: '#38BDF8',
  point: '#19BB55',
  pinRim: '#F5F0E6',
  pinText: '#14110E',
  selectionRing: '#F59E0B',
  sun: '#F2AC4C',
  moon: '#9CC4E4',
};

const red: MapColours = {
  ...(Object.fromEntries(
    Object.entries(dark).map(([name, colour]) => [name, inRedLight(colour)]),
  ) as MapColours),
  water: PALETTES.red.page,
  label: PALETTES.red.ink,
  quietLabel: PALETTES.red.quiet,
  halo: PALETTES.red.page,
  spot: PALETTES.red.ink,
  point: PALETTES.red.quiet,
  pinRim: PALETTES.red.page,
  pinText: PALETTES.red.page,
  selectionRing: PALETTES.red.ink,
  sun: PALETTES.red.ink,
  moon: PALETTES.red.quiet,
};

export const MAP_COLOURS: Record<ThemeName, MapColours> = { light, dark, red };
