import { type UseQueryResult, useMutation, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getErrorMessage } from '@/api/errors';
import type { Billing, Offers, Product } from '@/services/billing';
import { useServices } from '@/services/services-context';
import { useAccount } from '@/sync';

import { type CheckoutNotice, describeRestore, PURCHASE_NOTICES } from './checkout-notices';

export interface Checkout {
  buy(product: Product): void;
  restore(): void;
  isBuying: boolean;
  isRestoring: boolean;
  hasPurchased: boolean;
  /** What came of the latest purchase or restore. */
  notice: CheckoutNotice | undefined;
}

export function useBilling(): Billing {
  const { createBilling } = useServices();
  const account = useAccount();
  return useMemo(() => createBilling(account), [account, createBilling]);
}

export function useOffers({ enabled = true } = {}): UseQueryResult<Offers> {
  const billing = useBilling();
  return useQuery({ queryKey: ['billing', 'offers'], queryFn: () => billing.getOffers(), enabled });
}

/** Each action ends with a sync, because screens read the entitlement from its synced record. */
export function useCheckout({ onPurchased }: { onPurchased?: () => void } = {}): Checkout {
  const { crashReporter } = useServices();
  const { sync } = useAccount();
  const billing = useBilling();
  const purchase = useMutation({
    mutationFn: (product: Product) =>
      product === 'streakSaver' ? billing.buySaver() : billing.purchase(product),
    async onSuccess(outcome) {
      if (outcome.status === 'failed') crashReporter.reportError(outcome.cause);
      if (outcome.status !== 'purchased') return;
      await sync.run();
      onPurchased?.();
    },
  });
  const restoration = useMutation({
    mutationFn: () => billing.restore(),
    onSuccess: () => sync.run(),
  });

  function getNotice(): CheckoutNotice | undefined {
    const error = purchase.error ?? restoration.error;
    if (error) return { tone: 'danger', message: getErrorMessage(error) };
    if (restoration.data)
      return describeRestore(restoration.data, new Date(restoration.submittedAt));
    return purchase.data && PURCHASE_NOTICES[purchase.data.status];
  }

  const isBusy = purchase.isPending || restoration.isPending;
  return {
    buy(product) {
      if (isBusy) return;
      restoration.reset();
      purchase.mutate(product);
    },
    restore() {
      if (isBusy) return;
      purchase.reset();
      restoration.mutate();
    },
    isBuying: purchase.isPending,
    isRestoring: restoration.isPending,
    hasPurchased: purchase.data?.status === 'purchased',
    notice: getNotice(),
  };
}
