import type { ReactElement } from 'react';

import { formatHeading } from '@/aviation';
import { formatClockDuration } from '@/utils/format';

import { turnHeadingBug } from '@/aviation/simulated-flight';
import { readStation, turnObs, type StationFlight } from '../flight/station-flight';
import { useSmoothedValue } from '../flight/use-simulation';
import { InstrumentPanel } from './instrument-panel';
import { KnobControl } from './knob-control';
import { ObsIndicator } from './obs-indicator';

interface CockpitProps<State> {
  state: State;
  updateState: (update: (state: State) => State) => void;
}

export function StationPanel<State extends StationFlight>({
  state,
  updateState,
}: CockpitProps<State>): ReactElement {
  const { deflectionDots, flag, distanceNm } = readStation(state);
  const smoothedDots = useSmoothedValue(deflectionDots);
  return (
    <InstrumentPanel
      readouts={{
        Heading: `${formatHeading(state.flight.headingDeg)}°`,
        DME: distanceNm.toFixed(1),
        Flag: flag.toUpperCase(),
        Time: formatClockDuration(state.flight.elapsedSec),
      }}
    >
      <ObsIndicator
        courseDeg={state.courseDeg}
        deflectionDots={smoothedDots}
        flag={flag}
        onTurn={(changeDeg) => updateState((current) => turnObs(current, changeDeg))}
      />
    </InstrumentPanel>
  );
}

interface StationControlsProps<State> extends CockpitProps<State> {
  headingSteps: { fineStep: number; coarseStep: number };
}

export function StationControls<State extends StationFlight>({
  state,
  updateState,
  headingSteps,
}: StationControlsProps<State>): ReactElement {
  return (
    <>
      <KnobControl
        label="OBS"
        value={`${formatHeading(state.courseDeg)}°`}
        fineStep={1}
        coarseStep={10}
        onChange={(changeDeg) => updateState((current) => turnObs(current, changeDeg))}
      />
      <KnobControl
        label="Heading"
        value={`${formatHeading(state.flight.selectedHeadingDeg)}°`}
        {...headingSteps}
        onChange={(changeDeg) =>
          updateState((current) => ({
            ...current,
            flight: turnHeadingBug(current.flight, changeDeg),
          }))
        }
      />
    </>
  );
}
