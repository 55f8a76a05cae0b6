import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Feature, GeoJsonProperties, Position } from 'geojson';
import { read } from 'shapefile';

const PN2 = { headerBytes: 6, featureIdBytes: 4, unitsPerDeg: 120, outerRing: 2, multiPart: 4 };

async function readLines(
  sourceDirectory: string,
  name: string,
  getProperties: (attributes: NonNullable<GeoJsonProperties>) => GeoJsonProperties,
): Promise<Feature[]> {
  const { features } = await read(join(sourceDirectory, `usr/share/magics/10m/ne_10m_${name}.shp`));
  return features
    .map((feature) => ({ ...feature, properties: getProperties(feature.properties ?? {}) }))
    .filter(({ geometry, properties }) => geometry && properties);
}

export const readRivers = (sourceDirectory: string) =>
  readLines(sourceDirectory, 'rivers_lake_centerlines', ({ scalerank }) => ({
    minZoom: Math.min(6, Math.max(2, scalerank - 2)),
  }));

export const readBorders = (sourceDirectory: string) =>
  readLines(sourceDirectory, 'admin_0_boundary_lines_land', ({ featurecla }) =>
    featurecla.endsWith('limit') ? null : { disputed: !featurecla.startsWith('International') },
  );

export const readStateLines = (sourceDirectory: string) =>
  readLines(sourceDirectory, 'admin_1_states_provinces_lines', (attributes) => ({
    minZoom: Math.max(3, Math.floor(attributes.min_zoom)),
  }));

/** Parses Marble's .pn2 format: a ring is a list of anchor points, each followed by 8-bit deltas. */
export function readIce(sourceDirectory: string): Feature[] {
  const file = readFileSync(
    join(sourceDirectory, 'usr/share/marble/data/naturalearth/ne_50m_glaciated_areas.pn2'),
  );
  let offset = PN2.headerBytes;

  function readInteger(byteCount: number): number {
    const value = file.readIntBE(offset, byteCount);
    offset += byteCount;
    return value;
  }

  function readRing(): Position[] {
    const ring: Position[] = [];
    const addPoint = (lat: number, lon: number) =>
      ring.push([lon / PN2.unitsPerDeg, lat / PN2.unitsPerDeg]);
    for (let anchors = readInteger(4); anchors > 0; anchors--) {
      const [lat, lon, deltaCount] = [readInteger(2), readInteger(2), readInteger(2)];
      addPoint(lat, lon);
      for (let n = 0; n < deltaCount; n++) addPoint(lat + readInteger(1), lon + readInteger(1));
    }
    return [...ring, ring[0]];
  }

  const polygons: Position[][][] = [];
  while (offset < file.length) {
    const kind = readInteger(1);
    offset += PN2.featureIdBytes;
    if (kind === PN2.multiPart) readInteger(1);
    else if (kind === PN2.outerRing) polygons.push([readRing()]);
    else polygons[polygons.length - 1].push(readRing());
  }
  return polygons.map((coordinates) => ({
    type: 'Feature',
    properties: {},
    geometry: { type: 'Polygon', coordinates },
  }));
}
