import { averageBy } from '../../math/arrays';
import type { DeckTop } from '../cloudSea/deck';
import type { CloudTopScore } from '../cloudSea/valleyCloud';
import type { ModelScore } from '../engine/modelScores';
import type { CloudTop, CloudTopEvidence } from './evidence';

const CLIMB_STEP_M = 50;

const roundHeightM = (heightM: number) => Math.round(heightM / 10) * 10;

function toCloudTop({ topM, sigmaM }: DeckTop): CloudTop {
  return {
    lowM: roundHeightM(topM - sigmaM),
    topM: roundHeightM(topM),
    highM: roundHeightM(topM + sigmaM),
  };
}

function mergeCloudTops(tops: CloudTop[]): CloudTop | null {
  if (tops.length === 0) return null;
  return {
    lowM: Math.min(...tops.map(({ lowM }) => lowM)),
    topM: roundHeightM(averageBy(tops, ({ topM }) => topM)),
    highM: Math.max(...tops.map(({ highM }) => highM)),
  };
}

export function getClimbHeightM({ highM }: CloudTop): number {
  return Math.ceil(highM / CLIMB_STEP_M) * CLIMB_STEP_M;
}

export function buildCloudTop(
  spotM: number,
  valleyFloorM: number,
  scores: ModelScore<CloudTopScore>[],
): CloudTopEvidence {
  const models = scores.map(({ model, score }) => ({
    model: model.id,
    top: score.top && toCloudTop(score.top),
    isTopBorrowed: score.top?.isBorrowed ?? false,
  }));
  const range = mergeCloudTops(models.flatMap(({ top }) => top ?? []));
  const climbAboveM = range && spotM < range.highM ? getClimbHeightM(range) : null;
  return { kind: 'cloudTop', spotM, valleyFloorM, models, range, climbAboveM };
}
