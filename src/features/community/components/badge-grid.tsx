import { type ReactElement, useState } from 'react';
import { Pressable, View } from 'react-native';

import { Card } from '@/components/card';
import { DeferredContent, useDeferredItems } from '@/components/deferred-content';
import { Pill } from '@/components/pill';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';

import { BADGE_IDS, type BadgeId, BADGES } from '../badges';
import { BadgeDrawing } from './badge-drawing';

const BADGE_SIZE = 76;
const FIRST_FRAME_BADGE_COUNT = 6;

interface BadgeGridProps {
  earnedIds: BadgeId[];
  showsLocked: boolean;
}

export function BadgeGrid({ earnedIds, showsLocked }: BadgeGridProps): ReactElement {
  const [selectedId, setSelectedId] = useState<BadgeId>('firstLesson');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isLocked = (id: BadgeId): boolean => !earnedIds.includes(id);
  const shownIds = useDeferredItems(
    [
      ...BADGE_IDS.filter((id) => !isLocked(id)),
      ...(showsLocked ? BADGE_IDS.filter(isLocked) : []),
    ],
    FIRST_FRAME_BADGE_COUNT,
  );

  return (
    <Card padding="compact" className="flex-row flex-wrap">
      {shownIds.map((id) => (
        <Pressable
          key={id}
          role="button"
          aria-label={`${BADGES[id].title}, ${isLocked(id) ? 'locked' : 'earned'}`}
          className="w-1/3 items-center rounded-button px-1 py-2 active:bg-neutral-tint"
          onPress={() => {
            setSelectedId(id);
            setIsSheetOpen(true);
          }}
        >
          <View style={{ height: BADGE_SIZE }}>
            <DeferredContent>
              <BadgeDrawing badge={BADGES[id]} size={BADGE_SIZE} isLocked={isLocked(id)} />
            </DeferredContent>
          </View>
          <Text
            variant="small"
            weight="extrabold"
            tone={isLocked(id) ? 'muted' : undefined}
            className="text-center"
          >
            {BADGES[id].title}
          </Text>
        </Pressable>
      ))}
      <Sheet
        visible={isSheetOpen}
        title={BADGES[selectedId].title}
        onClose={() => setIsSheetOpen(false)}
      >
        <View className="items-center gap-3 pb-2">
          <BadgeDrawing badge={BADGES[selectedId]} size={160} />
          <Text variant="strong" className="text-center">
            {BADGES[selectedId].requirement}
          </Text>
          {isLocked(selectedId) ? (
            <Pill label="Not earned yet" icon="locked" tone="neutral" />
          ) : (
            <Pill label="Earned" tone="success" />
          )}
        </View>
      </Sheet>
    </Card>
  );
}
