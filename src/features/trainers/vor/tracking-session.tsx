import { useMemo, type ReactElement } from 'react';

import { LOCAL_ORIGIN, movePoint } from '@/aviation';
import { fitViewport } from '@/components/local-map/viewport';
import { createSeededRandom } from '@/utils/random';

import { Debrief } from '../components/debrief';
import { FlightMap } from '../components/flight-map';
import { FlightScreen } from '../components/flight-screen';
import { MapArea, useMapAreaLayout } from '../components/map-area';
import { StationControls, StationPanel } from '../components/station-cockpit';
import { RadialDrawing, StationDrawing } from '../components/station-drawing';
import { useSimulation } from '../flight/use-simulation';
import type { TrainerSession } from '../use-trainer-session';
import {
  advanceTrackingFlight,
  createTrackingFlight,
  describeTrackingTask,
  isTrackingFinished,
  scoreTrackingFlight,
  type TrackingFlight,
} from './tracking-flight';

const MAP_RANGE_NM = 12;
const EXPLANATION =
  'Set the course that you will fly: the radial when outbound, its reciprocal when inbound. Turn toward the needle to intercept, then turn onto the course as it centers. If the needle drifts, turn 20° toward it, and take out half of that when it returns.';

function TrackingMap({ state: { problem, flight } }: { state: TrackingFlight }): ReactElement {
  const { mapSize, onLayout } = useMapAreaLayout();
  const { radialDeg } = problem;
  const viewport = useMemo(() => {
    const corners = [-13, 13].map((offsetDeg) =>
      movePoint(LOCAL_ORIGIN, radialDeg + offsetDeg, MAP_RANGE_NM),
    );
    return fitViewport([LOCAL_ORIGIN, ...corners], mapSize);
  }, [mapSize, radialDeg]);
  return (
    <MapArea onLayout={onLayout}>
      <FlightMap viewport={viewport} flight={flight}>
        <RadialDrawing
          viewport={viewport}
          radialDeg={radialDeg}
          labelDistanceNm={problem.direction === 'inbound' ? 3.5 : 11}
          isActive
        />
        <StationDrawing viewport={viewport} />
      </FlightMap>
    </MapArea>
  );
}

export function TrackingSession({ session }: { session: TrainerSession }): ReactElement {
  const { state, updateState, clock } = useSimulation({
    createState: () => createTrackingFlight(createSeededRandom(session.id)),
    advance: advanceTrackingFlight,
    isFinished: isTrackingFinished,
  });
  if (isTrackingFinished(state)) {
    return (
      <Debrief
        trainerId="vor"
        session={session}
        result={scoreTrackingFlight(state)}
        explanation={EXPLANATION}
      >
        <TrackingMap state={state} />
      </Debrief>
    );
  }
  return (
    <FlightScreen
      title="Track a radial"
      clock={clock}
      advice={describeTrackingTask(state)}
      controls={
        <StationControls
          state={state}
          updateState={updateState}
          headingSteps={{ fineStep: 5, coarseStep: 30 }}
        />
      }
    >
      <TrackingMap state={state} />
      <StationPanel state={state} updateState={updateState} />
    </FlightScreen>
  );
}
