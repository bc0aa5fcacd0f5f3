import type { ReactElement } from 'react';

import { formatHeading } from '@/aviation';
import { DeferredInstrument } from '@/components/instruments/deferred-instrument';
import { formatClockDuration } from '@/utils/format';

import { turnHeadingBug } from '@/aviation/simulated-flight';
import { readStation, turnObs, type StationFlight } from '../flight/station-flight';
import { useSmoothedValue } from '../flight/use-simulation';
import { useInstrumentSize } from '../use-instrument-size';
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
  const instrumentSize = useInstrumentSize();
  return (
    <InstrumentPanel
      readouts={{
        Heading: `${formatHeading(state.flight.headingDeg)}°`,
        DME: distanceNm.toFixed(1),
        Flag: flag.toUpperCase(),
        Time: formatClockDuration(state.flight.elapsedSec),
      }}
    >
      <DeferredInstrument size={instrumentSize}>
        <ObsIndicator
          courseDeg={state.courseDeg}
          deflectionDots={smoothedDots}
          flag={flag}
          onTurn={(changeDeg) => updateState((current) => turnObs(current, changeDeg))}
        />
      </DeferredInstrument>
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
