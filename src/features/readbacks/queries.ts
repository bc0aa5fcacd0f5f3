import type { UseQueryResult } from '@tanstack/react-query';

import { useBundledData } from '@/content/bundled-data';
import type { CallPattern } from '@/content/readback-schema';

export function useCallPatterns(): UseQueryResult<CallPattern[]> {
  return useBundledData('readbacks');
}
