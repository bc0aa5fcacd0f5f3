import type { ReactElement } from 'react';

import { Notice } from '@/components/notice';

import { openLink, SUBSCRIPTION_PAGE_URLS } from '../open-link';
import { useEntitlement } from '../use-entitlement';

/** Shows `message` and a link to the store, only while a subscription will charge again. */
export function RenewalNotice({ message }: { message: string }): ReactElement | null {
  const { willRenew, store } = useEntitlement().entitlement;
  if (!willRenew || !store) return null;
  const action = { label: 'Manage', onPress: () => openLink(SUBSCRIPTION_PAGE_URLS[store]) };
  return <Notice tone="warning" message={message} action={action} />;
}

/** Warns an owner of Lifetime whose monthly plan is not cancelled. */
export function LifetimeRenewalNotice(): ReactElement | null {
  if (useEntitlement().entitlement.tier !== 'lifetime') return null;
  return (
    <RenewalNotice message="Your monthly plan still renews. Cancel it so that you do not pay twice." />
  );
}
