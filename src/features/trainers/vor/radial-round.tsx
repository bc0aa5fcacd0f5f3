import { useMemo, useState, type ReactElement } from 'react';

import { computeVorIndication, formatHeading, LOCAL_ORIGIN, movePoint } from '@/aviation';
import { AircraftSymbol } from '@/components/aircraft-symbol';
import { Card } from '@/components/card';
import { MapCanvas } from '@/components/local-map/map-canvas';
import { convertToPixels } from '@/components/local-map/viewport';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { TrainingBanner } from '@/components/training-banner';
import { createSeededRandom } from '@/utils/random';

import { AnswerButtons } from '../components/answer-buttons';
import { ContinueButton } from '../components/continue-button';
import { Debrief } from '../components/debrief';
import { InstrumentPanel } from '../components/instrument-panel';
import { KnobControl } from '../components/knob-control';
import { MapArea, useMapAreaLayout } from '../components/map-area';
import { ObsIndicator } from '../components/obs-indicator';
import { RoundProgress } from '../components/round-progress';
import { useSmoothedValue } from '../flight/use-simulation';
import { scoreRound } from '../results';
import { useRound, type Round } from '../use-round';
import type { TrainerSession } from '../use-trainer-session';
import { AIRCRAFT_DISTANCE_NM, CourseDrawing, createStationViewport } from './course-drawing';
import { createRadialProblem, gradeRadial, type RadialProblem } from './radial-problem';

const PROBLEM_COUNT = 5;
const EXPLANATION =
  'Turn the OBS until the needle centers. With a FROM flag, the course at the top is your radial. With a TO flag, your radial is its reciprocal. Your heading makes no difference to the needle or the flag.';

function RadialProblemView({
  problem,
  round,
}: {
  problem: RadialProblem;
  round: Round;
}): ReactElement {
  const { mapSize, onLayout } = useMapAreaLayout();
  const viewport = useMemo(() => createStationViewport(mapSize), [mapSize]);
  const [courseDeg, setCourseDeg] = useState(problem.initialCourseDeg);
  const { deflectionDots, flag } = computeVorIndication(problem.radialDeg, courseDeg);
  const smoothedDots = useSmoothedValue(deflectionDots);
  const { check } = round;
  const turnObs = (changeDeg: number): void => setCourseDeg((currentDeg) => currentDeg + changeDeg);
  const position = movePoint(LOCAL_ORIGIN, problem.radialDeg, AIRCRAFT_DISTANCE_NM);

  return (
    <Screen
      header="close"
      contentClassName="-mb-5"
      headerCenter={<RoundProgress round={round} />}
      footer={
        <>
          <KnobControl
            label="OBS"
            value={`${formatHeading(courseDeg)}°`}
            fineStep={10}
            coarseStep={30}
            onChange={turnObs}
          />
          {check ? (
            <ContinueButton round={round} />
          ) : (
            <AnswerButtons
              options={problem.choicesDeg.map((value) => ({ value, label: formatHeading(value) }))}
              onAnswer={(answerDeg) => round.recordCheck(gradeRadial(problem, answerDeg))}
            />
          )}
        </>
      }
    >
      <TrainingBanner />
      {check ? (
        <Notice
          tone={check.passed ? 'success' : 'danger'}
          title={`${check.passed ? 'Correct' : 'Not quite'}. ${check.title}`}
          message={check.detail}
        />
      ) : (
        <Notice
          title="Which radial are you on?"
          message="Your aircraft is hidden. Turn the OBS to find it."
        />
      )}
      <Card padding="none" className="grow">
        <MapArea onLayout={onLayout}>
          <MapCanvas label="Map of the station and the selected course" viewport={viewport}>
            <CourseDrawing viewport={viewport} courseDeg={courseDeg} />
            {check && (
              <AircraftSymbol
                {...convertToPixels(viewport, position)}
                headingDeg={problem.headingDeg}
              />
            )}
          </MapCanvas>
        </MapArea>
        <InstrumentPanel
          readouts={{ Heading: `${formatHeading(problem.headingDeg)}°`, Flag: flag.toUpperCase() }}
        >
          <ObsIndicator
            courseDeg={courseDeg}
            deflectionDots={smoothedDots}
            flag={flag}
            onTurn={turnObs}
          />
        </InstrumentPanel>
      </Card>
    </Screen>
  );
}

export function RadialRound({ session }: { session: TrainerSession }): ReactElement {
  const [problems] = useState(() => {
    const random = createSeededRandom(session.id);
    return Array.from({ length: PROBLEM_COUNT }, () => createRadialProblem(random));
  });
  const round = useRound(problems.length);
  const problem = problems[round.problemIndex];
  return problem ? (
    <RadialProblemView key={round.problemIndex} problem={problem} round={round} />
  ) : (
    <Debrief
      trainerId="vor"
      session={session}
      result={scoreRound(round.checks)}
      explanation={EXPLANATION}
    />
  );
}
