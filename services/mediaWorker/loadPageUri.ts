import { Asset } from 'expo-asset';

import PAGE_ASSET from '@/assets/generated/mediaWorker.html';

export async function loadPageUri(): Promise<string> {
  const asset = await Asset.fromModule(PAGE_ASSET).downloadAsync();
  return asset.localUri ?? asset.uri;
}
