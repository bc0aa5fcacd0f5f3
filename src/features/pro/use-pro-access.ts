import { useNavigation } from '@react-navigation/native';

import { defineCollection, useRecord } from '@/sync';

type ProFeature =
  | 'unlimitedBot'
  | 'everyAirport'
  | 'mockOral'
  | 'allManeuvers'
  | 'instrumentTrainers'
  | 'weatherCharts'
  | 'readiness'
  | 'allChecklists';

const entitlements = defineCollection<{ tier: 'free' | 'pro' | 'lifetime' }>('entitlement');

export function useProAccess(feature: ProFeature): {
  isUnlocked: boolean;
  requirePro(action?: () => void): void;
} {
  const navigation = useNavigation();
  const isUnlocked = (useRecord(entitlements, 'me')?.tier ?? 'free') !== 'free';
  return {
    isUnlocked,
    requirePro: (action) => (isUnlocked ? action?.() : navigation.navigate('Paywall', { feature })),
  };
}
