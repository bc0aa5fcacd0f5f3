import type { ReactElement, ReactNode } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { Card } from '@/components/card';
import type { FlightAnimation } from '@/content/flight-schema';

import { FlightInstruments } from './flight-instruments';
import { FlightStage } from './flight-stage';
import { PlaybackControls } from './playback-controls';
import { usePlayback } from './use-playback';

interface FlightPlayerProps {
  title: string;
  animation: FlightAnimation;
  /** Chooses the landscape. */
  seed: string;
  /** Replaces the flight instruments. */
  renderPanel?: (progress: SharedValue<number>) => ReactNode;
}

export function FlightPlayer({
  title,
  animation,
  seed,
  renderPanel,
}: FlightPlayerProps): ReactElement {
  const playback = usePlayback(animation);
  const { progress } = playback;
  return (
    <Card padding="none" className="w-full max-w-[520px] self-center">
      <FlightStage title={title} animation={animation} seed={seed} progress={progress} />
      {renderPanel ? (
        renderPanel(progress)
      ) : (
        <FlightInstruments animation={animation} progress={progress} />
      )}
      <PlaybackControls phases={animation.phases} playback={playback} />
    </Card>
  );
}
