import { OfflineManager } from '@maplibre/maplibre-react-native';
import { Directory, Paths } from 'expo-file-system';
import { getUserCacheDirectory } from '@/utils/userCache';

/** Deletes the cached files that reveal the user's places: exports, imports and map tiles. */
export async function deleteUserFiles(): Promise<void> {
  getUserCacheDirectory().delete();
  // expo-document-picker copies each picked file to this directory, on Android and iOS.
  const pickedFilesDirectory = new Directory(Paths.cache, 'DocumentPicker');
  if (pickedFilesDirectory.exists) pickedFilesDirectory.delete();
  await OfflineManager.clearAmbientCache();
}
