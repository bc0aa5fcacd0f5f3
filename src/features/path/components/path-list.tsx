import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { FlatList, View } from 'react-native';

import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import type { Course, CourseUnit } from '@/content/course-schema';
import { useProfile } from '@/features/profile';
import type { CourseProgress } from '@/features/progress';
import { RunningTestCard } from '@/features/timed-tests';
import { useAccount } from '@/sync';
import { formatCount } from '@/utils/format';

import { buildCoursePath } from '../course-path';
import { buildPathRows, countEarlierUnits } from '../path-rows';
import { HEADER_KEY, useScrollToCurrentNode, VIEWPORT_KEY } from '../use-scroll-to-current-node';
import { GoalBanner } from './goal-banner';
import { PathNodeRow } from './path-node-row';
import { UnitGuideSheet } from './unit-guide-sheet';
import { UnitHeader } from './unit-header';

/**
 * A unit's header, six lessons and its checkride, so the current node is in the first render.
 * FlatList draws them in one pass, where FlashList's measuring passes would delay the launch.
 */
const FIRST_UNIT_ROW_COUNT = 8;

interface PathListProps {
  course: Course;
  progress: CourseProgress;
  cards: ReactNode;
}

export function PathList({ course, progress, cards }: PathListProps): ReactElement {
  const { language } = useProfile();
  const { sync } = useAccount();
  const [showsEarlierUnits, setShowsEarlierUnits] = useState(false);
  const [guideUnit, setGuideUnit] = useState<CourseUnit>();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const path = useMemo(() => buildCoursePath(course, progress), [course, progress]);
  const earlierUnitCount = countEarlierUnits(path);
  const firstUnitIndex = showsEarlierUnits ? 0 : earlierUnitCount;
  const rows = useMemo(() => buildPathRows(path, firstUnitIndex), [path, firstUnitIndex]);
  const { listRef, trackHeight } = useScrollToCurrentNode(rows, !showsEarlierUnits);

  async function refreshPath(): Promise<void> {
    setIsRefreshing(true);
    await sync.run();
    setIsRefreshing(false);
  }

  return (
    <>
      <FlatList
        ref={listRef}
        onLayout={trackHeight(VIEWPORT_KEY)}
        data={rows}
        extraData={language}
        keyExtractor={(row) => row.key}
        initialNumToRender={FIRST_UNIT_ROW_COUNT}
        maxToRenderPerBatch={3}
        windowSize={3}
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 24 }}
        refreshing={isRefreshing}
        onRefresh={() => void refreshPath()}
        ListHeaderComponent={
          <View className="gap-3 pt-1" onLayout={trackHeight(HEADER_KEY)}>
            <GoalBanner course={course} />
            <RunningTestCard />
            {cards}
            {!path.currentNode && (
              <Notice
                tone="success"
                icon="trophy"
                title="Path complete"
                message="Keep it fresh with reviews and timed tests in Practice."
              />
            )}
            {earlierUnitCount > 0 && (
              <Button
                variant="ghost"
                size="small"
                className="-my-2"
                icon={showsEarlierUnits ? ChevronUp : ChevronDown}
                label={`${showsEarlierUnits ? 'Hide' : 'Show'} ${formatCount(earlierUnitCount, 'earlier unit')}`}
                onPress={() => setShowsEarlierUnits(!showsEarlierUnits)}
              />
            )}
          </View>
        }
        renderItem={({ item: row, index }) => (
          <View onLayout={index < FIRST_UNIT_ROW_COUNT ? trackHeight(row.key) : undefined}>
            {row.type === 'unit' ? (
              <UnitHeader
                unit={row.unit}
                language={language}
                onOpenGuide={() => setGuideUnit(row.unit)}
              />
            ) : (
              <PathNodeRow course={course} row={row} language={language} />
            )}
          </View>
        )}
      />
      {guideUnit && (
        <UnitGuideSheet
          course={course}
          unit={guideUnit}
          onDismissed={() => setGuideUnit(undefined)}
        />
      )}
    </>
  );
}
