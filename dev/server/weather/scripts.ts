import type { ScenarioId } from '../../shared/scenarios';
import type { Script } from './script';

const CLEAR = { lowPct: 0, midPct: 0, highPct: 0, aerosolOpticalDepth: 0.05 };
const CLOUD_SEA = { deck: 1, dawnSpreadK: 0.2, windMps: 1.2, windAloftMps: 3 };

const DEFAULT_SCRIPT: Script = {
  days: 3,
  drifts: true,
  kp: 3,
  spells: [
    // First day: a dull start, then cirrus for the sunset, and a clear night.
    [2, 9, { midPct: 78, lowPct: 35, highPct: 30 }],
    [
      15,
      18.6,
      { bandHighPct: 56, farBankPct: 30, lowPct: 4, midPct: 3, aerosolOpticalDepth: 0.06 },
    ],
    [20.5, 26, { ...CLEAR, windMps: 2.5 }],
    // Second day: the valleys fill with cloud, and showers follow it.
    [27.5, 32.5, { ...CLOUD_SEA, midPct: 6, highPct: 8 }],
    [38, 40.3, { lowPct: 48, midPct: 22, precipitationMm: 0.7, showerShare: 1, warmthK: 4 }],
    [44, 50, CLEAR],
    // Third day: a cold, still dawn under altocumulus, then wind over the crests.
    [51, 55.5, { windMps: 0.9, warmthK: -4, dawnSpreadK: 2 }],
    [53, 55, { bandMidPct: 30, lowPct: 14, highPct: 14, aerosolOpticalDepth: 0.2 }],
    [
      61,
      68,
      {
        wave: 0.9,
        windAloftMps: 19,
        windMps: 8,
        lowPct: 24,
        midPct: 12,
        aerosolOpticalDepth: 0.26,
      },
    ],
    [58, 80, { swellM: 3.2 }],
  ],
};

export const SCRIPTS: Record<ScenarioId, Script> = {
  default: DEFAULT_SCRIPT,
  greyWeek: {
    days: 1,
    seaLevelMeanC: 30,
    always: {
      lowPct: 100,
      midPct: 100,
      highPct: 85,
      windMps: 6,
      dawnSpreadK: 3.5,
      precipitationMm: 0.4,
    },
  },
  colourfulDawn: { days: 1, spells: [[3, 8, { ...CLEAR, bandMidPct: 50, bandHighPct: 35 }]] },
  afterglow: { days: 1, spells: [[16, 21, { ...CLEAR, bandHighPct: 60 }]] },
  goldenLight: { days: 1, always: CLEAR },
  alpenglow: { days: 1, always: CLEAR, seaLevelMeanC: 18 },
  cloudInversion: { days: 1, spells: [[2, 9, CLOUD_SEA]] },
  groundFog: { days: 1, spells: [[2, 8.5, { ...CLEAR, dawnSpreadK: 0, windMps: 1.6 }]] },
  steamFog: {
    days: 1,
    seaLevelMeanC: 30,
    spells: [[2, 8, { ...CLEAR, warmthK: -8, dawnSpreadK: 1.5, windMps: 2.4 }]],
  },
  reflectingWater: { days: 1, seaLevelMeanC: 25, spells: [[-7, 8, { windMps: 0.5 }]] },
  hoarfrost: { days: 1, seaLevelMeanC: 8, always: { ...CLEAR, dawnSpreadK: 1.2, windMps: 1.5 } },
  freshSnow: {
    days: 1,
    seaLevelMeanC: 13,
    always: { windMps: 2 },
    spells: [[-3, 3, { lowPct: 100, midPct: 100, precipitationMm: 1.6, dawnSpreadK: 1 }]],
  },
  lenticularClouds: { days: 1, always: { wave: 1, windAloftMps: 21, windMps: 9 } },
  brockenSpectre: { days: 1, always: CLEAR, spells: [[2, 9, CLOUD_SEA]] },
  rainbow: {
    days: 1,
    seaLevelMeanC: 34,
    spells: [[15, 17.5, { lowPct: 42, midPct: 15, precipitationMm: 1.3, showerShare: 1 }]],
  },
  bigSurf: { days: 1, always: { swellM: 4.4, windMps: 8, lowPct: 40, midPct: 25 } },
  milkyWay: { days: 1, spells: [[-5, 5, CLEAR]] },
  aurora: { days: 1, kp: 5.3, spells: [[-6, 5, CLEAR]] },
};
