import { loadAssetFile } from './assetFile';

export async function readAsset(moduleId: number): Promise<ArrayBuffer> {
  return (await loadAssetFile(moduleId)).arrayBuffer();
}
