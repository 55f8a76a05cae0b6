import { POI_TYPES, type Poi } from '@fellglow/core/api/pois';

/** What a link says about the photo point that its place came from. */
export type PoiParams = Partial<Pick<Poi, 'osmId' | 'type'>>;

export function parsePoiParams(params: { osmId?: unknown; type?: unknown }): PoiParams {
  return {
    osmId: typeof params.osmId === 'string' && params.osmId ? params.osmId : undefined,
    type: POI_TYPES.find((type) => type === params.type),
  };
}
