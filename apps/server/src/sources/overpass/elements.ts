import { positionSchema } from '@fellglow/core/api/position';
import type { LatLon } from '@fellglow/core/geo/place';
import { z } from 'zod';
import { parseJsonBody, parseValidItems, type SourceResponse } from '../response';
import { SourceError } from '../sourceError';

/** Points outside the box of a clipped `out geom(…)` are null. */
const geometrySchema = z.array(positionSchema.nullable()).default([]);
export type Geometry = z.infer<typeof geometrySchema>;

const baseSchema = z.object({ id: z.int(), tags: z.record(z.string(), z.string()).default({}) });

const elementSchema = z.discriminatedUnion('type', [
  baseSchema.extend({ type: z.literal('node'), ...positionSchema.shape }),
  baseSchema.extend({
    type: z.literal('way'),
    center: positionSchema.optional(),
    geometry: geometrySchema,
  }),
  baseSchema.extend({
    type: z.literal('relation'),
    center: positionSchema.optional(),
    members: z.array(z.object({ role: z.string(), geometry: geometrySchema })).default([]),
  }),
]);
export type OsmElement = z.infer<typeof elementSchema>;
export type Tags = Partial<Record<string, string>>;

const bodySchema = z.object({ elements: z.array(z.unknown()), remark: z.string().optional() });

/** Nodes, ways and relations have separate id ranges. */
export function getElementId({ type, id }: OsmElement): string {
  return `${type}/${id}`;
}

/** Ways and relations have a position only with `out center`. */
export function getElementPosition(element: OsmElement): LatLon | undefined {
  return element.type === 'node' ? { lat: element.lat, lon: element.lon } : element.center;
}

export function parseElements(response: SourceResponse): OsmElement[] {
  const { elements, remark } = bodySchema.parse(parseJsonBody(response));
  // A query that runs out of time or memory returns 200 with a remark and partial elements.
  if (remark?.includes('runtime error')) throw new SourceError('server_error', response.status);
  return parseValidItems(elementSchema, elements);
}
