import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { z } from 'zod';

import { computeWindTriangle } from '@/aviation';
import { Chip } from '@/components/chip';
import { Screen } from '@/components/screen';
import { EmptyView, LoadingView } from '@/components/state-views';
import { defineLocalValue, useLocalValue } from '@/sync';

import { ActivePlanScreen } from '../components/active-plan-screen';
import { CELL_KEYS, createGivens } from '../log/grade-leg';
import { LegWorksheet } from '../log/leg-worksheet';
import { formatRoute, type SavedPlan } from '../plan';
import { useBriefing } from '../use-briefing';

const TITLE = 'Work it by hand';

const handLog = defineLocalValue({
  name: 'handLog',
  schema: z.object({
    /** The plan's ID and last edit; the work of any other version is ignored. */
    planVersion: z.string(),
    legIndex: z.int(),
    entriesByLegIndex: z.record(
      z.string(),
      z.partialRecord(z.enum(CELL_KEYS), z.number().optional()),
    ),
  }),
});

function HandLog({ plan }: { plan: SavedPlan }): ReactElement {
  const navigation = useNavigation();
  const { log, status } = useBriefing(plan);
  const [storedWork, setWork] = useLocalValue(handLog);
  if (storedWork === undefined || status === 'loading')
    return (
      <Screen title={TITLE}>
        <LoadingView />
      </Screen>
    );

  const planVersion = `${plan.id}/${plan.updatedAt}`;
  const work =
    storedWork?.planVersion === planVersion
      ? storedWork
      : { planVersion, legIndex: 0, entriesByLegIndex: {} };
  const { legIndex } = work;
  const legs = log?.legs ?? [];
  const leg = legs[legIndex];
  const givens = log && leg && createGivens(leg, log.figures);

  function finishLog(): void {
    setWork(null);
    navigation.goBack();
  }

  const legPicker = (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0, marginHorizontal: -16 }}
      contentContainerStyle={{ gap: 8, paddingHorizontal: 16 }}
    >
      {legs.map(({ from, to }, index) => (
        <Chip
          key={index}
          label={formatRoute([from, to])}
          tone="magenta"
          selected={index === legIndex}
          onPress={() => setWork({ ...work, legIndex: index })}
        />
      ))}
    </ScrollView>
  );
  if (!leg || !givens || !computeWindTriangle(givens)) {
    return (
      <Screen title={TITLE}>
        {legPicker}
        <EmptyView
          pose="thinking"
          title="This leg cannot be flown"
          message="Change the wind or the airspeed in the plan, then try again."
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
      initialEntries={work.entriesByLegIndex[legIndex] ?? {}}
      onChange={(entries) =>
        setWork({
          ...work,
          entriesByLegIndex: { ...work.entriesByLegIndex, [legIndex]: entries },
        })
      }
      nextAction={
        legIndex < legs.length - 1
          ? { label: 'Next leg', onPress: () => setWork({ ...work, legIndex: legIndex + 1 }) }
          : { label: 'Done', onPress: finishLog }
      }
    />
  );
}

export function HandLogScreen(): ReactElement {
  return <ActivePlanScreen title={TITLE} renderScreen={(plan) => <HandLog plan={plan} />} />;
}
