import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';

import { useIsOnline } from '@/api/use-is-online';
import { useServices } from '@/services/services-context';

import { useBilling } from '../use-billing';
import { useEntitlement } from '../use-entitlement';
import { SaverOffer } from './saver-offer';

/** Keeps purchases up to date and offers the streak-saver. Changes arrive through sync. */
export function ProMonitor(): ReactElement {
  const { crashReporter } = useServices();
  const billing = useBilling();
  const isOnline = useIsOnline();
  const { entitlement, hasExpired } = useEntitlement();

  useEffect(() => {
    if (isOnline) return billing.watchUnfinishedPurchases(crashReporter.reportError);
  }, [billing, crashReporter, isOnline]);

  // Asking at the end of a period finds the renewal sooner than the server's periodic check.
  useQuery({
    queryKey: ['billing', 'renewal', entitlement.expiresAt],
    queryFn: () => billing.getEntitlement(),
    enabled: hasExpired && entitlement.willRenew === true,
  });

  return <SaverOffer />;
}
