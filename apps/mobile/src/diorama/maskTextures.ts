import { MAX_SHADOW_MASK_COUNT, type GridMask } from '@fellglow/core/diorama/shadowMasks';
import { DataTexture, LinearFilter, RedFormat, Vector4 } from 'three';
import { getMapRect } from './mapSpace';
import type { Scene } from './scene';

const UNIT_RECT = new Vector4(0, 0, 1, 1);

function createTexture(values: Uint8Array, columns: number, rows: number): DataTexture {
  const texture = new DataTexture(values, columns, rows, RedFormat);
  texture.magFilter = LinearFilter;
  texture.minFilter = LinearFilter;
  texture.needsUpdate = true;
  return texture;
}

/** Keeps one texture for each mask of the current scene, and gives the uniforms that read them. */
export function createMaskTextures() {
  const emptyTexture = createTexture(new Uint8Array(1), 1, 1);
  const textures = new Map<GridMask, DataTexture>();

  function getTexture(mask: GridMask | null): DataTexture {
    if (!mask) return emptyTexture;
    const texture =
      textures.get(mask) ?? createTexture(mask.values, mask.frame.columns, mask.frame.rows);
    textures.set(mask, texture);
    return texture;
  }

  function getUniformValues({ shadowMasks, waterMask, surface }: Scene) {
    for (const [mask, texture] of textures) {
      if (mask === waterMask || shadowMasks.includes(mask)) continue;
      texture.dispose();
      textures.delete(mask);
    }
    const getRect = (mask: GridMask | null) =>
      mask ? getMapRect(mask.frame, surface.ground.eye) : UNIT_RECT;
    const coarsestFirst = [...shadowMasks].sort((a, b) => b.frame.cellSize - a.frame.cellSize);
    const slots = Array.from(
      { length: MAX_SHADOW_MASK_COUNT },
      (_, index) => coarsestFirst[index] ?? null,
    );
    return {
      shadowMaskCount: shadowMasks.length,
      shadowMasks: slots.map(getTexture),
      shadowRects: slots.map(getRect),
      waterMask: getTexture(waterMask),
      waterRect: getRect(waterMask),
    };
  }

  return { getUniformValues };
}
