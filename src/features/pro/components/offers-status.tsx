import type { ReactElement } from 'react';

import { getErrorMessage } from '@/api/errors';
import { useIsOnline } from '@/api/use-is-online';
import { Notice } from '@/components/notice';
import { LoadingView } from '@/components/state-views';

import { PURCHASE_NOTICES } from '../checkout-notices';
import { useOffers } from '../use-billing';

/** Says why the paywall has no plan to show. */
export function OffersStatus(): ReactElement {
  const isOnline = useIsOnline();
  const { error, isFetching, refetch } = useOffers();
  const action = { label: 'Retry', onPress: () => void refetch() };

  if (!isOnline) {
    return (
      <Notice tone="warning" title="Needs connection" message="Connect to see plans and prices." />
    );
  }
  if (isFetching) return <LoadingView label="Getting prices" />;
  if (error) return <Notice tone="danger" message={getErrorMessage(error)} action={action} />;
  return <Notice {...PURCHASE_NOTICES.unavailable} action={action} />;
}
