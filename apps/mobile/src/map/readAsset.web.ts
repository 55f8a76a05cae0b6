import { Asset } from 'expo-asset';

export async function readAsset(moduleId: number): Promise<ArrayBuffer> {
  const { uri } = Asset.fromModule(moduleId);
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`GET ${uri} failed with status ${response.status}.`);
  return response.arrayBuffer();
}
