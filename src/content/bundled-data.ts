import { dataAssets, fileAssets } from '@generated/assets';
import {
  queryOptions,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { AssetReader } from '@/services/asset-reader';
import { useServices } from '@/services/services-context';

export type BundledDataOptions<Data> = UseQueryOptions<Data, Error, Data, string[]>;

/** Whether the compiler wrote `name`. Some assets exist only with FAA data. */
export function hasBundledData(name: string): boolean {
  return name in dataAssets;
}

/** The Metro asset ID of an image or other file, usable as an expo-image source. */
export function getBundledFile(fileName: string): number | undefined {
  return fileAssets[fileName];
}

/** The compiler validated the data, so it is not validated again on the phone. */
export function getBundledDataOptions<Data>(
  assets: AssetReader,
  name: string,
): BundledDataOptions<Data> {
  return queryOptions({
    queryKey: ['bundled-data', name],
    queryFn: async () => {
      const assetId = dataAssets[name];
      if (assetId === undefined) throw new Error(`Bundled data "${name}" does not exist`);
      return (await assets.readJson(assetId)) as Data;
    },
    staleTime: Infinity,
    networkMode: 'always',
    retry: false,
    structuralSharing: false,
  });
}

/** Loads a compiled JSON asset on first use. The query is idle while `name` is undefined. */
export function useBundledData<Data>(name: string | undefined): UseQueryResult<Data> {
  const { assets } = useServices();
  return useQuery({
    ...getBundledDataOptions<Data>(assets, name ?? ''),
    enabled: name !== undefined,
  });
}
