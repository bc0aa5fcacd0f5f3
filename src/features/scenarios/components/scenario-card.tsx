import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PressableCard } from '@/components/card';
import { DeferredContent } from '@/components/deferred-content';
import { Pill } from '@/components/pill';
import { Text } from '@/components/text';
import type { Scenario } from '@/content/scenario-schema';

import { DRAWING_ASPECT_RATIO, ScenarioDrawing } from '../drawing/scenario-drawing';

interface ScenarioCardProps {
  scenario: Scenario;
  reachedEndingIds: string[];
}

export function ScenarioCard({ scenario, reachedEndingIds }: ScenarioCardProps): ReactElement {
  const navigation = useNavigation();
  const { id, title, summary, decisions, endings } = scenario;
  const reachedEndings = endings.filter((ending) => reachedEndingIds.includes(ending.id));
  const status =
    reachedEndings.length === 0
      ? `${endings.length} endings`
      : `${reachedEndings.length} of ${endings.length} endings`;
  const isFlownSafely = reachedEndings.some(({ outcome }) => outcome === 'safe');
  // A later decision shows the weather that the story is about.
  const { situation } = decisions[2] ?? decisions[0];

  return (
    <PressableCard
      label={`${title}, ${status}`}
      padding="none"
      className="mb-3"
      onPress={() => navigation.navigate('Scenario', { scenarioId: id })}
    >
      <View className="bg-primary-tint" style={{ aspectRatio: DRAWING_ASPECT_RATIO }}>
        <DeferredContent>
          <ScenarioDrawing scenario={scenario} situation={situation} />
        </DeferredContent>
      </View>
      <View className="gap-0.5 p-3">
        <View className="flex-row items-center gap-2">
          <Text variant="subheading" className="flex-1">
            {title}
          </Text>
          <Pill
            label={status}
            tone={isFlownSafely ? 'success' : 'neutral'}
            icon={isFlownSafely ? 'check-mark-button' : undefined}
          />
        </View>
        <Text variant="caption" tone="muted">
          {summary}
        </Text>
      </View>
    </PressableCard>
  );
}
