import { expect, test } from 'vitest';
import { computeRuleSkill, computeSkill } from './skill';

const createCases = (pairs, group = 'all') =>
  pairs.map(([chance, outcome]) => ({
    chance,
    isEvent: outcome === 1,
    isRuleMet: chance > 0.5,
    group,
  }));

const CASES = createCases([
  [0.9, 1],
  [0.6, 0],
  [0.4, 1],
  [0.1, 0],
]);

test('the cut-off is the one with the best CSI', () => {
  expect(computeSkill(CASES)).toMatchObject({ cutOff: 0.4, pod: 1, far: 1 / 3, csi: 2 / 3 });
});

test('the AUC is the share of pairs in which the event scores higher', () => {
  expect(computeSkill(CASES).auc).toBe(0.75);
});

test('a tie counts as half in the AUC', () => {
  expect(
    computeSkill(
      createCases([
        [0.3, 1],
        [0.3, 0],
      ]),
    ).auc,
  ).toBe(0.5);
});

test("forecasting each group's base rate has no Brier skill", () => {
  const cases = [
    ...createCases(
      [
        [0.5, 1],
        [0.5, 0],
      ],
      'coast',
    ),
    ...createCases(
      [
        [0, 0],
        [0, 0],
      ],
      'desert',
    ),
  ];
  expect(computeSkill(cases).brierSkill).toBe(0);
});

test('a rule is scored where it fires, even if always saying yes has a better CSI', () => {
  expect(computeRuleSkill(CASES)).toMatchObject({ pod: 0.5, far: 0.5, csi: 1 / 3 });
});
