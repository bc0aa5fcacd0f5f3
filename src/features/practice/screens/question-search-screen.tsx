import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { PressableCard } from '@/components/card';
import { useIsAfterFirstRender } from '@/components/deferred-content';
import { Screen } from '@/components/screen';
import { SearchField } from '@/components/search-field';
import { SectionLabel } from '@/components/section-label';
import { EmptyView } from '@/components/state-views';
import { Text } from '@/components/text';
import type { CourseQuestion } from '@/content/course-schema';
import { useProfile } from '@/features/profile';
import { CourseLoader, type LoadedCourse, QuestionTags } from '@/features/questions';
import { countSlots, drawQuestions } from '@/study/question-slots';
import { formatCount } from '@/utils/format';

import { buildSearchEntries, searchQuestions } from '../search-questions';

const TITLE = 'Search the bank';
const MAX_DRILL_QUESTION_COUNT = 20;

function QuestionSearch({ course, history }: LoadedCourse): ReactElement {
  const navigation = useNavigation();
  const { language } = useProfile();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query).trim();
  const isAfterFirstRender = useIsAfterFirstRender();
  const entries = useMemo(
    () => (isAfterFirstRender ? buildSearchEntries(course, language) : []),
    [course, isAfterFirstRender, language],
  );
  const results = useMemo(() => searchQuestions(entries, deferredQuery), [entries, deferredQuery]);
  const drillCount = Math.min(results.length, MAX_DRILL_QUESTION_COUNT);

  function drillQuestions(questions: CourseQuestion[]): void {
    const questionIds = drawQuestions(questions, history, Math.random)
      .slice(0, drillCount)
      .map(({ id }) => id);
    navigation.navigate('Drill', { questionIds, title: `Search: ${deferredQuery}` });
  }

  return (
    <Screen
      title={TITLE}
      scroll={false}
      footer={
        drillCount > 0 && (
          <Button
            label={`Drill ${formatCount(drillCount, 'question')}`}
            onPress={() => drillQuestions(results)}
          />
        )
      }
    >
      <SearchField label="Word or ACS code" value={query} onChangeText={setQuery} />
      {results.length > 0 && <SectionLabel title={formatCount(results.length, 'result')} />}
      <FlashList
        key={deferredQuery}
        data={results}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListEmptyComponent={
          deferredQuery === '' ? (
            <EmptyView
              title={`Search ${formatCount(countSlots(Object.values(course.questions)), 'question')}`}
              message={`Try a word like “visibility”, or a code like ${course.areas[0]?.code}.A.`}
            />
          ) : (
            <EmptyView
              pose="thinking"
              title="No questions found"
              message="Check the spelling, or use fewer words."
            />
          )
        }
        renderItem={({ item: question }) => (
          <View className="pb-3">
            <PressableCard
              label={question.stem[language]}
              padding="compact"
              contentClassName="gap-2"
              onPress={() => drillQuestions([question])}
            >
              <QuestionTags question={question} language={language} />
              <Text weight="bold" numberOfLines={3}>
                {question.stem[language]}
              </Text>
            </PressableCard>
          </View>
        )}
      />
    </Screen>
  );
}

export function QuestionSearchScreen(): ReactElement {
  return (
    <CourseLoader title={TITLE}>
      {(loadedCourse) => <QuestionSearch {...loadedCourse} />}
    </CourseLoader>
  );
}
