import { startTransition, useEffect, useState, type ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { EmptyView } from '@/components/state-views';
import type { ScreenProps } from '@/utils/navigation-types';

import { Cockpit } from '../cockpit/cockpit';
import type { RunMode, RunRecord } from '../cockpit/use-run';
import { ProcedureLoader, type LoadedProcedure } from '../components/procedure-loader';
import { RunDebrief } from '../components/run-debrief';
import { buildRunPlan } from '../rules/run-plan';

interface RunSessionProps {
  loaded: LoadedProcedure;
  mode: RunMode;
  scenarioIndex: number;
  onClose: () => void;
}

function RunSession({
  loaded,
  mode: initialMode,
  scenarioIndex,
  onClose,
}: RunSessionProps): ReactElement {
  const [plan] = useState(() => buildRunPlan(loaded.handbook, loaded.procedure, scenarioIndex));
  const [mode, setMode] = useState(initialMode);
  const [record, setRecord] = useState<RunRecord | null>(null);

  const restart = (): void => {
    // The emergency is no longer a surprise, so a repeat must not count as a reaction time.
    if (mode === 'drill') setMode('test');
    setRecord(null);
  };

  if (record)
    return (
      <RunDebrief
        loaded={loaded}
        plan={plan}
        mode={mode}
        record={record}
        onRestart={restart}
        onClose={onClose}
      />
    );
  return (
    <Cockpit
      handbook={loaded.handbook}
      procedure={loaded.procedure}
      plan={plan}
      mode={mode}
      onFinish={setRecord}
      onClose={onClose}
    />
  );
}

export function ChecklistRunScreen({
  route,
  navigation,
}: ScreenProps<'ChecklistRun'>): ReactElement {
  const { mode = 'guided', scenarioIndex = 0 } = route.params;
  // On iOS a drag that starts near the screen's edge would otherwise leave the cockpit.
  // The option renders the navigator again, so it is a transition that yields to the first frame.
  useEffect(
    () => startTransition(() => navigation.setOptions({ gestureEnabled: false })),
    [navigation],
  );

  return (
    <ProcedureLoader {...route.params}>
      {(loaded) =>
        loaded.procedure.run ? (
          <RunSession
            loaded={loaded}
            mode={mode}
            scenarioIndex={scenarioIndex}
            onClose={navigation.goBack}
          />
        ) : (
          <Screen title={loaded.procedure.title}>
            <EmptyView
              title="Nothing to fly here"
              message="Practice this checklist in Read and Recall."
              action={{ label: 'Go back', onPress: navigation.goBack }}
            />
          </Screen>
        )
      }
    </ProcedureLoader>
  );
}
