import { useMemo, type ReactElement } from 'react';

import { LOCAL_ORIGIN, movePoint, type LocalPoint } from '@/aviation';
import { MapTrack } from '@/components/local-map/map-canvas';
import { fitViewport } from '@/components/local-map/viewport';
import { createRange } from '@/components/svg-geometry';
import { useThemeColors } from '@/theme/theme-provider';
import { createSeededRandom } from '@/utils/random';

import {
  advanceArcFlight,
  ARC_SWEEP_DEG,
  ARC_TOLERANCE_NM,
  createArcFlight,
  describeArcTask,
  getEndRadialDeg,
  isArcFinished,
  scoreArcFlight,
  START_OFFSET_NM,
  type ArcFlight,
  type ArcProblem,
} from '../arc/arc-flight';
import { TRAINERS } from '../catalog';
import { Debrief } from '../components/debrief';
import { FlightMap } from '../components/flight-map';
import { FlightScreen } from '../components/flight-screen';
import { MapArea, useMapAreaLayout } from '../components/map-area';
import { ProTrainerGate } from '../components/pro-trainer-gate';
import { StationControls, StationPanel } from '../components/station-cockpit';
import { RadialDrawing, StationDrawing } from '../components/station-drawing';
import { useSimulation } from '../flight/use-simulation';
import { useTrainerSession, type TrainerSession } from '../use-trainer-session';

const EXPLANATION =
  'An arc is flown as short straight legs. Start the 90° turn half a mile early at 150 kt or less. Then set the OBS 10° ahead, wait for the needle to center, turn 10° toward the station and repeat. Correct 10° to 20° for each half mile of error, and favor the inside, where the arc curves toward you.';

function createArcPoints({ startRadialDeg, sign }: ArcProblem, radiusNm: number): LocalPoint[] {
  return createRange(0, ARC_SWEEP_DEG, 2).map((offsetDeg) =>
    movePoint(LOCAL_ORIGIN, startRadialDeg + sign * offsetDeg, radiusNm),
  );
}

function ArcMap({ state: { problem, flight } }: { state: ArcFlight }): ReactElement {
  const colors = useThemeColors();
  const { mapSize, onLayout } = useMapAreaLayout();
  const { radiusNm } = problem;
  const viewport = useMemo(
    () =>
      fitViewport(
        [LOCAL_ORIGIN, ...createArcPoints(problem, problem.radiusNm + START_OFFSET_NM)],
        mapSize,
        { margin: 20 },
      ),
    [mapSize, problem],
  );
  const points = createArcPoints(problem, radiusNm);
  return (
    <MapArea onLayout={onLayout}>
      <FlightMap viewport={viewport} flight={flight}>
        {[-ARC_TOLERANCE_NM, ARC_TOLERANCE_NM].map((offsetNm) => (
          <MapTrack
            key={offsetNm}
            viewport={viewport}
            points={createArcPoints(problem, radiusNm + offsetNm)}
            color={colors.magenta.fill}
            width={1.5}
            isDashed
          />
        ))}
        <RadialDrawing
          viewport={viewport}
          radialDeg={problem.startRadialDeg}
          labelDistanceNm={radiusNm * 0.65}
        />
        <RadialDrawing
          viewport={viewport}
          radialDeg={getEndRadialDeg(problem)}
          labelDistanceNm={radiusNm * 0.65}
        />
        <MapTrack viewport={viewport} points={points} color={colors.magenta.fill} />
        <StationDrawing viewport={viewport} />
      </FlightMap>
    </MapArea>
  );
}

function ArcSession({ session }: { session: TrainerSession }): ReactElement {
  const { state, updateState, clock } = useSimulation({
    createState: () => createArcFlight(createSeededRandom(session.id)),
    advance: advanceArcFlight,
    isFinished: isArcFinished,
  });
  if (isArcFinished(state)) {
    return (
      <Debrief
        trainerId="arc"
        session={session}
        result={scoreArcFlight(state)}
        explanation={EXPLANATION}
      >
        <ArcMap state={state} />
      </Debrief>
    );
  }
  return (
    <FlightScreen
      title={TRAINERS.arc.title}
      clock={clock}
      advice={describeArcTask(state)}
      controls={
        <StationControls
          state={state}
          updateState={updateState}
          headingSteps={{ fineStep: 10, coarseStep: 90 }}
        />
      }
    >
      <ArcMap state={state} />
      <StationPanel state={state} updateState={updateState} />
    </FlightScreen>
  );
}

export function ArcScreen(): ReactElement {
  const session = useTrainerSession();
  return (
    <ProTrainerGate trainerId="arc">
      <ArcSession key={session.id} session={session} />
    </ProTrainerGate>
  );
}
