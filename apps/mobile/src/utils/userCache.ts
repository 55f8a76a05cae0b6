import { Directory, Paths } from 'expo-file-system';

/** The directory for cached files that reveal the user's places. "Delete everything" removes it. */
export function getUserCacheDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'user');
  directory.create({ idempotent: true });
  return directory;
}
