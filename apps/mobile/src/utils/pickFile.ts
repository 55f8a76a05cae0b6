import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export interface PickedFile {
  name: string;
  /** Unique for each pick, also of the same file. */
  uri: string;
  /** Known before anything is read, so that an oversized file is rejected immediately. */
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
  /** Decodes UTF-8 natively, which is much faster on a phone than decoding `readBytes`. */
  readText(): Promise<string>;
}

/** Null when the user cancels. Every file is offered, since phones know no type for GPX or KML. */
export async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ base64: false });
  const asset = assets?.[0];
  if (!asset) return null;
  const file = asset.file ?? new File(asset.uri);
  return {
    name: asset.name,
    uri: asset.uri,
    sizeBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    readText: () => file.text(),
  };
}
