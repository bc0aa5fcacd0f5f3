import { type ReactElement, useEffect, useRef, useState } from 'react';

import { showToast } from '@/components/toast';
import { useServices } from '@/services/services-context';
import type { ScreenProps } from '@/utils/navigation-types';

import { PaywallOffer } from '../components/paywall-offer';
import { ProWelcome } from '../components/pro-welcome';
import { setPendingAction, takePendingAction } from '../pending-action';
import { findTierRow } from '../tier-table';
import { useCheckout } from '../use-billing';
import { useEntitlement } from '../use-entitlement';

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>): ReactElement {
  const { haptics } = useServices();
  const { entitlement, isPro } = useEntitlement();
  const checkout = useCheckout();
  const featuredRow = findTierRow(route.params?.feature);

  // The entitlement decides, so a restore, an approval or another device also ends the paywall.
  const [wasPro] = useState(isPro);
  const isUpgraded =
    entitlement.tier === 'lifetime' || (isPro && (!wasPro || checkout.hasPurchased));
  const continuesToItem = isPro && featuredRow !== undefined;
  const hasContinued = useRef(false);

  useEffect(() => {
    if (!continuesToItem || hasContinued.current) return;
    hasContinued.current = true;
    const action = takePendingAction();
    haptics.play('success');
    showToast({ message: 'Welcome to Pro!', tone: 'success' });
    navigation.goBack();
    action?.();
  }, [continuesToItem, haptics, navigation]);

  useEffect(
    () => navigation.addListener('beforeRemove', () => setPendingAction(undefined)),
    [navigation],
  );

  if (isUpgraded && !continuesToItem) return <ProWelcome onContinue={() => navigation.goBack()} />;
  return <PaywallOffer featuredRow={featuredRow} checkout={checkout} />;
}
