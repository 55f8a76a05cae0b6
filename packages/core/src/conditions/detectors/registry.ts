import type { Detector } from '../engine/detector';
import type { ConditionId } from '../ids';
import { afterglow } from './afterglow';
import { alpenglow } from './alpenglow';
import { aurora } from './aurora';
import { bigSurf } from './bigSurf';
import { brockenSpectre } from './brockenSpectre';
import { cloudInversion } from './cloudInversion';
import { colourfulDawn } from './colourfulDawn';
import { freshSnow } from './freshSnow';
import { goldenLight } from './goldenLight';
import { groundFog } from './groundFog';
import { hoarfrost } from './hoarfrost';
import { lenticularClouds } from './lenticularClouds';
import { milkyWay } from './milkyWay';
import { rainbow } from './rainbow';
import { reflectingWater } from './reflectingWater';
import { steamFog } from './steamFog';

export const DETECTORS: Record<ConditionId, Detector> = {
  colourfulDawn,
  afterglow,
  goldenLight,
  alpenglow,
  cloudInversion,
  groundFog,
  steamFog,
  reflectingWater,
  hoarfrost,
  freshSnow,
  lenticularClouds,
  brockenSpectre,
  rainbow,
  bigSurf,
  milkyWay,
  aurora,
};
