import { averageBy } from '@fellglow/core/math/arrays';
import type { ObservedCase } from './observedCase';
import {
  computeRuleSkill,
  computeSkill,
  getEventRate,
  type LabelledCase,
  type Skill,
} from './skill';

const RELIABILITY_EDGES = [0, 0.05, 0.2, 0.4, 0.6, 0.8, 1];
const SCORE_LABELS = { pod: 'POD', far: 'FAR', csi: 'CSI', auc: 'AUC', brierSkill: 'BSS' };
type ScoreName = keyof typeof SCORE_LABELS;
const SCORE_NAMES = Object.keys(SCORE_LABELS) as ScoreName[];

export interface SetDescription {
  title: string;
  minimums: Partial<Record<ScoreName, number>>;
}

function printRow(label: string, cells: string[]): void {
  console.log(`  ${label.padEnd(16)}${cells.map((cell) => cell.padStart(10)).join('')}`.trimEnd());
}

const formatScores = (skill: Partial<Skill>) =>
  SCORE_NAMES.map((name) => skill[name]?.toFixed(3) ?? '');

export const formatShare = (share: number) => `${Math.round(100 * share)} %`;

function printReliability(cases: LabelledCase[]): void {
  printRow('Reliability', ['cases', 'predicted', 'observed']);
  for (const [index, upper] of RELIABILITY_EDGES.slice(1).entries()) {
    const lower = RELIABILITY_EDGES[index];
    const bin = cases.filter(({ chance }) => chance >= lower && chance < upper);
    if (bin.length === 0) continue;
    const shares = [averageBy(bin, ({ chance }) => chance), getEventRate(bin)].map(formatShare);
    printRow(`${100 * lower} to ${formatShare(upper)}`, [String(bin.length), ...shares]);
  }
}

/** Prints one set's scores, and returns a line for each score under its minimum. */
export function reportSet({ title, minimums }: SetDescription, cases: ObservedCase[]): string[] {
  if (cases.length === 0) return [];
  const labelled = cases.flatMap(({ isEvent, ...rest }) =>
    isEvent === null ? [] : { ...rest, isEvent },
  );
  const eventCount = labelled.filter(({ isEvent }) => isEvent).length;
  console.log(`\n${title}: ${labelled.length} labelled cases, ${eventCount} events`);
  if (eventCount === 0 || eventCount === labelled.length) {
    console.log('  Not scored: skill needs both events and non-events.');
    return [];
  }

  const skill = computeSkill(labelled);
  printRow('', [...Object.values(SCORE_LABELS), 'cut-off']);
  printRow('Detector', [...formatScores(skill), skill.cutOff.toFixed(2)]);
  printRow('Rule of thumb', formatScores(computeRuleSkill(labelled)));
  printRow('Minimum', formatScores(minimums));
  printReliability(labelled);
  return SCORE_NAMES.filter((name) => skill[name] < (minimums[name] ?? -Infinity)).map(
    (name) =>
      `${title}: ${SCORE_LABELS[name]} ${skill[name].toFixed(3)} is under ${minimums[name]}`,
  );
}
