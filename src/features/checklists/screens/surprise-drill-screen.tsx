import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { ColorIcon } from '@/components/color-icon';
import { GradientBanner } from '@/components/gradient-banner';
import { Mascot } from '@/components/mascot';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { SectionLabel } from '@/components/section-label';
import { Stat } from '@/components/stat';
import { Text } from '@/components/text';
import { TrendLine } from '@/components/trend-line';
import type { Procedure } from '@/content/aircraft-schema';
import { HandbookLoader } from '@/features/aircraft';
import { useProAccess } from '@/features/pro';
import type { ScreenProps } from '@/utils/navigation-types';
import { pickInteger } from '@/utils/random';

import { formatSeconds } from '../format-seconds';
import { useChecklistResults } from '../queries';
import { isFreeProcedure } from '../rules/free-procedures';
import { pickDrillProcedure } from '../rules/pick-drill-procedure';

function ReactionTrend({ reactionTimes }: { reactionTimes: readonly number[] }): ReactElement {
  const latestSec = reactionTimes.at(-1);
  if (latestSec === undefined) {
    return (
      <Card className="items-center gap-2">
        <Mascot pose="thinking" size={110} halo />
        <Text tone="muted" className="text-center">
          Fly your first drill to see how fast you get to the first correct action.
        </Text>
      </Card>
    );
  }
  const averageSec =
    reactionTimes.reduce((sum, seconds) => sum + seconds, 0) / reactionTimes.length;
  return (
    <Card className="gap-3">
      <View className="flex-row">
        <Stat label="Latest" value={formatSeconds(latestSec)} tone="magenta" className="flex-1" />
        <Stat label="Average" value={formatSeconds(averageSec)} className="flex-1" />
        <Stat
          label="Fastest"
          value={formatSeconds(Math.min(...reactionTimes))}
          className="flex-1"
        />
      </View>
      <TrendLine
        label="Reaction time of your recent drills"
        values={reactionTimes}
        max={Math.max(...reactionTimes) * 1.1}
        tone="magenta"
        height={120}
      />
      <Text variant="caption" tone="muted">
        Seconds from the emergency to your first correct switch, lever or callout. Lower is better.
      </Text>
    </Card>
  );
}

export function SurpriseDrillScreen({
  route,
  navigation,
}: ScreenProps<'SurpriseDrill'>): ReactElement {
  const { aircraftId } = route.params;
  const { isUnlocked, requirePro } = useProAccess('allChecklists');
  const results = useChecklistResults();

  const startDrill = (procedures: readonly Procedure[]): void => {
    const candidates = procedures.filter(
      (procedure) => procedure.run && (isUnlocked || isFreeProcedure(procedure)),
    );
    const procedure = results && pickDrillProcedure(aircraftId, candidates, results, Math.random);
    if (!procedure) return;
    const scenarioIndex = pickInteger(Math.random, 0, (procedure.run?.scenarios?.length ?? 1) - 1);
    navigation.navigate('ChecklistRun', {
      aircraftId,
      procedureId: procedure.id,
      scenarioIndex,
      mode: 'drill',
    });
  };

  return (
    <HandbookLoader aircraftId={aircraftId}>
      {({ name }, { procedures }) => (
        <Screen
          title="Surprise drill"
          footer={
            <Button
              label="Surprise me"
              disabled={!results}
              onPress={() => startDrill(procedures)}
            />
          }
        >
          <GradientBanner
            tone="magenta"
            overline={name}
            title="Expect the unexpected"
            subtitle="No warning and no hints. Your weakest checklists come up most."
            illustration={<ColorIcon name="game-die" size={88} />}
          />
          {!isUnlocked && (
            <Notice
              tone="warning"
              icon="crown"
              message="Free drills draw on engine and power failures."
              action={{ label: 'Get Pro', onPress: () => requirePro() }}
            />
          )}
          <SectionLabel title="Reaction time" />
          <ReactionTrend reactionTimes={results?.reactionTimesByAircraftId[aircraftId] ?? []} />
        </Screen>
      )}
    </HandbookLoader>
  );
}
