export const CONDITION_IDS = [
  'colourfulDawn',
  'afterglow',
  'goldenLight',
  'alpenglow',
  'cloudInversion',
  'groundFog',
  'steamFog',
  'reflectingWater',
  'hoarfrost',
  'freshSnow',
  'lenticularClouds',
  'brockenSpectre',
  'rainbow',
  'bigSurf',
  'milkyWay',
  'aurora',
] as const;

export type ConditionId = (typeof CONDITION_IDS)[number];

export const OUTCOMES = ['yes', 'partly', 'no'] as const;
export type Outcome = (typeof OUTCOMES)[number];
