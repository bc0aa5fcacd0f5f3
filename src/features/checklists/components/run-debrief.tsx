import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { ListGroup } from '@/components/list-group';
import { Notice } from '@/components/notice';
import { Pill } from '@/components/pill';
import { Screen } from '@/components/screen';
import { SectionLabel } from '@/components/section-label';
import { StatTile } from '@/components/stat-tile';
import { Text } from '@/components/text';
import { ResultSaver } from '@/features/aircraft';
import { formatClockDuration, formatCount } from '@/utils/format';

import type { RunMode, RunRecord } from '../cockpit/use-run';
import { createChecklistAttempt } from '../create-checklist-attempt';
import { formatBand } from '../format-band';
import { formatSeconds } from '../format-seconds';
import { MISTAKE_LABELS } from '../mistake-labels';
import { computeReactionSec, scoreRun } from '../rules/run-grading';
import { formatInput, type RunPlan } from '../rules/run-plan';
import { BandTrace } from './band-trace';
import { GradedStepRow } from './graded-step-row';
import type { LoadedProcedure } from './procedure-loader';
import { ScoreHeader } from './score-header';

/** Two seconds of flight. A shorter trace has no time axis. */
const MIN_TRACE_SAMPLE_COUNT = 10;

interface RunDebriefProps {
  loaded: LoadedProcedure;
  plan: RunPlan;
  mode: RunMode;
  record: RunRecord;
  onRestart: () => void;
  onClose: () => void;
}

export function RunDebrief({
  loaded,
  plan,
  mode,
  record,
  onRestart,
  onClose,
}: RunDebriefProps): ReactElement {
  const { state, startedAt, durationSec, deviationCount, trace } = record;
  const score = scoreRun(state, deviationCount);
  const reactionSec = computeReactionSec(plan, state);
  const valueName = plan.isHelicopter ? 'Rotor speed' : 'Airspeed';

  return (
    <Screen
      header="close"
      title={plan.title}
      onBack={onClose}
      footer={
        <View className="flex-row flex-wrap gap-2">
          <Button label="Fly again" variant="outline" className="grow" onPress={onRestart} />
          <Button label="Done" className="grow" onPress={onClose} />
        </View>
      }
    >
      <ResultSaver
        attempt={createChecklistAttempt(
          loaded,
          { startedAt, ...score },
          { mode, reactionSec, deviationCount },
        )}
      />
      <ScoreHeader {...score} title={score.passed ? 'By the book!' : 'Worth another run'} />
      <View className="flex-row gap-2">
        <StatTile
          label="Steps"
          value={`${score.correctCount}/${plan.steps.length}`}
          tone="success"
        />
        <StatTile
          label="Reaction"
          value={reactionSec === undefined ? 'None' : formatSeconds(reactionSec)}
          tone="warning"
        />
        <StatTile label="Time" value={formatClockDuration(durationSec)} tone="primary" />
      </View>
      {plan.band && trace.length >= MIN_TRACE_SAMPLE_COUNT && (
        <Card padding="compact" className="gap-2">
          <View className="flex-row items-center justify-between">
            <Text variant="strong">{valueName}</Text>
            <Pill
              label={
                deviationCount > 0 ? formatCount(deviationCount, 'deviation') : 'No deviations'
              }
              tone={deviationCount > 0 ? 'danger' : 'success'}
            />
          </View>
          <BandTrace
            label={`${valueName} during the run, against ${formatBand(loaded.handbook, plan.band)}`}
            samples={trace}
          />
          <Text variant="caption" tone="muted">
            {`More than 3 seconds outside the band is a deviation.${plan.isHelicopter ? '' : ' The band is ±5 kt here; the ACS allows ±10 kt.'}`}
          </Text>
        </Card>
      )}
      <SectionLabel title="Your steps" />
      <ListGroup>
        {plan.steps.map((step, index) => {
          const progress = state.steps[index];
          const completedSec = progress?.completedSec;
          return (
            <GradedStepRow
              key={index}
              step={step}
              stepNumber={index + 1}
              mistake={progress && MISTAKE_LABELS[progress.status]}
              time={completedSec === undefined ? undefined : formatSeconds(completedSec)}
            />
          );
        })}
      </ListGroup>
      {state.unexpectedInputs.map((input, index) => (
        <Notice
          key={index}
          tone="danger"
          title={`Not on the checklist, at ${formatSeconds(input.elapsedSec)}`}
          message={formatInput(plan, input)}
        />
      ))}
    </Screen>
  );
}
