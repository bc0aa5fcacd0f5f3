import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { computeWindTriangle } from '@/aviation';
import { Chip } from '@/components/chip';
import { ChipRow } from '@/components/chip-row';
import { Screen } from '@/components/screen';
import { EmptyView, LoadingView } from '@/components/state-views';
import { useLocalValue } from '@/sync';

import { ActivePlanScreen } from '../components/active-plan-screen';
import { createGivens } from '../log/grade-leg';
import { handLog } from '../log/hand-log';
import { LegWorksheet } from '../log/leg-worksheet';
import { formatRoute, type SavedPlan } from '../plan';
import { useBriefing } from '../use-briefing';

const TITLE = 'Work it by hand';

function HandLog({ plan }: { plan: SavedPlan }): ReactElement {
  const navigation = useNavigation();
  const { log, status } = useBriefing(plan);
  const [storedWorksheet, setWorksheet] = useLocalValue(handLog);
  if (storedWorksheet === undefined || status === 'loading')
    return (
      <Screen title={TITLE}>
        <LoadingView />
      </Screen>
    );

  const planVersion = `${plan.id}/${plan.updatedAt}`;
  const worksheet =
    storedWorksheet?.planVersion === planVersion
      ? storedWorksheet
      : { planVersion, legIndex: 0, entriesByLegIndex: {} };
  const { legIndex } = worksheet;
  const legs = log?.legs ?? [];
  const leg = legs[legIndex];
  const givens = log && leg && createGivens(leg, log.figures);

  function finishLog(): void {
    setWorksheet(null);
    navigation.goBack();
  }

  const legPicker = (
    <ChipRow>
      {legs.map(({ from, to }, index) => (
        <Chip
          key={index}
          label={formatRoute([from, to])}
          tone="magenta"
          selected={index === legIndex}
          onPress={() => setWorksheet({ ...worksheet, legIndex: index })}
        />
      ))}
    </ChipRow>
  );
  if (!leg || !givens || !computeWindTriangle(givens)) {
    return (
      <Screen title={TITLE}>
        {legPicker}
        <EmptyView
          pose="thinking"
          title="This leg cannot be flown"
          message="Change the wind or the airspeed in the plan, then try again."
          action={{
            label: 'Edit plan',
            onPress: () => navigation.navigate('PlanEditor', { planId: plan.id }),
          }}
        />
      </Screen>
    );
  }
  return (
    <LegWorksheet
      key={legIndex}
      title={TITLE}
      legPicker={legPicker}
      leg={leg}
      givens={givens}
      initialEntries={worksheet.entriesByLegIndex[legIndex] ?? {}}
      onChange={(entries) =>
        setWorksheet({
          ...worksheet,
          entriesByLegIndex: { ...worksheet.entriesByLegIndex, [legIndex]: entries },
        })
      }
      nextAction={
        legIndex < legs.length - 1
          ? {
              label: 'Next leg',
              onPress: () => setWorksheet({ ...worksheet, legIndex: legIndex + 1 }),
            }
          : { label: 'Done', onPress: finishLog }
      }
    />
  );
}

export function HandLogScreen(): ReactElement {
  return <ActivePlanScreen title={TITLE} renderScreen={(plan) => <HandLog plan={plan} />} />;
}
