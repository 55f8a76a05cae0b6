import { addProtocol, AJAXError } from 'maplibre-gl';
import type { TerrainFiles } from './exportTerrain';

const PROTOCOL = 'stored-terrain';
const BASE_URL = `${PROTOCOL}://`;
const files = new Map<string, Uint8Array>();

addProtocol(PROTOCOL, async ({ url }) => {
  const png = files.get(url.slice(BASE_URL.length));
  // On status 404, MapLibre draws the parent tile instead.
  if (!png) throw new AJAXError(404, 'Not Found', url, new Blob());
  return { data: png.slice().buffer };
});

export const terrainFiles: TerrainFiles = {
  baseUrl: BASE_URL,
  list: () => [...files.keys()],
  write: (name, png) => files.set(name, png),
  delete: (name) => files.delete(name),
};
