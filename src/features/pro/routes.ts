import type { ScreenMap } from '@/utils/navigation-types';

export type ProParamList = {
  Paywall: { feature?: string } | undefined;
  Subscription: undefined;
  StreakSavers: undefined;
};

export const proScreens: ScreenMap<ProParamList> = {};
