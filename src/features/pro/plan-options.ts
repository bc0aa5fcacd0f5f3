import type { ColorIconName } from '@/components/color-icon';
import type { Offer, Offers, Plan } from '@/services/billing';

export interface PlanOption {
  plan: Plan;
  icon: ColorIconName;
  title: string;
  subtitle: string;
  actionLabel: string;
  /** What the user agrees to, shown under the button. */
  terms: string;
}

function createMonthlyOption({ price, trialDayCount }: Offer, hasUsedTrial: boolean): PlanOption {
  const option = { plan: 'monthly', icon: 'spiral-calendar', title: 'Monthly' } as const;
  if (hasUsedTrial || trialDayCount === 0) {
    return {
      ...option,
      subtitle: `${price} a month`,
      actionLabel: 'Subscribe',
      terms: `Renews at ${price} a month until you cancel.`,
    };
  }
  return {
    ...option,
    subtitle: `${trialDayCount} days free, then ${price} a month`,
    actionLabel: `Start ${trialDayCount}-day free trial`,
    terms: `After the trial, renews at ${price} a month until you cancel.`,
  };
}

function createLifetimeOption({ price }: Offer): PlanOption {
  return {
    plan: 'lifetime',
    icon: 'gem-stone',
    title: 'Lifetime',
    subtitle: `${price} once, for every rating`,
    actionLabel: 'Buy Lifetime Pro',
    terms: `One payment of ${price}. Nothing renews.`,
  };
}

/** A subscriber is offered only Lifetime. */
export function listPlanOptions(
  { monthly, lifetime }: Offers,
  { isPro, hasUsedTrial }: { isPro: boolean; hasUsedTrial: boolean },
): PlanOption[] {
  return [
    ...(monthly && !isPro ? [createMonthlyOption(monthly, hasUsedTrial)] : []),
    ...(lifetime ? [createLifetimeOption(lifetime)] : []),
  ];
}
