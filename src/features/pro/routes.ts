import type { ScreenMap } from '@/utils/navigation-types';

import { PaywallScreen } from './screens/paywall-screen';
import { StreakSaversScreen } from './screens/streak-savers-screen';
import { SubscriptionScreen } from './screens/subscription-screen';

export type ProParamList = {
  /** `feature` is the key of what the user tapped in `TIER_TABLE`. */
  Paywall: { feature?: string } | undefined;
  Subscription: undefined;
  StreakSavers: undefined;
};

export const proScreens: ScreenMap<ProParamList> = {
  Paywall: () => PaywallScreen,
  Subscription: () => SubscriptionScreen,
  StreakSavers: () => StreakSaversScreen,
};
