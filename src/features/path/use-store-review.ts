import { z } from 'zod';

import { useServices } from '@/services/services-context';
import { defineLocalValue, useLocalValue } from '@/sync';

const storeReviewRequested = defineLocalValue({
  name: 'storeReviewRequested',
  schema: z.boolean(),
});

/** The returned function asks for a store review on its first call on this device, and never again. */
export function useStoreReview(): () => void {
  const { storeReview, crashReporter } = useServices();
  const [wasRequested, setWasRequested] = useLocalValue(storeReviewRequested);

  return () => {
    if (wasRequested !== null) return;
    setWasRequested(true);
    storeReview.requestReview().catch((error: unknown) => crashReporter.reportError(error));
  };
}
