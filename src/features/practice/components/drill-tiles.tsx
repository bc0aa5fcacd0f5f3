import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { SectionLabel } from '@/components/section-label';
import { Tile } from '@/components/tile';
import { TileGrid } from '@/components/tile-grid';
import { TOPICS } from '@/features/questions';
import { countSlots } from '@/study/question-slots';
import { formatCount } from '@/utils/format';
import { groupBy } from '@/utils/group-by';

import { type DrillContext, listDrillCandidates } from '../drill-filters';
import { DRILL_MODES } from '../drill-modes';
import { countMastery } from '../mastery';

const COLLAPSED_TOPIC_COUNT = 4;
const TILE_MODES = ['missed', 'bookmarked', 'unseen', 'figures'] as const;

export function TopicTiles({ context }: { context: DrillContext }): ReactElement {
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const topicEntries = [...groupBy(Object.values(context.course.questions), ({ topic }) => topic)];
  const toggleAction = {
    label: isExpanded ? 'Show fewer' : `Show all ${topicEntries.length}`,
    onPress: () => setIsExpanded(!isExpanded),
  };

  return (
    <>
      <SectionLabel
        title="Drill a topic"
        action={topicEntries.length > COLLAPSED_TOPIC_COUNT ? toggleAction : undefined}
      />
      <TileGrid>
        {topicEntries
          .slice(0, isExpanded ? undefined : COLLAPSED_TOPIC_COUNT)
          .map(([topic, questions]) => {
            const { title, icon, tone } = TOPICS[topic];
            const { masteredCount, slotCount } = countMastery(questions, context.history);
            return (
              <Tile
                key={topic}
                icon={icon}
                tone={tone}
                title={title.en}
                caption={`${masteredCount} of ${slotCount} mastered`}
                onPress={() => navigation.navigate('Drill', { topic })}
              />
            );
          })}
      </TileGrid>
    </>
  );
}

export function ModeTiles({ context }: { context: DrillContext }): ReactElement {
  const navigation = useNavigation();
  return (
    <TileGrid>
      {TILE_MODES.map((mode) => {
        const { title, icon, tone } = DRILL_MODES[mode];
        const slotCount = countSlots(listDrillCandidates({ mode }, context));
        return (
          <Tile
            key={mode}
            icon={icon}
            tone={tone}
            title={title}
            caption={formatCount(slotCount, 'question')}
            onPress={() => navigation.navigate('Drill', { mode })}
          />
        );
      })}
    </TileGrid>
  );
}
