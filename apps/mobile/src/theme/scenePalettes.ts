import type { ConditionId } from '@fellglow/core/conditions/ids';

export type Scene = ConditionId | 'overcast';

export interface ScenePalette {
  /** From the top of the picture down to the skyline. */
  sky: readonly [zenith: string, high: string, low: string, horizon: string];
  far: string;
  near: string;
  /** The faces of the far range that catch the light. */
  lit: string;
  /** Dark ground to put text on, for scenes whose own foreground is too pale or too busy. */
  bank?: string;
  tile: readonly [top: string, bottom: string];
}

export const SCENE_PALETTES: Record<Scene, ScenePalette> = {
  colourfulDawn: {
    sky: ['#35467F', '#8D6FA6', '#F2938E', '#FFD795'],
    far: '#6B548A',
    near: '#221B3A',
    lit: '#C58CA8',
    tile: ['#5A5596', '#C9687A'],
  },
  afterglow: {
    sky: ['#2A2456', '#77386F', '#DE5B52', '#FFBC62'],
    far: '#57294F',
    near: '#1B1124',
    lit: '#B0506A',
    tile: ['#5A2F68', '#CF5450'],
  },
  goldenLight: {
    sky: ['#6E96B4', '#C9C3A8', '#F7CF86', '#FFE3A0'],
    far: '#96664A',
    near: '#33200F',
    lit: '#F6B862',
    tile: ['#96602C', '#C2822E'],
  },
  alpenglow: {
    sky: ['#2F4079', '#6C70AA', '#C99BBA', '#8C8FC0'],
    far: '#544C86',
    near: '#171A36',
    lit: '#FFB08E',
    tile: ['#4A4F8E', '#BC6488'],
  },
  cloudInversion: {
    sky: ['#3F6BA3', '#8FA9CC', '#EBC5B8', '#FFE2B4'],
    far: '#66689A',
    near: '#20233F',
    lit: '#F8BC9E',
    bank: '#20233F',
    tile: ['#3A6098', '#7C84B4'],
  },
  groundFog: {
    sky: ['#7F9BB0', '#BCC6C4', '#F0DDBC', '#FCEBC4'],
    far: '#8D9CA6',
    near: '#24383A',
    lit: '#D2CBB8',
    bank: '#1C2D2F',
    tile: ['#47636C', '#78908E'],
  },
  steamFog: {
    sky: ['#557AA0', '#A7B4C2', '#F0CDAE', '#FFDFA6'],
    far: '#747C9C',
    near: '#22334A',
    lit: '#EABCA2',
    bank: '#1A283C',
    tile: ['#456690', '#8C8498'],
  },
  reflectingWater: {
    sky: ['#2F6295', '#7CA6C6', '#DCD2C4', '#FBD9A6'],
    far: '#4B5A86',
    near: '#16263C',
    lit: '#F2B68C',
    bank: '#122034',
    tile: ['#24507E', '#4C88AC'],
  },
  hoarfrost: {
    sky: ['#6D93C4', '#AEC6E2', '#E9E0EA', '#FDEBDA'],
    far: '#8C9DC5',
    near: '#3D5384',
    lit: '#F5E6EA',
    bank: '#263860',
    tile: ['#4A6CA2', '#7690C0'],
  },
  freshSnow: {
    sky: ['#3E6FAA', '#7FA8D2', '#BDD4E8', '#E6EEF4'],
    far: '#829DCA',
    near: '#E8EFF8',
    lit: '#FFFFFF',
    bank: '#1F3552',
    tile: ['#34629C', '#5E90C4'],
  },
  lenticularClouds: {
    sky: ['#28487C', '#5C7FB0', '#C2A9B4', '#F8C896'],
    far: '#4C4E7C',
    near: '#1A1D36',
    lit: '#CC8E90',
    tile: ['#2E4C80', '#94749A'],
  },
  brockenSpectre: {
    sky: ['#5B82B4', '#9DB4D2', '#CBD2E0', '#E2DEE2'],
    far: '#7A84AC',
    near: '#272B44',
    lit: '#F2D4C2',
    bank: '#272B44',
    tile: ['#4E6A9E', '#8482B0'],
  },
  rainbow: {
    sky: ['#343F56', '#566379', '#8A919A', '#CDBFA2'],
    far: '#525C6C',
    near: '#1F291A',
    lit: '#DCB874',
    tile: ['#343F56', '#6C7888'],
  },
  bigSurf: {
    sky: ['#3C5670', '#7C94A2', '#CFC8B4', '#F5D9A4'],
    far: '#2F7480',
    near: '#0C2A3A',
    lit: '#F2FAF6',
    tile: ['#1A4456', '#348490'],
  },
  milkyWay: {
    sky: ['#080B20', '#141A42', '#2A2D60', '#5A4F78'],
    far: '#1D1E42',
    near: '#07081A',
    lit: '#3E3F6E',
    tile: ['#181C48', '#4A447E'],
  },
  aurora: {
    sky: ['#070E24', '#0D2240', '#12454F', '#2C7A66'],
    far: '#11293A',
    near: '#040C16',
    lit: '#2F7470',
    tile: ['#0D2240', '#22806A'],
  },
  overcast: {
    sky: ['#4C5568', '#737C8C', '#A3A6AA', '#CFC8BA'],
    far: '#626A7A',
    near: '#1E232D',
    lit: '#8E939C',
    tile: ['#5A6272', '#868B94'],
  },
};
