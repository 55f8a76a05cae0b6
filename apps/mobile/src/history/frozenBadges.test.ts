import { expect, test } from 'vitest';
import { applyFrozenBadges } from './frozenBadges';

const frozen = { condition: 'afterglow', date: '2027-10-21', confHigh: 70, warnings: [] };
const applyToBadge = (badge) => applyFrozenBadges({ badges: [badge] }, [frozen]).badges[0];

test('a judged badge keeps its band', () => {
  expect(applyToBadge({ ...frozen, confHigh: 40 }).confHigh).toBe(70);
});

test('the same condition on another day stays current', () => {
  expect(applyToBadge({ ...frozen, date: '2027-10-22', confHigh: 40 }).confHigh).toBe(40);
});

test('a judged badge still gets a new safety warning', () => {
  expect(applyToBadge({ ...frozen, warnings: ['thunder'] }).warnings).toEqual(['thunder']);
});
