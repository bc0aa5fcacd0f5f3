import { useState, type ReactElement } from 'react';

import { createSeededRandom } from '@/utils/random';

import { Debrief } from '../components/debrief';
import { ProTrainerGate } from '../components/pro-trainer-gate';
import { createHoldProblems } from '../hold/hold-problem';
import { HoldProblemView } from '../hold/hold-problem-view';
import { scoreRound } from '../results';
import { useRound } from '../use-round';
import { useTrainerSession, type TrainerSession } from '../use-trainer-session';

const EXPLANATION =
  'Find the outbound course on your heading indicator. With right turns, up to 70° right of the nose is a teardrop, up to 110° left is parallel, and the rest is direct. Left turns mirror it. Within 5° of a boundary, either entry is fine.';

function HoldRound({ session }: { session: TrainerSession }): ReactElement {
  const [problems] = useState(() => createHoldProblems(createSeededRandom(session.id)));
  const round = useRound(problems.length);
  const problem = problems[round.problemIndex];
  return problem ? (
    <HoldProblemView key={round.problemIndex} problem={problem} round={round} />
  ) : (
    <Debrief
      trainerId="hold"
      session={session}
      result={scoreRound(round.checks)}
      explanation={EXPLANATION}
    />
  );
}

export function HoldScreen(): ReactElement {
  const session = useTrainerSession();
  return (
    <ProTrainerGate trainerId="hold">
      <HoldRound key={session.id} session={session} />
    </ProTrainerGate>
  );
}
