import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

export interface AssetReader {
  /** Parses a bundled `.data` asset. `assetId` is the value of its `require()`. */
  readJson(assetId: number): Promise<unknown>;
}

export const deviceAssetReader: AssetReader = {
  async readJson(assetId) {
    const asset = await Asset.fromModule(assetId).downloadAsync();
    return JSON.parse(await new File(asset.localUri ?? asset.uri).text());
  },
};
