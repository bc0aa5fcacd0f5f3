import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { FlatList, View } from 'react-native';

import { Button } from '@/components/button';
import { useIsAfterFirstRender } from '@/components/deferred-content';
import { Screen } from '@/components/screen';
import { SectionLabel } from '@/components/section-label';
import { SegmentedControl } from '@/components/segmented-control';
import { Text } from '@/components/text';
import type { Course } from '@/content/course-schema';
import type { SavedAttempt } from '@/features/progress';
import { formatCount } from '@/utils/format';

import { testDetailsSchema } from '../running-test';
import { listResultItems, type ResultFilter } from '../test-result';
import { ResultOverview } from './result-overview';
import { ResultRow } from './result-row';

interface TestResultViewProps {
  course: Course;
  attempt: SavedAttempt;
}

export function TestResultView({ course, attempt }: TestResultViewProps): ReactElement {
  const navigation = useNavigation();
  const [filter, setFilter] = useState<ResultFilter>('missed');
  // The review starts below the screen's lower edge.
  const showsReview = useIsAfterFirstRender();
  const details = testDetailsSchema.safeParse(attempt.details).data;
  const itemsByFilter = listResultItems(course, attempt);
  const { missed, flagged, all } = itemsByFilter;

  function drillMisses(): void {
    const questionIds = missed.map(({ question }) => question.id);
    navigation.navigate('Drill', { courseId: course.id, questionIds, title: 'Test misses' });
  }

  function reviewItem(initialIndex: number): void {
    navigation.navigate('TestReview', {
      attemptId: attempt.id,
      localDate: attempt.localDate,
      filter,
      initialIndex,
    });
  }

  return (
    <Screen
      header="close"
      title={details?.title ?? 'Test result'}
      scroll={false}
      padded={false}
      footer={
        missed.length > 0 && (
          <Button
            label={`Drill ${formatCount(missed.length, 'miss', 'misses')}`}
            onPress={drillMisses}
          />
        )
      }
    >
      <FlatList
        data={showsReview ? itemsByFilter[filter] : []}
        keyExtractor={({ question }) => question.id}
        windowSize={7}
        contentContainerStyle={{ paddingHorizontal: 16 }}
        ListHeaderComponent={
          <View className="gap-3 pb-3 pt-1">
            <ResultOverview
              course={course}
              attempt={attempt}
              hasTimedOut={details?.hasTimedOut ?? false}
            />
            {showsReview && (
              <>
                <SectionLabel title="Review" />
                <SegmentedControl
                  label="Questions to review"
                  options={[
                    { value: 'missed', label: `Missed ${missed.length}` },
                    { value: 'flagged', label: `Flagged ${flagged.length}` },
                    { value: 'all', label: `All ${all.length}` },
                  ]}
                  value={filter}
                  onChange={setFilter}
                />
              </>
            )}
          </View>
        }
        ListEmptyComponent={
          showsReview ? (
            <Text tone="muted" className="py-6 text-center">
              {filter === 'missed' ? 'You missed nothing.' : 'You flagged nothing.'}
            </Text>
          ) : null
        }
        renderItem={({ item, index }) => (
          <ResultRow item={item} onPress={() => reviewItem(index)} />
        )}
      />
    </Screen>
  );
}
