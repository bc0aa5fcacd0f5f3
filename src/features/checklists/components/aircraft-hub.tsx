import { useNavigation } from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/card';
import { Chip } from '@/components/chip';
import { ProgressBar } from '@/components/progress-bar';
import { SectionLabel } from '@/components/section-label';
import { ErrorView, LoadingView } from '@/components/state-views';
import { Text } from '@/components/text';
import { Tile } from '@/components/tile';
import { TileGrid } from '@/components/tile-grid';
import { useHandbook, type Aircraft } from '@/features/aircraft';

import { formatSeconds } from '../format-seconds';
import { PROCEDURE_GROUPS } from '../procedure-kinds';
import { useChecklistResults } from '../queries';
import { formatSubjectId, isMastered } from '../rules/results';
import { ProcedureGroupCard } from './procedure-group-card';

export function AircraftHub({ aircraft }: { aircraft: Aircraft }): ReactElement {
  const navigation = useNavigation();
  const { id: aircraftId, name, variant, Drawing } = aircraft;
  const { data: handbook, isError, refetch } = useHandbook(aircraftId);
  const results = useChecklistResults();
  if (isError)
    return (
      <ErrorView
        message="This aircraft's checklists couldn't be opened."
        onRetry={() => void refetch()}
      />
    );
  if (!handbook || !results) return <LoadingView />;

  const gradedProcedures = handbook.procedures.filter(({ steps }) => steps.length > 0);
  const masteredCount = gradedProcedures.filter(({ id }) =>
    isMastered(results.bySubjectId[formatSubjectId(aircraftId, id)]),
  ).length;
  const lastReactionSec = results.reactionTimesByAircraftId[aircraftId]?.at(-1);

  return (
    <>
      <Card padding="none">
        <View className="flex-row items-center gap-2 bg-primary-tint px-4 py-3">
          <View className="flex-1 items-start">
            <Text variant="label" tone="primary">
              {variant}
            </Text>
            <Text role="heading" variant="heading" weight="black" className="mb-1">
              {name}
            </Text>
            <Chip
              label="Change"
              icon={Repeat}
              onPress={() => navigation.navigate('AircraftPicker')}
            />
          </View>
          <Drawing width={140} />
        </View>
        <View className="flex-row items-center gap-3 px-4 py-3">
          <ProgressBar
            label="Checklists mastered"
            value={masteredCount / gradedProcedures.length}
            tone="success"
            className="flex-1"
          />
          <Text
            variant="caption"
            weight="extrabold"
            tone="muted"
          >{`${masteredCount} of ${gradedProcedures.length} mastered`}</Text>
        </View>
      </Card>
      <TileGrid>
        <Tile
          icon="game-die"
          tone="magenta"
          title="Surprise drill"
          caption={
            lastReactionSec === undefined
              ? 'Test your reflexes'
              : `Reacted in ${formatSeconds(lastReactionSec)}`
          }
          onPress={() => navigation.navigate('SurpriseDrill', { aircraftId })}
        />
        <Tile
          icon="open-book"
          tone="teal"
          title="Know your aircraft"
          caption="Speeds, limits, quiz"
          onPress={() => navigation.navigate('AircraftKnowledge', { aircraftId })}
        />
      </TileGrid>
      <SectionLabel title="Emergencies" />
      {PROCEDURE_GROUPS.map((group) => {
        const procedures = handbook.procedures.filter(({ kind }) => kind === group.kind);
        return (
          procedures.length > 0 && (
            <ProcedureGroupCard
              key={group.kind}
              aircraftId={aircraftId}
              group={group}
              procedures={procedures}
              results={results}
            />
          )
        );
      })}
    </>
  );
}
