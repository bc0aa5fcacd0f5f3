import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { ErrorView, LoadingView } from '@/components/state-views';
import type { Scenario } from '@/content/scenario-schema';
import type { ScreenProps } from '@/utils/navigation-types';

import { DebriefView } from '../components/debrief-view';
import { DecisionView } from '../components/decision-view';
import { useScenarios } from '../queries';
import { useScenarioRun } from '../use-scenario-run';

function ScenarioPlayer({ scenario }: { scenario: Scenario }): ReactElement {
  const { run, makeChoice, restart } = useScenarioRun(scenario);
  if (run?.ending)
    return (
      <DebriefView scenario={scenario} steps={run.steps} ending={run.ending} onRestart={restart} />
    );
  if (!run?.decision) {
    return (
      <Screen header="close" title={scenario.title}>
        <LoadingView />
      </Screen>
    );
  }
  return (
    <DecisionView
      key={run.decision.id}
      scenario={scenario}
      decision={run.decision}
      decisionNumber={run.steps.length + 1}
      onDecide={(choiceIndex) => void makeChoice(choiceIndex)}
      onRestart={restart}
    />
  );
}

export function ScenarioScreen({ route }: ScreenProps<'Scenario'>): ReactElement {
  const { data: scenarios, isPending, refetch } = useScenarios();
  const scenario = scenarios?.find(({ id }) => id === route.params.scenarioId);
  if (scenario) return <ScenarioPlayer key={scenario.id} scenario={scenario} />;
  return (
    <Screen header="close">
      {isPending ? (
        <LoadingView />
      ) : (
        <ErrorView message="This scenario did not load." onRetry={() => void refetch()} />
      )}
    </Screen>
  );
}
