import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { DeferredContent } from '@/components/deferred-content';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { SectionLabel } from '@/components/section-label';
import { ErrorView, LoadingView } from '@/components/state-views';
import { Text } from '@/components/text';
import type { ScreenProps } from '@/utils/navigation-types';

import { CitedList } from '../components/cited-list';
import { FlightPlayer } from '../player/flight-player';
import { useSpinAwareness } from '../queries';
import { SpinPanel } from '../spin/spin-panel';

export function SpinAwarenessScreen({ navigation }: ScreenProps<'SpinAwareness'>): ReactElement {
  const { data: spin, isPending, isError, refetch } = useSpinAwareness();
  return (
    <Screen title="Spin awareness">
      {isPending && <LoadingView />}
      {isError && (
        <ErrorView message="The animation did not load." onRetry={() => void refetch()} />
      )}
      {spin && (
        <>
          <FlightPlayer
            title="a spin to the left"
            animation={spin.animation}
            seed="spin"
            renderPanel={(progress) => (
              <SpinPanel
                keyframes={spin.keyframes}
                criticalAngleOfAttackDeg={spin.criticalAngleOfAttackDeg}
                progress={progress}
              />
            )}
          />
          <Button label="Recovery drill" onPress={() => navigation.navigate('SpinDrill')} />
          <DeferredContent>
            <SectionLabel title="Recovery" />
            <Notice
              tone="warning"
              title="Your handbook comes first"
              message="Use these steps only when the manufacturer gives none. Never spin an airplane that is not approved for it."
            />
            <CitedList kind="steps" items={spin.recoverySteps} />
            <Text variant="small" tone="muted" className="text-center">
              The angles in the animation are examples. They differ between airplanes.
            </Text>
          </DeferredContent>
        </>
      )}
    </Screen>
  );
}
