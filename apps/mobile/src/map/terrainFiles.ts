import { Directory, File } from 'expo-file-system';
import { getUserCacheDirectory } from '@/utils/userCache';
import type { TerrainFiles } from './exportTerrain';

const directory = new Directory(getUserCacheDirectory(), 'map-terrain');

/** Native MapLibre has no custom URL protocols, so it reads stored tiles from files. */
export const terrainFiles: TerrainFiles = {
  baseUrl: directory.uri,
  list: () => (directory.exists ? directory.list().map(({ name }) => name) : []),
  write(name, png) {
    directory.create({ idempotent: true, intermediates: true });
    new File(directory, name).write(png);
  },
  delete: (name) => new File(directory, name).delete(),
};
