import type { PurchaseOutcome } from '@/services/billing';
import type { Tone } from '@/theme/colors';

import type { Entitlement } from './use-entitlement';

export interface CheckoutNotice {
  tone: Tone;
  message: string;
}

export const PURCHASE_NOTICES: Record<PurchaseOutcome['status'], CheckoutNotice> = {
  purchased: { tone: 'success', message: 'Purchase complete. Thank you!' },
  cancelled: { tone: 'neutral', message: 'Purchase cancelled. You were not charged.' },
  failed: {
    tone: 'danger',
    message: 'The purchase did not go through. Check your payment method and try again.',
  },
  pending: {
    tone: 'warning',
    message: 'Waiting for the payment to be approved. Your purchase arrives as soon as it is.',
  },
  unconfirmed: {
    tone: 'warning',
    message:
      'Your purchase is safe, but we could not confirm it yet. It arrives the next time you open Runup online.',
  },
  unavailable: {
    tone: 'warning',
    message: 'Purchases are unavailable right now. Try again later.',
  },
};

export function describeRestore(result: Entitlement | 'unavailable', now: Date): CheckoutNotice {
  if (result === 'unavailable') return PURCHASE_NOTICES.unavailable;
  const isActive = result.tier === 'lifetime' || Date.parse(result.expiresAt ?? '') > now.getTime();
  return isActive
    ? { tone: 'success', message: 'Your purchases are restored.' }
    : { tone: 'neutral', message: 'This store account has no active Pro plan to restore.' };
}
