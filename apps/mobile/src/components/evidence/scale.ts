import { mix } from '@fellglow/core/math/scalar';

export type Scale = (value: number) => number;
type Interval = readonly [from: number, to: number];

/** Maps `domain` linearly onto `range`, without clamping. An empty domain maps to the middle. */
export function createScale([domainFrom, domainTo]: Interval, [from, to]: Interval): Scale {
  const domainLength = domainTo - domainFrom;
  return (value) => mix(from, to, domainLength === 0 ? 0.5 : (value - domainFrom) / domainLength);
}
