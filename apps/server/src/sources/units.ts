export const METRES_PER_FOOT = 0.3048;
export const KM_PER_MILE = 1.609_344;
export const MPS_PER_KNOT = 1852 / 3600;
/** Along a meridian. */
export const KM_PER_DEG = 111.2;
