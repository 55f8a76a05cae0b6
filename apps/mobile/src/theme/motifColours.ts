/** The colours of what is painted into a scene, beside its sky and ridges. */

export const WHITE = '#FFFFFF';
export const SUN = { disc: '#FFF9E6', halo: '#FFE9B0', dusk: '#FFD887' };

export type CloudTints = readonly [high: string, middle: string, low: string];

export const CIRRUS = {
  dawn: ['#E58CB4', '#FFA596', '#FFE9B4'],
  dusk: ['#D4548A', '#FF7E62', '#FFDC94'],
  gold: ['#FFF0D0', '#FFE6B0', '#FFF4D4'],
  pearl: ['#E9DDE6', '#FFE0CC', '#FFF0D4'],
  mauve: ['#B99AC6', '#EDB0C0', '#FFC8C0'],
} satisfies Record<string, CloudTints>;

export const LENTICULAR = { top: '#FFF3E0', flank: '#FBC7A4', belly: '#A9708E' };
export const CLOUD_SEA = {
  farTop: '#FFF1DC',
  nearTop: '#FBE3D8',
  farShade: '#DCC6CE',
  nearShade: '#9498C4',
};
export const RAIN_CLOUD = { shade: '#27304A', rain: '#D5DCE8' };
export const MIST = '#FDF2DE';
export const ALPENGLOW = '#EC6A88';
export const WINTER_FIR = '#2F4A68';

/** From the inside of the primary bow to its outside. */
export const SPECTRUM = ['#8A62D0', '#4F94E8', '#62D08A', '#FBE670', '#FB9E4A', '#EE5450'];
export const GLORY = {
  rings: [
    '#FFF9E4',
    '#FFF4CC',
    '#FFEDB0',
    '#F09088',
    '#8F8FE0',
    '#84D6C0',
    '#F8E48E',
    '#EE8C92',
    '#8FB8DC',
    '#F0A8B0',
    '#F0A8B0',
  ],
  shadow: '#43476E',
};

export const GALAXY = {
  halo: '#7478D8',
  bulge: '#E9A9A8',
  core: '#FFE6D2',
  dust: '#241F4E',
  airglow: '#C98F7A',
};
export const AURORA = { fringe: '#C04FB0', upper: '#9A5FD0', body: '#3FE0A0', hem: '#B4FFD0' };
export const SURF = { horizon: '#86A6A4', crest: '#8FE0CC' };
