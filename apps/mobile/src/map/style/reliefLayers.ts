import { TERRAIN_MAX_ZOOM, TERRAIN_TILE_SIZE } from '@fellglow/core/api/terrain';
import { clamp } from '@fellglow/core/math/scalar';
import type {
  HillshadeLayerSpecification,
  LayerSpecification,
  RasterDEMSourceSpecification,
} from '@maplibre/maplibre-react-native';
import type { MapColours } from '@/theme/mapColours';
import type { Camera } from '../camera';

/** Coarser terrain tiles add nothing to the bundled relief. */
export const MIN_TERRAIN_TILE_ZOOM = 6;
/** Below this zoom, one view spans too many latitudes for a local tree line. */
const MIN_REGIONAL_ZOOM = 5;

/** A rough fit for tinting only: level in the tropics, then halving every 14° of latitude. */
const TREE_LINE = { maxM: 3800, minM: 500, declineFromLatDeg: 36, halvingDeg: 14 };

/** In steps of one degree of latitude, so that a small pan does not restyle the map. */
export function estimateTreeLineM({ centre, zoom }: Pick<Camera, 'centre' | 'zoom'>): number {
  const { maxM, minM, declineFromLatDeg, halvingDeg } = TREE_LINE;
  if (zoom < MIN_REGIONAL_ZOOM) return maxM;
  const polewardDeg = Math.round(Math.abs(centre.lat)) - declineFromLatDeg;
  return clamp(maxM / 2 ** (polewardDeg / halvingDeg), minM, maxM);
}

export type ElevationSource = RasterDEMSourceSpecification & { encoding?: 'terrarium' };

/** The world archive in the app, or Terrarium tiles from the server or from files. */
export type ReliefKind = 'bundled' | 'terrain';

export function createReliefSource(kind: ReliefKind, url: string): ElevationSource {
  // The archive has MapLibre's default encoding, because native sources ignore `encoding` beside `url`.
  if (kind === 'bundled') return { type: 'raster-dem', url, tileSize: 512 };
  return {
    type: 'raster-dem',
    tiles: [url],
    encoding: 'terrarium',
    tileSize: TERRAIN_TILE_SIZE,
    minzoom: MIN_TERRAIN_TILE_ZOOM,
    maxzoom: TERRAIN_MAX_ZOOM,
  };
}

type Exaggeration = NonNullable<HillshadeLayerSpecification['paint']>['hillshade-exaggeration'];

/** The bundled relief is only a blur at high zooms, so its shading fades out. */
const EXAGGERATIONS: Record<ReliefKind, Exaggeration> = {
  bundled: ['interpolate', ['linear'], ['zoom'], 6.5, 0.42, 9, 0.16, 12, 0.05],
  terrain: ['interpolate', ['linear'], ['zoom'], 7, 0.42, 10, 0.55, 14, 0.7],
};

/** The tint is opaque, so wherever `source` has a tile it hides the coarser relief beneath it. */
export function createReliefLayers(
  source: string,
  kind: ReliefKind,
  colours: MapColours,
  treeLineM: number,
): LayerSpecification[] {
  const forestDepthM = Math.min(1200, 0.85 * treeLineM);
  const stops = [
    [treeLineM - forestDepthM, colours.lowland],
    [treeLineM - 0.8 * forestDepthM, colours.foothills],
    [treeLineM - 0.5 * forestDepthM, colours.forest],
    [treeLineM - 0.12 * forestDepthM, colours.treeLine],
    [treeLineM + 200, colours.rock],
    [treeLineM + 800, colours.snow],
  ];
  return [
    {
      id: `${source}-tint`,
      type: 'color-relief',
      source,
      paint: { 'color-relief-color': ['interpolate', ['linear'], ['elevation'], ...stops.flat()] },
    },
    {
      id: `${source}-shade`,
      type: 'hillshade',
      source,
      paint: {
        'hillshade-illumination-direction': 315,
        'hillshade-exaggeration': EXAGGERATIONS[kind],
        'hillshade-shadow-color': colours.shade,
        'hillshade-highlight-color': colours.highlight,
        'hillshade-accent-color': colours.shade,
      },
    },
  ];
}
