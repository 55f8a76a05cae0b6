import { strToU8 } from 'fflate';
import type { Language } from '../api/ai';
import { roughDistanceM } from '../geo/geodesy';
import type { LatLon } from '../geo/place';
import { findPartitionPoint } from './binarySearch';
import { foldText } from './fold';
import { KEYS_PER_BLOCK, WEIGHT_PER_DECADE, type Gazetteer } from './gazetteerFile';
import { toSearchKey } from './nameIndex';
import { getTownPosition, readTown, type Town } from './towns';

const CANDIDATES_PER_RESULT = 3;
/** A region filter rejects most candidates, so it starts from many more. */
const REGION_CANDIDATE_COUNT = 300;
const WHOLE_NAME_BONUS = 1.5 * WEIGHT_PER_DECADE;
const LAST_WORD_BONUS = 0.25 * WEIGHT_PER_DECADE;
const MAX_PROXIMITY_BONUS = 2.5 * WEIGHT_PER_DECADE;
const HALF_BONUS_DISTANCE_M = 150_000;

export interface TownQuery {
  /** A prefix of any word of a name, optionally followed by a comma and a region or country prefix. */
  text: string;
  language: Language;
  limit: number;
  near?: LatLon | null;
}

/** Keys in [`start`, `end`) begin with `prefix`, and those in [`start`, `exactEnd`) equal it. */
function findKeyRange({ spellings, keyOffsets }: Gazetteer, prefix: Uint8Array) {
  function compareKey(keyIndex: number) {
    const offset = keyOffsets[keyIndex];
    for (let index = 0; index < prefix.length; index++) {
      const order = spellings[offset + index] - prefix[index];
      if (order !== 0) return order;
    }
    return 0;
  }
  const end = findPartitionPoint(keyOffsets.length, (keyIndex) => compareKey(keyIndex) > 0);
  const start = findPartitionPoint(end, (keyIndex) => compareKey(keyIndex) === 0);
  const isLonger = (index: number) => spellings[keyOffsets[start + index] + prefix.length] !== 0;
  return { start, exactEnd: start + findPartitionPoint(end - start, isLonger), end };
}

/**
 * The `count` keys of highest weight in [`start`, `end`). The `count`-th highest block maximum is a
 * lower bound on their weights, so all blocks below it are skipped.
 */
function findTopKeys(gazetteer: Gazetteer, start: number, end: number, count: number): number[] {
  const { keyWeights, blockWeights } = gazetteer;
  const sortedMaxima = blockWeights
    .slice(Math.ceil(start / KEYS_PER_BLOCK), Math.floor(end / KEYS_PER_BLOCK))
    .sort();
  const minWeight = sortedMaxima[sortedMaxima.length - count] ?? 0;

  const keyIndices: number[] = [];
  for (let block = Math.floor(start / KEYS_PER_BLOCK); block * KEYS_PER_BLOCK < end; block++) {
    if (blockWeights[block] < minWeight) continue;
    const blockEnd = Math.min(end, (block + 1) * KEYS_PER_BLOCK);
    for (let index = Math.max(start, block * KEYS_PER_BLOCK); index < blockEnd; index++) {
      if (keyWeights[index] >= minWeight) keyIndices.push(index);
    }
  }
  return keyIndices.sort((a, b) => keyWeights[b] - keyWeights[a]).slice(0, count);
}

function isFirstWord({ spellings, keyOffsets }: Gazetteer, keyIndex: number): boolean {
  const offset = keyOffsets[keyIndex];
  return offset === 0 || spellings[offset - 1] === 0;
}

function rankTowns(gazetteer: Gazetteer, prefix: string, count: number, near?: LatLon | null) {
  const { start, exactEnd, end } = findKeyRange(gazetteer, strToU8(prefix));
  const scores = new Map<number, number>();
  function scoreKey(keyIndex: number, matchBonus: number) {
    const townIndex = gazetteer.keyTowns[keyIndex];
    const distanceM = near ? roughDistanceM(near, getTownPosition(gazetteer, townIndex)) : Infinity;
    const proximityBonus = MAX_PROXIMITY_BONUS / (1 + distanceM / HALF_BONUS_DISTANCE_M);
    const score = gazetteer.keyWeights[keyIndex] + matchBonus + proximityBonus;
    scores.set(townIndex, Math.max(score, scores.get(townIndex) ?? 0));
  }
  for (let keyIndex = start; keyIndex < exactEnd; keyIndex++) {
    scoreKey(keyIndex, isFirstWord(gazetteer, keyIndex) ? WHOLE_NAME_BONUS : LAST_WORD_BONUS);
  }
  for (const keyIndex of findTopKeys(gazetteer, exactEnd, end, count)) scoreKey(keyIndex, 0);
  return [...scores].sort((a, b) => b[1] - a[1]).map((entry) => entry[0]);
}

/** Ranked by size, proximity and exactness. Case, accents and punctuation are ignored. */
export function findTowns(
  gazetteer: Gazetteer,
  { text, language, limit, near }: TownQuery,
): Town[] {
  const [namePrefix, regionPrefix] = text.split(',').map(foldText);
  if (namePrefix === '') return [];
  const candidateCount = regionPrefix ? REGION_CANDIDATE_COUNT : limit * CANDIDATES_PER_RESULT;
  const isInRegion = ({ region, country }: Town) =>
    !regionPrefix || toSearchKey(`${region} ${country}`).includes(` ${regionPrefix}`);

  const towns: Town[] = [];
  for (const townIndex of rankTowns(gazetteer, namePrefix, candidateCount, near)) {
    const town = readTown(gazetteer, townIndex, language);
    if (isInRegion(town)) towns.push(town);
    if (towns.length === limit) break;
  }
  return towns;
}
