import type { TileId } from '@fellglow/core/geo/tiles';
import { and, desc, eq } from 'drizzle-orm';
import type { Queryable } from './database';
import { tiles, type TileRow } from './schema/tiles';

export type TileAddress = Pick<TileRow, 'kind' | 'key'>;

const isAt = ({ kind, key }: TileAddress) => and(eq(tiles.kind, kind), eq(tiles.key, key));

export function readTile(db: Queryable, address: TileAddress): Promise<TileRow | undefined> {
  return db.select().from(tiles).where(isAt(address)).get();
}

export async function writeTile(
  db: Queryable,
  address: TileAddress,
  body: TileRow['body'],
  nowMs: number,
) {
  await db.transaction(async (tx) => {
    await deleteTile(tx, address);
    await tx
      .insert(tiles)
      .values({ ...address, fetchedAt: nowMs, usedAt: nowMs, size: body.length, body });
  });
}

export async function markTileUsed(db: Queryable, address: TileAddress, usedAt: number) {
  await db.update(tiles).set({ usedAt }).where(isAt(address));
}

export async function deleteTile(db: Queryable, address: TileAddress) {
  await db.delete(tiles).where(isAt(address));
}

/** Most recently used first. */
export function listTileSizes(db: Queryable) {
  const { kind, key, size, usedAt } = tiles;
  return db.select({ kind, key, size }).from(tiles).orderBy(desc(usedAt)).all();
}

export async function listStoredTiles(db: Queryable, kind: TileRow['kind']): Promise<TileId[]> {
  const rows = await db.select({ key: tiles.key }).from(tiles).where(eq(tiles.kind, kind)).all();
  return rows.map(({ key }) => {
    const [z, x, y] = key.split('/').map(Number);
    return { z, x, y };
  });
}
