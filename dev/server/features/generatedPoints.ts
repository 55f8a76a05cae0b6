import { tileKey } from '@fellglow/core/geo/tiles';
import { seededRandom } from '@fellglow/core/math/random';
import { getCellCentre, TILE_CELLS, type LandTile } from '../land/landTile';
import { createNode, PHOTO_POINT_TAGS, type Element, type Tags } from './elements';

const BLOCK_CELLS = 32;
const MIN_SUMMIT_RISE = 0.45;
const NAME_PREFIXES =
  'Raven Ember Heron Larch Storm Amber Frost Falcon Birch Cinder Otter Aspen'.split(' ');
const NAME_SUFFIXES = ['', 'stone', 'dale', 'wood', 'gill', 'mere', 'scar'];

/** The dry cells of each block of a tile, from its valley floor up to its summit. */
function listBlocks({ riseShares }: LandTile): number[][] {
  const blocksAcross = TILE_CELLS / BLOCK_CELLS;
  const blocks: number[][] = [];
  riseShares.forEach((rise, cell) => {
    const column = Math.floor((cell % TILE_CELLS) / BLOCK_CELLS);
    const row = Math.floor(cell / TILE_CELLS / BLOCK_CELLS);
    if (rise > 0) (blocks[row * blocksAcross + column] ??= []).push(cell);
  });
  return blocks.filter(Boolean).map((cells) => cells.sort((a, b) => riseShares[a] - riseShares[b]));
}

function createPoint(
  land: LandTile,
  cell: number,
  tags: Tags,
  noun: string,
  namedShare = 1,
): Element {
  const random = seededRandom(`${tileKey(land.id)}/${cell}`);
  const pickItem = (words: string[]) => words[Math.floor(random() * words.length)];
  const name =
    random() < namedShare
      ? `${pickItem(NAME_PREFIXES)}${pickItem(NAME_SUFFIXES)} ${noun}`
      : undefined;
  return createNode(getCellCentre(land.id, cell), {
    ...tags,
    name,
    ele: land.heightsM[cell].toFixed(),
  });
}

export function generatePeaks(land: LandTile): Element[] {
  const { heightsM, riseShares } = land;
  const isSummit = (cell: number) =>
    riseShares[cell] > MIN_SUMMIT_RISE &&
    [-TILE_CELLS, -1, 1, TILE_CELLS].every((offset) => heightsM[cell + offset] < heightsM[cell]);
  return listBlocks(land).flatMap((cells) => {
    const summit = cells.findLast(isSummit);
    return summit === undefined ? [] : createPoint(land, summit, { natural: 'peak' }, 'Peak');
  });
}

/** `rank` runs from 0 at the lowest ground of a block to 1 at its highest. */
const PHOTO_POINT_KINDS = [
  { type: 'viewpoint', noun: 'Lookout', rank: 0.99, perBlock: 0.8, namedShare: 0.6 },
  { type: 'waterfall', noun: 'Falls', rank: 0.5, perBlock: 0.4, namedShare: 0.5 },
  { type: 'castle', noun: 'Castle', rank: 0.3, perBlock: 0.25, namedShare: 1 },
  { type: 'bridge', noun: 'Bridge', rank: 0.08, perBlock: 0.3, namedShare: 0.8 },
] as const;

export function generatePhotoPoints(land: LandTile): Element[] {
  const random = seededRandom(tileKey(land.id));
  return listBlocks(land).flatMap((cells) =>
    PHOTO_POINT_KINDS.filter(({ perBlock }) => random() < perBlock).map(
      ({ type, noun, rank, namedShare }) =>
        createPoint(
          land,
          cells[Math.floor(rank * cells.length)],
          PHOTO_POINT_TAGS[type],
          noun,
          namedShare,
        ),
    ),
  );
}
