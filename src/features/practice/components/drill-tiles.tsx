import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Tile } from '@/components/tile';
import { TileGrid } from '@/components/tile-grid';
import { countSlots, TOPICS } from '@/features/questions';
import { formatCount } from '@/utils/format';
import { groupBy } from '@/utils/group-by';

import { countMastery, type DrillContext, listDrillCandidates } from '../drill-filters';
import { DRILL_MODES } from '../drill-modes';

const TILE_MODES = ['missed', 'bookmarked', 'unseen', 'figures'] as const;

export function TopicTiles({ context }: { context: DrillContext }): ReactElement {
  const navigation = useNavigation();
  const questionsByTopic = groupBy(Object.values(context.course.questions), ({ topic }) => topic);
  return (
    <TileGrid>
      {[...questionsByTopic].map(([topic, questions]) => {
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
