import { writeFileSync } from 'node:fs';
import { averageBy } from '@fellglow/core/math/arrays';
import Papa from 'papaparse';
import { scoreAuroraReports } from '../observed/auroraReports';
import { scoreMornings, type FogCase } from '../observed/mornings';
import { formatShare, reportSet } from '../observed/report';
import { scoreSoundings, type SoundingCase } from '../observed/soundings';
import type { Suite } from '../suite';

const FOG = { title: 'Ground fog', minimums: { csi: 0.3, auc: 0.92, brierSkill: 0.14 } };
const SNOW = { title: 'Fresh snow', minimums: { csi: 0.42 } };
const INVERSION = { title: 'Cloud under an inversion', minimums: { auc: 0.92 } };
const AURORA = { title: 'Aurora', minimums: { auc: 0.74 } };
const MIN_DRIER_BADGE_SHARE = 0.5;

/** Models seldom reach full saturation, so a detector that needs it would be useless on forecasts. */
function checkDryBias(cases: FogCase[]): string[] {
  const events = cases.filter(({ isEvent }) => isEvent);
  if (events.length === 0) return [];
  const share = averageBy(events, ({ hasBadge }) => Number(hasBadge));
  const drierShare = averageBy(events, ({ hasBadgeWhenDrier }) => Number(hasBadgeWhenDrier));
  const line = `${formatShare(share)} of fog mornings have a badge; ${formatShare(drierShare)} with every spread 1 K larger`;
  console.log(`  ${line}`);
  return drierShare < MIN_DRIER_BADGE_SHARE ? [line] : [];
}

function checkWellMixed(cases: SoundingCase[]): string[] {
  const wellMixed = cases.filter(({ isWellMixed }) => isWellMixed);
  if (wellMixed.length === 0) return [];
  const badged = wellMixed.filter(({ hasBadge, hasFogBadge }) => hasBadge || hasFogBadge);
  console.log(
    `  ${badged.length} of ${wellMixed.length} well-mixed soundings have an inversion or fog badge`,
  );
  return badged.map(({ id }) => `The well-mixed sounding ${id} has a badge`);
}

/** Scores the shipped detectors on observed weather against what happened. */
export const verify: Suite = async ({ path, out }) => {
  const { fog, snow } = scoreMornings(path);
  const inversion = scoreSoundings(path);
  const aurora = scoreAuroraReports(path);
  console.log('The inputs are observations. Real forecasts score lower.');
  const misses = [
    ...reportSet(FOG, fog),
    ...checkDryBias(fog),
    ...reportSet(SNOW, snow),
    ...reportSet(INVERSION, inversion),
    ...checkWellMixed(inversion),
    ...reportSet(AURORA, aurora),
  ];

  const data = Object.entries({ fog, snow, inversion, aurora }).flatMap(([set, cases]) =>
    cases.map(({ id, chance }) => [set, id, chance.toFixed(6)]),
  );
  if (out)
    writeFileSync(
      out,
      `${Papa.unparse({ fields: ['set', 'case', 'p'], data }, { newline: '\n' })}\n`,
    );
  return { caseCount: data.length, misses };
};
