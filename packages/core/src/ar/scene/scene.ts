import type { Body, SkyTarget } from '../../sky/bodies';
import type { Direction, LocalVector } from '../../sky/direction';
import type { SkyShape } from './shapes';

export const SKY_TARGETS = ['sun', 'moon', 'galacticCentre'] as const;

/** From the farthest to the nearest. */
export const RIDGE_SHAPE_IDS = ['farRidge', 'middleRidge', 'nearRidge', 'foreground'] as const;

export type ShapeId =
  | (typeof RIDGE_SHAPE_IDS)[number]
  | 'skyline'
  | 'horizon'
  | 'elevationGrid'
  | `${SkyTarget}${'Path' | 'Hours'}`
  | `${Body}HiddenPath`
  | 'events'
  | 'galacticEquator'
  | 'fineStipple'
  | 'coarseStipple'
  | 'viewDirection';

export type TargetId = SkyTarget | 'viewDirection' | 'subject';

/** Has a callout while it is on screen, and an edge guide otherwise. */
export interface Target extends Direction {
  id: TargetId;
  /** `elevationDeg` only positions the marker, and is not a result to display. */
  isBearingOnly?: boolean;
}

/** An image fixed to the sky. */
export interface Sprite {
  id: string;
  centre: LocalVector;
  /** The unit tangent at `centre` that points to the image's top. */
  top: LocalVector;
  /** The larger half-extent, for culling. */
  radiusDeg: number;
}

export type LabelSide = 'left' | 'right' | 'above' | 'below';

export interface LabelAnchor {
  id: string;
  vector: LocalVector;
  /** In order of preference. */
  sides: readonly LabelSide[];
  gapPx: number;
  /** If no side is free, each is tried again with the label shifted along it by this much. */
  shiftPx?: number;
}

/** Everything that the overlay draws, independent of the camera's attitude. */
export interface Scene {
  shapes: Partial<Record<ShapeId, SkyShape>>;
  sprites: Sprite[];
  targets: Target[];
  /** In descending priority. */
  labels: LabelAnchor[];
}

/** The labels and targets of earlier `layers` have priority. */
export function mergeLayers(...layers: Partial<Scene>[]): Scene {
  return {
    shapes: layers.reduce<Scene['shapes']>((shapes, layer) => ({ ...shapes, ...layer.shapes }), {}),
    sprites: layers.flatMap((layer) => layer.sprites ?? []),
    targets: layers.flatMap((layer) => layer.targets ?? []),
    labels: layers.flatMap((layer) => layer.labels ?? []),
  };
}
