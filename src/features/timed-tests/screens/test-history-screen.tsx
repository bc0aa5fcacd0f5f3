import { type ReactElement, useState } from 'react';
import { FlatList, View } from 'react-native';

import { Card } from '@/components/card';
import { IdleContent } from '@/components/idle-content';
import { ListRow } from '@/components/list-row';
import { ProgressRing } from '@/components/progress-ring';
import { Screen } from '@/components/screen';
import { SegmentedControl } from '@/components/segmented-control';
import { Stat } from '@/components/stat';
import { EmptyView, LoadingView } from '@/components/state-views';
import { TrendLine } from '@/components/trend-line';
import { useProfile } from '@/features/profile';
import { TEST_PASS_PERCENT } from '@/study/scores';
import { useAttempt } from '@/sync';
import { formatCalendarDate } from '@/utils/calendar-date';
import type { ScreenProps } from '@/utils/navigation-types';

import { useTestHistory } from '../queries';
import type { TestSummary } from '../test-history';
import type { TestKind } from '../test-plan';

const KIND_OPTIONS: { value: TestKind; label: string }[] = [
  { value: 'knowledge', label: 'Knowledge' },
  { value: 'stage', label: 'Stage' },
  { value: 'checkride', label: 'Checkride' },
];

const VISIBLE_ROW_COUNT = 6;
const PRELOADED_ATTEMPT_COUNT = 3;

function AttemptPreloader({ test }: { test: TestSummary }): null {
  useAttempt({ id: test.attemptId, localDate: test.localDate });
  return null;
}

function TrendCard({ tests }: { tests: TestSummary[] }): ReactElement {
  const scores = tests.map(({ scorePercent }) => scorePercent);
  return (
    <Card className="mb-3 gap-3">
      <View className="flex-row justify-between">
        <Stat label="Latest" value={`${scores.at(-1)}%`} />
        <Stat label="Best" value={`${Math.max(...scores)}%`} />
        <Stat
          label="Passed"
          value={`${tests.filter(({ passed }) => passed).length} of ${tests.length}`}
        />
      </View>
      <TrendLine
        label={`Scores, oldest first: ${scores.join(', ')}`}
        height={140}
        values={scores}
        min={Math.min(40, ...scores)}
        passMark={TEST_PASS_PERCENT}
      />
    </Card>
  );
}

export function TestHistoryScreen({ navigation }: ScreenProps<'TestHistory'>): ReactElement {
  const history = useTestHistory(useProfile().courseId);
  const [chosenKind, setChosenKind] = useState<TestKind>();
  const kind = chosenKind ?? history?.at(-1)?.kind ?? 'knowledge';
  const tests = history?.filter((test) => test.kind === kind);

  return (
    <Screen title="Test history" scroll={false}>
      <SegmentedControl
        label="Kind of test"
        options={KIND_OPTIONS}
        value={kind}
        onChange={setChosenKind}
      />
      {tests === undefined && <LoadingView />}
      {tests?.length === 0 && (
        <EmptyView
          title="No scores yet"
          message="Take a timed test to start your trend line."
          action={{
            label: 'Take a test',
            onPress: () => navigation.navigate('TestBriefing', { kind }),
          }}
        />
      )}
      {tests !== undefined && tests.length > 0 && (
        <FlatList
          key={kind}
          data={[...tests].reverse()}
          keyExtractor={({ attemptId }) => attemptId}
          initialNumToRender={VISIBLE_ROW_COUNT}
          windowSize={7}
          ListHeaderComponent={<TrendCard tests={tests} />}
          renderItem={({ item: { attemptId, localDate, title, scorePercent, passed } }) => (
            <View className="pb-3">
              <ListRow
                leading={
                  <ProgressRing
                    label="Score"
                    size={52}
                    value={scorePercent / 100}
                    tone={passed ? 'success' : 'danger'}
                  />
                }
                title={title}
                subtitle={`${passed ? 'Passed' : 'Not passed'} · ${formatCalendarDate(localDate)}`}
                onPress={() => navigation.navigate('TestResult', { attemptId, localDate })}
              />
            </View>
          )}
        />
      )}
      <IdleContent>
        {tests?.slice(-PRELOADED_ATTEMPT_COUNT).map((test) => (
          <AttemptPreloader key={test.attemptId} test={test} />
        ))}
      </IdleContent>
    </Screen>
  );
}
