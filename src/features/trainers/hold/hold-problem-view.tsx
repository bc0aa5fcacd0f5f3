import { cx } from 'class-variance-authority';
import { useMemo, type ReactElement } from 'react';

import {
  computeBearingDeg,
  computeRangeNm,
  computeVorIndication,
  formatHeading,
  getHoldEntry,
  LOCAL_ORIGIN,
  pronounceText,
  type HoldEntry,
} from '@/aviation';
import { Card } from '@/components/card';
import { Hsi } from '@/components/instruments/hsi';
import { fitViewport } from '@/components/local-map/viewport';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { TrainingBanner } from '@/components/training-banner';
import { formatClockDuration } from '@/utils/format';

import { AnswerButtons } from '../components/answer-buttons';
import { ContinueButton } from '../components/continue-button';
import { FlightMap } from '../components/flight-map';
import { InstrumentPanel } from '../components/instrument-panel';
import { MapArea, useMapAreaLayout } from '../components/map-area';
import { RadioCallCard } from '../components/radio-call-card';
import { RoundProgress } from '../components/round-progress';
import type { Flight } from '@/aviation/simulated-flight';
import { TimeScalePill } from '../components/time-scale-pill';
import { useSimulation, useSmoothedValue } from '../flight/use-simulation';
import type { Round } from '../use-round';
import { useInstrumentSize } from '../use-instrument-size';
import { HoldDrawing } from './hold-drawing';
import { advanceHoldFlight, createHoldFlight, describeHoldPhase } from './hold-flight';
import {
  describeLimits,
  ENTRY_LABELS,
  formatClearance,
  gradeHoldEntry,
  HOLD_ENTRIES,
  type HoldProblem,
} from './hold-problem';

const MAP_SPAN_NM = 5.6;
const ENTRY_OPTIONS = HOLD_ENTRIES.map((value) => ({ value, label: ENTRY_LABELS[value] }));

function HoldPanel({ flight, courseDeg }: { flight: Flight; courseDeg: number }): ReactElement {
  const size = useInstrumentSize();
  const { deflectionDots, flag } = computeVorIndication(
    computeBearingDeg(LOCAL_ORIGIN, flight.position),
    courseDeg,
  );
  const smoothedHeadingDeg = useSmoothedValue(flight.headingDeg);
  const smoothedDots = useSmoothedValue(deflectionDots);
  return (
    <InstrumentPanel
      readouts={{
        Heading: `${formatHeading(flight.headingDeg)}°`,
        Inbound: `${formatHeading(courseDeg)}°`,
        DME: computeRangeNm(LOCAL_ORIGIN, flight.position).toFixed(1),
        Time: formatClockDuration(flight.elapsedSec),
      }}
    >
      <Hsi
        size={size}
        headingDeg={smoothedHeadingDeg}
        courseDeg={courseDeg}
        deflectionDots={smoothedDots}
        flag={flag}
      />
    </InstrumentPanel>
  );
}

export function HoldProblemView({
  problem,
  round,
}: {
  problem: HoldProblem;
  round: Round;
}): ReactElement {
  const { mapSize, onLayout } = useMapAreaLayout();
  const viewport = useMemo(
    () => fitViewport([LOCAL_ORIGIN], mapSize, { margin: 0, minSpanNm: MAP_SPAN_NM }),
    [mapSize],
  );
  const { state, updateState, clock } = useSimulation({
    createState: () => createHoldFlight(problem),
    advance: advanceHoldFlight,
    isFinished: ({ phase }) => phase === 'finished',
  });
  const { check } = round;
  const clearance = formatClearance(problem);

  function submitEntry(answer: HoldEntry): void {
    const result = gradeHoldEntry(problem, answer);
    round.recordCheck(result);
    updateState((current) => ({
      ...current,
      entry: result.passed ? answer : getHoldEntry(problem),
    }));
    clock.setIsRunning(true);
  }

  return (
    <Screen
      header="close"
      contentClassName="-mb-5"
      headerCenter={<RoundProgress round={round} />}
      headerRight={check && <TimeScalePill clock={clock} />}
      footer={
        check ? (
          <ContinueButton round={round} />
        ) : (
          <>
            <Text variant="strong" className="text-center">
              {`Arriving on heading ${formatHeading(problem.headingDeg)}°. Which entry?`}
            </Text>
            <AnswerButtons options={ENTRY_OPTIONS} onAnswer={submitEntry} />
          </>
        )
      }
    >
      <TrainingBanner />
      {check ? (
        <Notice
          tone={check.passed ? 'success' : 'danger'}
          title={
            check.passed
              ? `Correct: ${state.entry} entry`
              : `Not quite: it is a ${state.entry} entry`
          }
          message={describeHoldPhase(state)}
          className="min-h-20"
        />
      ) : (
        <RadioCallCard
          facility="Holding clearance"
          text={clearance}
          spokenText={pronounceText(clearance)}
        />
      )}
      <Card padding="none" className={cx('grow', check && 'min-h-80')}>
        <MapArea onLayout={onLayout}>
          <FlightMap viewport={viewport} flight={state.flight}>
            <HoldDrawing viewport={viewport} problem={problem} isRevealed={check !== undefined} />
          </FlightMap>
        </MapArea>
        <HoldPanel flight={state.flight} courseDeg={problem.inboundCourseDeg} />
      </Card>
      {check && <Text>{`${check.detail} ${describeLimits(problem)}`}</Text>}
    </Screen>
  );
}
