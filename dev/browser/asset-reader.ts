import { Asset } from 'expo-asset';

import type { AssetReader } from '@/services/asset-reader';

export const browserAssetReader: AssetReader = {
  readJson: async (assetId) => (await fetch(Asset.fromModule(assetId).uri)).json(),
};
