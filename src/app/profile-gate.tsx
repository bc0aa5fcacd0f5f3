import { type ReactElement, useState } from 'react';

import { FirstSyncScreen, OnboardingScreen } from '@/features/onboarding';
import { useHasProfile } from '@/features/profile';
import { useHasSynced } from '@/sync';

import { RootNavigator } from './root-navigator';

/** Only a finished sync can tell a new pilot from one who is new to this phone. */
export function ProfileGate(): ReactElement {
  const hasProfile = useHasProfile();
  const hasSynced = useHasSynced();
  const [opensPlacement, setOpensPlacement] = useState(false);

  if (hasProfile) return <RootNavigator opensPlacement={opensPlacement} />;
  if (!hasSynced) return <FirstSyncScreen />;
  return <OnboardingScreen onChoosePlacement={setOpensPlacement} />;
}
