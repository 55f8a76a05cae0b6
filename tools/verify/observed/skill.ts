import { averageBy, findMaxBy } from '@fellglow/core/math/arrays';
import { memoize } from '@fellglow/core/work/memoize';

export interface LabelledCase {
  chance: number;
  isEvent: boolean;
  group: string;
}

export interface Skill {
  /** The lowest chance that counts as "yes", chosen for the best CSI. */
  cutOff: number;
  pod: number;
  far: number;
  csi: number;
  auc: number;
  brierSkill: number;
}

export function getEventRate(cases: { isEvent: boolean }[]): number {
  return averageBy(cases, ({ isEvent }) => Number(isEvent));
}

/** The hits and false alarms at each distinct chance taken as the cut-off, highest first. */
function listCutOffs(cases: LabelledCase[]) {
  const sorted = [...cases].sort((a, b) => b.chance - a.chance);
  let hitCount = 0;
  return sorted.flatMap(({ chance, isEvent }, index) => {
    if (isEvent) hitCount++;
    if (sorted[index + 1]?.chance === chance) return [];
    return { cutOff: chance, hitCount, falseAlarmCount: index + 1 - hitCount };
  });
}

function computeContingencyScores(
  { hitCount, falseAlarmCount }: { hitCount: number; falseAlarmCount: number },
  eventCount: number,
) {
  return {
    pod: hitCount / eventCount,
    far: falseAlarmCount / (hitCount + falseAlarmCount),
    csi: hitCount / (eventCount + falseAlarmCount),
  };
}

function computeBrierSkill(cases: LabelledCase[]): number {
  const getBaseRate = memoize((group: string) =>
    getEventRate(cases.filter((other) => other.group === group)),
  );
  const brier = averageBy(cases, ({ chance, isEvent }) => (chance - Number(isEvent)) ** 2);
  const reference = averageBy(
    cases,
    ({ group, isEvent }) => (getBaseRate(group) - Number(isEvent)) ** 2,
  );
  return 1 - brier / reference;
}

/** `cases` must hold at least one event and one non-event. */
export function computeSkill(cases: LabelledCase[]): Skill {
  const eventCount = cases.filter(({ isEvent }) => isEvent).length;
  const cutOffs = listCutOffs(cases);
  const best = findMaxBy(cutOffs, (counts) => computeContingencyScores(counts, eventCount).csi);

  // The trapezoid rule counts ties as half.
  let area = 0;
  let previous = { hitCount: 0, falseAlarmCount: 0 };
  for (const counts of cutOffs) {
    area +=
      ((counts.falseAlarmCount - previous.falseAlarmCount) *
        (counts.hitCount + previous.hitCount)) /
      2;
    previous = counts;
  }

  return {
    cutOff: best.cutOff,
    ...computeContingencyScores(best, eventCount),
    auc: area / (eventCount * (cases.length - eventCount)),
    brierSkill: computeBrierSkill(cases),
  };
}

/** A yes/no rule is scored where it fires, and forecasts the event rate on each of its two sides. */
export function computeRuleSkill(cases: (LabelledCase & { isRuleMet: boolean })[]): Skill {
  const getRate = memoize((isMet: boolean) =>
    getEventRate(cases.filter(({ isRuleMet }) => isRuleMet === isMet)),
  );
  const alarms = cases.filter(({ isRuleMet }) => isRuleMet);
  const hitCount = alarms.filter(({ isEvent }) => isEvent).length;
  const eventCount = cases.filter(({ isEvent }) => isEvent).length;
  return {
    ...computeSkill(cases.map((entry) => ({ ...entry, chance: getRate(entry.isRuleMet) }))),
    ...computeContingencyScores(
      { hitCount, falseAlarmCount: alarms.length - hitCount },
      eventCount,
    ),
  };
}
