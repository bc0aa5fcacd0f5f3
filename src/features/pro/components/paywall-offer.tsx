import { type ReactElement, useState } from 'react';

import { Button } from '@/components/button';
import { DeferredContent } from '@/components/deferred-content';
import { GradientBanner } from '@/components/gradient-banner';
import { Notice } from '@/components/notice';
import { OptionCard } from '@/components/option-card';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import type { Plan } from '@/services/billing';

import { describePlan } from '../describe-plan';
import { listPlanOptions } from '../plan-options';
import type { TierRow } from '../tier-table';
import { type Checkout, useOffers } from '../use-billing';
import { useEntitlement } from '../use-entitlement';
import { CrownedMascot } from './crowned-mascot';
import { LegalLinks } from './legal-links';
import { OffersStatus } from './offers-status';
import { RenewalNotice } from './renewal-notice';
import { TierComparison } from './tier-comparison';

interface PaywallOfferProps {
  /** What the user tapped. */
  featuredRow: TierRow | undefined;
  checkout: Checkout;
}

export function PaywallOffer({ featuredRow, checkout }: PaywallOfferProps): ReactElement {
  const { entitlement, isPro, hasExpired } = useEntitlement();
  const { data: offers = {} } = useOffers();
  const [chosenPlan, setChosenPlan] = useState<Plan>();
  const options = listPlanOptions(offers, {
    isPro,
    hasUsedTrial: entitlement.hasUsedTrial ?? false,
  });
  const selectedOption = options.find(({ plan }) => plan === chosenPlan) ?? options[0];

  const footer = (checkout.notice ?? selectedOption) && (
    <>
      {checkout.notice && <Notice {...checkout.notice} />}
      {selectedOption && (
        <>
          <Button
            label={selectedOption.actionLabel}
            loading={checkout.isBuying}
            onPress={() => checkout.buy(selectedOption.plan)}
          />
          <Text variant="small" tone="muted" className="text-center">
            {selectedOption.terms}
          </Text>
        </>
      )}
    </>
  );

  return (
    <Screen
      header="close"
      headerRight={
        <Button
          label="Restore purchases"
          variant="ghost"
          size="small"
          loading={checkout.isRestoring}
          onPress={checkout.restore}
        />
      }
      footer={footer}
    >
      <GradientBanner
        tone="violet"
        overline="Runup Pro"
        title={featuredRow?.headline ?? 'Everything for your checkride'}
        subtitle={featuredRow?.description ?? 'Unlimited bot, every airport, mock orals and more.'}
        illustration={<CrownedMascot size={112} />}
      />
      {hasExpired && (
        <Notice tone="warning" message={describePlan(entitlement, hasExpired).detail} />
      )}
      {options.length === 0 && <OffersStatus />}
      {options.map(({ plan, icon, title, subtitle }) => (
        <OptionCard
          key={plan}
          icon={icon}
          title={title}
          subtitle={subtitle}
          selected={plan === selectedOption?.plan}
          onPress={() => setChosenPlan(plan)}
        />
      ))}
      {isPro && (
        <RenewalNotice message="Lifetime does not cancel your monthly plan. Cancel it in the store." />
      )}
      <TierComparison featuredRow={featuredRow} />
      <DeferredContent>
        <Text variant="small" tone="muted" className="px-2 text-center">
          Payment is charged to your store account. The monthly plan renews automatically unless you
          cancel in the store’s settings at least 24 hours before the period or trial ends. One free
          trial per account.
        </Text>
        <LegalLinks />
      </DeferredContent>
    </Screen>
  );
}
