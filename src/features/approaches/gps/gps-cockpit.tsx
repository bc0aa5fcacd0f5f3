import { useMemo, type ReactElement } from 'react';

import { createRandomWind, turnHeadingBug } from '@/aviation/simulated-flight';
import { Hsi } from '@/components/instruments/hsi';
import { fitViewport } from '@/components/local-map/viewport';
import {
  Debrief,
  FlightMap,
  FlightScreen,
  InstrumentPanel,
  KnobControl,
  MapArea,
  scoreFlight,
  type TrainerSession,
  useInstrumentSize,
  useMapAreaLayout,
  useSimulation,
  useSmoothedValue,
} from '@/features/trainers';
import { formatInteger } from '@/utils/format';
import { createSeededRandom } from '@/utils/random';

import type { AirportData } from '../airport-data';
import { PlanDrawing } from '../components/plan-drawing';
import type { RouteLeg } from '../route/build-route';
import { isHold } from '../route/join-legs';
import { describeAltitude, formatCourse, formatFixName } from '../steps/wording';
import { listGpsChecks } from './gps-checks';
import {
  advanceGpsFlight,
  createGpsFlight,
  isGpsFlightFinished,
  readGuidance,
  type GpsFlight,
} from './gps-flight';
import { computeMagneticTrackDeg, type GpsPlan } from './gps-plan';

const MAX_ALTITUDE_FT = 17_900;
const EXPLANATION =
  'The receiver sequences each waypoint as you reach it. Full-scale deflection is 1 NM within 30 NM of the airport and tightens to 0.3 NM over the last 2 NM before the final approach fix, so the needle moves faster there. Stay at or above each altitude until you pass its fix, then descend to the next.';

interface GpsViewProps {
  data: AirportData;
  state: GpsFlight;
}

function describeGpsTask({ data, state }: GpsViewProps): string {
  const { segment } = readGuidance(state);
  const { leg } = segment.routeLeg;
  const track = formatCourse(computeMagneticTrackDeg(segment, data.variationDeg));
  if (leg.role === 'MAP')
    return `Track ${track} to the missed approach point and descend. The minimums are on the plate.`;
  const lateral = isHold(leg)
    ? `Course reversal at ${formatFixName(leg.fix)}: follow the track, now ${track}.`
    : `Track ${track} to ${formatFixName(leg.fix)}.`;
  const altitude = describeAltitude(leg);
  return altitude ? `${lateral} Cross it ${altitude}.` : lateral;
}

function GpsMap({ data, state, activeLeg }: GpsViewProps & { activeLeg?: RouteLeg }): ReactElement {
  const { mapSize, onLayout } = useMapAreaLayout();
  const { legs } = state.plan;
  const viewport = useMemo(() => {
    const activeIndex = activeLeg ? legs.indexOf(activeLeg) : 0;
    const framedLegs = activeLeg ? legs.slice(activeIndex, activeIndex + 2) : legs;
    return fitViewport(
      framedLegs.flatMap(({ points }) => points),
      mapSize,
    );
  }, [activeLeg, legs, mapSize]);
  return (
    <MapArea onLayout={onLayout}>
      <FlightMap viewport={viewport} flight={state.flight}>
        <PlanDrawing data={data} route={legs} activeLeg={activeLeg} viewport={viewport} />
      </FlightMap>
    </MapArea>
  );
}

function GpsPanel({ data, state }: GpsViewProps): ReactElement {
  const size = useInstrumentSize();
  const { segment, distanceToFixNm, fullScaleNm, deflectionDots } = readGuidance(state);
  const courseDeg = computeMagneticTrackDeg(segment, data.variationDeg);
  const smoothedHeadingDeg = useSmoothedValue(state.flight.headingDeg - data.variationDeg);
  const smoothedDots = useSmoothedValue(deflectionDots);
  const mode = fullScaleNm > 1 ? 'ENR' : 'TERM';
  return (
    <InstrumentPanel
      readouts={{
        To: segment.routeLeg.leg.fix?.ident ?? 'Course',
        Distance: `${distanceToFixNm.toFixed(1)} NM`,
        Track: formatCourse(courseDeg),
        Altitude: formatInteger(Math.round(state.altitudeFt / 10) * 10),
        Mode: fullScaleNm < 1 ? 'APR' : mode,
        Scale: `±${fullScaleNm.toFixed(1)} NM`,
      }}
    >
      <Hsi
        size={size}
        headingDeg={smoothedHeadingDeg}
        courseDeg={courseDeg}
        deflectionDots={smoothedDots}
        flag="to"
      />
    </InstrumentPanel>
  );
}

interface GpsCockpitProps {
  title: string;
  data: AirportData;
  plan: GpsPlan;
  session: TrainerSession;
}

export function GpsCockpit({ title, data, plan, session }: GpsCockpitProps): ReactElement {
  const { state, updateState, clock } = useSimulation({
    createState: () =>
      createGpsFlight(plan, createRandomWind(createSeededRandom(session.id)), data.variationDeg),
    advance: advanceGpsFlight,
    isFinished: isGpsFlightFinished,
  });
  const minAltitudeFt = Math.ceil(data.airport.elevationFt / 100) * 100 + 100;

  function changeAltitude(changeFt: number): void {
    updateState((current) => ({
      ...current,
      selectedAltitudeFt: Math.min(
        MAX_ALTITUDE_FT,
        Math.max(minAltitudeFt, current.selectedAltitudeFt + changeFt),
      ),
    }));
  }

  if (isGpsFlightFinished(state)) {
    return (
      <Debrief
        trainerId="gps"
        session={session}
        result={scoreFlight(listGpsChecks(state))}
        explanation={EXPLANATION}
      >
        <GpsMap data={data} state={state} />
      </Debrief>
    );
  }
  return (
    <FlightScreen
      title={title}
      clock={clock}
      advice={describeGpsTask({ data, state })}
      controls={
        <>
          <KnobControl
            label="Altitude"
            value={formatInteger(state.selectedAltitudeFt)}
            fineStep={100}
            coarseStep={500}
            onChange={changeAltitude}
          />
          <KnobControl
            label="Heading"
            value={formatCourse(state.flight.selectedHeadingDeg - data.variationDeg)}
            fineStep={5}
            coarseStep={30}
            onChange={(changeDeg) =>
              updateState((current) => ({
                ...current,
                flight: turnHeadingBug(current.flight, changeDeg),
              }))
            }
          />
        </>
      }
    >
      <GpsMap data={data} state={state} activeLeg={readGuidance(state).segment.routeLeg} />
      <GpsPanel data={data} state={state} />
    </FlightScreen>
  );
}
