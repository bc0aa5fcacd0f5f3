import { useNavigation } from '@react-navigation/native';

import { setPendingAction } from './pending-action';
import type { ProFeature } from './tier-table';
import { useEntitlement } from './use-entitlement';

interface ProAccess {
  isUnlocked: boolean;
  /** Runs `action` now, or opens the paywall and runs it after a purchase. */
  requirePro(action?: () => void): void;
}

export function useProAccess(feature: ProFeature): ProAccess {
  const navigation = useNavigation();
  const { isPro } = useEntitlement();
  return {
    isUnlocked: isPro,
    requirePro(action) {
      if (isPro) {
        action?.();
        return;
      }
      // A caller can pass `requirePro` straight to `onPress`, which calls it with an event.
      setPendingAction(typeof action === 'function' ? action : undefined);
      navigation.navigate('Paywall', { feature });
    },
  };
}
