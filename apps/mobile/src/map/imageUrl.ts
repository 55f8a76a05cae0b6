import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { getUserCacheDirectory } from '@/utils/userCache';

/** Android's image source rejects `data:` URLs, and reloads only when its URL changes. */
export function createImageUrl(png: ArrayBuffer): string {
  const file = new File(getUserCacheDirectory(), `map-image-${randomUUID()}.png`);
  file.write(new Uint8Array(png));
  return file.uri;
}

export function revokeImageUrl(url: string): void {
  const file = new File(url);
  if (file.exists) file.delete();
}
