import type { ReactElement } from 'react';

import { getErrorMessage } from '@/api/errors';
import { useIsOnline } from '@/api/use-is-online';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';

import { PURCHASE_NOTICES } from '../checkout-notices';
import { type Checkout, useOffers } from '../use-billing';

/** The button with the store's price, or the reason why there is none. */
export function BuySaverButton({ checkout }: { checkout: Checkout }): ReactElement {
  const isOnline = useIsOnline();
  const { data: offers, error, refetch } = useOffers();
  const offer = offers?.streakSaver;

  if (!isOnline) return <Notice tone="warning" message="Buying a saver needs connection." />;
  if (error && !offers) {
    const action = { label: 'Retry', onPress: () => void refetch() };
    return <Notice tone="danger" message={getErrorMessage(error)} action={action} />;
  }
  if (offers && !offer) return <Notice {...PURCHASE_NOTICES.unavailable} />;
  return (
    <>
      {checkout.notice && <Notice {...checkout.notice} />}
      <Button
        label={offer ? `Buy a saver for ${offer.price}` : 'Buy a saver'}
        loading={!offer || checkout.isBuying}
        onPress={() => checkout.buy('streakSaver')}
      />
    </>
  );
}
