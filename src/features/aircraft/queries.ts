import type { UseQueryResult } from '@tanstack/react-query';

import type { Handbook } from '@/content/aircraft-schema';
import { useBundledData } from '@/content/bundled-data';

/** The query is idle while `aircraftId` is undefined. */
export function useHandbook(aircraftId: string | undefined): UseQueryResult<Handbook> {
  return useBundledData<Handbook>(aircraftId && `aircraft/${aircraftId}`);
}
