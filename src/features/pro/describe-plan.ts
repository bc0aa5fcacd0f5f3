import { format } from 'date-fns/format';

import type { Entitlement } from './use-entitlement';

interface PlanDescription {
  title: string;
  detail: string;
}

export function describePlan(entitlement: Entitlement, hasExpired: boolean): PlanDescription {
  const { tier, trial, expiresAt, willRenew } = entitlement;
  if (tier === 'lifetime') return { title: 'Lifetime Pro', detail: 'Yours for good. No end date.' };
  if (tier === 'free' || !expiresAt) {
    return {
      title: 'Free',
      detail: 'The daily path, drills, tests and logbook, for as long as you like.',
    };
  }
  const endDate = format(expiresAt, 'MMM d, yyyy');
  if (hasExpired) {
    return {
      title: 'Free',
      detail: `Your ${trial ? 'trial' : 'Pro plan'} ended on ${endDate}. Your progress is all still here.`,
    };
  }
  if (trial) {
    const renewal = willRenew ? ', then renews monthly' : '';
    return { title: 'Pro trial', detail: `Free until ${endDate}${renewal}.` };
  }
  return { title: 'Pro monthly', detail: `${willRenew ? 'Renews' : 'Ends'} on ${endDate}.` };
}
