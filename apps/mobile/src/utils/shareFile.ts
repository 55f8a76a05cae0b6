import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { sanitizeFileName, type SharedFile } from './sharedFile';
import { getUserCacheDirectory } from './userCache';

/** Opens the system's share sheet. Closing the sheet unused is no error. */
export async function shareFile(shared: SharedFile): Promise<void> {
  // Left in the cache, since the receiving app may read it after the sheet has closed.
  const file = new File(getUserCacheDirectory(), sanitizeFileName(shared.name));
  if (file.exists) file.delete();
  if ('text' in shared) file.write(shared.text);
  else await new File(shared.uri).copy(file);
  await shareAsync(file.uri, { mimeType: shared.mimeType });
}
