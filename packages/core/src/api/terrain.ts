/**
 * `GET /terrain/{z}/{x}/{y}` answers with 256 × 256 little-endian 16-bit heights in metres, north
 * row first, each at its pixel's centre. The sea is 0, never its floor. Adding `.png` gives the
 * same tile in Terrarium encoding, for the map.
 */
export const TERRAIN_TILE_SIZE = 256;
export const TERRAIN_MAX_ZOOM = 13;
/** Marks a cell whose height is unknown. */
export const TERRAIN_VOID = -32768;

/** Terrarium encodes a height in metres plus this offset. */
export const TERRARIUM_OFFSET_M = 32_768;

export type TerrainTile = Int16Array;
