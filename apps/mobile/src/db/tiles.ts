import type { TileId } from '@fellglow/core/geo/tiles';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { Queryable } from './database';
import { tiles, type TileRow } from './schema/tiles';

export type TileAddress = Pick<TileRow, 'kind' | 'key'>;

const matchAddress = ({ kind, key }: TileAddress) => and(eq(tiles.kind, kind), eq(tiles.key, key));

export function readTile(db: Queryable, address: TileAddress): Promise<TileRow | undefined> {
  return db.select().from(tiles).where(matchAddress(address)).get();
}

export async function writeTile(
  db: Queryable,
  address: TileAddress,
  body: TileRow['body'],
  nowMs: number,
) {
  const columns = { fetchedAt: nowMs, usedAt: nowMs, size: body.length };
  await db
    .insert(tiles)
    .values({ ...address, ...columns, body })
    .onConflictDoUpdate({
      target: [tiles.kind, tiles.key],
      set: { ...columns, body: sql`excluded.body` },
    });
}

export async function markTileUsed(db: Queryable, address: TileAddress, usedAt: number) {
  await db.update(tiles).set({ usedAt }).where(matchAddress(address));
}

export async function deleteTile(db: Queryable, address: TileAddress) {
  await db.delete(tiles).where(matchAddress(address));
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
