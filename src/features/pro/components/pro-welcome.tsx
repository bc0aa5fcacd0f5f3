import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { Confetti } from '@/components/confetti';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';

import { describePlan } from '../describe-plan';
import { useEntitlement } from '../use-entitlement';
import { CrownedMascot } from './crowned-mascot';
import { LifetimeRenewalNotice } from './renewal-notice';

export function ProWelcome({ onContinue }: { onContinue: () => void }): ReactElement {
  const { entitlement, hasExpired } = useEntitlement();
  const { detail } = describePlan(entitlement, hasExpired);
  return (
    <Screen
      header="none"
      contentClassName="justify-center"
      footer={<Button label="Continue" onPress={onContinue} />}
    >
      <View className="h-80 items-center justify-center">
        <Confetti />
        <CrownedMascot size={190} />
      </View>
      <Text role="heading" variant="display" className="text-center">
        Welcome to Pro!
      </Text>
      <Text tone="muted" className="text-center">
        {detail}
      </Text>
      <LifetimeRenewalNotice />
    </Screen>
  );
}
