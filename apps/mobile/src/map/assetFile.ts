import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** Android keeps assets inside the APK, so they are first extracted to the cache directory. */
export async function loadAssetFile(moduleId: number): Promise<File> {
  const { localUri, name } = await Asset.fromModule(moduleId).downloadAsync();
  if (localUri === null) throw new Error(`Asset "${name}" has no localUri after downloadAsync.`);
  return new File(localUri);
}
