import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { EmptyView, ErrorView, LoadingView } from '@/components/state-views';
import type { Scenario } from '@/content/scenario-schema';
import type { ScreenProps } from '@/utils/navigation-types';

import { DebriefView } from '../components/debrief-view';
import { DecisionView } from '../components/decision-view';
import { useScenarios } from '../queries';
import { useScenarioRun } from '../use-scenario-run';

function ScenarioPlayer({ scenario }: { scenario: Scenario }): ReactElement {
  const { run, makeChoice, restartRun } = useScenarioRun(scenario);
  if (run?.ending)
    return (
      <DebriefView
        scenario={scenario}
        steps={run.steps}
        ending={run.ending}
        onRestart={restartRun}
      />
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
      onRestart={restartRun}
    />
  );
}

export function ScenarioScreen({ route, navigation }: ScreenProps<'Scenario'>): ReactElement {
  const { data: scenarios, isPending, isError, refetch } = useScenarios();
  const scenario = scenarios?.find(({ id }) => id === route.params?.scenarioId);
  if (scenario) return <ScenarioPlayer key={scenario.id} scenario={scenario} />;
  return (
    <Screen header="close">
      {isPending && <LoadingView />}
      {isError && (
        <ErrorView message="This scenario did not load." onRetry={() => void refetch()} />
      )}
      {scenarios && (
        <EmptyView
          pose="thinking"
          title="Scenario not found"
          message="The link may be wrong, or it may need a newer version of Runup."
          action={{ label: 'See all scenarios', onPress: () => navigation.replace('Scenarios') }}
        />
      )}
    </Screen>
  );
}
