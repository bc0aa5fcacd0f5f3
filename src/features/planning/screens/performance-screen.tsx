import { useState, type ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { SegmentedControl } from '@/components/segmented-control';
import { Text } from '@/components/text';
import { TrainingBanner } from '@/components/training-banner';
import { findPerformance } from '@/content/performance';
import { findAircraft } from '@/features/aircraft';

import { ActivePlanScreen } from '../components/active-plan-screen';
import { CruisePerformance } from '../performance/cruise-performance';
import { HoverPerformance } from '../performance/hover-performance';
import { RunwayPerformance } from '../performance/runway-performance';
import type { SavedPlan } from '../plan';
import { useBriefing } from '../use-briefing';

const PHASES = [
  { value: 'takeoff', label: 'Takeoff' },
  { value: 'cruise', label: 'Cruise' },
  { value: 'landing', label: 'Landing' },
] as const;
const GRADE_NOTES = {
  handbook: 'The tables are from the manufacturer’s handbook. Your aircraft’s edition may differ.',
  transcription:
    'The tables are from a transcription of the handbook. Check them against your own.',
};

function PlanPerformance({ plan }: { plan: SavedPlan }): ReactElement {
  const { departure, destination, aircraftName, now } = useBriefing(plan);
  const [phase, setPhase] = useState<(typeof PHASES)[number]['value']>('takeoff');
  const performance = findPerformance(plan.aircraftId);
  const briefing = phase === 'takeoff' ? departure : destination;

  function renderPhase(): ReactElement {
    if (phase === 'cruise') return <CruisePerformance plan={plan} table={performance?.cruise} />;
    if (findAircraft(plan.aircraftId)?.category === 'helicopter')
      return (
        <HoverPerformance
          key={phase}
          aircraftId={plan.aircraftId}
          tables={performance?.hover ?? []}
          briefing={briefing}
          now={now}
        />
      );
    return (
      <RunwayPerformance
        key={phase}
        isTakeoff={phase === 'takeoff'}
        tables={performance?.[phase] ?? []}
        briefing={briefing}
        now={now}
      />
    );
  }

  return (
    <Screen
      title={phase === 'cruise' ? aircraftName : `${aircraftName} at ${briefing.airport.ident}`}
    >
      <TrainingBanner />
      <SegmentedControl
        label="Phase of flight"
        options={PHASES}
        value={phase}
        onChange={setPhase}
      />
      {renderPhase()}
      {performance && (
        <Text variant="caption" tone="muted">
          {GRADE_NOTES[performance.grade]}
        </Text>
      )}
    </Screen>
  );
}

export function PerformanceScreen(): ReactElement {
  return (
    <ActivePlanScreen
      title="Performance"
      renderScreen={(plan) => <PlanPerformance plan={plan} />}
    />
  );
}
