import type { Bounds } from '@fellglow/core/geo/tiles';
import type { OsmElement } from './elements';

/** One Overpass query, and the conversion of its result. */
export interface OverpassLayer<Value> {
  /** `bbox` is `south,west,north,east`. */
  buildStatements(bbox: string): string;
  readElements(elements: OsmElement[], bounds: Bounds): Value;
}
