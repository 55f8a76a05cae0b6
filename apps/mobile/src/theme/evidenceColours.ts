/** The colours of the pictures that explain a prediction, and of the share card. */

export const VIEWER_COLOUR = '#5B9BD5';

export const RAY_PATH_COLOURS = {
  twilight: { zenith: '#221D4D', horizon: '#43305F', halo: '#B8485F', sun: '#FFBC62' },
  daylight: { zenith: '#274678', horizon: '#4C527F', halo: '#E8905C', sun: '#FFE3A0' },
  layer: '#D9C8F0',
  ridge: '#33193A',
  ground: '#1B1124',
  /** From the highest ray to the lowest. */
  rays: [
    [0, '#FFEDB8'],
    [0.5, '#FFB25E'],
    [1, '#FF6A62'],
  ],
  litTarget: '#FFB496',
  litHalo: '#FF6A4E',
  unlitTarget: '#9488B4',
  clouds: { low: '#D5CEE2', mid: '#B79AC8', high: '#E9B4CE' },
} as const;

export const CLOUD_TOP_COLOURS = {
  light: {
    sky: ['#9DB3D5', '#EBCFC4', '#FBDDB6'],
    cloudTop: '#FDFAF8',
    cloudShade: '#CDC3DC',
    summit: '#5F5679',
    ground: '#20233F',
    range: '#245B8D',
  },
  dark: {
    sky: ['#1B2450', '#4B4678', '#7A5874'],
    cloudTop: '#7476A4',
    cloudShade: '#414573',
    summit: '#2E2C52',
    ground: '#101226',
    range: '#A9D8FF',
  },
} as const;

export const NIGHT_COLOURS = {
  darkSky: '#0B1030',
  twilightSky: '#3C4486',
  duskSky: '#6E4A7E',
  ground: '#07081A',
  core: '#FFD2B4',
  moon: '#C9D6F2',
  kpNeeded: '#FFD887',
  kpOverhead: '#E9A5E4',
};

export const TIME_CHART_COLOURS = {
  shade: '#11142B',
  legend: '#2A2D52',
  line: '#FFF8EC',
  favourable: '#7FE3B4',
};

export const SHARE_CARD_COLOURS = { shade: '#151028', accent: '#FFBC62', track: '#FFFFFF33' };
