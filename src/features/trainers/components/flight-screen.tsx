import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { TrainingBanner } from '@/components/training-banner';

import type { SimulationClock } from '../flight/use-simulation';
import { TimeScalePill } from './time-scale-pill';

interface FlightScreenProps {
  title: string;
  clock: SimulationClock;
  /** What to do now. */
  advice: string;
  controls: ReactNode;
  /** The map and the instrument panel. */
  children: ReactNode;
}

export function FlightScreen({
  title,
  clock,
  advice,
  controls,
  children,
}: FlightScreenProps): ReactElement {
  return (
    <Screen
      title={title}
      contentClassName="-mb-5"
      headerRight={
        <>
          <TimeScalePill clock={clock} />
          {clock.isRunning && (
            <IconButton
              icon={Pause}
              label="Pause"
              variant="outline"
              onPress={() => clock.setIsRunning(false)}
            />
          )}
        </>
      }
      footer={
        <>
          {!clock.isRunning && (
            <Button
              label="Fly"
              icon={Play}
              size="small"
              tone="success"
              onPress={() => clock.setIsRunning(true)}
            />
          )}
          {controls}
        </>
      }
    >
      <TrainingBanner />
      <Notice message={advice} className="min-h-14" />
      <Card padding="none" className="grow">
        {children}
      </Card>
    </Screen>
  );
}
