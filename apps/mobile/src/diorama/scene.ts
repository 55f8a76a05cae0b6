import type { ScreenRect } from '@fellglow/core/ar/overlay/screen';
import type { BuildingMesh } from '@fellglow/core/diorama/buildingMesh';
import type { Picture } from '@fellglow/core/diorama/picture';
import type { GridMask } from '@fellglow/core/diorama/shadowMasks';
import type { SkyMoment } from '@fellglow/core/diorama/skyMoment';
import type { Surface } from '@fellglow/core/diorama/surface';
import type { Body } from '@fellglow/core/sky/bodies';
import type { Sector } from '@fellglow/core/terrain/blocks';

/** The parts of a scene that are computed in slices, and can therefore lag behind the view. */
export interface Scenery {
  surface: Surface;
  shadowMasks: GridMask[];
  waterMask: GridMask | null;
  buildingMesh: BuildingMesh | null;
}

/** Everything that one frame shows, as plain data. */
export interface Scene extends Scenery {
  picture: Picture;
  moment: SkyMoment;
  /** The body whose path is drawn. */
  body: Body;
  cloudTopM: number | null;
  /** The lens's horizontal field of view, which the model shows on the ground. */
  lensSector: Sector;
  /** The part of the canvas that no control covers. */
  viewport: ScreenRect;
}
