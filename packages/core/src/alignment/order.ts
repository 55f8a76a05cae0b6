import type { SkyState } from './passes';
import type { Alignment } from './search';

export const ALIGNMENT_ORDERS = ['light', 'closest', 'date'] as const;
export type AlignmentOrder = (typeof ALIGNMENT_ORDERS)[number];

/** Around sunrise and sunset, one exposure holds both the moon's face and the land. */
const LIGHT_RANKS = { twilight: 0, lowSun: 0, night: 1, day: 2 };
const NEW_MOON_RANK = 3;
/** A thinner crescent is within about 16° of the sun and rarely visible. */
const MIN_VISIBLE_LIT_FRACTION = 0.02;

function getLightRank({ moon, light }: SkyState): number {
  return moon && moon.litFraction < MIN_VISIBLE_LIT_FRACTION ? NEW_MOON_RANK : LIGHT_RANKS[light];
}

export function hasBestLight(state: SkyState): boolean {
  return state.moon !== null && getLightRank(state) === 0;
}

const COMPARATORS: Record<AlignmentOrder, (a: Alignment, b: Alignment) => number> = {
  light: (a, b) =>
    getLightRank(a) - getLightRank(b) ||
    (b.moon?.litFraction ?? 0) - (a.moon?.litFraction ?? 0) ||
    a.bestMs - b.bestMs,
  closest: (a, b) => a.closestDeg - b.closestDeg,
  date: (a, b) => a.bestMs - b.bestMs,
};

export function sortAlignments(passes: Alignment[], order: AlignmentOrder): Alignment[] {
  return [...passes].sort(COMPARATORS[order]);
}
