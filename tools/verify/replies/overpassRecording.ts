import type { LatLon } from '@fellglow/core/geo/place';

/** About 10 m. */
const FOOTPRINT_SIDE_DEG = 1e-4;

type Geometry = (LatLon | null)[];

export interface RecordedElement extends Partial<LatLon> {
  type: string;
  id: number;
  tags?: Partial<Record<string, string>>;
  center?: LatLon;
  geometry?: Geometry;
  members?: { geometry?: Geometry }[];
}

function createFootprint({ lat, lon }: LatLon): Geometry {
  const [north, east] = [lat + FOOTPRINT_SIDE_DEG, lon + FOOTPRINT_SIDE_DEG];
  return [
    { lat, lon },
    { lat, lon: east },
    { lat: north, lon: east },
    { lat: north, lon },
    { lat, lon },
  ];
}

function closeClippedRing(geometry: Geometry = []): Geometry {
  if (!geometry.includes(null)) return geometry;
  const points = geometry.filter((point) => point !== null);
  return [...points, ...points.slice(0, 1)];
}

export function listPoints({
  lat,
  lon,
  center,
  geometry = [],
  members = [],
}: RecordedElement): LatLon[] {
  if (lat !== undefined && lon !== undefined) return [{ lat, lon }];
  const memberPoints = members.flatMap((member) => member.geometry ?? []);
  return [center ?? null, ...geometry, ...memberPoints].filter((point) => point !== null);
}

/**
 * The server requests centres for photo points, and unclipped outlines for water and buildings. A
 * recording has one output mode only, so this derives the missing one.
 */
export function convertElement(element: RecordedElement): RecordedElement {
  const { type, tags, center, geometry, members } = element;
  const isWater = tags?.natural === 'water';
  if (center) {
    const isArea = type === 'way' && (isWater || tags?.building);
    return isArea ? { ...element, geometry: createFootprint(center) } : element;
  }
  const centred = { ...element, center: listPoints(element)[0] };
  if (!isWater) return centred;
  return {
    ...centred,
    geometry: closeClippedRing(geometry),
    members: members?.map((member) => ({ ...member, geometry: closeClippedRing(member.geometry) })),
  };
}
