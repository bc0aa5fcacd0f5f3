import { useMutation } from '@tanstack/react-query';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';

import { getErrorMessage } from '@/api/errors';
import { Button } from '@/components/button';
import { GradientBanner } from '@/components/gradient-banner';
import { Icon } from '@/components/icon';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { Mascot } from '@/components/mascot';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { showToast } from '@/components/toast';
import { useAccount } from '@/sync';
import { formatCount } from '@/utils/format';
import type { ScreenProps } from '@/utils/navigation-types';

import { CrownedMascot } from '../components/crowned-mascot';
import { LifetimeRenewalNotice } from '../components/renewal-notice';
import { SaverShield } from '../components/saver-shield';
import { TierComparison } from '../components/tier-comparison';
import { describePlan } from '../describe-plan';
import { openLink, SUBSCRIPTION_PAGE_URLS } from '../open-link';
import { countSavers } from '../savers';
import { useBilling, useCheckout } from '../use-billing';
import { useEntitlement } from '../use-entitlement';
import { useSaverBalance } from '../use-savers';

export function SubscriptionScreen({ navigation }: ScreenProps<'Subscription'>): ReactElement {
  const { sync } = useAccount();
  const billing = useBilling();
  const checkout = useCheckout();
  const saverCount = countSavers(useSaverBalance());
  const { entitlement, isPro, hasExpired } = useEntitlement();
  const { tier, store } = entitlement;
  const { title, detail } = describePlan(entitlement, hasExpired);
  const refresh = useMutation({
    mutationFn: () => billing.getEntitlement(),
    onSuccess: () => sync.run(),
    onError: (error) => showToast({ message: getErrorMessage(error), tone: 'danger' }),
  });
  const openPaywall = (): void => navigation.navigate('Paywall');

  return (
    <Screen
      title="Subscription"
      refreshing={refresh.isPending}
      onRefresh={() => refresh.mutate()}
      footer={
        !isPro && (
          <Button label={hasExpired ? 'Renew Pro' : 'See Pro plans'} onPress={openPaywall} />
        )
      }
    >
      <GradientBanner
        tone={isPro ? 'violet' : 'primary'}
        overline="Your plan"
        title={title}
        subtitle={detail}
        illustration={
          isPro ? (
            <CrownedMascot size={104} />
          ) : (
            <Mascot pose={hasExpired ? 'sad' : 'wave'} size={112} />
          )
        }
      />
      <LifetimeRenewalNotice />
      <ListGroup>
        <ListRow
          variant="plain"
          leading={<SaverShield size={40} />}
          title="Streak-savers"
          subtitle={`${formatCount(saverCount, 'saver')} ready`}
          onPress={() => navigation.navigate('StreakSavers')}
        />
        {tier === 'pro' && isPro && (
          <ListRow
            variant="plain"
            icon="gem-stone"
            tone="teal"
            title="Switch to Lifetime"
            subtitle="Pay once and keep Pro"
            onPress={openPaywall}
          />
        )}
        {tier === 'pro' && store && (
          <ListRow
            variant="plain"
            icon="credit-card"
            tone="warning"
            title="Manage or cancel"
            subtitle={store === 'appStore' ? 'In the App Store' : 'In Google Play'}
            trailing={<Icon icon={ExternalLink} size={20} />}
            onPress={() => openLink(SUBSCRIPTION_PAGE_URLS[store])}
          />
        )}
      </ListGroup>
      <Button
        label="Restore purchases"
        variant="outline"
        size="small"
        loading={checkout.isRestoring}
        onPress={checkout.restore}
      />
      {checkout.notice && <Notice {...checkout.notice} />}
      <TierComparison />
    </Screen>
  );
}
