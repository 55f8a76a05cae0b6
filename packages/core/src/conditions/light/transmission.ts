import { BLOCKING_LOW_COVER_PCT, PATH_STEP_KM } from '../../api/forecast';
import type { CloudLayer, DrawnRay, PathColumn } from '../evidence/evidence';
import type { CrossSection } from './crossSection';
import { getRayHeightKm, type Ray } from './ray';

/** Rays to cirrus are still in the weather beyond the last column, whose cloud is reused there. */
const TRACE_LENGTH_KM = 800;
export const HIGH_TOP_KM = 13;
/** Above every layer, including the mid layer over the highest terrain on Earth. */
const CLEAR_AIR_KM = 14;
const OPACITY: Record<CloudLayer, number> = { low: 1, mid: 0.9, high: 0.6 };
const BLOCKED_TRANSMISSION = 0.3;

export type RayTrace = Pick<DrawnRay, 'transmission' | 'blockedAtKm' | 'groundedAtKm' | 'thickest'>;

/** For a ray that the terrain next to its target blocks. */
export const SHADED_TRACE: RayTrace = {
  transmission: 0,
  blockedAtKm: [],
  groundedAtKm: 0,
  thickest: null,
};

/** What the ray lights up. */
export type RayTarget = CloudLayer | 'summit' | 'ground';

function findLayer(column: PathColumn, heightKm: number): CloudLayer | null {
  if (heightKm < column.lowTopKm) return 'low';
  if (heightKm < column.midBaseKm) return null;
  if (heightKm < column.midTopKm) return 'mid';
  return heightKm < HIGH_TOP_KM ? 'high' : null;
}

/** Neighbouring samples of a ray that lie in one cloud layer. */
interface Run {
  layer: CloudLayer;
  maxPct: number;
  maxAtKm: number;
  sumPct: number;
  sampleCount: number;
}

/** Neighbours are correlated: sample by sample, 20 % cover over 300 km would let only 7 % through. */
function getRunLoss({ layer, maxPct, sumPct, sampleCount }: Run): number {
  return (OPACITY[layer] * (maxPct + sumPct / sampleCount)) / 200;
}

function summariseRuns(runs: Run[], blockedAtKm: number[]): RayTrace {
  let transmission = blockedAtKm.length > 0 ? BLOCKED_TRANSMISSION : 1;
  let thickest: RayTrace['thickest'] = null;
  let maxLoss = 0;
  for (const run of runs) {
    const loss = getRunLoss(run);
    transmission *= 1 - loss;
    if (loss <= maxLoss) continue;
    maxLoss = loss;
    thickest = { distanceKm: run.maxAtKm, layer: run.layer, coverPct: run.maxPct };
  }
  return { transmission, blockedAtKm: [...new Set(blockedAtKm)], groundedAtKm: null, thickest };
}

/** Follows a ray from its target toward the sun and returns the share of its light that arrives. */
export function traceRay({ columns, covers }: CrossSection, ray: Ray, target: RayTarget): RayTrace {
  // Light for the ground also crosses the spot's own column, and the skyline decides its terrain.
  const isDirect = target === 'ground';
  const lastIndex = columns.length - 1;
  const runs: Run[] = [];
  const blockedAtKm: number[] = [];
  let run: Run | null = null;

  for (let step = isDirect ? 0 : 1; step * PATH_STEP_KM <= TRACE_LENGTH_KM; step++) {
    const distanceKm = step * PATH_STEP_KM;
    const index = step < lastIndex ? step : lastIndex;
    const column = columns[index];
    const heightKm = getRayHeightKm(ray, distanceKm);
    if (heightKm > CLEAR_AIR_KM && distanceKm > ray.tangentDistanceKm) break;
    if (!isDirect && heightKm < column.terrainKm) {
      return { ...summariseRuns(runs, blockedAtKm), transmission: 0, groundedAtKm: distanceKm };
    }

    const layer = findLayer(column, heightKm);
    const coverPct = layer ? covers[index][layer] : 0;
    if (layer === 'low' && coverPct >= BLOCKING_LOW_COVER_PCT) blockedAtKm.push(column.distanceKm);
    const isUnderTarget = layer === target && distanceKm < ray.tangentDistanceKm;
    if (!layer || isUnderTarget) {
      run = null;
      continue;
    }

    if (!run || run.layer !== layer) {
      run = { layer, maxPct: 0, maxAtKm: column.distanceKm, sumPct: 0, sampleCount: 0 };
      runs.push(run);
    }
    run.sumPct += coverPct;
    run.sampleCount++;
    if (coverPct > run.maxPct) {
      run.maxPct = coverPct;
      run.maxAtKm = column.distanceKm;
    }
  }
  return summariseRuns(runs, blockedAtKm);
}
